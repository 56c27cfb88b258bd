/** The sync calls of one local copy, with what each answer teaches it about the server. */
import type { Api, EncodedItem, PullQuery, Standing, SyncCall } from '@/api/client';
import type { LocalCopy } from '@/db/localCopy';
import { readSyncStates, type SyncStates } from '@/db/syncState';
import { MAX_WAIT_SECONDS, PAGE_LIMITS } from '@/domain/protocol';

import { checkpointsAfter, checkpointsIn } from './checkpoints';
import { createPace } from './pace';

/** Half of what a server takes, so that one batch is settled while the next is on its way. */
const FULL_BATCH = 500;

export type Line = ReturnType<typeof createLine>;
export type Pulled = Awaited<ReturnType<Line['pull']>>;

export function createLine(copy: LocalCopy, api: Api, signal: AbortSignal) {
  const pushPace = createPace(FULL_BATCH, api.timeoutMs);
  const pullPace = createPace(PAGE_LIMITS.rows, api.timeoutMs);

  async function call<Answer extends { standing: Standing }>(
    before: SyncStates,
    request: (options: SyncCall) => Promise<Answer>,
  ) {
    const checkpoints = checkpointsIn(before);
    const sentAt = copy.deviceTime();
    const answer = await request({ checkpoints, signal });
    if (answer.standing.time) copy.serverClock.learn(answer.standing.time, sentAt);
    return {
      ...answer,
      /** What to save in the transaction that acts on the answer, given what is saved by then. */
      statesAfter: (saved: SyncStates): SyncStates => ({
        ...copy.serverClock.toSave(),
        checkpoints: checkpointsAfter(saved, checkpoints, answer.standing),
      }),
    };
  }

  return {
    copy,
    signal,
    batchSize: pushPace.size,

    push: async (items: EncodedItem[]) =>
      call(await readSyncStates(copy.db), (options) =>
        pushPace.time(items.length, () => api.push(items, options)),
      ),

    pull(states: SyncStates, since = states.cursor) {
      const limit = pullPace.size();
      return call(states, (options) =>
        pullPace.time(limit, () => api.pull({ since, limit }, options)),
      );
    },

    /** A pull that the server holds until it has news. */
    async wait(ownSignal: AbortSignal) {
      const states = await readSyncStates(copy.db);
      const query: PullQuery = {
        since: states.cursor,
        limit: pullPace.size(),
        wait: MAX_WAIT_SECONDS,
      };
      return call(states, (options) => api.pull(query, { ...options, signal: ownSignal }));
    },
  };
}
