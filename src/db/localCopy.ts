/** One account's local copy, and the one path by which the user's changes reach it. */
import { Kysely, sql } from 'kysely';

import { applyPlan, undoPlan, type Receipt } from '@/domain/applyPlan';
import { dayOf, type Day } from '@/domain/days';
import { mergeRows, sameRow } from '@/domain/merge';
import type { Plan } from '@/domain/plan';
import type { TableRow } from '@/domain/rows';

import { sqliteDialect, type SqliteFile } from './dialect';
import { migrate } from './migrations';
import { loadLookup } from './storedRows';
import { decodeColumns, type Db, type LocalTables } from './tables';
import { createFeed, storeAndSend, type Feed, type Transaction } from './transaction';

/** Reads what a rule needs and returns its plan. It runs inside the write's transaction. */
export type Action = (context: { db: Db; today: Day; newId: () => string }) => Plan | Promise<Plan>;

export interface LocalCopy extends Feed {
  db: Db;
  userId: string;
  /** The time by the clock that stamps this copy's edits. */
  now(): Date;
  /** Stores an action's rows, stamps, events and outbox items together, or nothing. */
  write(action: Action): Promise<Receipt>;
  close(): Promise<void>;
}

interface Options {
  file: SqliteFile;
  userId: string;
  clock: () => Date;
  newId: () => string;
}

export async function openLocalCopy({ file, userId, clock, newId }: Options): Promise<LocalCopy> {
  const db = new Kysely<LocalTables>({ dialect: sqliteDialect(file), plugins: [decodeColumns] });
  try {
    await sql`pragma journal_mode = wal`.execute(db);
    await sql`pragma synchronous = full`.execute(db);
    await sql`pragma cache_size = -65536`.execute(db);
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const feed = createFeed(db);

  const write = (action: Action) =>
    feed.transact(async (transaction) => {
      const trx = transaction.db;
      const now = clock();
      const plan = await action({ db: trx, today: dayOf(now), newId });
      const stored = await loadLookup(
        trx,
        plan.rows.filter((change) => 'set' in change),
      );
      const { rows, receipt } = applyPlan(plan, stored, { userId, now: now.toISOString(), newId });
      await storeAndSend(transaction, rows);
      return receipt;
    });

  // The empty transaction waits for whatever is still running.
  const close = () =>
    db
      .transaction()
      .execute(async () => {})
      .finally(() => db.destroy());

  return { ...feed, db, userId, now: clock, write, close };
}

export const undo =
  (receipt: Receipt): Action =>
  async ({ db }) =>
    undoPlan(receipt, await loadLookup(db, receipt));

/**
 * Merges in rows from the server, with no new stamps or outbox items, and says how many changed
 * anything. Call it inside a transaction.
 */
export async function mergeIncoming(
  transaction: Transaction,
  incoming: TableRow[],
): Promise<number> {
  const stored = await loadLookup(
    transaction.db,
    incoming.map(({ table, row }) => ({ table, id: row.id })),
  );
  const changed = incoming.flatMap((change) => {
    const local = stored(change.table, change.row.id);
    if (!local) return [change];
    const row = mergeRows(change.table, local, change.row);
    return sameRow(change.table, local, row) ? [] : [{ table: change.table, row } as TableRow];
  });
  await transaction.store(changed);
  return changed.length;
}
