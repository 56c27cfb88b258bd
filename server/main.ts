/** Starts the server from its environment, and stops it cleanly on a signal. */
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import { readSettings, type Settings } from './settings';
import { createWakeUps } from './sync/wakeUps';
import '../bin/stop-with-npm';

const STOP_GRACE_MS = 5000;
const LOCAL_HOSTS = ['127.0.0.1', '0.0.0.0', '::1', '::'];

// A refused connection to a name with several addresses has a code but no message.
const reasonOf = (error: NodeJS.ErrnoException) => error.message || error.code;

async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings) {
  try {
    if (DATABASE_URL) return await openPostgres(DATABASE_URL);
    await mkdir(DATA_DIR, { recursive: true });
    return await openSqlite(join(DATA_DIR, 'server.sqlite'));
  } catch (error) {
    const place = DATABASE_URL ? 'at DATABASE_URL' : `in ${DATA_DIR} (DATA_DIR)`;
    throw new Error(`Cannot open the database ${place}: ${reasonOf(error as Error)}`);
  }
}

async function listen(app: FastifyInstance, { HOST, PORT }: Settings) {
  await app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop what is using it, or set PORT to another number.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${reasonOf(error)}`,
    );
  });
  const { port } = app.server.address() as AddressInfo;
  if (LOCAL_HOSTS.includes(HOST)) return `http://localhost:${port}`;
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`;
}

/** Lets requests in progress finish, but waits neither for idle connections nor for ever. */
async function drain(app: FastifyInstance) {
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
  await app.close();
}

async function start() {
  const settings = readSettings(process.env);
  // The database holds password hashes, so only its owner may read what is created.
  process.umask(0o077);
  const db = await openDatabase(settings);
  const app = await buildApp({
    settings,
    db,
    wakeUps: createWakeUps(),
    now: Date.now,
    webDir: join(import.meta.dirname, '../web'),
    fontDir: join(import.meta.dirname, 'fonts'),
  });
  const address = await listen(app, settings);

  // Under npm, Ctrl-C arrives twice: from the terminal and from npm.
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= drain(app).then(() => db.destroy()));
  process.on('SIGTERM', stop).on('SIGINT', stop);

  const lines = [
    `Music Pitching Tracker is running at ${address}`,
    settings.PUBLIC_URL && `Public address: ${settings.PUBLIC_URL}`,
    settings.DATABASE_URL ? 'Data: PostgreSQL' : `Data folder: ${settings.DATA_DIR}`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
