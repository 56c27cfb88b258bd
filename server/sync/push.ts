/** Merges a batch of pushed rows into an account, in one transaction. */
import { mergeRows, sameRow } from '@/domain/merge';
import type { PushBody, Rejection } from '@/domain/protocol';
import type { AnyRow, TableName } from '@/domain/rows';

import type { ServerContext } from '../context';
import { lacksCheckpoint, logCheckpoint, type Standing } from './checkpoints';
import { readItem, type Change } from './items';
import { lockAccount, type LockedAccount } from '../db/lockAccount';
import type { Database } from '../db/tables';
import { formatCount } from '../http/errors';

/** Keeps a statement under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 1000;

const keyOf = (table: TableName, id: string) => `${table}/${id}`;

function* batchesOf<T>(list: T[]) {
  for (let start = 0; start < list.length; start += ROWS_PER_STATEMENT) {
    yield list.slice(start, start + ROWS_PER_STATEMENT);
  }
}

async function loadRows(transaction: Database, userId: string, ids: string[]) {
  const rows = new Map<string, AnyRow>();
  for (const batch of batchesOf(ids)) {
    const found = await transaction
      .selectFrom('synced_rows')
      .select(['table_name', 'row_id', 'json'])
      .where('user_id', '=', userId)
      .where('row_id', 'in', batch)
      .execute();
    for (const { table_name, row_id, json } of found) {
      rows.set(keyOf(table_name, row_id), JSON.parse(json) as AnyRow);
    }
  }
  return rows;
}

/** Writes distinct rows of a locked account, each under a stamp of its own. Answers the checkpoint. */
export async function storeRows(
  transaction: Database,
  account: LockedAccount,
  changes: Change[],
  now: number,
  addedCount = changes.length,
): Promise<string> {
  if (changes.length === 0) return account.checkpoint;
  const firstStamp = Math.max(now, account.last_stamp + 1);
  const records = changes.map(({ table, row }, position) => ({
    user_id: account.id,
    row_id: row.id,
    table_name: table,
    stamp: firstStamp + position,
    json: JSON.stringify(row),
  }));
  for (const batch of batchesOf(records)) {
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
  const checkpoint = await logCheckpoint(transaction, account);
  await transaction
    .updateTable('accounts')
    .set({
      last_stamp: firstStamp + changes.length - 1,
      row_count: account.row_count + addedCount,
      checkpoint,
    })
    .where('id', '=', account.id)
    .execute();
  return checkpoint;
}

/** Finds the rows that really change, and the new ones for which there is no `room`. */
function mergeBatch(rows: Map<string, AnyRow>, incoming: Map<number, Change>, room: number) {
  const changed = new Map<string, Change>();
  const overflow: number[] = [];
  let addedCount = 0;
  for (const [index, { table, row }] of incoming) {
    const key = keyOf(table, row.id);
    const known = rows.get(key);
    if (!known && addedCount >= room) {
      overflow.push(index);
      continue;
    }
    const merged = known ? mergeRows(table, known, row) : row;
    if (!known) addedCount += 1;
    else if (sameRow(table, known, merged)) continue;
    rows.set(key, merged);
    changed.set(key, { table, row: merged });
  }
  return { changes: [...changed.values()], addedCount, overflow };
}

/** Answers the items that were not stored, or null when the account is gone. */
export async function pushItems(
  { db, now, settings, wakeUps }: ServerContext,
  userId: string,
  items: PushBody['items'],
  known: string[],
): Promise<(Standing & { rejected: Rejection[] }) | null> {
  const rejected: Rejection[] = [];
  const incoming = new Map<number, Change>();
  items.forEach((item, index) => {
    const result = readItem(item, userId);
    if ('message' in result) rejected.push({ index, message: result.message });
    else incoming.set(index, result);
  });
  const ids = Array.from(incoming.values(), ({ row }) => row.id);

  const outcome = await db.transaction().execute(async (transaction) => {
    // The lock makes stamps visible in order, so that no pull skips one.
    const account = await lockAccount(transaction, userId);
    if (!account) return null;
    const lost = await lacksCheckpoint(transaction, account, known);
    const stored = await loadRows(transaction, userId, ids);
    const room = settings.MAX_ACCOUNT_ROWS - account.row_count;
    const { changes, addedCount, overflow } = mergeBatch(stored, incoming, room);
    const checkpoint = await storeRows(transaction, account, changes, now(), addedCount);
    return { checkpoint, lost, overflow, changed: changes.length > 0 };
  });
  if (!outcome) return null;
  const { checkpoint, lost, overflow, changed } = outcome;
  if (changed) wakeUps.announce(userId);

  const message = `An account holds at most ${formatCount(settings.MAX_ACCOUNT_ROWS)} rows.`;
  rejected.push(...overflow.map((index) => ({ index, message })));
  return { checkpoint, lost, rejected: rejected.sort((a, b) => a.index - b.index) };
}
