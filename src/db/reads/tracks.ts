/** Reads of tracks and their versions. */
import { sql, type SqlBool } from 'kysely';

import { linkKey } from '@/domain/links/services';

import { listOf } from '../storedRows';
import type { Db } from '../tables';
import { FIRST_ROWS } from './firstRows';
import { pageByName } from './nameSearch';
import { readPitchesOfTracks } from './pitches';
import { isAccepted, isVisible, lastPitchOf, pitchCountOf } from './visibility';

export type TrackChoice = Awaited<ReturnType<typeof readTrackChoices>>[number];
export type CountedVersion = Awaited<ReturnType<typeof readVersions>>[number];

/** The same choice as `currentVersionOf`, for lists that do not load every version. */
const currentVersionLabel = sql<string | null>`coalesce(
  (select label from versions where id = tracks.currentVersionId and ${isVisible('versions')}),
  (select label from versions where trackId = tracks.id and ${isVisible('versions')}
    order by createdAt desc, id desc limit 1))`;

const visibleTracks = (db: Db) => db.selectFrom('tracks').where(isVisible('tracks'));

const listedTracks = (db: Db) =>
  visibleTracks(db).select([
    'id',
    'title',
    'genre',
    'archived',
    'currentVersionId',
    currentVersionLabel.as('versionLabel'),
  ]);

const isArchived = (archived: boolean) => sql<SqlBool>`archived = ${Number(archived)}`;

const trackChoices = (db: Db) => listedTracks(db).select(isAccepted.as('accepted'));

/** Whether there is any track on each side of the "Archived" chip. */
export function readTrackKinds(db: Db) {
  const some = (archived: boolean) => visibleTracks(db).select('id').where(isArchived(archived));
  return db
    .selectNoFrom(({ exists }) => [
      exists(some(false)).as('anyActive'),
      exists(some(true)).as('anyArchived'),
    ])
    .executeTakeFirstOrThrow();
}

/** Newest first. */
export const readTracks = (db: Db, { search = '', archived = false } = {}, limit = FIRST_ROWS) =>
  pageByName(listedTracks(db).where(isArchived(archived)), search, limit)
    .select(pitchCountOf('tracks').as('pitchCount'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

/** Those that are not archived, with the ones pitched or worked on last first. */
export const readTrackChoices = (db: Db, search = '', limit = FIRST_ROWS) =>
  pageByName(trackChoices(db).where(isArchived(false)), search, limit)
    .orderBy(sql`max(updatedAt, coalesce(${lastPitchOf('tracks', 'createdAt')}, ''))`, 'desc')
    .orderBy('searchText')
    .orderBy('id')
    .execute();

export const readTrackChoicesById = (db: Db, ids: string[]) =>
  trackChoices(db).where('id', 'in', listOf(ids)).execute();

const readTrack = async (db: Db, id: string) =>
  (await visibleTracks(db).selectAll().where('id', '=', id).executeTakeFirst()) ?? null;

/** Newest first. */
export const readVersions = (db: Db, trackIds: string[]) =>
  db
    .selectFrom('versions')
    .selectAll()
    .select(pitchCountOf('versions').as('pitchCount'))
    .where('trackId', 'in', listOf(trackIds))
    .where(isVisible('versions'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

export const readVersionsWithLink = (db: Db, url: string) =>
  db
    .selectFrom('versions')
    .innerJoin('tracks', 'tracks.id', 'versions.trackId')
    .select(['versions.id', 'versions.label', 'tracks.title'])
    .where('linkKey', '=', linkKey(url))
    .where(isVisible('versions'))
    .where(isVisible('tracks'))
    .orderBy('versions.createdAt', 'desc')
    .execute();

const readVersionsAndPitches = async (db: Db, trackIds: string[]) => ({
  versions: await readVersions(db, trackIds),
  pitches: await readPitchesOfTracks(db, trackIds),
});

export async function readTrackDetail(db: Db, id: string) {
  const track = await readTrack(db, id);
  return track && { track, ...(await readVersionsAndPitches(db, [id])) };
}

/** Some tracks with their versions and pitches. `trackIds` in the answer says which were read. */
export const readTrackWork = async (db: Db, trackIds: string[]) => ({
  trackIds,
  tracks: await readTrackChoicesById(db, trackIds),
  ...(await readVersionsAndPitches(db, trackIds)),
});
