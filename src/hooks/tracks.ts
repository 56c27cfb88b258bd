/** Queries for tracks and versions. */
import { readPitchesOfTracks } from '@/db/reads/pitches';
import {
  readTrack,
  readTrackChoices,
  readTrackChoicesById,
  readTrackKinds,
  readTracks,
  readVersions,
  readVersionsWithLink,
} from '@/db/reads/tracks';
import type { Db } from '@/db/tables';

import { readAhead, usePagedRead, useRead } from './reads';

async function readWork(db: Db, trackIds: string[]) {
  return {
    trackIds,
    versions: await readVersions(db, trackIds),
    pitches: await readPitchesOfTracks(db, trackIds),
  };
}

export const useTrackKinds = () => useRead(['track kinds'], readTrackKinds);

export const useTracks = (search: string, archived: boolean) =>
  usePagedRead('tracks', { search, archived }, readTracks);

export const useTrackChoices = (search: string) =>
  usePagedRead('track choices', search, readTrackChoices);

export const RECENT_TRACKS = 4;
const FOUND_TRACKS = 8;

const firstTracks = (search: string, limit: number) => (db: Db) =>
  readTrackChoices(db, search, { limit, offset: 0 });

/** One more than is shown, which tells whether there are others. */
const recentTracks = [['recent tracks'], firstTracks('', RECENT_TRACKS + 1)] as const;

export const useRecentTracks = () => useRead(...recentTracks);
export const readRecentTracksAhead = () => readAhead(...recentTracks);

export const useFoundTracks = (search: string) =>
  useRead(['found tracks', search], search ? firstTracks(search, FOUND_TRACKS) : null, true);

export const useTrackChoicesById = (ids: string[]) =>
  useRead(['track choices by id', ids], (db) => readTrackChoicesById(db, ids), true);

async function readTrackDetail(db: Db, id: string) {
  const track = await readTrack(db, id);
  return track && { track, ...(await readWork(db, [id])) };
}

const trackDetail = (id: string) => [['track', id], (db: Db) => readTrackDetail(db, id)] as const;

export const useTrackDetail = (id: string) => useRead(...trackDetail(id));
export const readTrackAhead = (id: string) => readAhead(...trackDetail(id));

/** Some tracks with their versions and pitches. `trackIds` in the answer says which have been read. */
export const useTrackWork = (trackIds: string[]) =>
  useRead(
    ['track work', trackIds],
    trackIds.length === 0
      ? null
      : async (db) => ({
          tracks: await readTrackChoicesById(db, trackIds),
          ...(await readWork(db, trackIds)),
        }),
    true,
  );

export const useVersions = (trackId: string) =>
  useRead(['versions', trackId], (db) => readVersions(db, [trackId]));

export const useVersionsWithLink = (url: string) =>
  useRead(['versions with link', url], (db) => readVersionsWithLink(db, url));
