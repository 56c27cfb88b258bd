/** The SQLite file of one local copy. */
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteStatement,
} from 'expo-sqlite';
import { Platform } from 'react-native';

/** Short, because the browser's SQLite takes paths of at most 64 characters. */
export async function databaseFileName(owner: string) {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, owner);
  return `${hash.slice(0, 32)}.db`;
}

/** How Chromium, Safari and Firefox say that another page has the files. Only the words reach us. */
const IN_USE = /access handle|invalid state|no modification/i;

/** A browser frees the files of a page that has gone a little after that page's lock. */
async function openOnceFree(name: string) {
  for (let triesLeft = 100; ; triesLeft -= 1) {
    try {
      return await openDatabaseAsync(name);
    } catch (error) {
      if (triesLeft === 0 || !IN_USE.test(String(error))) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

export async function openDatabaseFile(name: string) {
  const file = await openOnceFree(name);
  // A browser has WAL only for a file that one tab owns. Each write to its storage is slow, whatever
  // its size, so a new file takes larger pages.
  if (Platform.OS === 'web')
    await file.execAsync('pragma page_size = 16384; pragma locking_mode = exclusive');
  // A statement is prepared once, which saves two of a query's five trips to SQLite's thread.
  // It has one cursor, so it is out of this list while it runs.
  const idle = new Map<string, SQLiteStatement[]>();
  return {
    async getAllAsync<Row>(source: string, parameters: SQLiteBindParams) {
      const statement = idle.get(source)?.pop() ?? (await file.prepareAsync(source));
      try {
        const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
        idle.set(source, [...(idle.get(source) ?? []), statement]);
        return rows;
      } catch (error) {
        // A failed statement repeats its error when it is reset or finalized, so it is not used again.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
    async closeAsync() {
      await Promise.all([...idle.values()].flat().map((statement) => statement.finalizeAsync()));
      await file.closeAsync();
    },
  };
}

/** Opening it first lets this pass for a file that is gone, as after an uninstall on iOS. */
export async function deleteDatabaseFile(name: string) {
  await (await openOnceFree(name)).closeAsync();
  await deleteDatabaseAsync(name);
}
