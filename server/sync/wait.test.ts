/** What ends a waiting pull. The timer is stopped, so nothing here passes by running out of time. */
import { sql } from 'kysely';

import { SYNC_HEADERS } from '@/domain/protocol';

import { newAccount, newSignInLink } from '../testing/accounts';
import { openPage } from '../testing/browser';
import { clientOf, newTracks, signUp } from '../testing/client';
import { onBothEngines, onPostgres, standInsOn } from '../testing/engines';
import { until } from '../testing/until';

const LONGEST_WAIT_MS = 25_000;
const realSetTimeout = setTimeout;
let runOutOfTime;

beforeEach(() => {
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, ms, ...rest) => {
    if (ms !== LONGEST_WAIT_MS) return realSetTimeout(callback, ms, ...rest);
    runOutOfTime = callback;
  });
});
afterEach(() => jest.restoreAllMocks());

/** Starts a pull that has nothing to fetch, and answers once the server holds it. */
async function startWaiting(server, user, seconds = 25, ownHeaders = {}) {
  const { body, headers } = await user.call('GET', '/sync');
  const known = { [SYNC_HEADERS.known]: headers[SYNC_HEADERS.latest], ...ownHeaders };
  const before = server.waitingPulls();
  const answer = user.call('GET', `/sync?since=${body.cursor}&wait=${seconds}`, undefined, known);
  await until(() => server.waitingPulls() > before);
  return { answer, cursor: body.cursor };
}

const waited = { [SYNC_HEADERS.waited]: 'true' };
const withOneChange = { status: 200, headers: waited, body: { changes: [{ table: 'tracks' }] } };

onBothEngines((newDatabase) => {
  const start = standInsOn(newDatabase);

  test('answers at once when it has changes, a lost checkpoint or no time', async () => {
    const user = await signUp((await start()).url);
    const first = await user.call('GET', '/sync?wait=25');
    expect(first).toMatchObject({ headers: waited, body: { changes: [{ table: 'profile' }] } });
    const idle = `/sync?since=${first.body.cursor}`;
    const lost = await user.call('GET', `${idle}&wait=25`, undefined, {
      [SYNC_HEADERS.known]: 'x',
    });
    expect(lost.headers).toMatchObject({ ...waited, [SYNC_HEADERS.lost]: 'true' });
    expect((await user.call('GET', `${idle}&wait=0`)).headers).toMatchObject(waited);
    expect((await user.call('GET', idle)).headers).not.toMatchObject(waited);
    for (const wait of ['-1', '1.5', '', 'soon']) {
      expect((await user.call('GET', `${idle}&wait=${wait}`)).status).toBe(400);
    }
  });

  test("a push wakes the account's pulls and no others", async () => {
    const server = await start();
    const [user, other] = [await signUp(server.url), await signUp(server.url)];
    const pulls = [await startWaiting(server, user), await startWaiting(server, user)];
    const unrelated = await startWaiting(server, other);
    const { headers } = await user.push(newTracks(1));
    for (const { answer } of pulls) {
      expect(await answer).toMatchObject(withOneChange);
      expect((await answer).headers[SYNC_HEADERS.latest]).toBe(headers[SYNC_HEADERS.latest]);
    }
    expect(server.waitingPulls()).toBe(1);
    runOutOfTime();
    expect((await unrelated.answer).body.changes).toEqual([]);
  });

  describe('a device that names itself', () => {
    const named = (name) => ({ [SYNC_HEADERS.device]: name });
    const push = (user, headers) => user.call('POST', '/sync', { items: newTracks(1) }, headers);

    test.each([
      ['with the next news', (user) => push(user, named('laptop')), 2],
      ['when the time is up', () => runOutOfTime(), 1],
    ])('is not woken by its own push, and gets it back %s', async (_, endWait, rows) => {
      const server = await start();
      const user = await signUp(server.url);
      const others = [
        await startWaiting(server, user),
        await startWaiting(server, user, 25, named('laptop')),
      ];
      const own = await startWaiting(server, user, 25, named('phone'));
      await push(user, named('phone'));
      for (const { answer } of others) expect(await answer).toMatchObject(withOneChange);
      expect(server.waitingPulls()).toBe(1);
      await endWait(user);
      expect((await own.answer).body.changes).toHaveLength(rows);
    });

    test('is woken by its own push if that finds a checkpoint lost', async () => {
      const server = await start();
      const user = await signUp(server.url);
      const { answer } = await startWaiting(server, user, 25, named('phone'));
      await push(user, { ...named('phone'), [SYNC_HEADERS.known]: 'x' });
      expect(await answer).toMatchObject(withOneChange);
    });
  });

  test('no push is missed, whenever it comes', async () => {
    const user = await signUp((await start()).url);
    let { cursor } = await user.pull();
    for (let round = 0; round < 50; round++) {
      const push = user.push(newTracks(1));
      for (let turn = 0; turn < round % 10; turn++) await new Promise(setImmediate);
      const answer = await user.call('GET', `/sync?since=${cursor}&wait=25`);
      expect(answer).toMatchObject(withOneChange);
      cursor = answer.body.cursor;
      await push;
    }
  });

  test('a longer wait ends after 25 seconds with an empty page, dated then', async () => {
    let time = Date.UTC(2030, 0, 1);
    const server = await start({ now: () => time });
    const { answer, cursor } = await startWaiting(server, await signUp(server.url), 3600);
    time += LONGEST_WAIT_MS;
    runOutOfTime();
    expect(await answer).toMatchObject({
      headers: { ...waited, 'sync-time': String(time) },
      body: { changes: [], cursor, hasMore: false },
    });
  });

  test('signing out ends only the pull of that session, and deleting ends the rest', async () => {
    const server = await start();
    const account = newAccount();
    const phone = await signUp(server.url, account);
    const laptop = await signUp(server.url, { ...account, create: false });
    const pulls = [await startWaiting(server, phone), await startWaiting(server, laptop)];
    await phone.call('DELETE', '/auth/session');
    expect((await pulls[0].answer).body).toEqual({ message: 'Sign in to continue.' });
    expect(server.waitingPulls()).toBe(1);
    await laptop.call('DELETE', '/account');
    expect(await pulls[1].answer).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  });

  test('a recovery ends it', async () => {
    const server = await start();
    const account = newAccount();
    const open = () => openPage(newSignInLink(server.url).url);
    const { recoveryCode } = await (await open()).press('Create account', account);
    const user = await signUp(server.url, { ...account, create: false });
    const { answer } = await startWaiting(server, user);
    const form = await (await open()).follow('Forgot password');
    await form.press('Set new password', { ...account, recoveryCode });
    expect((await answer).status).toBe(401);
  });

  test('past the limit it answers at once, until a client that left frees its place', async () => {
    const server = await start({ env: { MAX_WAITING_PULLS: '1' } });
    const user = await signUp(server.url);
    const path = `/sync?since=${(await user.pull()).cursor}&wait=25`;
    const leaving = new AbortController();
    const headers = { authorization: `Bearer ${user.token}` };
    fetch(server.url + path, { headers, signal: leaving.signal }).catch(() => {});
    await until(() => server.waitingPulls() === 1);
    const refused = await user.call('GET', path);
    expect([refused.status, refused.headers[SYNC_HEADERS.waited]]).toEqual([200, undefined]);

    leaving.abort();
    await until(() => server.waitingPulls() === 0);
    const { answer } = await startWaiting(server, user);
    await user.push(newTracks(1));
    expect(await answer).toMatchObject(withOneChange);
  });

  test('more pulls can wait than the database has connections', async () => {
    const server = await start();
    const user = await signUp(server.url);
    const pulls = [];
    while (pulls.length < 20) pulls.push(await startWaiting(server, user));
    await user.push(newTracks(1));
    for (const { answer } of pulls) expect(await answer).toMatchObject(withOneChange);
  });
});

onPostgres((newDatabase) => {
  const start = standInsOn();
  const listeners = sql`from pg_stat_activity
    where datname = current_database() and application_name = 'pitch-wake-ups'
      and query <> '' and state = 'idle'`;

  async function twoServers() {
    const env = newDatabase();
    const [here, there] = [await start({ env }), await start({ env })];
    await until(async () => (await sql`select ${listeners}`.execute(here.db)).rows.length === 2);
    const user = await signUp(here.url);
    return { here, user, elsewhere: clientOf(there.url, user.token) };
  }

  test('a push or a sign-out on one server ends a wait on another', async () => {
    const { here, user, elsewhere } = await twoServers();
    const first = await startWaiting(here, user);
    await elsewhere.push(newTracks(1));
    expect(await first.answer).toMatchObject(withOneChange);
    const second = await startWaiting(here, user);
    await elsewhere.call('DELETE', '/auth/session');
    expect((await second.answer).status).toBe(401);
  });

  test('a dropped listener comes back, and finds what it missed', async () => {
    const { here, user, elsewhere } = await twoServers();
    const missed = await startWaiting(here, user);
    await sql`select pg_terminate_backend(pid, 10000) ${listeners}`.execute(here.db);
    await elsewhere.push(newTracks(1));
    expect(await missed.answer).toMatchObject(withOneChange);
    const next = await startWaiting(here, user);
    await elsewhere.push(newTracks(1));
    expect(await next.answer).toMatchObject(withOneChange);
  });
});
