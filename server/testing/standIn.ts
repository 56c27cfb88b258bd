/** The real server in this process, on an in-memory database, with faults that a test can order. */
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { buildApp } from '../app';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { pathOf } from '../http/logging';
import { readSettings } from '../settings';
import { RAISED_RATE_LIMITS } from './process';

/**
 * A number answers that status, `timeout` never answers, and `not-json` answers 200 with a hotel's
 * page: none of these reaches the server. `drop-answer` does all the work, then cuts the line.
 */
export type Fault = number | 'timeout' | 'not-json' | 'drop-answer';

export interface FaultOptions {
  /** Which requests, such as `POST /sync`. By default every call to /sync and /account. */
  on?: string;
  /** 1 by default. `Infinity` lasts until `heal()`. */
  times?: number;
}

export interface StandInOptions {
  /** Settings, as environment variables. The rate limits are raised unless they are given. */
  env?: Record<string, string>;
  now?: () => number;
  webDir?: string;
}

function addFaults(app: FastifyInstance) {
  let orders: (FaultOptions & { fault: Fault; times: number })[] = [];
  const requests: string[] = [];
  const toDrop = new WeakSet<FastifyRequest>();

  app.addHook('onRequest', async (request, reply) => {
    const call = `${request.method} ${pathOf(request.url)}`;
    requests.push(call);
    const order = orders.find(
      ({ on, times }) => times > 0 && (on ? on === call : / \/(sync|account)$/.test(call)),
    );
    if (!order) return;
    order.times -= 1;
    const { fault } = order;
    if (fault === 'drop-answer') return void toDrop.add(request);
    if (fault === 'timeout') return void reply.hijack();
    if (fault === 'not-json') return reply.type('text/html').send('<h1>Hotel Wi-Fi</h1>');
    return reply.code(fault).send({ message: `The stand-in answered ${fault}.` });
  });
  app.addHook('onSend', async (request) => {
    if (toDrop.has(request)) request.socket.destroy();
  });

  return {
    /** Every request so far, such as `GET /sync`. */
    requests,
    /** Faults are used up in the order that they were given. */
    fail: (fault: Fault, { on, times = 1 }: FaultOptions = {}) =>
      void orders.push({ fault, on, times }),
    heal: () => void (orders = []),
  };
}

export async function startStandIn({ env, now = Date.now, webDir }: StandInOptions = {}) {
  const settings = readSettings({ LOG_LEVEL: 'silent', ...RAISED_RATE_LIMITS, ...env });
  const { DATABASE_URL } = settings;
  const db = await (DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(':memory:'));
  const dist = join(__dirname, '../../dist');
  const app = await buildApp({
    settings,
    db,
    now,
    webDir: webDir ?? join(dist, 'web'),
    fontDir: join(dist, 'server/fonts'),
  });
  const faults = addFaults(app);
  await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...faults,
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    db,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
