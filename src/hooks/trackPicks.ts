/** The tracks ticked in Quick log, each with the version that goes out and its earlier pitches. */
import { useState } from 'react';

import { withLinked, withSetToggled, toggled, type PitchDraft } from '@/domain/pitchDraft';
import { currentVersionOf } from '@/domain/tracks';
import { playlistUrlFor, type SentVersions, type TrackSet } from '@/domain/trackSets';

import { useTrackWork } from './tracks';
import { createTrackBox } from './trackSearch';

export type TrackPicks = ReturnType<typeof useTrackPicks>;
export type TrackPick = TrackPicks['picks'][number];

type Update = (next: (now: PitchDraft) => PitchDraft) => void;

function usePicks(ticked: PitchDraft['tracks']) {
  const trackIds = Object.keys(ticked);
  const work = useTrackWork(trackIds);
  const picks = trackIds.flatMap((id) => {
    const track = work?.tracks.find((choice) => choice.id === id);
    if (!work || !track) return [];
    const versions = work.versions.filter(({ trackId }) => trackId === id);
    const pitches = work.pitches.filter(({ trackId }) => trackId === id);
    const current = currentVersionOf(track, versions);
    // A picked version that is not read yet, or was deleted, never gives way to another.
    const version = ticked[id] ? versions.find((each) => each.id === ticked[id]) : current;
    return [{ track, versions, current, version, pitches }];
  });
  return { trackIds, picks, allRead: trackIds.every((id) => work?.trackIds.includes(id)) };
}

export function useTrackPicks({ tracks, playlist }: PitchDraft, update: Update) {
  const { trackIds, picks, allRead } = usePicks(tracks);
  const [box] = useState(createTrackBox);
  const versionIds = picks.flatMap(({ version }) => version?.id ?? []);
  return {
    /** Held here, so that its text outlives a change of layout. */
    box,
    ticked: trackIds,
    picks,
    /** Null until every ticked track has its version. */
    versionIds: allRead && versionIds.length === picks.length ? versionIds : null,
    playlistUrl: playlistUrlFor(playlist, versionIds),
    toggleTrack: (id: string) =>
      update((now) => ({ ...now, tracks: toggled(now.tracks, id, null) })),
    toggleSet: (set: TrackSet) => update((now) => withSetToggled(now, set)),
    pickVersion: (trackId: string, versionId: string | null) =>
      update((now) => ({ ...now, tracks: { ...now.tracks, [trackId]: versionId } })),
    tickLinked: (versions: SentVersions, playlistUrl: string | null) =>
      update((now) => withLinked(now, versions, playlistUrl)),
    setPlaylistUrl: (url: string | null) =>
      update((now) => ({ ...now, playlist: url ? { url } : null })),
  };
}
