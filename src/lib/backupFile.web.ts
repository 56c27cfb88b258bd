/** Downloads a backup, and picks one to restore. */
import { getDocumentAsync } from 'expo-document-picker';

/** A browser keeps no copy of its own. */
export function removeCachedBackups() {}

export async function shareBackupFile(name: string, json: string) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const pickBackupFile = async () =>
  (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
