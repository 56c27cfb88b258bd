/** What the local copy knows of its server. */
import type { Db } from './tables';

export interface SyncStates {
  /** The next pull's `since`. */
  cursor?: string;
  /** When a pull last reached the end. */
  lastSyncAt?: string;
  /** The server's checkpoints that cover all that was pushed and pulled, separated by commas. */
  checkpoints?: string;
  /** The row schemas under which the rows were pulled. */
  schemas?: string;
  /** Set once a pull has brought something that those schemas cannot read. */
  skipped?: string;
  /** Set while the copy is compared with the whole account. */
  rechecking?: string;
  /** Set while earlier pages of a pull still wait for their repairs. */
  midPull?: string;
  clockOffset?: string;
  serverTime?: string;
}

export const withoutCleared = (states: SyncStates): SyncStates =>
  Object.fromEntries(Object.entries(states).filter(([, value]) => value));

export async function readSyncStates(db: Db): Promise<SyncStates> {
  const entries = await db.selectFrom('syncState').selectAll().execute();
  return withoutCleared(Object.fromEntries(entries.map(({ key, value }) => [key, value])));
}

export const readSyncState = async (db: Db, key: keyof SyncStates) =>
  (await readSyncStates(db))[key] ?? null;

/** An empty text clears its key. */
export const saveSyncStates = (db: Db, states: SyncStates) =>
  db
    .replaceInto('syncState')
    .values(Object.entries(states).map(([key, value = '']) => ({ key, value })))
    .execute();

export const saveSyncState = (db: Db, key: keyof SyncStates, value: string) =>
  saveSyncStates(db, { [key]: value });
