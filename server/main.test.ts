/** The built server as a process: starting, stopping, being killed, and sharing a database. */
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { sql } from 'kysely';

import { openPostgres } from './db/postgres';
import { completeSignInPage, exchangeCode, newAccount, newSignInLink } from './testing/accounts';
import { openPage } from './testing/browser';
import { clientOf, newTracks, signUp } from './testing/client';
import { onBothEngines, onPostgres } from './testing/engines';
import { send } from './testing/http';
import { spawnServer } from './testing/process';

function serversForEachTest() {
  const running = [];
  afterEach(async () => {
    while (running.length > 0) await running.pop().stop();
  });
  return async (env = {}) => {
    const server = await spawnServer(env);
    running.push(server);
    return server;
  };
}

describe('starting', () => {
  const start = serversForEachTest();

  test('prints its address and private data folder, and serves its fonts', async () => {
    const { url, dataDir, output } = await start();
    expect(output()).toBe(`Music Pitching Tracker is running at ${url}\nData folder: ${dataDir}\n`);
    expect(statSync(join(dataDir, 'server.sqlite')).mode & 0o777).toBe(0o600);
    const fonts = (await send(newSignInLink(url).url)).text.match(/\/auth\/fonts\/[\w.]+/g);
    const answers = await Promise.all(fonts.map((path) => send(url + path)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('says in one line why it cannot', async () => {
    const { port, dataDir } = await start();
    for (const [env, line] of [
      [{ PORT: String(port) }, `Port ${port} is already in use`],
      [{ PORT: 'eighty' }, 'PORT must be'],
      [{ DATA_DIR: join(dataDir, 'server.sqlite') }, 'Cannot open the database in'],
      [{ DATABASE_URL: `postgres://me:secret@/db?host=${dataDir}` }, 'Cannot open the database at'],
    ]) {
      await expect(start(env)).rejects.toMatchObject({
        exitCode: 1,
        output: expect.stringMatching(new RegExp(`^${line}(?!.*secret).*\n$`)),
      });
    }
  });

  test("names TRUST_PROXY once when a proxy's headers come without it", async () => {
    async function warnings(env, headers) {
      const server = await start(env);
      await send(`${server.url}/health`, { headers });
      await send(newSignInLink(server.url).url, { headers });
      await server.kill();
      return server
        .output()
        .split('\n')
        .filter((line) => line.includes('TRUST_PROXY')).length;
    }
    const forwarded = { 'x-forwarded-for': '192.0.2.7' };
    expect(await warnings({}, forwarded)).toBe(1);
    expect(await warnings({}, {})).toBe(0);
    expect(await warnings({ TRUST_PROXY: 'loopback' }, forwarded)).toBe(0);
  });

  test('no secret reaches the log or the disk', async () => {
    const server = await start({ LOG_LEVEL: 'info' });
    const account = newAccount();
    const link = newSignInLink(server.url, { redirect_uri: `${server.url}/signed-in` });
    const page = await (await openPage(link.url)).press('Create account', account);
    const { location } = (await page.press('Continue')).headers;
    const code = new URL(location).searchParams.get('code');
    await send(location);
    await send(`${server.url}/auth/missing?code=${code}`);
    await send(server.url, { path: `/%zz?code=${code}` });
    const { token } = (await exchangeCode(server.url, location, link.codeVerifier)).body;
    await clientOf(server.url, token).pull();
    const files = readdirSync(server.dataDir).map((file) =>
      readFileSync(join(server.dataDir, file)),
    );
    await server.kill();

    expect(server.output()).toContain('"url":"/signed-in"');
    const written = [server.output(), ...files].join();
    const plainCode = page.recoveryCode.replaceAll('-', '');
    for (const secret of [account.password, page.recoveryCode, plainCode, code, token]) {
      expect(written.includes(secret)).toBe(false);
    }
  });
});

onBothEngines((newDatabase) => {
  const start = serversForEachTest();

  test('SIGTERM lets a push finish, then exits with 0', async () => {
    const server = await start(newDatabase());
    const { token } = await signUp(server.url);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const push = request(`${server.url}/sync`, { method: 'POST', headers });
    await once(push, 'continue');
    const exitCode = server.kill('SIGTERM');
    const isOpen = () => send(`${server.url}/health`).catch(() => false);
    while (await isOpen());
    push.end(JSON.stringify({ items: newTracks(10) }));
    const [answer] = await once(push, 'response');
    expect(answer.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('SIGTERM answers a waiting pull instead of cutting it off', async () => {
    const server = await start({ ...newDatabase(), MAX_WAITING_PULLS: '1' });
    const user = await signUp(server.url);
    const path = `/sync?since=${(await user.pull()).cursor}&wait=25`;
    const pulls = [user.call('GET', path), user.call('GET', path)];
    // One is turned away, which shows that the other is waiting.
    await Promise.race(pulls);
    expect(await server.kill('SIGTERM')).toBe(0);
    expect((await Promise.all(pulls)).map(({ status }) => status)).toEqual([200, 200]);
  });

  test('kill -9 during pushes loses no answered batch and leaves no half of one', async () => {
    const env = newDatabase();
    let server = await start(env);
    const { token } = await signUp(server.url);
    const batches = [];
    for (const answersBeforeKill of [2, 5, 9]) {
      const client = clientOf(server.url, token);
      let answers = 0;
      async function pushUntilKilled() {
        const batch = { items: newTracks(100), answered: false };
        batches.push(batch);
        const answer = await client.push(batch.items).catch(() => null);
        if (!answer) return;
        expect(answer.status).toBe(200);
        batch.answered = true;
        if (++answers === answersBeforeKill) await server.kill('SIGKILL');
        await pushUntilKilled();
      }
      await Promise.all([1, 2, 3, 4].map(pushUntilKilled));
      server = await start({ ...env, DATA_DIR: server.dataDir });
    }
    const stored = new Set((await clientOf(server.url, token).rows()).map(({ id }) => id));
    for (const { items, answered } of batches) {
      const count = items.filter(({ rowId }) => stored.has(rowId)).length;
      expect(answered ? [100] : [0, 100]).toContain(count);
    }
  });
});

onPostgres((newDatabase) => {
  const start = serversForEachTest();

  test('two processes start together, share a sign-in and skip no row', async () => {
    const env = newDatabase();
    const servers = await Promise.all([start(env), start(env)]);
    const link = newSignInLink(servers[0].url);
    const redirect = await completeSignInPage(link.url, newAccount());
    const { token } = (await exchangeCode(servers[1].url, redirect, link.codeVerifier)).body;
    const clients = servers.map(({ url }) => clientOf(url, token));

    const batches = Array.from({ length: 40 }, (_, index) => newTracks(index % 3 ? 2 : 150));
    let pushing = true;
    const pushes = Promise.all(batches.map((items, index) => clients[index % 2].push(items)));
    void pushes.finally(() => (pushing = false));
    const seen = [];
    for (let turn = 0, cursor, done = false; !done; turn++) {
      const wasPushing = pushing;
      const page = await clients[turn % 2].pull(cursor);
      seen.push(...page.changes.filter(({ table }) => table === 'tracks').map(({ row }) => row.id));
      cursor = page.cursor;
      done = !wasPushing && !page.hasMore;
    }
    expect(seen.sort()).toEqual(batches.flatMap((items) => items.map(({ rowId }) => rowId)).sort());
  });

  test('outlives the loss of its connections', async () => {
    const env = newDatabase();
    const user = await signUp((await start(env)).url);
    const db = await openPostgres(env.DATABASE_URL);
    await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
    await db.destroy();
    // The pool may hand out a dead connection before it hears of the loss.
    await user.call('GET', '/sync');
    expect((await user.push(newTracks(1))).status).toBe(200);
  });
});
