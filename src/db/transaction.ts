/** The only way to write to the local copy. Each commit is announced with what it changed. */
import type { TableName, TableRow } from '@/domain/rows';

import { enqueueRows } from './outbox';
import { storeRows } from './storedRows';
import type { Db } from './tables';

/** The tables that a transaction wrote to. */
export type Changes = ReadonlySet<TableName | 'outbox'>;

export interface Transaction {
  db: Db;
  /** Stores rows as they are. */
  store(rows: TableRow[]): Promise<void>;
  /** Puts rows in the outbox, for the server. */
  send(rows: TableRow[]): Promise<void>;
}

export async function storeAndSend(transaction: Transaction, rows: TableRow[]): Promise<void> {
  await transaction.store(rows);
  await transaction.send(rows);
}

export function createFeed(database: Db) {
  const listeners = new Set<(changes: Changes) => void>();

  async function transact<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const changes = new Set<TableName | 'outbox'>();
    const result = await database.transaction().execute((db) =>
      work({
        db,
        async store(rows) {
          for (const table of await storeRows(db, rows)) changes.add(table);
        },
        async send(rows) {
          if (rows.length === 0) return;
          await enqueueRows(db, rows);
          changes.add('outbox');
        },
      }),
    );
    if (changes.size > 0) for (const listener of listeners) listener(changes);
    return result;
  }

  /** Listeners hear of a commit in the order that they subscribed. Answers the way to stop. */
  function subscribe(listener: (changes: Changes) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { transact, subscribe };
}

export type Feed = ReturnType<typeof createFeed>;
