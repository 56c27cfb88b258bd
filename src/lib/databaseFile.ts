/** The SQLite file of one account on one server. */
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { serverUrl } from './serverUrl';

/** Short, because the browser's SQLite takes paths of at most 64 characters. */
async function fileName(userId: string) {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${serverUrl()} ${userId}`);
  return `${hash.slice(0, 32)}.db`;
}

export const openDatabaseFile = async (userId: string) => openDatabaseAsync(await fileName(userId));

export const deleteDatabaseFile = async (userId: string) =>
  deleteDatabaseAsync(await fileName(userId));
