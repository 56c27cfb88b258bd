/** How far the local copy has pulled. */
import type { Db } from './tables';

/** `cursor` is the next pull's `since`; `lastSyncAt` is when a pull last reached the end. */
type Key = 'cursor' | 'lastSyncAt';

export async function readSyncState(db: Db, key: Key): Promise<string | null> {
  const entry = await db
    .selectFrom('syncState')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return entry?.value ?? null;
}

export const saveSyncState = (db: Db, key: Key, value: string) =>
  db.replaceInto('syncState').values({ key, value }).execute();
