/** The rows that wait to be sent to the server. */
import { sql } from 'kysely';

import type { Rejection } from '@/domain/protocol';
import type { TableRow } from '@/domain/rows';

import { ifAny } from './storedRows';
import type { Db } from './tables';

export type WaitingItem = Awaited<ReturnType<typeof readWaiting>>[number];

/** The title or name that a user knows an item by. A pitch and its events go by their track's. */
const itemName = sql<string | null>`coalesce(
  payload ->> 'title', payload ->> 'name', payload ->> 'label',
  (select title from tracks where id = coalesce(
    payload ->> 'trackId',
    (select trackId from submissions where id = payload ->> 'submissionId'))))`;

const idsOf = (items: { id: number }[]) =>
  sql<number>`(select value from json_each(${JSON.stringify(items.map(({ id }) => id))}))`;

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
    select value ->> '$[0]', value ->> '$[1]', value ->> '$[2]', value -> '$[3]'
    from jsonb_each(${JSON.stringify(items)})`.execute(db);
}

/** Failed items too. */
export async function countUnsent(db: Db): Promise<number> {
  const { rows } = await sql<{
    count: number;
  }>`select count(*) as count from outbox ${ifAny}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Oldest first, without the failed ones. */
export const readWaiting = (db: Db, limit: number, afterId = 0) =>
  db
    .selectFrom('outbox')
    .select(['id', 'table', 'rowId', 'op', 'payload'])
    .where('failure', 'is', null)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();

export const readFailed = (db: Db) =>
  db
    .selectFrom('outbox')
    .select(['id', 'table', itemName.as('name'), sql<string>`failure`.as('reason')])
    .where('failure', 'is not', null)
    .orderBy('id')
    .execute();

/** Clears the items that were sent, and keeps with its reason each one that was refused. */
export async function settleItems(db: Db, sent: WaitingItem[], rejected: Rejection[]) {
  for (const message of new Set(rejected.map((rejection) => rejection.message))) {
    const items = rejected.flatMap((one) => (one.message === message && sent[one.index]) || []);
    await db
      .updateTable('outbox')
      .set({ failure: message })
      .where('id', 'in', idsOf(items))
      .execute();
  }
  await db
    .deleteFrom('outbox')
    .where('id', 'in', idsOf(sent))
    .where('failure', 'is', null)
    .execute();
}

export const raiseAttempts = (db: Db, items: WaitingItem[]) =>
  db
    .updateTable('outbox')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', idsOf(items))
    .execute();

export const requeueFailed = (db: Db) =>
  db.updateTable('outbox').set({ failure: null }).where('failure', 'is not', null).execute();
