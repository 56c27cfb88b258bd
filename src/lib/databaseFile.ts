/** The SQLite file of one account on one server. Its caller runs one query at a time. */
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteStatement,
} from 'expo-sqlite';
import { Platform } from 'react-native';

import { serverUrl } from './serverUrl';

/** Short, because the browser's SQLite takes paths of at most 64 characters. */
async function fileName(userId: string) {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${serverUrl()} ${userId}`);
  return `${hash.slice(0, 32)}.db`;
}

export async function openDatabaseFile(userId: string) {
  const file = await openDatabaseAsync(await fileName(userId));
  // A browser has no WAL. One tab owns the file, and saying so keeps the journal between commits.
  if (Platform.OS === 'web') await file.execAsync('pragma locking_mode = exclusive');
  // A statement is prepared once, which saves two of a query's five trips to SQLite's thread.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    async getAllAsync<Row>(source: string, parameters: SQLiteBindParams) {
      const statement = prepared.get(source) ?? (await file.prepareAsync(source));
      prepared.set(source, statement);
      return (await statement.executeAsync<Row>(parameters)).getAllAsync();
    },
    async closeAsync() {
      // Finalizing repeats the error of a statement's last run, which was reported then.
      await Promise.allSettled(
        [...prepared.values()].map((statement) => statement.finalizeAsync()),
      );
      await file.closeAsync();
    },
  };
}

export const deleteDatabaseFile = async (userId: string) =>
  deleteDatabaseAsync(await fileName(userId));
