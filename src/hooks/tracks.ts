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

import { usePagedRead, useRead } from './reads';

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

export const useFirstTrackChoices = (search: string | null, limit: number) =>
  useRead(
    ['first track choices', search, limit],
    search === null ? null : (db) => readTrackChoices(db, search, { limit, offset: 0 }),
    true,
  );

export const useTrackChoicesById = (ids: string[]) =>
  useRead(['track choices by id', ids], (db) => readTrackChoicesById(db, ids), true);

export const useTrackDetail = (id: string) =>
  useRead(['track', id], async (db) => {
    const track = await readTrack(db, id);
    return track && { track, ...(await readWork(db, [id])) };
  });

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
