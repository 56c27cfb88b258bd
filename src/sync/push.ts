/** The first phase of a sync: sends the outbox in batches. */
import { ApiError, type Api } from '@/api/client';
import { raiseAttempts, readWaiting, settleItems, type WaitingItem } from '@/db/outbox';
import type { Db } from '@/db/tables';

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

/** A batch that is turned down whole is halved, until it fits or the item at fault stands alone. */
async function send(items: WaitingItem[], options: PushOptions): Promise<void> {
  const { db, api, signal, onSettled } = options;
  let rejected;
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
      await send(items.slice(0, middle), options);
      return send(items.slice(middle), options);
    }
    rejected = [{ index: 0, message: error.message }];
  }
  await settleItems(db, items, rejected);
  onSettled(items.length);
}

export async function pushOutbox(options: PushOptions): Promise<void> {
  for (;;) {
    const items = await readWaiting(options.db, BATCH_SIZE);
    if (items.length > 0) await send(items, options);
    if (items.length < BATCH_SIZE) return;
  }
}
