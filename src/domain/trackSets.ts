/** The sets of tracks that went out together, such as an EP. They are derived from past sends. */
import type { Day } from './days';

/** The version of each track, by the track's id. */
export type SentVersions = Record<string, string>;

export interface SetLink {
  url: string;
  /** What a link that was sent before is known to hold. It is used for nothing else. */
  versionIds?: string[];
}

export interface TrackSet {
  /** The same for the same tracks, in any order. */
  id: string;
  trackIds: string[];
  sentDate: Day;
  playlist: SetLink | null;
}

interface PastSend {
  sentDate: Day;
  versions: SentVersions;
  playlistUrl: string | null;
}

const keyOf = (ids: string[]) => [...ids].sort().join();

/** Each set once, with the day that it was last sent and the last link that it had. */
export function recentSets(newestFirst: PastSend[]): TrackSet[] {
  const sets = new Map<string, TrackSet>();
  for (const { sentDate, versions, playlistUrl } of newestFirst) {
    const trackIds = Object.keys(versions);
    const id = keyOf(trackIds);
    const set = sets.get(id) ?? { id, trackIds, sentDate, playlist: null };
    if (playlistUrl) set.playlist ??= { url: playlistUrl, versionIds: Object.values(versions) };
    sets.set(id, set);
  }
  return [...sets.values()];
}

/** The link that goes out with these versions, if any. */
export function playlistUrlFor(playlist: SetLink | null, versionIds: string[]): string | null {
  if (!playlist) return null;
  return keyOf(playlist.versionIds ?? versionIds) === keyOf(versionIds) ? playlist.url : null;
}
