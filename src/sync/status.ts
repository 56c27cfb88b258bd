/** What the screens are told about sync. */
import { ApiError, failedAs } from '@/api/errors';
import { countUnsent, readFailed } from '@/db/outbox';
import type { SyncStates } from '@/db/syncState';
import type { Db } from '@/db/tables';
import type { TableName } from '@/domain/rows';

export interface SyncStatus {
  /** A failure's state stays during its retries, so that a banner does not flicker. */
  state: 'syncing' | 'idle' | 'offline' | 'diskFull' | 'deviceFault' | 'expired' | 'deleted';
  /** The end of the last complete pull. Null until the first one. */
  lastSyncAt: string | null;
  /** Whether the account holds something that only a newer app can read. */
  needsUpdate: boolean;
  /** Rows so far in the running pull. */
  pulled: number;
  /** Items still to send, without the failed ones. */
  waiting: number;
  failed: { id: number; table: TableName; name: string | null; reason: string }[];
}

/** A browser's SQLite reports a used-up quota as an I/O error. */
const OUT_OF_SPACE = /disk is full|disk I\/O error|quota/i;

export function stateAfter(error: unknown): SyncStatus['state'] {
  if (failedAs(error, 'accountDeleted')) return 'deleted';
  if (failedAs(error, 'unauthorized')) return 'expired';
  if (error instanceof ApiError) return 'offline';
  return OUT_OF_SPACE.test(String(error)) ? 'diskFull' : 'deviceFault';
}

export const pullStatusIn = ({ lastSyncAt, skipped }: SyncStates) => ({
  lastSyncAt: lastSyncAt ?? null,
  needsUpdate: !!skipped,
});

/** Both are read on one hold of the connection, so no write comes between them. */
export const readOutboxStatus = (db: Db): Promise<Pick<SyncStatus, 'waiting' | 'failed'>> =>
  db.connection().execute(async (held) => {
    const unsent = await countUnsent(held);
    const failed = unsent > 0 ? await readFailed(held) : [];
    return { waiting: unsent - failed.length, failed };
  });
