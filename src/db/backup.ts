/** Exports the local copy as a backup, and restores one into it. */
import { sql, type SqlBool } from 'kysely';

import { BACKUP_LISTS, writeBackup, type Backup } from '@/domain/backup';
import { buildBackup, restoredProfile, restoredRow } from '@/domain/backupRows';
import { phrase, Refusal, type Phrase } from '@/domain/phrase';
import type { AnyRow, RowOf, TableName, TableRow } from '@/domain/rows';

import type { LocalCopy } from './localCopy';
import { readProfile } from './reads/profile';
import { isVisible, pitchIsShown } from './reads/visibility';
import { loadLookup, loadRows } from './storedRows';
import { readSyncState } from './syncState';
import type { Db } from './tables';
import { storeAndSend, type Transaction } from './transaction';
import { mergeTwinLabels } from './twinLabels';

/** Bounds the size of one statement, and lets the screen draw between them. */
const ROWS_PER_STEP = 2000;

async function refuseBeforeFirstPull(db: Db, reason: Phrase) {
  if (!(await readSyncState(db, 'lastSyncAt'))) throw new Refusal(reason);
}

/** The share of the work that is done, up to 1. */
type OnProgress = (share: number) => void;

type BackupList = (typeof BACKUP_LISTS)[number];

const readLastRowids = (db: Db) =>
  db
    .selectNoFrom(
      BACKUP_LISTS.map((table) =>
        sql<number>`(select coalesce(max(rowid), 0) from ${sql.table(table)})`.as(table),
      ),
    )
    .executeTakeFirstOrThrow();

/** The text of the backup file. */
export async function exportBackup(
  { db }: LocalCopy,
  now: Date,
  onProgress?: OnProgress,
): Promise<string> {
  const visible = await db.transaction().execute(async (trx) => {
    await refuseBeforeFirstPull(
      trx,
      phrase('The first sync has not finished, so a backup would be incomplete.'),
    );
    const ends = await readLastRowids(trx);
    const total = BACKUP_LISTS.reduce((sum, table) => sum + ends[table], 0);
    let done = 0;
    async function load<T extends BackupList>(table: T, shown = sql<SqlBool>`true`) {
      const rows: RowOf<T>[] = [];
      for (let start = 0; start < ends[table]; start += ROWS_PER_STEP) {
        const end = Math.min(start + ROWS_PER_STEP, ends[table]);
        const step = sql<SqlBool>`rowid > ${start} and rowid <= ${end} and ${shown}`;
        rows.push(...(await loadRows(trx, table, step)));
        onProgress?.((done += end - start) / total);
      }
      return rows;
    }
    return {
      profile: await readProfile(trx),
      tracks: await load('tracks', isVisible('tracks')),
      versions: await load('versions', isVisible('versions')),
      labels: await load('labels', isVisible('labels')),
      submissions: await load('submissions', pitchIsShown),
      events: await load('events'),
    };
  });
  return writeBackup(buildBackup(visible, now));
}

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
  backup: Backup,
  onProgress?: OnProgress,
): Promise<number> =>
  copy.transact(async (transaction) => {
    const trx = transaction.db;
    // Before then, a row that looks missing may only be on its way.
    await refuseBeforeFirstPull(trx, phrase('Wait for the first sync to finish, then restore.'));
    const author = { userId: copy.userId, now: copy.now().toISOString() };
    const profile = restoredProfile(backup.profile, await readProfile(trx), author.now);
    if (profile) await storeAndSend(transaction, [{ table: 'profile', row: profile }]);

    const total = BACKUP_LISTS.reduce((sum, table) => sum + backup[table].length, 0);
    let done = 0;
    let written = profile ? 1 : 0;
    for (const table of BACKUP_LISTS) {
      for (let start = 0; start < backup[table].length; start += ROWS_PER_STEP) {
        const saved = backup[table].slice(start, start + ROWS_PER_STEP);
        written += await restoreRows(transaction, table, saved, author);
        done += saved.length;
        onProgress?.(done / total);
      }
    }
    if (written > 0) await mergeTwinLabels(transaction);
    return written;
  });
