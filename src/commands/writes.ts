/** Runs actions on the local copy, and offers Undo. */
import { undo, type Action } from '@/db/localCopy';
import type { Receipt } from '@/domain/applyPlan';
import { Refusal } from '@/domain/phrase';
import { say, t } from '@/i18n';
import { currentAccount } from '@/store/account';
import { showNotice } from '@/store/notices';

export const explain = (error: unknown, otherwise: string) =>
  error instanceof Refusal ? say(error.reason) : otherwise;

export const whyNotSaved = (error: unknown) =>
  explain(error, t('Could not save. Nothing was changed. Check your free space and try again.'));

/** With an `undoMessage`, that message is shown beside an Undo button. */
export async function write(action: Action, undoMessage?: string): Promise<Receipt> {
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
    showNotice(whyNotSaved(error));
    return false;
  }
}
