/** Keeps one account's local copy in step with the server: one sync at a time, push then pull. */
import type { Api } from '@/api/client';
import type { LocalCopy } from '@/db/localCopy';
import { requeueFailed } from '@/db/outbox';

import { isVouchedFor } from './checkpoints';
import { openLine } from './line';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { recheckAfterUpgrade } from './recheck';
import { pullStatusIn, readOutboxStatus, stateAfter, type SyncStatus } from './status';
import { retryDelay, rewatchDelay, scheduleOnTimer, type Schedule } from './timing';
import { createWatch } from './watch';

export interface SyncOptions {
  copy: LocalCopy;
  api: Api;
  onStatus(status: SyncStatus): void;
  schedule?: Schedule;
}

export interface SyncLoop {
  /** Skips the backoff. Resolves when a sync that began after the call has ended, however it did. */
  syncNow(): Promise<void>;
  /** Syncs, and answers whether the server has then shown that it holds all of this copy. */
  serverHasAll(): Promise<boolean>;
  retryFailed(): Promise<void>;
  /** The waiting request and the retries run only while active. Becoming active syncs. */
  setActive(active: boolean): void;
  /** Aborts requests. Afterwards nothing touches the copy or calls back. */
  stop(): Promise<void>;
}

/** Resolves once the stored status is reported, with the first sync under way. */
export async function startSync(options: SyncOptions): Promise<SyncLoop> {
  const { copy, api, onStatus, schedule = scheduleOnTimer } = options;
  const { db } = copy;
  const aborter = new AbortController();
  const { signal } = aborter;
  const line = await openLine(copy, api, signal);

  let status: SyncStatus = {
    state: 'syncing',
    pulled: 0,
    ...pullStatusIn(line.states()),
    ...(await readOutboxStatus(db)),
  };
  let active = true;
  /** In a row: syncs that failed, and waiting requests that the server did not hold. */
  let failures = 0;
  let missedWatches = 0;
  let cancelTimer = () => {};
  /** The sync that is running or ran last, and the one that waits behind it. */
  let latest = Promise.resolve();
  let queued: { wasAskedFor: boolean } | null = null;
  /** Work on the outbox beside a sync, which `stop` waits for too. */
  let chores = Promise.resolve();

  const isOver = () => signal.aborted || status.state === 'expired' || status.state === 'deleted';

  const watch = createWatch(line, (wasHeld) => {
    missedWatches = wasHeld ? 0 : missedWatches + 1;
    void request(false);
  });

  function report(change: Partial<SyncStatus>) {
    status = { ...status, ...change };
    if (!signal.aborted) onStatus(status);
  }

  function reportProgress(change: Partial<SyncStatus>) {
    failures = 0;
    report({ ...change, state: 'syncing' });
  }

  async function exchange(wasAskedFor: boolean) {
    if (wasAskedFor) {
      // After a change of network, the waiting request may hang on a dead connection.
      watch.cancel();
      missedWatches = 0;
      await recheckAfterUpgrade(line);
    }
    await pushOutbox(line, {
      onStart: (waiting) => (waiting === null ? void recount() : report({ waiting })),
      onSettled: (count) => reportProgress({ waiting: Math.max(0, status.waiting - count) }),
    });
    if (watch.isWaiting()) return;
    await pullChanges(line, {
      first: watch.take(),
      onPage: (received) =>
        reportProgress({ ...pullStatusIn(line.states()), pulled: status.pulled + received }),
    });
  }

  function fail(error: unknown): SyncStatus['state'] {
    const state = stateAfter(error);
    if (state === 'deviceFault') warn(error);
    failures += 1;
    watch.cancel();
    return state;
  }

  function awaitNews() {
    if (failures > 0) cancelTimer = schedule(syncNow, retryDelay(failures));
    else if (missedWatches > 0) cancelTimer = schedule(watch.start, rewatchDelay(missedWatches));
    else watch.start();
  }

  async function sync(wasAskedFor: boolean) {
    cancelTimer();
    if (failures === 0) report({ state: 'syncing' });
    const state = await exchange(wasAskedFor).then(() => 'idle' as const, fail);
    if (signal.aborted) return;
    const outbox = await readOutboxStatus(db).catch(warn);
    // Repairs leave items behind, and so does a write that came after the push.
    const goesOn = state === 'idle' && Boolean(outbox?.waiting);
    report({ ...outbox, state: goesOn ? 'syncing' : state, pulled: 0 });
    if (goesOn) void request(false);
    else if (active && !isOver()) awaitNews();
  }

  /** All the calls made during one sync share the next. Only one that is asked for skips a backoff. */
  function request(wasAskedFor: boolean): Promise<void> {
    if (queued) {
      queued.wasAskedFor ||= wasAskedFor;
      return latest;
    }
    const turn = (queued = { wasAskedFor });
    latest = latest
      .then(async () => {
        queued = null;
        if (!isOver() && (turn.wasAskedFor || failures === 0)) await sync(turn.wasAskedFor);
      })
      .catch(warn);
    return latest;
  }

  const syncNow = () => request(true);

  function recount(first?: () => Promise<unknown>): Promise<void> {
    chores = chores
      .then(async () => {
        if (signal.aborted) return;
        await first?.();
        report(await readOutboxStatus(db));
      })
      .catch(warn);
    return chores;
  }

  const unsubscribe = copy.subscribe((changes) => {
    if (!changes.has('outbox')) return;
    void request(false);
    // From rest, the push starts at once and counts what it reads.
    if (status.state !== 'idle') void recount();
  });
  onStatus(status);
  void syncNow();

  return {
    syncNow,
    async serverHasAll() {
      await syncNow();
      while (status.state === 'syncing' && !signal.aborted) await latest;
      if (signal.aborted || status.state !== 'idle') return false;
      const { waiting, failed } = await readOutboxStatus(db);
      return waiting + failed.length === 0 && isVouchedFor(line.states());
    },
    retryFailed: () => recount(() => requeueFailed(db)).then(syncNow),
    setActive(next) {
      if (next && !active) void syncNow();
      if (!next) cancelTimer();
      if (!next) watch.cancel();
      active = next;
    },
    async stop() {
      aborter.abort();
      unsubscribe();
      cancelTimer();
      watch.cancel();
      await Promise.all([latest, chores]);
    },
  };
}

function warn(error: unknown): undefined {
  console.warn('Sync failed on this device.', error);
}
