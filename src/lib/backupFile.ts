/** Hands a backup to the share sheet, and picks one to restore. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareBackupFile(name: string, json: string) {
  const file = new File(Paths.cache, name);
  await file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Any type can be picked, because mail and cloud apps often mislabel JSON. Null when cancelled. */
export async function pickBackupFile(): Promise<Pick<Blob, 'size' | 'text'> | null> {
  const picked = (await getDocumentAsync()).assets?.[0];
  return picked ? new File(picked.uri) : null;
}
