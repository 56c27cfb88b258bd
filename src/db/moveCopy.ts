/** Moves what one local copy holds into another account's. */
import { BACKUP_LISTS } from '@/domain/backup';
import { restoredProfile } from '@/domain/backupRows';
import type { TableRow } from '@/domain/rows';

import { mergeIn } from './incoming';
import type { LocalCopy } from './localCopy';
import { readProfile } from './reads/profile';
import { repairCopy } from './repairs';
import { rowsInSteps } from './storedRows';
import { storeAndSend } from './transaction';

/** Rows keep their ids and stamps, so the copies of several devices merge as a sync would. */
export const moveCopy = (from: LocalCopy, to: LocalCopy) =>
  to.transact(async (transaction) => {
    const [moved, own] = [await readProfile(from.db), await readProfile(transaction.db)];
    const profile = restoredProfile(moved, own, to.serverClock.now());
    if (profile) await storeAndSend(transaction, [{ table: 'profile', row: profile }]);

    for (const table of BACKUP_LISTS) {
      for await (const step of rowsInSteps(from.db, table)) {
        const rows = step.map(({ row }) => ({ table, row: { ...row, userId: to.userId } }));
        await transaction.send(await mergeIn(transaction, rows as TableRow[]));
      }
    }
    await repairCopy(transaction);
  });
