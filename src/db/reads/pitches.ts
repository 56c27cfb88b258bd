/** Reads of pitches. */
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Pitch } from '@/domain/pitchState';
import type { Status } from '@/domain/rows';
import { searchWords } from '@/domain/search';
import type { SortOf } from '@/domain/sorts';

import { listOf } from '../storedRows';
import type { Db } from '../tables';
import { lastSaid } from './lastSaid';
import { withFoundNotes } from './matching';
import { foundInHistory, mentions } from './pitchSearch';
import { isClosedByProducer, isOpenPitch, shownPitches } from './visibility';

/** A pitch that was withdrawn or replaced is listed as withdrawn, and not under its status. */
export type ListedStatus = Status | 'withdrawn';

export interface PitchFilter {
  status?: ListedStatus;
  trackId?: string;
  versionId?: string;
  labelId?: string;
  search?: string;
  sort?: SortOf<'pitches'> | 'byHolder';
}

export type StatusCounts = Partial<Record<ListedStatus, number>>;

type PitchQuery = ReturnType<typeof shownPitches>;

/**
 * A page scans in order and stops when it is full. A count finds the pitches of its longest word
 * `byIndex`, unless that is one letter, which nearly all of them have.
 */
function matching(db: Db, filter: PitchFilter, { byIndex = false } = {}): PitchQuery {
  const { status, trackId, versionId, labelId, search = '' } = filter;
  let query = shownPitches(db);
  if (status === 'withdrawn') query = query.where(isClosedByProducer);
  else if (status)
    query = query.where('status', '=', status).where(sql<SqlBool>`not ${isClosedByProducer}`);
  if (trackId) query = query.where('trackId', '=', trackId);
  if (versionId) query = query.where('versionId', '=', versionId);
  if (labelId) query = query.where('labelId', '=', labelId);
  const words = [...new Set(searchWords(search))].sort((a, b) => b.length - a.length);
  for (const [position, word] of words.entries())
    query = query.where(mentions(word, byIndex && position === 0 && word.length > 1));
  return query;
}

/** The pitches of a query, with what lists show beside them. */
export const withNames = (query: PitchQuery) =>
  query.selectAll('submissions').select([
    sql<string>`(select title from tracks where id = submissions.trackId)`.as('trackTitle'),
    sql<string>`(select label from versions where id = versionId)`.as('versionLabel'),
    sql<string | null>`(select demoUrl from versions where id = versionId)`.as('demoUrl'),
    sql<string>`(select name from labels where id = labelId)`.as('labelName'),
    sql<string | null>`case when sentUrl is not (select demoUrl from versions where id = versionId)
        then (select group_concat(other.sentUrl, ' ') from submissions as other where other.shown
          and other.trackId = submissions.trackId and +other.labelId = submissions.labelId) end`.as(
      'linksSent',
    ),
  ]);

const NEWEST = sql`sentDate desc, createdAt desc, id desc`;

const ORDERS: Record<SortOf<'pitches'>, RawBuilder<unknown>> = {
  newest: NEWEST,
  oldest: sql`sentDate, createdAt, id`,
  lastReply: sql`iif(status <> 'no_response', respondedAt, null) desc, ${NEWEST}`,
  byLabel: sql`(select sortName from labels where id = labelId), labelId, ${NEWEST}`,
  byTrack: sql`(select sortName from tracks where id = trackId), trackId, ${NEWEST}`,
};

const newestFirst = (query: PitchQuery) => withNames(query).orderBy(NEWEST);

const openThenNewest = sql`${isOpenPitch} || sentDate || createdAt || id`;

/** For a track's page: a label's pitches stand together, and labels with an open one come first. */
const BY_HOLDER = sql`max(${openThenNewest}) over (partition by labelId) desc, ${openThenNewest} desc`;

const inOrder = (db: Db, { sort = 'newest', ...filter }: PitchFilter) =>
  matching(db, filter).orderBy(sort === 'byHolder' ? BY_HOLDER : ORDERS[sort]);

export type ListedPitch = Awaited<ReturnType<typeof readPitchPage>>[number];

/** The page is chosen first, or SQLite would look up the names of every pitch that it sorts. */
export function readPitchPage(db: Db, filter: PitchFilter, limit: number, offset = 0) {
  const page = inOrder(db, filter)
    .select(sql`rowid`.as('chosen'))
    .limit(limit)
    .offset(offset);
  const placed = sql<{ place: number }>`(select key as place, value as chosen
    from json_each((select json_group_array(chosen) from ${page})))`.as('placed');
  return withNames(db.selectFrom('submissions'))
    .innerJoin(placed, (join) => join.on(sql<SqlBool>`submissions.rowid = chosen`))
    .select([lastSaid.as('lastSaid'), foundInHistory(filter.search ?? '').as('found')])
    .orderBy('place')
    .execute()
    .then(withFoundNotes);
}

export const readPitchesToExport = (db: Db, filter: PitchFilter) =>
  withNames(inOrder(db, filter)).select(lastSaid.as('lastReply')).execute();

/** How many pitches of each status match the rest of the filter. */
export async function countByStatus(db: Db, filter: Omit<PitchFilter, 'status'>) {
  const groups = await matching(db, { ...filter, status: undefined }, { byIndex: true })
    .select(({ fn }) => [
      'status',
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere(isClosedByProducer).as('closed'),
    ])
    .groupBy('status')
    // SQLite then counts them all before its first answer, and so while the screen is being drawn.
    .orderBy('all')
    .execute();
  const counts: StatusCounts = {};
  for (const { status, all, closed } of groups) {
    if (all > closed) counts[status] = all - closed;
    if (closed > 0) counts.withdrawn = (counts.withdrawn ?? 0) + closed;
  }
  return counts;
}

export const readPitchesOfTracks = (db: Db, trackIds: string[]): Promise<Pitch[]> =>
  newestFirst(shownPitches(db).where('trackId', 'in', listOf(trackIds))).execute();

/** How the label of each pitch is reached. */
export const CONTACT = [
  sql<string | null>`(select contactNote from labels where id = labelId)`.as('contactNote'),
  sql<string | null>`(select submissionUrl from labels where id = labelId)`.as('submissionUrl'),
] as const;

/** A track's pitches that still matter to its standing: the open and the accepted ones. */
export const readLivePitchesOf = (db: Db, trackId: string) =>
  newestFirst(shownPitches(db).where('trackId', '=', trackId))
    .where(sql<SqlBool>`(+status = 'accepted' or ${isOpenPitch})`)
    .select([lastSaid.as('lastSaid'), ...CONTACT])
    .execute();

/** All that the label of pitch `id` got of its track. */
export const conversationAround = (db: Db, id: string) =>
  shownPitches(db).where(
    sql<SqlBool>`(trackId, +labelId) = (select trackId, labelId from submissions where id = ${id})`,
  );

export const readConversation = (db: Db, id: string) =>
  newestFirst(conversationAround(db, id)).select(CONTACT).execute();

export const readPitchesById = (db: Db, ids: string[]): Promise<Pitch[]> =>
  withNames(shownPitches(db).where('id', 'in', listOf(ids))).execute();

/** A pitch and all that went to its label on the same day, in the order that they were logged. */
export const readSend = (db: Db, id: string): Promise<Pitch[]> =>
  withNames(shownPitches(db))
    .where(
      sql<SqlBool>`(sentDate, labelId) = (select sentDate, labelId from submissions where id = ${id})`,
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
