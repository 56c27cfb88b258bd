/** Merges a batch of pushed rows into an account, in one transaction. */
import { mergeRows, sameRow } from '@/domain/merge';
import type { PushBody, Rejection } from '@/domain/protocol';

import type { ServerContext } from '../context';
import { lacksCheckpoint, type Standing } from './checkpoints';
import { readItem, type Change } from './items';
import { roomIn, type Room, type SizedRow } from './room';
import { encodeRow, keyOf, loadRows, READ_BYTES, storeRows, type EncodedRow } from './storedRows';
import { lockAccount } from '../db/lockAccount';
import { formatBytes, HttpError } from '../http/errors';

function readItems(items: PushBody['items'], userId: string) {
  const invalid: Rejection[] = [];
  const incoming = new Map<number, Change>();
  items.forEach((item, index) => {
    const result = readItem(item, userId);
    if ('message' in result) invalid.push({ index, message: result.message });
    else incoming.set(index, result);
  });
  return { incoming, invalid };
}

/** Finds the rows that really change, and the items for which there is no room. */
function mergeBatch(rows: Map<string, SizedRow>, incoming: Map<number, Change>, room: Room) {
  const changed = new Map<string, EncodedRow>();
  const overflow: Rejection[] = [];
  for (const [index, { table, row }] of incoming) {
    const key = keyOf(table, row.id);
    const before = rows.get(key);
    const merged = before ? mergeRows(table, before.row, row) : row;
    if (before && sameRow(table, before.row, merged)) continue;
    const after = encodeRow(table, merged);
    const message = room.take(after, before);
    if (message) {
      overflow.push({ index, message });
      continue;
    }
    rows.set(key, after);
    changed.set(key, after);
  }
  return { changes: [...changed.values()], overflow };
}

/** `rejected` are the items that were not stored. Null when the account is gone. */
export async function pushItems(
  { db, now, settings, wakeUps }: ServerContext,
  userId: string,
  items: PushBody['items'],
  { known, device }: { known: string[]; device?: string },
): Promise<(Standing & { rejected: Rejection[] }) | null> {
  const { incoming, invalid } = readItems(items, userId);
  const ids = Array.from(incoming.values(), ({ row }) => row.id);
  const maxBytes = Math.max(READ_BYTES, settings.MAX_PUSH_BYTES);

  const outcome = await db.transaction().execute(async (transaction) => {
    // The lock makes stamps visible in order, so that no pull skips one.
    const account = await lockAccount(transaction, userId);
    if (!account) return null;
    const lost = await lacksCheckpoint(transaction, account, known);
    const stored = await loadRows(transaction, account, ids, maxBytes);
    if (!stored) {
      throw new HttpError(413, `A push may change at most ${formatBytes(maxBytes)} of rows.`);
    }
    const room = roomIn(account, settings);
    const { changes, overflow } = mergeBatch(stored, incoming, room);
    const checkpoint = await storeRows(transaction, { ...account, ...room.used }, changes, now());
    return { checkpoint, lost, overflow, changed: changes.length > 0 };
  });
  if (!outcome) return null;

  const { checkpoint, lost, overflow, changed } = outcome;
  // The device has these rows already, unless it must now compare everything.
  if (changed) wakeUps.announce(userId, lost ? undefined : device);
  const rejected = [...invalid, ...overflow].sort((a, b) => a.index - b.index);
  return { checkpoint, lost, rejected };
}
