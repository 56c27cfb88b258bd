/** Keeps the list of this device's copies, and opens and removes their files. */
import { z } from 'zod';

import { openLocalCopy } from '@/db/localCopy';
import { copyEntrySchema, MAX_COPIES, type CopyEntry } from '@/domain/copies';
import { phrase, Refusal } from '@/domain/phrase';
import { t } from '@/i18n';
import { databaseFileName, deleteDatabaseFile, openDatabaseFile } from '@/lib/databaseFile';
import { newRowId } from '@/lib/rowId';
import { forgetSecret, keepSecret, readSecret } from '@/lib/secrets';
import { useAccountStore } from '@/store/account';
import { askToConfirm } from '@/store/confirm';

const COPIES = 'copies';

type Owner = Pick<CopyEntry, 'server' | 'userId'>;

const listed = () => useAccountStore.getState().copies;

export async function loadCopies() {
  const copies = z.array(copyEntrySchema).parse(JSON.parse((await readSecret(COPIES)) ?? '[]'));
  useAccountStore.setState({ copies });
}

function saveCopies(copies: CopyEntry[]) {
  useAccountStore.setState({ copies });
  return copies.length > 0 ? keepSecret(COPIES, JSON.stringify(copies)) : forgetSecret(COPIES);
}

const without = (file: string) => listed().filter((entry) => entry.file !== file);

export const saveCopy = (entry: CopyEntry) => saveCopies([...without(entry.file), entry]);

export const changeCopy = (file: string, change: Partial<CopyEntry>) =>
  saveCopies(listed().map((entry) => (entry.file === file ? { ...entry, ...change } : entry)));

export const openCopy = async ({ file, userId }: CopyEntry) =>
  openLocalCopy({
    file: await openDatabaseFile(file),
    userId,
    clock: () => new Date(),
    newId: newRowId,
  });

export async function removeCopy(file: string) {
  await deleteDatabaseFile(file);
  await saveCopies(without(file));
}

/** The entry of an account at this very address. The first release listed none, but named files alike. */
export async function entryOf({ server, userId }: Owner): Promise<CopyEntry> {
  const own = listed().find((entry) => entry.server === server && entry.userId === userId);
  if (own) return own;
  const usual = await databaseFileName(`${server} ${userId}`);
  // A copy keeps its file when it follows its server to another address.
  const isTaken = listed().some(({ file }) => file === usual);
  return { server, userId, file: isTaken ? await databaseFileName(newRowId()) : usual };
}

const confirmNewAddress = (from: string, to: string) =>
  askToConfirm({
    title: t('Has your server moved?'),
    body: t(
      'This device has a copy of this account from {{from}}. If {{to}} is the same server, that copy is used and synced with it.',
      { from, to },
    ),
    yes: t('Use this copy'),
    no: t('Start a new copy'),
  });

/** Any server can claim an account's id, so a copy from another address needs the user's word. */
export async function chooseCopy(owner: Owner): Promise<CopyEntry> {
  const entry = await entryOf(owner);
  if (listed().includes(entry)) return entry;
  const moved = listed().find(({ userId }) => userId === owner.userId);
  if (moved) {
    if (await confirmNewAddress(moved.server, owner.server)) return { ...moved, ...owner };
    await changeCopy(moved.file, { putAside: true });
  }
  if (listed().length < MAX_COPIES) return entry;
  throw new Refusal(
    phrase('This device holds copies of {{max}} accounts, which is the limit. Remove one first.', {
      max: MAX_COPIES,
    }),
  );
}
