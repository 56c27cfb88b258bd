/** A signed-in device: a local copy with its sync loop, on timers that a test fires by hand. */
import { createApi } from '@/api/client';
import { loadRows } from '@/db/storedRows';
import { openDevice } from '@/db/testing/device';
import { TABLES } from '@/domain/rows';

import { startSync } from '../loop';

const untilAborted = (signal) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/**
 * The loop runs from `start()` on. Unless the phone is `live`, it syncs only when a test says so: it
 * hears of writes at `announceWrite()`, and its waiting request never leaves.
 */
export async function openPhone(url, session, { live = false, ...deviceOptions } = {}) {
  const device = await openDevice({ profile: session.profile, ...deviceOptions });
  const statuses = [];
  const waiters = [];
  let timer = null;
  let listener = null;

  const quietCopy = {
    ...device,
    subscribe(next) {
      listener = next;
      return () => (listener = null);
    },
  };
  const quietApi = (api) => ({
    ...api,
    push: (...call) => api.push(...call),
    pull: (query, options) =>
      query.wait ? untilAborted(options.signal) : api.pull(query, options),
  });

  const phone = {
    ...device,
    api: createApi(url, session.token),
    loop: null,
    statuses,
    /** How many commits have changed a row. */
    changes: 0,
    status: () => statuses.at(-1),
    announceWrite: () => listener?.(new Set(['outbox'])),
    /** The delay of the retry that is set, if any. */
    nextDelay: () => timer?.delayMs ?? null,
    fireTimer: () => timer.run(),

    /** Resolves when the loop next reports that it is not syncing. */
    rested: () => new Promise((resolve) => waiters.push(resolve)),

    async launch(api = phone.api) {
      phone.loop = await startSync({
        copy: live ? device : quietCopy,
        api: live ? api : quietApi(api),
        onStatus(status) {
          statuses.push(status);
          if (status.state !== 'syncing') waiters.splice(0).forEach((resolve) => resolve(status));
        },
        schedule(run, delayMs) {
          timer = { run, delayMs };
          return () => (timer = null);
        },
      });
    },

    /** Launches the loop and waits for the outcome of its first sync. */
    async start(api) {
      const rested = phone.rested();
      await phone.launch(api);
      return rested;
    },

    /** Syncs until nothing follows on, such as the push of a label merge. */
    async sync() {
      await phone.loop.syncNow();
      return phone.status().state === 'syncing' ? phone.rested() : phone.status();
    },

    outbox: () => device.db.selectFrom('outbox').selectAll().orderBy('id').execute(),
    stored: async (table, id) => (await loadRows(device.db, table, [id]))[0],

    /** Every stored row, tombstones too. */
    async contents() {
      const tables = {};
      for (const table of TABLES) {
        tables[table] = (await loadRows(device.db, table)).sort((a, b) => (a.id < b.id ? -1 : 1));
      }
      return tables;
    },

    async shutDown() {
      await phone.loop?.stop();
      await device.close();
    },
  };
  device.subscribe(
    (changes) => (phone.changes += Number(TABLES.some((name) => changes.has(name)))),
  );
  return phone;
}
