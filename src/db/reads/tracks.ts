/** Reads of tracks and their versions. */
import { sql, type SqlBool } from 'kysely';

import { linkKey } from '@/domain/links/services';

import { listOf } from '../storedRows';
import type { Db } from '../tables';
import { readLongList } from './longList';
import { isVisible, lastPitchOf, pitchCountOf } from './visibility';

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
    'searchText',
    'currentVersionId',
    currentVersionLabel.as('versionLabel'),
  ]);

/** Newest first, archived ones too. */
export const readTracks = (db: Db) =>
  readLongList(
    db,
    listedTracks(db)
      .select(pitchCountOf('tracks').as('pitchCount'))
      .orderBy('createdAt', 'desc')
      .orderBy('id'),
  );

/** Those pitched or worked on last come first. */
export const readTrackChoices = (db: Db) =>
  readLongList(
    db,
    listedTracks(db)
      .select(
        sql<SqlBool>`id in (select trackId from submissions
        where shown and status = 'accepted')`.as('accepted'),
      )
      .orderBy(sql`max(updatedAt, coalesce(${lastPitchOf('tracks', 'createdAt')}, ''))`, 'desc')
      .orderBy('searchText'),
  );

export const readTrack = async (db: Db, id: string) =>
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
