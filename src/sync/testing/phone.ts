/** A signed-in device: a local copy with its sync loop, on timers that a test fires by hand. */
import { createApi } from '@/api/client';
import { loadRows } from '@/db/storedRows';
import { openDevice } from '@/db/testing/device';
import { TABLES } from '@/domain/rows';

import { startSync } from '../loop';

/** The loop runs from `start()` on. Writes reach it only when a test calls `afterWrite`. */
export async function openPhone(url, session, deviceOptions = {}) {
  const device = await openDevice({ profile: session.profile, ...deviceOptions });
  const statuses = [];
  const waiters = [];
  let timer = null;

  const phone = {
    ...device,
    api: createApi(url, session.token),
    loop: null,
    statuses,
    changes: 0,
    status: () => statuses.at(-1),
    /** The delay of the poll or retry that is set, if any. */
    nextDelay: () => timer?.delayMs ?? null,
    fireTimer: () => timer.run(),

    /** Resolves when the loop next reports that it is not syncing. */
    rested: () => new Promise((resolve) => waiters.push(resolve)),

    async launch(api = phone.api) {
      phone.loop = await startSync({
        copy: device,
        api,
        onChange: () => (phone.changes += 1),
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
      const rested = phone.rested();
      await phone.loop.syncNow();
      return phone.status().state === 'syncing' ? rested : phone.status();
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
  return phone;
}
