/** The real server in this process, on an in-memory database, with faults that a test can order. */
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { buildApp } from '../app';
import { backupsOf, type Backup } from './backups';
import { RAISED_RATE_LIMITS } from './process';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { pathOf } from '../http/logging';
import { readSettings } from '../settings';
import { createWakeUps } from '../sync/wakeUps';

/**
 * A number answers that status, `{ page }` answers it with a proxy's own HTML, `timeout` never
 * answers, and `not-json` answers 200 with a hotel's page: none of these reaches the server.
 * `drop-answer` does all the work, then cuts the line.
 */
export type Fault = number | { page: number } | 'timeout' | 'not-json' | 'drop-answer';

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
  /** A database file to open in place of the one in memory. */
  sqliteFile?: string;
}

function answerFor(fault: number | { page: number } | 'not-json'): [number, string, string] {
  if (fault === 'not-json') return [200, 'text/html', '<h1>Hotel Wi-Fi</h1>'];
  if (typeof fault === 'object') return [fault.page, 'text/html', `<h1>Proxy: ${fault.page}</h1>`];
  return [fault, 'application/json', `{"message":"The stand-in answered ${fault}."}`];
}

function withFaults(route: RequestListener) {
  let orders: (FaultOptions & { fault: Fault; times: number })[] = [];
  const requests: string[] = [];

  const listener = createServer((request, response) => {
    const call = `${request.method} ${pathOf(request.url!)}`;
    requests.push(call);
    const order = orders.find(
      ({ on, times }) => times > 0 && (on ? on === call : / \/(sync|account)$/.test(call)),
    );
    if (!order) return route(request, response);
    order.times -= 1;
    const { fault } = order;
    if (fault === 'timeout') return request.resume();
    if (fault === 'drop-answer') {
      // Every answer starts with its head, and by then the work is done.
      const writeHead = response.writeHead.bind(response);
      response.writeHead = (status) => {
        request.socket.destroy();
        return writeHead(status);
      };
      return route(request, response);
    }
    const [status, type, body] = answerFor(fault);
    request
      .resume()
      .on('end', () => response.writeHead(status, { 'content-type': type }).end(body));
  });
  // Closing idle connections would be a fault that no test ordered.
  listener.keepAliveTimeout = 0;

  return {
    listener,
    /** Every request so far, such as `GET /sync`. */
    requests,
    /** Faults are used up in the order that they were given. */
    fail: (fault: Fault, { on, times = 1 }: FaultOptions = {}) =>
      void orders.push({ fault, on, times }),
    heal: () => void (orders = []),
  };
}

export async function startStandIn(options: StandInOptions = {}) {
  const { env, now = Date.now, webDir, sqliteFile = ':memory:' } = options;
  const settings = readSettings({ LOG_LEVEL: 'silent', ...RAISED_RATE_LIMITS, ...env });
  const { DATABASE_URL } = settings;
  const db = await (DATABASE_URL ? openPostgres(DATABASE_URL) : openSqlite(sqliteFile));
  const dist = join(__dirname, '../../dist');
  const wakeUps = createWakeUps();
  const app = await buildApp({
    settings,
    db,
    wakeUps,
    now,
    webDir: webDir ?? join(dist, 'web'),
    fontDir: join(dist, 'server/fonts'),
  });
  await app.ready();
  const { listener, ...faults } = withFaults(app.routing);
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const backups = backupsOf(db);
  const restore = (backup: Backup) => backups.restore(backup).then(wakeUps.wakeAll);
  return {
    ...faults,
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    db,
    backUp: backups.backUp,
    /** Takes the whole database back to a backup, while the server runs. */
    restore,
    /** Loses every account and session, as when the data folder is gone. */
    wipe: () => restore({}),
    /** How many pulls are waiting for a change. */
    waitingPulls: wakeUps.count,
    async stop() {
      listener.close().closeAllConnections();
      await app.close();
      await db.destroy();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
