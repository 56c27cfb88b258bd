/** Codes, tokens, and the end of a session or an account. */
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { sql } from 'kysely';

import { newProfile } from '@/domain/rows';
import { sessionSchema } from '@/domain/session';

import { sha256 } from './secrets';
import { completeSignInPage, exchangeCode, newAccount, newSignInLink } from '../testing/accounts';
import { minute, newTracks, signUp } from '../testing/client';
import { onBothEngines, standInsOn } from '../testing/engines';
import { callApi } from '../testing/http';

const DAY = 24 * 60 * 60_000;

onBothEngines((newDatabase) => {
  const startStandIn = standInsOn(newDatabase);
  let time;
  function start(env = {}) {
    time = Date.parse(minute(0));
    return startStandIn({ env, now: () => time });
  }

  async function newCode(url, account = newAccount()) {
    const link = newSignInLink(url);
    const redirect = await completeSignInPage(link.url, account);
    return (verifier = link.codeVerifier) => exchangeCode(url, redirect, verifier);
  }

  test('a code works once, and only with its verifier', async () => {
    const exchange = await newCode((await start()).url);
    expect((await exchange('x'.repeat(43))).status).toBe(400);
    const answers = await Promise.all([exchange(), exchange(), exchange()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    const session = sessionSchema.parse(answers.find(({ status }) => status === 200).body);
    expect(session.profile).toEqual(newProfile(session.userId, minute(0)));
    expect(Date.parse(session.expiresAt)).toBe(time + 90 * DAY);
  });

  test('a code lasts two minutes', async () => {
    const { url } = await start();
    const [early, late] = [await newCode(url), await newCode(url)];
    time += 119_999;
    expect((await early()).status).toBe(200);
    time += 1;
    expect((await late()).status).toBe(400);
  });

  test('a session lasts 90 days from its last use', async () => {
    const user = await signUp((await start()).url);
    const statuses = [];
    for (const days of [89, 89, 90]) {
      time += days * DAY;
      statuses.push((await user.call('GET', '/sync')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('401 without a live token, except for /health', async () => {
    const { url } = await start();
    for (const call of [
      'GET /sync',
      'POST /sync',
      'GET /account',
      'DELETE /account',
      'DELETE /auth/session',
    ]) {
      const [method, path] = call.split(' ');
      for (const token of [undefined, 'made-up']) {
        const answer = await callApi(method, url + path, token);
        expect(answer).toMatchObject({ status: 401, body: { message: expect.any(String) } });
      }
    }
    expect((await callApi('GET', `${url}/health`)).status).toBe(204);
  });

  test('signing out ends only that session', async () => {
    const { url } = await start();
    const account = newAccount();
    const phone = await signUp(url, account);
    const laptop = await signUp(url, { ...account, create: false });
    expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
    expect((await phone.call('GET', '/sync')).status).toBe(401);
    expect((await laptop.call('GET', '/sync')).status).toBe(200);
  });

  test('deleting the account leaves only token hashes, even with pushes under way', async () => {
    const { url, db } = await start();
    const account = newAccount();
    const user = await signUp(url, account);
    await user.push(newTracks(3));
    await newCode(url, { ...account, create: false });

    const pushes = Array.from({ length: 4 }, () => user.push(newTracks(200)));
    expect((await user.call('DELETE', '/account')).status).toBe(204);
    for (const { status, body } of await Promise.all(pushes)) {
      expect(['200 undefined', '401 account_deleted']).toContain(`${status} ${body.code}`);
    }
    for (const { name } of await db.introspection.getTables()) {
      if (name === 'deleted_tokens') continue;
      expect([name, await db.selectFrom(name).selectAll().execute()]).toEqual([name, []]);
    }
    expect((await user.call('GET', '/sync')).status).toBe(401);
    expect(await (await signUp(url, account)).rows()).toEqual([]);
  });

  test('every token of a deleted account is told so, until it would have expired', async () => {
    const { url, db } = await start();
    const account = newAccount();
    const signIn = () => signUp(url, { ...account, create: false });
    const outdated = await signUp(url, account);
    await db.updateTable('accounts').set({ password_version: 2 }).execute();
    time += DAY;
    const [phone, signedOut] = [await signIn(), await signIn()];
    await signedOut.call('DELETE', '/auth/session');
    const codes = () =>
      Promise.all(
        [phone, outdated, signedOut].map(
          async (user) => (await user.call('GET', '/sync')).body.code,
        ),
      );
    expect(await codes()).toEqual([undefined, undefined, undefined]);

    await phone.call('DELETE', '/account');
    expect(await codes()).toEqual(['account_deleted', 'account_deleted', undefined]);
    time += 89 * DAY;
    expect(await codes()).toEqual(['account_deleted', undefined, undefined]);
    await signUp(url);
    expect(await db.selectFrom('deleted_tokens').selectAll().execute()).toEqual([
      { token_hash: sha256(phone.token), expires_at: time + DAY },
    ]);
  });

  test('a push whose account is deleted while it uploads is told so', async () => {
    const { url } = await start();
    const user = await signUp(url);
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
    const push = request(`${url}/sync`, { method: 'POST', headers });
    push.write('{"items":');
    await user.pull();
    await user.call('DELETE', '/account');
    const [answer] = await once(push.end('[]}'), 'response');
    expect([answer.statusCode, (await json(answer)).code]).toEqual([401, 'account_deleted']);
  });

  test('says who is signed in', async () => {
    const user = await signUp((await start()).url, { ...newAccount(), name: ' Ana@Example.com' });
    expect((await user.call('GET', '/account')).body).toEqual({ name: 'ana@example.com' });
  });

  test('429 past the requests of a minute, for that account only', async () => {
    const { url } = await start({ MAX_REQUESTS: '8' });
    const [busy, quiet] = [await signUp(url), await signUp(url)];
    for (let count = 0; count < 8; count++) await busy.pull();
    expect(await busy.call('GET', '/sync')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { message: 'The limit is 8 requests a minute.' },
    });
    expect((await quiet.call('GET', '/sync')).status).toBe(200);
  });

  test('500 gives nothing away, and the failed push is undone whole', async () => {
    const { url, db } = await start();
    const user = await signUp(url);
    await sql`create unique index one_row_each on synced_rows (table_name)`.execute(db);
    expect(await user.push(newTracks(2))).toMatchObject({
      status: 500,
      body: { message: 'The server failed. Try again.' },
    });
    expect(await user.rows()).toEqual([]);
    expect((await user.push(newTracks(1))).status).toBe(200);
  });
});

describe('on SQLite', () => {
  const start = standInsOn();

  test('a session that cannot be renewed can still read', async () => {
    let time = Date.now();
    const { url, db } = await start({ now: () => time });
    const user = await signUp(url);
    await sql`pragma query_only = on`.execute(db);
    time += DAY;
    expect((await user.pull()).changes).toHaveLength(1);
  });

  test('a sync with nothing to do writes nothing', async () => {
    const { url, db } = await start();
    const user = await signUp(url);
    const { cursor } = await user.pull();
    await sql`pragma query_only = on`.execute(db);
    expect(await user.pull(cursor)).toEqual({ changes: [], cursor, hasMore: false });
  });
});
