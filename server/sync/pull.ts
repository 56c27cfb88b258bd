/** One page of an account's changes, put together from the stored text without parsing it. */
import { PAGE_LIMITS } from '@/domain/protocol';

import type { Caller } from '../auth/sessions';
import type { Database } from '../db/tables';

const rowsAfter = (db: Database, userId: string, since: number) =>
  db
    .selectFrom('synced_rows')
    .select(['table_name', 'stamp', 'json'])
    .where('user_id', '=', userId)
    .where('stamp', '>', since)
    .orderBy('stamp')
    .limit(PAGE_LIMITS.rows + 1)
    .execute();

/** The JSON text of a `PullPage`. */
export async function pullPage(db: Database, caller: Caller, since: number): Promise<string> {
  const rows = since < caller.lastStamp ? await rowsAfter(db, caller.userId, since) : [];
  const changes: string[] = [];
  let cursor = since;
  let bytes = 0;
  for (const { table_name, stamp, json } of rows) {
    bytes += Buffer.byteLength(json);
    // No row comes near a page in size, so every page makes progress.
    if (changes.length === PAGE_LIMITS.rows || bytes > PAGE_LIMITS.bytes) break;
    changes.push(`{"table":"${table_name}","row":${json}}`);
    cursor = stamp;
  }
  const hasMore = changes.length < rows.length;
  return `{"changes":[${changes.join(',')}],"cursor":"${new Date(cursor).toISOString()}","hasMore":${hasMore}}`;
}
