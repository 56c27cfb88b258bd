/** Hands a backup to the share sheet, and picks one to restore. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORTS = 'Backups';
/** Where expo-document-picker copies the file that it picked. */
const PICKED = 'DocumentPicker';

/** A shared file must outlive the share sheet, so it is removed with the account's other data. */
export function removeCachedBackups() {
  for (const name of [EXPORTS, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export async function shareBackupFile(name: string, json: string) {
  removeCachedBackups();
  new Directory(Paths.cache, EXPORTS).create();
  const file = new File(Paths.cache, EXPORTS, name);
  // A string would be copied twice on Android's small Java heap.
  await file.write(new TextEncoder().encode(json));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Any type can be picked, because mail and cloud apps often mislabel JSON. Null when cancelled. */
export async function pickBackupFile(): Promise<Pick<Blob, 'size' | 'text'> | null> {
  // Android reads it in place. Its copy would lie outside the folders that Expo Go lets us read.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const picked = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  // On iOS the file's own `text` guesses the encoding, and fails without naming the cause.
  return { size: file.size, text: async () => new TextDecoder().decode(await file.bytes()) };
}
