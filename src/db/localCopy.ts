/** One account's local copy, and the one path by which the user's changes reach it. */
import { Kysely, sql, type Dialect } from 'kysely';

import { applyPlan, undoPlan, type Receipt } from '@/domain/applyPlan';
import { dayOf, type Day } from '@/domain/days';
import { NO_CHANGE, type Plan } from '@/domain/plan';

import { sqliteDialect, unqueuedDialect, type SqliteFile } from './dialect';
import { migrate } from './migrations';
import { createReader, type Reader } from './readTurns';
import { repairCopy } from './repairs';
import { openServerClock, type ServerClock } from './serverClock';
import { loadLookup } from './storedRows';
import { decodeColumns, type Db, type LocalTables } from './tables';
import { createFeed, storeAndSend, type Feed, type Transaction } from './transaction';

interface ActionContext extends Transaction {
  today: Day;
  newId: () => string;
  /** Stores another action's changes as part of this one, so that later reads see them. */
  run(action: Action): Promise<void>;
}

/** Reads what a rule needs and returns its plan. It runs inside the write's transaction. */
export type Action = (context: ActionContext) => Plan | Promise<Plan>;

export interface LocalCopy extends Feed {
  db: Db;
  userId: string;
  /** The device's own clock, which decides what day it is. */
  deviceTime(): Date;
  /** The clock that stamps edits. */
  serverClock: ServerClock;
  /** Runs one of a screen's reads. */
  read: Reader;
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

async function prepare(db: Db, feed: Feed, clock: () => Date) {
  try {
    await sql`pragma journal_mode = wal`.execute(db);
    await sql`pragma synchronous = full`.execute(db);
    await sql`pragma cache_size = -65536`.execute(db);
    // A newer release may know more repairs, and the first sync may be far off.
    if (await migrate(db)) await feed.transact(repairCopy);
    return await openServerClock(db, clock);
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

const tablesOn = (dialect: Dialect): Db =>
  new Kysely<LocalTables>({ dialect, plugins: [decodeColumns] });

export async function openLocalCopy({ file, userId, clock, newId }: Options): Promise<LocalCopy> {
  const db = tablesOn(sqliteDialect(file));
  const read = createReader(db, tablesOn(unqueuedDialect(file)));
  const feed = createFeed(db);
  const serverClock = await prepare(db, feed, clock);

  const write = (action: Action) =>
    feed.transact(async (transaction) => {
      const author = { userId, now: serverClock.now(), newId };
      const context = { ...transaction, today: dayOf(clock()), newId, run };
      const receipts: Receipt[] = [];

      async function run(step: Action) {
        const plan = await step(context);
        const edits = plan.rows.filter((change) => 'set' in change);
        const { rows, receipt } = applyPlan(plan, await loadLookup(transaction.db, edits), author);
        await storeAndSend(transaction, rows);
        receipts.push(receipt);
      }

      await run(action);
      return receipts.flat();
    });

  // The empty transaction waits for whatever is still running.
  const close = () => feed.transact(async () => {}).finally(() => db.destroy());

  return { ...feed, db, userId, deviceTime: clock, serverClock, read, write, close };
}

export const undo =
  (receipt: Receipt): Action =>
  async (context) => {
    await context.run(async ({ db }) => undoPlan(receipt, await loadLookup(db, receipt)));
    // What the action had covered may be another device's work.
    const pitchIds = receipt.flatMap(({ table, id }) => (table === 'submissions' ? id : []));
    await repairCopy(context, pitchIds);
    return NO_CHANGE;
  };
