/** Keeps one account's local copy in step with the server: one sync at a time, push then pull. */
import { ApiError, type Api } from '@/api/client';
import type { LocalCopy } from '@/db/localCopy';
import { requeueFailed } from '@/db/outbox';
import { readSyncState } from '@/db/syncState';

import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { readOutboxStatus, type SyncStatus } from './status';
import { POLL_MS, retryDelay, scheduleOnTimer, type Schedule } from './timing';

export interface SyncOptions {
  copy: LocalCopy;
  api: Api;
  onStatus(status: SyncStatus): void;
  /** Pulled rows changed the copy. */
  onChange(): void;
  clock?: () => Date;
  schedule?: Schedule;
}

export interface SyncLoop {
  /** Refreshes the counts, and syncs unless a backoff is running. */
  afterWrite(): void;
  /** Skips the backoff. Resolves when a sync that began after the call has ended, however it did. */
  syncNow(): Promise<void>;
  retryFailed(): Promise<void>;
  /** The poll and the retries run only while active. Becoming active syncs. */
  setActive(active: boolean): void;
  /** Aborts requests. Afterwards nothing touches the copy or calls back. */
  stop(): Promise<void>;
}

/** Resolves once the stored status is reported, with the first sync under way. */
export async function startSync(options: SyncOptions): Promise<SyncLoop> {
  const { copy, api, onStatus, onChange, clock = copy.now, schedule = scheduleOnTimer } = options;
  const { db } = copy;
  const aborter = new AbortController();
  const { signal } = aborter;

  let status: SyncStatus = {
    state: 'syncing',
    lastSyncAt: await readSyncState(db, 'lastSyncAt'),
    pulled: 0,
    ...(await readOutboxStatus(db)),
  };
  let active = true;
  let failures = 0;
  let cancelTimer = () => {};
  /** The sync that is running or ran last, and the one that waits behind it. */
  let latest = Promise.resolve();
  let queued: { skipsBackoff: boolean } | null = null;
  /** Work on the outbox beside a sync, which `stop` waits for too. */
  let chores = Promise.resolve();

  const isOver = () => signal.aborted || status.state === 'expired';

  function report(change: Partial<SyncStatus>) {
    status = { ...status, ...change };
    if (!signal.aborted) onStatus(status);
  }

  async function exchange() {
    await pushOutbox({
      db,
      api,
      signal,
      onSettled: (count) => report({ waiting: Math.max(0, status.waiting - count) }),
    });
    await pullChanges({
      copy,
      api,
      signal,
      clock,
      onChange: () => signal.aborted || onChange(),
      onPage({ received, finishedAt }) {
        failures = 0;
        const lastSyncAt = finishedAt ?? status.lastSyncAt;
        report({ state: 'syncing', pulled: status.pulled + received, lastSyncAt });
      },
    });
  }

  function stateAfter(error: unknown): SyncStatus['state'] {
    if (error instanceof ApiError && error.kind === 'unauthorized') return 'expired';
    // A fault of the device, such as a full disk, is retried like one of the network.
    if (!(error instanceof ApiError)) warn(error);
    failures += 1;
    return 'offline';
  }

  async function sync() {
    cancelTimer();
    if (failures === 0) report({ state: 'syncing' });
    const state = await exchange().then(() => 'idle' as const, stateAfter);
    if (signal.aborted) return;
    const outbox = await readOutboxStatus(db).catch(warn);
    // Merging labels leaves items behind, and so does a write that came after the push.
    const goesOn = state === 'idle' && Boolean(outbox?.waiting);
    report({ ...outbox, state: goesOn ? 'syncing' : state, pulled: 0 });
    if (goesOn) void request(false);
    else if (active && !isOver()) {
      cancelTimer = schedule(syncNow, failures > 0 ? retryDelay(failures) : POLL_MS);
    }
  }

  /** All the calls made during one sync share the next. */
  function request(skipsBackoff: boolean): Promise<void> {
    if (queued) {
      queued.skipsBackoff ||= skipsBackoff;
      return latest;
    }
    const turn = (queued = { skipsBackoff });
    latest = latest
      .then(async () => {
        queued = null;
        if (!isOver() && (turn.skipsBackoff || failures === 0)) await sync();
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

  onStatus(status);
  void syncNow();

  return {
    syncNow,
    afterWrite() {
      void recount();
      void request(false);
    },
    retryFailed: () => recount(() => requeueFailed(db)).then(syncNow),
    setActive(next) {
      if (next && !active) void syncNow();
      if (!next) cancelTimer();
      active = next;
    },
    async stop() {
      aborter.abort();
      cancelTimer();
      await Promise.all([latest, chores]);
    },
  };
}

function warn(error: unknown): undefined {
  console.warn('Sync failed on this device.', error);
}
