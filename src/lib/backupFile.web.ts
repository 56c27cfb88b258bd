/** Downloads a backup or a spreadsheet, and picks one to read. */
import { getDocumentAsync } from 'expo-document-picker';

import type { Append, BackupFile } from '@/domain/backupJson';

/** A browser keeps no copy of its own. */
export function removeCachedBackups() {}

export async function shareBackupFile(
  name: string,
  write: (append: Append) => Promise<void>,
  { mimeType } = { mimeType: 'application/json' },
) {
  // The browser keeps a blob outside the page's memory, and may move it to disk.
  const pieces: Blob[] = [];
  await write((text) => void pieces.push(new Blob([text])));
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function withPickedFile(work: (file: BackupFile, name: string) => Promise<void>) {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return;
  await work(
    {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    },
    file.name,
  );
}
