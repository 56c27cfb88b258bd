/** The SQLite file of one local copy. Its caller runs one query at a time. */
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

export async function openDatabaseFile(name: string) {
  const file = await openDatabaseAsync(name);
  // A browser has WAL only for a file that one tab owns. Each write to its storage is slow, whatever
  // its size, so a new file takes larger pages.
  if (Platform.OS === 'web')
    await file.execAsync('pragma page_size = 16384; pragma locking_mode = exclusive');
  // A statement is prepared once, which saves two of a query's five trips to SQLite's thread.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    async getAllAsync<Row>(source: string, parameters: SQLiteBindParams) {
      const statement = prepared.get(source) ?? (await file.prepareAsync(source));
      prepared.set(source, statement);
      try {
        return await (await statement.executeAsync<Row>(parameters)).getAllAsync();
      } catch (error) {
        // A failed statement repeats its error when it is reset or finalized, so it is not used again.
        prepared.delete(source);
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
    async closeAsync() {
      await Promise.all([...prepared.values()].map((statement) => statement.finalizeAsync()));
      await file.closeAsync();
    },
  };
}

/** Opening it first lets this pass for a file that is gone, as after an uninstall on iOS. */
export async function deleteDatabaseFile(name: string) {
  await (await openDatabaseAsync(name)).closeAsync();
  await deleteDatabaseAsync(name);
}

/** A browser frees the files of a page that has unloaded a moment after its locks. */
export async function untilFilesAreFree() {
  for (let tries = 0; tries < 100; tries += 1) {
    const probe = await openDatabaseAsync(':memory:').catch(() => null);
    if (probe) return probe.closeAsync();
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
}
