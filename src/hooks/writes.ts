/** Runs actions on the local copy, and offers Undo. */
import { useRef, useState } from 'react';

import { undo, type Action } from '@/db/localCopy';
import type { Receipt } from '@/domain/applyPlan';
import { Refusal } from '@/domain/phrase';
import type { TableName } from '@/domain/rows';
import { say, t } from '@/i18n';
import { currentAccount } from '@/store/account';
import { showNotice } from '@/store/notices';

export const explain = (error: unknown, otherwise: string) =>
  error instanceof Refusal ? say(error.reason) : otherwise;

const notSaved = (error: unknown) =>
  explain(error, t('Could not save. Nothing was changed. Check your free space and try again.'));

async function write(action: Action, undoMessage?: string): Promise<Receipt> {
  const receipt = await currentAccount().copy.write(action);
  if (undoMessage && receipt.length > 0)
    showNotice(undoMessage, { label: t('Undo'), onPress: () => void commit(undo(receipt)) });
  return receipt;
}

/** For a single tap: a failure becomes a message. Answers whether it was saved. */
export async function commit(action: Action, undoMessage?: string): Promise<boolean> {
  try {
    await write(action, undoMessage);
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
  async function save(action: Action, undoMessage?: string) {
    if (busy.current) return null;
    busy.current = true;
    setProblem(null);
    try {
      return await write(action, undoMessage);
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
