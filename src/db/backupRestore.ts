/** Restores a checked backup into the local copy. */
import type { OnProgress } from '@/domain/backup';
import type { CheckedBackup } from '@/domain/backupCheck';
import { restoredProfile, restoredRow } from '@/domain/backupRows';
import { phrase, Refusal } from '@/domain/phrase';
import type { AnyRow, TableName, TableRow } from '@/domain/rows';

import type { LocalCopy } from './localCopy';
import { readProfile } from './reads/profile';
import { repairCopy } from './repairs';
import { loadLookup } from './storedRows';
import { readSyncState } from './syncState';
import { storeAndSend, type Transaction } from './transaction';

/** Bounds the size of one statement, and lets the screen draw between them. */
const ROWS_PER_STEP = 2000;

async function restoreRows(
  transaction: Transaction,
  table: TableName,
  saved: AnyRow[],
  author: { userId: string; now: string },
) {
  const stored = await loadLookup(
    transaction.db,
    saved.map(({ id }) => ({ table, id })),
  );
  const rows = saved.flatMap((row) => restoredRow(table, row, stored(table, row.id), author) ?? []);
  await storeAndSend(
    transaction,
    rows.map((row) => ({ table, row }) as TableRow),
  );
  return rows.length;
}

/** Stores all that the account lacks, or nothing, and says how many rows that was. */
export const restoreBackup = (
  copy: LocalCopy,
  backup: CheckedBackup,
  onProgress?: OnProgress,
): Promise<number> =>
  copy.transact(async (transaction) => {
    // Until the first sync ends, a row that looks missing may only be on its way.
    if (!(await readSyncState(transaction.db, 'lastSyncAt')))
      throw new Refusal(phrase('Wait for the first sync to finish, then restore.'));
    const author = { userId: copy.userId, now: copy.serverClock.now() };
    const profile = restoredProfile(backup.profile, await readProfile(transaction.db), author.now);
    if (profile) await storeAndSend(transaction, [{ table: 'profile', row: profile }]);

    const total = Object.values(backup.counts).reduce((sum, count) => sum + count);
    let done = 0;
    let written = profile ? 1 : 0;
    await backup.forEachBatch(async ({ list, rows }) => {
      for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
        const saved = rows.slice(start, start + ROWS_PER_STEP);
        written += await restoreRows(transaction, list, saved, author);
        done += saved.length;
        onProgress?.(done / total);
      }
    });
    if (written > 0) await repairCopy(transaction);
    return written;
  });
