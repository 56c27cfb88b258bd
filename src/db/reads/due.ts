/** The pitches that need attention. This one rule serves Today and the reminder. */
import { sql } from 'kysely';

import type { Day } from '@/domain/days';

import type { Db } from '../tables';
import { withNames } from './pitches';
import { pitchIsShown } from './visibility';

/** `dueDateOf` in SQL, so that lists stay short. A test holds the two together. */
const dueDate = sql<Day>`coalesce(followUpDate, case when status = 'pending' then
  date(sentDate, (select '+' || defaultFollowUpDays || ' days' from profile)) end)`;

const dueBy = (db: Db, day: Day) =>
  db
    .selectFrom('submissions')
    .where(pitchIsShown)
    .where('status', 'in', ['pending', 'interested'])
    .where(dueDate, '<=', day);

/** Overdue first, then the oldest. */
export const readDuePage = (db: Db, today: Day, limit: number) =>
  withNames(dueBy(db, today))
    .orderBy(sql`${dueDate} = ${today}`)
    .orderBy('sentDate')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit)
    .execute();

/** How many pitches fall due on each day up to `lastDay`, earliest first. */
export const countByDueDate = (db: Db, lastDay: Day) =>
  dueBy(db, lastDay)
    .select((eb) => [dueDate.as('day'), eb.fn.countAll<number>().as('count')])
    .groupBy('day')
    .orderBy('day')
    .execute();
