/** Queries for tracks and versions. */
import { readPitchesOfTracks } from '@/db/reads/pitches';
import {
  readTrack,
  readTrackChoices,
  readTracks,
  readVersions,
  readVersionsWithLink,
} from '@/db/reads/tracks';
import type { Db } from '@/db/tables';

import { useRead } from './reads';

async function readWork(db: Db, trackIds: string[]) {
  return {
    trackIds,
    versions: await readVersions(db, trackIds),
    pitches: await readPitchesOfTracks(db, trackIds),
  };
}

export const useTracks = () => useRead(['tracks'], readTracks);

export const useTrackChoices = () => useRead(['track choices'], readTrackChoices);

export const useTrackDetail = (id: string) =>
  useRead(['track', id], async (db) => {
    const track = await readTrack(db, id);
    return track && { track, ...(await readWork(db, [id])) };
  });

/** The versions and pitches of some tracks. `trackIds` in the answer says which have been read. */
export const useTrackWork = (trackIds: string[]) =>
  useRead(['track work', trackIds], (db) => readWork(db, trackIds), true);

export const useVersions = (trackId: string) =>
  useRead(['versions', trackId], (db) => readVersions(db, [trackId]));

export const useVersionsWithLink = (url: string) =>
  useRead(['versions with link', url], (db) => readVersionsWithLink(db, url));
