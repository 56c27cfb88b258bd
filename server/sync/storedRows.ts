/** Reads and writes an account's rows, a bounded amount at a time. */
import { batchesOf } from '@/domain/batches';
import type { AnyRow, TableName } from '@/domain/rows';

import { nextCheckpoint } from './checkpoints';
import type { Change } from './items';
import type { SizedRow } from './room';
import type { LockedAccount } from '../db/lockAccount';
import type { Database } from '../db/tables';

/** Keeps a statement under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 1000;
/** The most that a request should read into memory. */
export const READ_BYTES = 32 * 1024 * 1024;
/** This many rows stay below that, however large each is. */
const LARGEST_ROWS_PER_READ = 100;

export interface EncodedRow extends Change, SizedRow {
  json: string;
}

export const keyOf = (table: TableName, id: string) => `${table}/${id}`;

export function encodeRow(table: TableName, row: AnyRow): EncodedRow {
  const json = JSON.stringify(row);
  return { table, row, json, bytes: Buffer.byteLength(json) };
}

/** How many of the `wanted` rows one query may read from an account of that size. */
export const rowsPerRead = (wanted: number, accountBytes: number) =>
  accountBytes > READ_BYTES ? Math.min(wanted, LARGEST_ROWS_PER_READ) : wanted;

/** The rows with these ids, by `keyOf`. Null when together they are over `maxBytes`. */
export async function loadRows(
  transaction: Database,
  account: LockedAccount,
  ids: string[],
  maxBytes: number,
): Promise<Map<string, SizedRow> | null> {
  const rows = new Map<string, SizedRow>();
  let totalBytes = 0;
  for (const batch of batchesOf(ids, rowsPerRead(ROWS_PER_STATEMENT, account.byte_count))) {
    const found = await transaction
      .selectFrom('synced_rows')
      .select(['table_name', 'row_id', 'json'])
      .where('user_id', '=', account.id)
      .where('row_id', 'in', batch)
      .execute();
    for (const { table_name, row_id, json } of found) {
      const bytes = Buffer.byteLength(json);
      totalBytes += bytes;
      if (totalBytes > maxBytes) return null;
      rows.set(keyOf(table_name, row_id), { row: JSON.parse(json) as AnyRow, bytes });
    }
  }
  return rows;
}

/**
 * Writes distinct rows of a locked account, each under a stamp of its own, and answers the new
 * checkpoint. The account's counts must include these rows already.
 */
export async function storeRows(
  transaction: Database,
  account: LockedAccount,
  rows: EncodedRow[],
  now: number,
): Promise<string> {
  if (rows.length === 0) return account.checkpoint;
  const firstStamp = Math.max(now, account.last_stamp + 1);
  const records = rows.map(({ table, row, json }, position) => ({
    user_id: account.id,
    row_id: row.id,
    table_name: table,
    stamp: firstStamp + position,
    json,
  }));
  for (const batch of batchesOf(records, ROWS_PER_STATEMENT)) {
    await transaction
      .insertInto('synced_rows')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'row_id', 'table_name'])
          .doUpdateSet(({ ref }) => ({ stamp: ref('excluded.stamp'), json: ref('excluded.json') })),
      )
      .execute();
  }
  const log = await nextCheckpoint(transaction, account);
  const { row_count, byte_count } = account;
  await transaction
    .updateTable('accounts')
    .set({ last_stamp: firstStamp + rows.length - 1, row_count, byte_count, ...log })
    .where('id', '=', account.id)
    .execute();
  return log.checkpoint;
}

/** In steps, so that no statement nears the query timeout, however large the account. */
export async function deleteRows(transaction: Database, userId: string): Promise<void> {
  for (let after = 0; ;) {
    const last = await transaction
      .selectFrom('synced_rows')
      .select('stamp')
      .where('user_id', '=', userId)
      .where('stamp', '>', after)
      .orderBy('stamp')
      .limit(1)
      .offset(ROWS_PER_STATEMENT - 1)
      .executeTakeFirst();
    await transaction
      .deleteFrom('synced_rows')
      .where('user_id', '=', userId)
      .where('stamp', '>', after)
      .where('stamp', '<=', last?.stamp ?? Number.MAX_SAFE_INTEGER)
      .execute();
    if (!last) return;
    after = last.stamp;
  }
}
