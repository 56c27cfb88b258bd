/** Reads of tracks and their versions. */
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

import { linkKey } from '@/domain/links/services';
import type { SortOf } from '@/domain/sorts';
import { holdersIn } from '@/domain/trackStanding';

import { listOf } from '../storedRows';
import type { Db } from '../tables';
import { FIRST_ROWS } from './firstRows';
import { inDetails, withFoundNotes } from './matching';
import { foundInVersions, inVersions, pageByName } from './nameSearch';
import { readPitchesOfTracks, readLivePitchesOf } from './pitches';
import {
  isAccepted,
  isVisible,
  labelCountOfTrack,
  lastLoggedAt,
  lastSentOfTrack,
  pitchCountOf,
} from './visibility';

export type TrackChoice = Awaited<ReturnType<typeof readTrackChoices>>[number];
export type ListedTrack = Awaited<ReturnType<typeof readTracks>>[number];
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
    isAccepted.as('accepted'),
  ]);

const isArchived = (archived: boolean) => sql<SqlBool>`archived = ${Number(archived)}`;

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

const NEWEST = sql`createdAt desc, id desc`;

const ORDERS: Record<SortOf<'tracks'>, RawBuilder<unknown>> = {
  newest: NEWEST,
  title: sql`sortName, id`,
  lastSent: sql`${lastSentOfTrack} desc, ${NEWEST}`,
  mostPitched: sql`pitchCount desc, ${NEWEST}`,
};

/** A search also looks in the genre, the notes and the versions. */
export const readTracks = (
  db: Db,
  { search = '', archived = false, sort = 'newest' as SortOf<'tracks'> } = {},
  limit = FIRST_ROWS,
) =>
  pageByName(listedTracks(db).where(isArchived(archived)), search, limit, {
    places: [inDetails, inVersions],
  })
    .select(['notes', pitchCountOf('tracks').as('pitchCount'), foundInVersions(search).as('found')])
    .orderBy(ORDERS[sort])
    .execute()
    .then(withFoundNotes);

/** The ones pitched or worked on last come first, and archived ones last. */
const choicesAmong = (tracks: ReturnType<typeof listedTracks>, search: string, limit: number) =>
  pageByName(tracks, search, limit)
    // Without the plus, SQLite sorts along an index and reads each row whole before it drops it.
    .orderBy(sql`+archived`)
    .orderBy(sql`max(updatedAt, coalesce(${lastLoggedAt('tracks')}, ''))`, 'desc')
    .orderBy('sortName')
    .orderBy('id')
    .execute();

/** Those that can be pitched: all but the archived. */
export const readTrackChoices = (db: Db, search = '', limit = FIRST_ROWS) =>
  choicesAmong(listedTracks(db).where(isArchived(false)), search, limit);

export const readAllTrackChoices = (db: Db, search = '', limit = FIRST_ROWS) =>
  choicesAmong(listedTracks(db), search, limit);

export const readTrackChoicesById = (db: Db, ids: string[]) =>
  listedTracks(db).where('id', 'in', listOf(ids)).execute();

const readTrack = async (db: Db, id: string) =>
  (await visibleTracks(db)
    .selectAll()
    .select([pitchCountOf('tracks').as('pitchCount'), labelCountOfTrack.as('labelCount')])
    .where('id', '=', id)
    .executeTakeFirst()) ?? null;

/** Newest first. */
const versionsOf = (db: Db, trackIds: Expression<string>) =>
  db
    .selectFrom('versions')
    .where('trackId', 'in', trackIds)
    .where(isVisible('versions'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

export const readVersions = (db: Db, trackIds: string[]) =>
  versionsOf(db, listOf(trackIds))
    .selectAll()
    .select(pitchCountOf('versions').as('pitchCount'))
    .execute();

/** The versions of a pitch's track. */
export const readVersionsAround = (db: Db, pitchId: string) =>
  versionsOf(db, sql`(select trackId from submissions where id = ${pitchId})`)
    .select(['id', 'label'])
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

export async function readTrackDetail(db: Db, id: string) {
  const [track, versions, livePitches] = await Promise.all([
    readTrack(db, id),
    readVersions(db, [id]),
    readLivePitchesOf(db, id),
  ]);
  return track && { track, versions, livePitches, holders: holdersIn(livePitches) };
}

/** Some tracks with their versions and pitches. `trackIds` in the answer says which were read. */
export async function readTrackWork(db: Db, trackIds: string[]) {
  const [tracks, versions, pitches] = await Promise.all([
    readTrackChoicesById(db, trackIds),
    readVersions(db, trackIds),
    readPitchesOfTracks(db, trackIds),
  ]);
  return { trackIds, tracks, versions, pitches };
}
