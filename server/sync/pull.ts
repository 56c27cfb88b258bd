/** One page of an account's changes, put together from the stored text without parsing it. */
import { PAGE_LIMITS } from '@/domain/protocol';

import { lacksCheckpoint, type Standing } from './checkpoints';
import { rowsPerRead } from './storedRows';
import type { Caller } from '../auth/sessions';
import type { Database } from '../db/tables';

export interface PullRequest {
  since: number;
  limit: number;
  /** The checkpoints that the device has seen. */
  known: string[];
}

const rowsAfter = (db: Database, userId: string, since: number, count: number) =>
  db
    .selectFrom('synced_rows')
    .select(['table_name', 'stamp', 'json'])
    .where('user_id', '=', userId)
    .where('stamp', '>', since)
    .orderBy('stamp')
    .limit(count)
    .execute();

async function readPage(db: Database, caller: Caller, { since, limit }: PullRequest) {
  const changes: string[] = [];
  let cursor = since;
  let bytes = 0;
  // One row past the page shows whether there is more.
  const count = rowsPerRead(limit + 1, caller.byteCount);
  for (let mayHaveRows = since < caller.lastStamp; mayHaveRows;) {
    const rows = await rowsAfter(db, caller.userId, cursor, count);
    for (const { table_name, stamp, json } of rows) {
      bytes += Buffer.byteLength(json);
      const isFull = changes.length === limit || (changes.length > 0 && bytes > PAGE_LIMITS.bytes);
      if (isFull) return { changes, cursor, hasMore: true };
      changes.push(`{"table":"${table_name}","row":${json}}`);
      cursor = stamp;
    }
    mayHaveRows = rows.length === count;
  }
  return { changes, cursor, hasMore: false };
}

async function latestCheckpoint(db: Database, caller: Caller) {
  const account = await db
    .selectFrom('accounts')
    .select('checkpoint')
    .where('id', '=', caller.userId)
    .executeTakeFirst();
  return (account ?? caller).checkpoint;
}

export async function hasNews(db: Database, caller: Caller, pull: PullRequest): Promise<boolean> {
  if (pull.since < caller.lastStamp) return true;
  return lacksCheckpoint(db, { id: caller.userId, checkpoint: caller.checkpoint }, pull.known);
}

/** `page` is the JSON text of a page. */
export async function pullPage(
  db: Database,
  caller: Caller,
  pull: PullRequest,
): Promise<Standing & { page: string }> {
  const { changes, cursor, hasMore } = await readPage(db, caller, pull);
  // The checkpoint must cover the whole page, and a push may have come in since the session check.
  const isNewer = changes.length > 0 && cursor > caller.lastStamp;
  const checkpoint = isNewer ? await latestCheckpoint(db, caller) : caller.checkpoint;
  return {
    page: `{"changes":[${changes.join(',')}],"cursor":"${new Date(cursor).toISOString()}","hasMore":${hasMore}}`,
    checkpoint,
    lost: await lacksCheckpoint(db, { id: caller.userId, checkpoint }, pull.known),
  };
}
