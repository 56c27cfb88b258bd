/** Carries wake-ups between the servers on one PostgreSQL. One that gets lost only delays a pull. */
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import { Client } from 'pg';

import type { WakeUps } from './wakeUps';
import { connectionOptions } from '../db/postgres';

const LISTEN = 'listen account_changed';
const NOTIFY = `select pg_notify('account_changed', $1 || ' ' || id) from unnest($2::text[]) as id`;
const RECONNECT_MS = 1000;
/** A lone change goes out at once. In a burst, those of this long share one query. */
const SEND_GAP_MS = 20;

export function relayWakeUps(app: FastifyInstance, wakeUps: WakeUps, url: string) {
  const serverId = randomUUID();
  const stopping = new AbortController();
  const unsent = new Set<string>();
  /** Settles when the connection has something to do, or has failed. */
  let work = Promise.withResolvers<void>();

  // Sent apart from the push's transaction, where NOTIFY would make all accounts commit in turn.
  wakeUps.relayThrough((userId) => {
    unsent.add(userId);
    work.resolve();
  });

  async function sendUnsent(client: Client) {
    const userIds = [...unsent];
    unsent.clear();
    await client.query(NOTIFY, [serverId, userIds]).catch((error: Error) => {
      userIds.forEach((userId) => unsent.add(userId));
      throw error;
    });
    await setTimeout(SEND_GAP_MS);
  }

  /** Listens and sends until the server stops. Throws when the connection fails. */
  async function relay(client: Client) {
    let failure: Error | undefined;
    client.on('error', (error) => {
      failure = error;
      work.resolve();
    });
    client.on('notification', ({ payload = '' }) => {
      const [sender, userId] = payload.split(' ');
      if (userId && sender !== serverId) wakeUps.wake(userId);
    });
    await client.connect();
    await client.query(LISTEN);
    // Any account may have changed while nobody listened.
    wakeUps.wakeAll();
    while (!failure) {
      if (unsent.size > 0) await sendUnsent(client);
      else if (stopping.signal.aborted) return;
      else await (work = Promise.withResolvers()).promise;
    }
    throw failure;
  }

  async function keepRelaying() {
    const { signal } = stopping;
    while (!signal.aborted) {
      const client = new Client({ ...connectionOptions(url), application_name: 'pitch-wake-ups' });
      await relay(client).catch((err: Error) =>
        app.log.warn({ err }, 'lost touch with the other servers; reconnecting'),
      );
      await client.end();
      await setTimeout(RECONNECT_MS, undefined, { signal }).catch(() => {});
    }
  }

  const relaying = keepRelaying();
  app.addHook('onClose', async () => {
    stopping.abort();
    work.resolve();
    await relaying;
  });
}
