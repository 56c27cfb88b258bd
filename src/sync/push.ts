/** The first phase of a sync: sends the outbox in batches. */
import { failedAs } from '@/api/errors';
import { raiseAttempts, readWaiting, settleItems, type WaitingItem } from '@/db/outbox';

import type { Line } from './line';
import { nextTurn } from './timing';

/** These many items no longer wait: they are stored or have failed. */
type OnSettled = (count: number) => void;

/** Records the server's answer in the outbox. */
type Settle = () => Promise<void>;

/** A batch that is turned down whole is halved, until it fits or the item at fault stands alone. */
async function send(line: Line, items: WaitingItem[], onSettled: OnSettled): Promise<Settle> {
  const { copy, signal } = line;
  try {
    const { body, statesAfter } = await line.push(items);
    return async () => {
      await line.save(async ({ db }) => {
        await settleItems(db, items, body.rejected);
        return statesAfter();
      });
      onSettled(items.length);
    };
  } catch (error) {
    if (items.length > 1 && failedAs(error, 'refused', 'tooLarge', 'tooLargeToPass')) {
      const middle = Math.ceil(items.length / 2);
      await send(line, items.slice(0, middle), onSettled).then((settle) => settle());
      return send(line, items.slice(middle), onSettled);
    }
    if (failedAs(error, 'refused', 'tooLarge')) {
      const rejected = [{ index: 0, message: error.message }];
      return () => settleItems(copy.db, items, rejected).then(() => onSettled(1));
    }
    if (failedAs(error, 'unreachable', 'tooLargeToPass') && !signal.aborted) {
      await raiseAttempts(copy.db, items);
    }
    throw error;
  }
}

interface PushProgress {
  /** With the number of items that wait, or null when they are more than one batch. */
  onStart(waiting: number | null): void;
  onSettled: OnSettled;
}

/** While the server works on one batch, the one before it is settled and the next is read. */
export async function pushOutbox(line: Line, { onStart, onSettled }: PushProgress): Promise<void> {
  const { db } = line.copy;
  let size = line.batchSize();
  let items = await readWaiting(db, size);
  let settleEarlier: Settle | undefined;
  if (items.length > 0) onStart(items.length < size ? items.length : null);

  async function meanwhile() {
    const isFull = items.length === size;
    if (isFull || settleEarlier) await nextTurn();
    await settleEarlier?.();
    size = line.batchSize();
    return isFull ? readWaiting(db, size, items.at(-1)?.id) : [];
  }

  while (items.length > 0) {
    // Both end before a failure is passed on, so that nothing touches the copy afterwards.
    const [sent, next] = await Promise.allSettled([send(line, items, onSettled), meanwhile()]);
    if (sent.status === 'rejected') throw sent.reason;
    if (next.status === 'rejected') throw next.reason;
    settleEarlier = sent.value;
    items = next.value;
  }
  await settleEarlier?.();
}
