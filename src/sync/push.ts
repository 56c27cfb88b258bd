/** The first phase of a sync: sends the outbox in batches. */
import { ApiError, type Api } from '@/api/client';
import { raiseAttempts, readWaiting, settleItems, type WaitingItem } from '@/db/outbox';
import type { Db } from '@/db/tables';
import type { Rejection } from '@/domain/protocol';

import { nextTurn } from './timing';

/** Half of what a server takes, so that a batch gets through a weak connection in time. */
const BATCH_SIZE = 500;

interface PushOptions {
  db: Db;
  api: Api;
  signal: AbortSignal;
  /** These many items no longer wait: they are stored or have failed. */
  onSettled(count: number): void;
}

const isAboutTheBatch = (error: unknown): error is ApiError =>
  error instanceof ApiError && (error.kind === 'tooLarge' || error.kind === 'refused');

/** Records the server's answer in the outbox. */
type Settle = () => Promise<void>;

/** A batch that is turned down whole is halved, until it fits or the item at fault stands alone. */
async function send(items: WaitingItem[], options: PushOptions): Promise<Settle> {
  const { db, api, signal, onSettled } = options;
  let rejected: Rejection[];
  try {
    rejected = await api.push(items, signal);
  } catch (error) {
    if (!isAboutTheBatch(error)) {
      const unreachable = error instanceof ApiError && error.kind === 'unreachable';
      if (unreachable && !signal.aborted) await raiseAttempts(db, items);
      throw error;
    }
    if (items.length > 1) {
      const middle = Math.ceil(items.length / 2);
      await send(items.slice(0, middle), options).then((settle) => settle());
      return send(items.slice(middle), options);
    }
    rejected = [{ index: 0, message: error.message }];
  }
  return async () => {
    await settleItems(db, items, rejected);
    onSettled(items.length);
  };
}

/** While the server works on one batch, the one before it is settled and the next is read. */
export async function pushOutbox(options: PushOptions): Promise<void> {
  let items = await readWaiting(options.db, BATCH_SIZE);
  let settleEarlier: Settle | undefined;

  async function meanwhile() {
    const isFull = items.length === BATCH_SIZE;
    if (isFull || settleEarlier) await nextTurn();
    await settleEarlier?.();
    return isFull ? readWaiting(options.db, BATCH_SIZE, items.at(-1)?.id) : [];
  }

  while (items.length > 0) {
    // Both end before a failure is passed on, so that nothing touches the copy afterwards.
    const [sent, next] = await Promise.allSettled([send(items, options), meanwhile()]);
    if (sent.status === 'rejected') throw sent.reason;
    if (next.status === 'rejected') throw next.reason;
    settleEarlier = sent.value;
    items = next.value;
  }
  await settleEarlier?.();
}
