/** How much a whole copy holds. */
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Db } from '../tables';
import { isVisible, pitchIsShown } from './visibility';

const countOf = (table: string, which: Expression<SqlBool>) =>
  sql<number>`(select count(*) from ${sql.table(table)} where ${which})`;

export const countRecords = (db: Db) =>
  db
    .selectNoFrom([
      countOf('tracks', isVisible('tracks')).as('tracks'),
      countOf('labels', isVisible('labels')).as('labels'),
      countOf('submissions', pitchIsShown).as('pitches'),
      countOf('outbox', sql`true`).as('unsent'),
    ])
    .executeTakeFirstOrThrow();
