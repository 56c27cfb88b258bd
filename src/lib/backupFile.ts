/** Hands a backup or a spreadsheet to the share sheet, and picks one to read. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Append, BackupFile } from '@/domain/backupJson';

const EXPORTS = 'Backups';
/** Where expo-document-picker copies the file that it picked. */
const PICKED = 'DocumentPicker';

function removeFolder(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Empties the folder, and answers a file in it that does not exist yet. */
function onlyFileIn(folder: string, name: string) {
  removeFolder(folder);
  new Directory(Paths.cache, folder).create();
  return new File(Paths.cache, folder, name);
}

/** A shared file must outlive the share sheet, so it is removed with the account's other data. */
export const removeCachedBackups = () => [EXPORTS, PICKED].forEach(removeFolder);

export async function shareBackupFile(
  name: string,
  write: (append: Append) => Promise<void>,
  type = { mimeType: 'application/json', UTI: 'public.json' },
) {
  const file = onlyFileIn(EXPORTS, name);
  file.create();
  // A handle reports a full disk as an error. Appending with `file.write` would crash on iOS.
  const handle = file.open(FileMode.WriteOnly);
  try {
    await write((text) => handle.writeBytes(new TextEncoder().encode(text))).finally(() =>
      handle.close(),
    );
  } catch (error) {
    removeFolder(EXPORTS);
    throw error;
  }
  await shareAsync(file.uri, type);
}

/** Any type can be picked, because mail and cloud apps often mislabel JSON. */
async function pickIntoCache(): Promise<{ file: File; name: string } | null> {
  // On Android the picker's own copy would lie outside the folders that Expo Go lets us read.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const picked = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
  if (!picked) return null;
  if (copyToCacheDirectory) return { file: new File(picked.uri), name: picked.name };
  // A cloud app may hand over a stream, which cannot be read in pieces by position.
  const copy = onlyFileIn(PICKED, 'backup.json');
  await new File(picked.uri).copy(copy);
  return { file: copy, name: picked.name };
}

async function readBytes(file: File, offset: number, length: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Lets the user pick a file, which can be read until `work` ends. Does nothing when cancelled. */
export async function withPickedFile(work: (file: BackupFile, name: string) => Promise<void>) {
  try {
    const picked = await pickIntoCache();
    if (!picked) return;
    const { file, name } = picked;
    await work(
      { size: file.size, read: (offset, length) => readBytes(file, offset, length) },
      name,
    );
  } finally {
    removeFolder(PICKED);
  }
}
