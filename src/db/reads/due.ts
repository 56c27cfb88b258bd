/** The pitches that need attention, now or soon. This one rule serves Today and the reminder. */
import { sql, type Expression, type SqlBool } from 'kysely';

import { plusDays, type Day } from '@/domain/days';
import { FOLLOWED_UP } from '@/domain/eventKinds';

import type { Db } from '../tables';
import { COMING_UP_DAYS } from './firstRows';
import { lastSaid, lastSaidAt } from './lastSaid';
import { CONTACT, withNames } from './pitches';
import { shownPitches } from './visibility';

/** `dueDateOf` in SQL, so that lists stay short. A test holds the two together. */
const dueDate = sql<Day>`coalesce(followUpDate, case when status = 'pending' then
  date(sentDate, (select '+' || defaultFollowUpDays || ' days' from profile)) end)`;

const isDueBy = (day: Day) => sql<SqlBool>`${dueDate} <= ${day}`;

/** One that was withdrawn has no date, so only a list of undated ones must leave it out. */
const openPitches = (db: Db, which: Expression<SqlBool>) =>
  shownPitches(db).where('status', 'in', ['pending', 'interested']).where(which);

const timesChased = sql<number>`(select count(*) from events
  where submissionId = submissions.id and field = ${sql.lit(FOLLOWED_UP)} and not events.deleted)`;

/** The limit counts sends, so that none is split. `total` is how many there are without it. */
async function readSends(
  db: Db,
  which: Expression<SqlBool>,
  order: Expression<unknown>,
  limit: number,
) {
  const sendOrder = sql`min(${order}), sentDate, min(createdAt), min(id)`;
  const sends = openPitches(db, which)
    .select([
      sql<string>`json_group_array(rowid)`.as('rowids'),
      sql<number>`row_number() over (order by ${sendOrder})`.as('place'),
      sql<number>`count(*) over ()`.as('total'),
    ])
    .groupBy(['labelId', 'sentDate'])
    .orderBy(sql`place`)
    .limit(limit);
  const placed = sql<{ place: number; total: number }>`(select value as pitchRowid, place, total
    from ${sends} as sends, json_each(sends.rowids))`.as('placed');
  const pitches = await withNames(db.selectFrom('submissions'))
    .innerJoin(placed, (join) => join.on(sql<SqlBool>`submissions.rowid = pitchRowid`))
    .select([
      'place',
      'total',
      dueDate.as('dueDate'),
      timesChased.as('timesChased'),
      lastSaid.as('lastSaid'),
      lastSaidAt.as('lastSaidAt'),
      ...CONTACT,
    ])
    .orderBy('place')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  // Without its place and the total, a pitch stays equal when another send leaves the list.
  type Listed = Omit<(typeof pitches)[number], 'place' | 'total'>;
  const groups = new Map<number, [Listed, ...Listed[]]>();
  for (const { place, total: _, ...pitch } of pitches) {
    const group = groups.get(place);
    if (group) group.push(pitch);
    else groups.set(place, [pitch]);
  }
  return [...groups.values()].map((group) => ({
    id: `${group[0].labelId} ${group[0].sentDate}`,
    pitches: group,
    total: pitches[0]?.total ?? 0,
  }));
}

export type ListedSend = Awaited<ReturnType<typeof readSends>>[number];

export const firstDueDate = ({ pitches }: ListedSend) =>
  pitches.map((pitch) => pitch.dueDate).reduce((a, b) => (a < b ? a : b));

/** Each send stands where its most urgent pitch would: overdue first, then the oldest. */
export const readDuePage = (db: Db, today: Day, limit: number) =>
  readSends(db, isDueBy(today), sql`${dueDate} = ${today}`, limit);

/** Those that have been quiet for longest come first. */
export const readUndatedLeads = (db: Db, limit: number) =>
  readSends(
    db,
    sql`status = 'interested' and followUpDate is null and closeReason is null`,
    sql`coalesce(respondedAt, sentDate)`,
    limit,
  );

export const readComingUp = (db: Db, today: Day, limit: number) =>
  readSends(
    db,
    sql`${dueDate} > ${today} and ${isDueBy(plusDays(today, COMING_UP_DAYS))}`,
    dueDate,
    limit,
  );

/** How many pitches fall due on each day up to `lastDay`, earliest first. */
export const countByDueDate = (db: Db, lastDay: Day) =>
  openPitches(db, isDueBy(lastDay))
    .select((eb) => [dueDate.as('day'), eb.fn.countAll<number>().as('count')])
    .groupBy('day')
    .orderBy('day')
    .execute();
