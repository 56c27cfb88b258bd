/** What the screens are told about sync. */
import { countUnsent, readFailed } from '@/db/outbox';
import type { Db } from '@/db/tables';
import type { TableName } from '@/domain/rows';

export interface SyncStatus {
  /** It stays `offline` during retries, so that a banner does not flicker. */
  state: 'syncing' | 'idle' | 'offline' | 'expired';
  /** The end of the last complete pull. Null until the first one. */
  lastSyncAt: string | null;
  /** Rows so far in the running pull. */
  pulled: number;
  /** Items still to send, without the failed ones. */
  waiting: number;
  failed: { id: number; table: TableName; name: string | null; reason: string }[];
}

/** Both are read on one hold of the connection, so no write comes between them. */
export const readOutboxStatus = (db: Db): Promise<Pick<SyncStatus, 'waiting' | 'failed'>> =>
  db.connection().execute(async (held) => {
    const failed = await readFailed(held);
    return { waiting: (await countUnsent(held)) - failed.length, failed };
  });
