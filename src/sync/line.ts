/** The sync calls of one local copy, with what each answer teaches it about the server. */
import type { Api, EncodedItem, Standing, SyncCall } from '@/api/client';
import type { LocalCopy } from '@/db/localCopy';
import { readSyncStates, saveSyncStates, withoutCleared, type SyncStates } from '@/db/syncState';
import type { Transaction } from '@/db/transaction';
import { MAX_WAIT_SECONDS, PAGE_LIMITS } from '@/domain/protocol';

import { checkpointsAfter, checkpointsIn } from './checkpoints';
import { createPace } from './pace';

/** Half of what a server takes, so that one batch is settled while the next is on its way. */
const FULL_BATCH = 500;

export type Line = Awaited<ReturnType<typeof openLine>>;
export type Pulled = Awaited<ReturnType<Line['pull']>>;

export async function openLine(copy: LocalCopy, api: Api, signal: AbortSignal) {
  const pushPace = createPace(FULL_BATCH, api.timeoutMs);
  const pullPace = createPace(PAGE_LIMITS.rows, api.timeoutMs);
  const device = Math.random().toString(36).slice(2);
  // Only the line saves these, so it reads them once.
  let saved = await readSyncStates(copy.db);

  async function call<Answer extends { standing: Standing }>(
    request: (options: SyncCall) => Promise<Answer>,
  ) {
    const checkpoints = checkpointsIn(saved);
    const sentAt = copy.deviceTime();
    const answer = await request({ checkpoints, signal });
    if (answer.standing.time) copy.serverClock.learn(answer.standing.time, sentAt);
    return {
      ...answer,
      /** What to save in the transaction that acts on the answer. */
      statesAfter: (): SyncStates => ({
        ...copy.serverClock.toSave(),
        checkpoints: checkpointsAfter(saved, checkpoints, answer.standing),
      }),
    };
  }

  return {
    copy,
    signal,
    batchSize: pushPace.size,
    states: () => saved,

    /** Commits the work together with the states that it answers. */
    async save(work: (transaction: Transaction) => Promise<SyncStates>) {
      const changed = await copy.transact(async (transaction) => {
        const states = await work(transaction);
        await saveSyncStates(transaction.db, states);
        return states;
      });
      saved = withoutCleared({ ...saved, ...changed });
    },

    /** A few rows can come back with the next news. Many would hold that up, so they end the wait. */
    push: (items: EncodedItem[]) =>
      call((options) =>
        pushPace.time(items.length, () =>
          api.push(items, items.length < FULL_BATCH ? { ...options, device } : options),
        ),
      ),

    pull(since = saved.cursor) {
      const limit = pullPace.size();
      return call((options) => pullPace.time(limit, () => api.pull({ since, limit }, options)));
    },

    /** A pull that the server holds until it has news. */
    wait(ownSignal: AbortSignal) {
      const query = { since: saved.cursor, limit: pullPace.size(), wait: MAX_WAIT_SECONDS };
      return call((options) => api.pull(query, { ...options, device, signal: ownSignal }));
    },
  };
}
