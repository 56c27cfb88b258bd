/** The tracks ticked in Quick log, each with the version that goes out and its earlier pitches. */
import type { PitchDraft } from '@/domain/pitchDraft';
import { currentVersionOf } from '@/domain/tracks';

import { useTrackWork } from './tracks';

export type TrackPick = ReturnType<typeof useTrackPicks>['picks'][number];

export function useTrackPicks(ticked: PitchDraft['tracks']) {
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
  return { picks, allRead: trackIds.every((id) => work?.trackIds.includes(id)) };
}
