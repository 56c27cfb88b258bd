/** The SQLite file of one account on one server. */
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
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
  return file;
}

export const deleteDatabaseFile = async (userId: string) =>
  deleteDatabaseAsync(await fileName(userId));
