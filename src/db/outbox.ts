/** The rows that wait to be sent to the server. */
import { sql } from 'kysely';

import type { TableRow } from '@/domain/rows';

import type { Db } from './tables';

/**
 * An item holds the whole row, so it replaces that row's earlier one. It takes a new id, so an
 * acknowledgement of the earlier one cannot clear it.
 */
export async function enqueueRows(db: Db, changes: TableRow[]): Promise<void> {
  const items = changes.map(({ table, row }) => [
    table,
    row.id,
    row.deleted ? 'delete' : 'upsert',
    row,
  ]);
  await sql`insert or replace into outbox ("table", rowId, op, payload)
    select value ->> 0, value ->> 1, value ->> 2, value -> 3
    from json_each(${JSON.stringify(items)})`.execute(db);
}

export async function countUnsent(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('outbox')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
