/** Carries wake-ups between the servers on one PostgreSQL. One that gets lost only delays a pull. */
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { Client } from 'pg';

import type { ServerContext } from '../context';
import { connectionOptions } from '../db/postgres';

const CHANNEL = 'account_changed';
const RECONNECT_MS = 1000;

export function relayWakeUps(app: FastifyInstance, { db, wakeUps }: ServerContext, url: string) {
  const serverId = randomUUID();
  const stopping = new AbortController();
  const { signal } = stopping;

  // Sent after the commit: inside a transaction, NOTIFY makes all accounts commit one at a time.
  wakeUps.relayThrough((userId) => {
    sql`select pg_notify(${CHANNEL}, ${`${serverId} ${userId}`})`
      .execute(db)
      .catch((err: Error) => app.log.warn({ err }, 'could not wake the other servers'));
  });

  /** Answers why the connection ended. */
  function listen(client: Client) {
    client.on('notification', ({ payload = '' }) => {
      const [sender, userId] = payload.split(' ');
      if (userId && sender !== serverId) wakeUps.wake(userId);
    });
    return new Promise<Error>((resolve) => {
      client.on('error', resolve);
      signal.onabort = () => resolve(signal.reason);
      client
        .connect()
        .then(() => client.query(`listen ${CHANNEL}`))
        // Any account may have changed while nobody listened.
        .then(wakeUps.wakeAll, resolve);
    });
  }

  async function keepListening() {
    while (!signal.aborted) {
      const client = new Client(connectionOptions(url));
      const err = await listen(client);
      if (!signal.aborted) app.log.warn({ err }, 'not hearing the other servers; reconnecting');
      await client.end();
      await setTimeout(RECONNECT_MS, undefined, { signal }).catch(() => {});
    }
  }

  const listening = keepListening();
  app.addHook('onClose', async () => {
    stopping.abort();
    await listening;
  });
}
