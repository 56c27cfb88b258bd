/** Runs actions on the local copy, then refreshes what depends on it and offers Undo. */
import { useRef, useState } from 'react';

import { undo, type Action } from '@/db/localCopy';
import type { Receipt } from '@/domain/applyPlan';
import { Refusal } from '@/domain/phrase';
import type { TableName } from '@/domain/rows';
import { say, t } from '@/i18n';
import { currentAccount, useAccountStore } from '@/store/account';
import { showNotice } from '@/store/notices';

import { loadProfile } from './profile';
import { refreshReads } from './reads';
import { rescheduleReminders } from './reminders';
import { waitForReads } from './waitForReads';

/** Sync shares the one connection, so the screen reads and paints first. */
const SYNC_DELAY_MS = 150;

export const explain = (error: unknown, otherwise: string) =>
  error instanceof Refusal ? say(error.reason) : otherwise;

const notSaved = (error: unknown) =>
  explain(error, t('Could not save. Nothing was changed. Check your free space and try again.'));

/** After any change to the local copy, from this device or another. */
export async function afterChange({ leaving = false, keepsProfile = false } = {}) {
  const db = useAccountStore.getState().account?.copy.db;
  if (db)
    await refreshReads(leaving)
      .then(() => (keepsProfile ? undefined : loadProfile(db)))
      .then(rescheduleReminders, console.warn);
}

async function write(action: Action, undoableAs?: string, leaving = false): Promise<Receipt> {
  const { copy, sync } = currentAccount();
  const receipt = await copy.write(action);
  if (receipt.length === 0) return receipt;
  const keepsProfile = receipt.every(({ table }) => table !== 'profile');
  await waitForReads(afterChange({ leaving, keepsProfile }));
  setTimeout(() => sync.afterWrite(), SYNC_DELAY_MS);
  if (undoableAs)
    showNotice(undoableAs, { label: t('Undo'), onPress: () => void commit(undo(receipt)) });
  return receipt;
}

/** For a single tap: a failure becomes a message. Answers whether it was saved. */
export async function commit(action: Action, undoableAs?: string): Promise<boolean> {
  try {
    await write(action, undoableAs);
    return true;
  } catch (error) {
    showNotice(notSaved(error));
    return false;
  }
}

/** For a form: a failure stays with it as `problem`, and a second tap meanwhile is ignored. */
export function useSave() {
  const busy = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);

  /** Answers null when nothing was saved. After a success, call `again` to take another. */
  async function save(action: Action, undoableAs?: string, { leaving = false } = {}) {
    if (busy.current) return null;
    busy.current = true;
    setProblem(null);
    try {
      return await write(action, undoableAs, leaving);
    } catch (error) {
      busy.current = false;
      setProblem(notSaved(error));
      return null;
    }
  }

  const again = () => {
    busy.current = false;
  };

  return { save, again, problem };
}

/** The id of the row that an action created in `table`. */
export const createdId = (receipt: Receipt, table: TableName) =>
  receipt.find((row) => row.table === table)?.id ?? '';
