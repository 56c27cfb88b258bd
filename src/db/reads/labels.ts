/** Reads of labels. */
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';

import { plusDays, type Day } from '@/domain/days';
import type { FirstReply, LabelRecord } from '@/domain/labelRecord';
import { lookalikeKey } from '@/domain/lookalikes';
import type { SortOf } from '@/domain/sorts';
import { nameKey } from '@/domain/text';

import { listOf } from '../storedRows';
import type { Db, LocalTables } from '../tables';
import { COMING_UP_DAYS, FIRST_ROWS, NEXT_LABELS } from './firstRows';
import {
  lastSentDate,
  lastLiked,
  owesAnswer,
  readinessToAnswer,
  recordOfLabel,
  repliesOfLabel,
  tracksAccepted,
  usualWaitOfLabel,
} from './labelRecord';
import { inDetails } from './matching';
import { pageByName } from './nameSearch';
import {
  isVisible,
  lastLoggedAt,
  lastMethodOfLabel,
  pitchCountOf,
  shownPitches,
} from './visibility';

export type ListedLabel = Awaited<ReturnType<typeof readLabels>>[number];
export type LabelDetail = NonNullable<Awaited<ReturnType<typeof readLabelDetail>>>;
export type NextLabel = Awaited<ReturnType<typeof readNextLabels>>[number];
export type ReopeningLabel = Awaited<ReturnType<typeof readReopeningLabels>>[number];

type LabelQuery<Row> = SelectQueryBuilder<LocalTables, 'labels', Row>;

const visibleLabels = (db: Db) => db.selectFrom('labels').where(isVisible('labels'));

const LISTED = [
  'id',
  'name',
  'favorite',
  'preferredMethod',
  'closedUntil',
  recordOfLabel.as('record'),
] as const;

const withRecords = <Row extends { record: string }>(rows: Row[]) =>
  rows.map(({ record, ...row }) => ({ ...row, record: JSON.parse(record) as LabelRecord }));

const labelChoices = (db: Db) =>
  db
    .selectFrom('labels')
    .select([...LISTED, 'followUpDays', 'submissionUrl', 'nameKey', 'lookalikeKey'])
    .select(lastMethodOfLabel.as('lastMethod'));

const looksLike = (name: string) => sql<SqlBool>`lookalikeKey = ${lookalikeKey(name)}`;

export const hasLabels = async (db: Db) =>
  !!(await visibleLabels(db).select('id').limit(1).executeTakeFirst());

const BY_NAME = sql`sortName, id`;

/** A label without the figure comes last. */
const ORDERS: Record<SortOf<'labels'>, RawBuilder<unknown>> = {
  name: BY_NAME,
  lastSent: sql`${lastSentDate} desc, ${BY_NAME}`,
  mostAnswering: sql`${readinessToAnswer} desc, ${BY_NAME}`,
  fastest: sql`${usualWaitOfLabel} nulls last, ${BY_NAME}`,
};

/** Favourites come first in every order. A search also looks in contact notes. */
export function readLabels(
  db: Db,
  { search = '', sort = 'name' as SortOf<'labels'> } = {},
  limit = FIRST_ROWS,
) {
  const page = <Row>(labels: LabelQuery<Row>) =>
    pageByName(labels, search, limit, { places: [inDetails], alike: looksLike(search) })
      .orderBy('favorite', 'desc')
      .orderBy(ORDERS[sort]);
  // Names come in index order. Any other page is chosen first, so that only its records are counted.
  const among =
    sort === 'name'
      ? visibleLabels(db)
      : db.selectFrom('labels').where('id', 'in', page(visibleLabels(db).select('id')));
  return page(among)
    .select([...LISTED, 'contactNote', lastSentDate.as('lastSent')])
    .select(pitchCountOf('labels').as('pitchCount'))
    .execute()
    .then(withRecords);
}

/** Favourites first, then those used last. */
export function readLabelChoices(db: Db, search = '', limit = FIRST_ROWS) {
  const page = <Row>(labels: LabelQuery<Row>) =>
    pageByName(labels, search, limit, { alike: looksLike(search) })
      .orderBy('favorite', 'desc')
      .orderBy(lastLoggedAt('labels'), 'desc')
      .orderBy(BY_NAME);
  // Chosen first, or SQLite would count the record of every label that it sorts.
  return page(labelChoices(db).where('id', 'in', page(visibleLabels(db).select('id'))))
    .execute()
    .then(withRecords);
}

/** One that was merged away is among them: it still stands for the label that remains. */
export const readLabelChoicesById = (db: Db, ids: string[]) =>
  labelChoices(db)
    .select('mergedInto')
    .where('id', 'in', listOf(ids))
    .where((eb) => eb.or([isVisible('labels'), eb('mergedInto', 'is not', null)]))
    .execute()
    .then(withRecords);

/** The label of this very name is among them. */
export const readLabelsAlike = (db: Db, name: string) =>
  labelChoices(db)
    .where(isVisible('labels'))
    .where(looksLike(name))
    .orderBy(BY_NAME)
    .execute()
    .then(withRecords);

/** A long history has enough labels among the takers of this many pitches, which spares counting the rest. */
const LATEST_LIKED = 50;

/** The best few that have not had the track. One with no settled send is taken to answer half. */
export async function readNextLabels(db: Db, trackId: string, today: Day) {
  const isClosed = sql<SqlBool>`coalesce(closedUntil >= ${today}, false)`;
  const order = sql`${isClosed}, ${owesAnswer}, ${lastLiked} desc,
    coalesce(${readinessToAnswer}, 0.5) desc, favorite desc, ${BY_NAME}`;
  const bestAmong = (which: Expression<SqlBool>) =>
    visibleLabels(db)
      .select(LISTED)
      .where(which)
      .where('id', 'not in', shownPitches(db).select('labelId').where('trackId', '=', trackId))
      .orderBy(order)
      .limit(NEXT_LABELS)
      .execute()
      .then(withRecords);

  const latestLikers = shownPitches(db)
    .select('labelId')
    .where('status', 'in', ['interested', 'accepted'])
    .orderBy(sql`sentDate desc, createdAt desc`)
    .limit(LATEST_LIKED);
  const best = await bestAmong(
    sql`id in ${latestLikers} and not ${isClosed} and not ${owesAnswer}`,
  );
  return best.length === NEXT_LABELS ? best : bestAmong(sql`true`);
}

/** Those that take demos again today or soon, earliest first. */
export const readReopeningLabels = (db: Db, today: Day) =>
  visibleLabels(db)
    .select(['id', 'name', sql<Day>`date(closedUntil, '+1 day')`.as('day')])
    .where('closedUntil', '>=', plusDays(today, -1))
    .where('closedUntil', '<', plusDays(today, COMING_UP_DAYS))
    .orderBy('closedUntil')
    .orderBy(BY_NAME)
    .execute();

const wholeLabels = (db: Db) =>
  visibleLabels(db).selectAll().select(pitchCountOf('labels').as('pitchCount'));

export const readLabel = async (db: Db, id: string) =>
  (await wholeLabels(db).where('id', '=', id).executeTakeFirst()) ?? null;

/** For a screen, where the label can be merged into another at any moment. */
const labelOrItsTwin = (db: Db, id: string) =>
  wholeLabels(db)
    .where(
      sql<SqlBool>`id in (with recursive merged (id) as (select ${id} union
      select mergedInto from labels as gone join merged using (id)) select id from merged)`,
    )
    .orderBy('id', 'desc');

export const readLabelOrItsTwin = async (db: Db, id: string) =>
  (await labelOrItsTwin(db, id).executeTakeFirst()) ?? null;

export async function readLabelDetail(db: Db, id: string) {
  const [label] = await labelOrItsTwin(db, id)
    .select([
      recordOfLabel.as('record'),
      repliesOfLabel.as('replies'),
      tracksAccepted.as('tracksAccepted'),
    ])
    .execute()
    .then(withRecords);
  return label ? { ...label, replies: JSON.parse(label.replies) as FirstReply[] } : null;
}

export const readLabelsNamed = (db: Db, name: string) =>
  visibleLabels(db).selectAll().where('nameKey', '=', nameKey(name)).orderBy('id').execute();
