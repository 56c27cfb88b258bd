import { createApi } from '@/api/client';

import { withAccount } from './testing/account';

const account = withAccount();
let phone;

beforeEach(async () => {
  phone = await account.syncedPhone();
  await phone.addTrack('Low Tide');
  account.takeRequests();
});

test('retries wait 2 s, 4 s and so on up to 5 min, and start over after a success', async () => {
  account.server.fail(500, { times: 11 });
  const seconds = [];
  for (await phone.sync(); phone.nextDelay(); await phone.fireTimer()) {
    seconds.push(phone.nextDelay() / 1000);
  }
  expect(seconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 300]);

  account.server.fail(500);
  await phone.sync();
  expect(phone.nextDelay()).toBe(2000);
});

test.each([500, 502, 503, 429, 404, 'not-json', 'drop-answer'])(
  'a push that meets %s keeps its item, counts the attempt and gets through later',
  async (fault) => {
    account.server.fail(fault, { times: 2 });
    await phone.sync();
    expect(await phone.sync()).toMatchObject({ state: 'offline', waiting: 1, failed: [] });
    expect(await phone.outbox()).toMatchObject([{ attempts: 2, failure: null }]);

    await phone.fireTimer();
    expect(phone.status()).toMatchObject({ state: 'idle', waiting: 0 });
    expect(await account.onServer('tracks')).toMatchObject([{ title: 'Low Tide' }]);
  },
);

test('a push that times out keeps its item and counts the attempt', async () => {
  await phone.loop.stop();
  account.server.fail('timeout', { times: Infinity });
  const status = await phone.start(createApi(account.server.url, account.session.token, 20));
  expect(status).toMatchObject({ state: 'offline', waiting: 1 });
  expect(await phone.outbox()).toMatchObject([{ attempts: 1 }]);
});

test.each([500, 400, 'not-json'])('a pull that meets %s is retried', async (fault) => {
  const { lastSyncAt } = phone.status();
  account.server.fail(fault, { on: 'GET /sync' });
  expect(await phone.sync()).toMatchObject({ state: 'offline', waiting: 0, lastSyncAt });
  expect(phone.nextDelay()).toBe(2000);
});

test('the state stays offline from one retry to the next', async () => {
  account.server.fail(500, { times: 3 });
  await phone.sync();
  phone.statuses.length = 0;
  await phone.fireTimer();
  await phone.loop.syncNow();
  expect(new Set(phone.statuses.map(({ state }) => state))).toEqual(new Set(['offline']));
});

test('a write during a backoff is counted but waits, while syncNow does not wait', async () => {
  account.server.fail(500);
  await phone.sync();
  await phone.addTrack('High Water');
  const counted = phone.rested();
  phone.announceWrite();
  expect(await counted).toMatchObject({ state: 'offline', waiting: 2 });
  expect(phone.nextDelay()).toBe(2000);
  expect(account.takeRequests()).toEqual(['POST /sync']);

  expect(await phone.sync()).toMatchObject({ state: 'idle', waiting: 0 });
});

test('a 401 pauses, keeps the outbox, and a loop with a good token sends it', async () => {
  account.server.fail(401);
  expect(await phone.sync()).toMatchObject({ state: 'expired', waiting: 1 });
  await phone.addTrack('High Water');
  phone.announceWrite();
  phone.loop.setActive(false);
  phone.loop.setActive(true);
  await phone.loop.retryFailed();
  expect(phone.status()).toMatchObject({ state: 'expired', waiting: 2 });
  expect(phone.nextDelay()).toBeNull();
  expect(account.takeRequests()).toEqual(['POST /sync']);

  await phone.loop.stop();
  await phone.start();
  expect(await account.onServer('tracks')).toHaveLength(2);
});

test('in the background nothing is retried, and coming back syncs', async () => {
  phone.loop.setActive(false);
  expect(phone.nextDelay()).toBeNull();
  account.server.fail(500);
  await phone.sync();
  expect(phone.nextDelay()).toBeNull();

  const rested = phone.rested();
  phone.loop.setActive(true);
  await rested;
  await phone.loop.syncNow();
  expect(account.takeRequests()).toEqual(['POST /sync', 'POST /sync', 'GET /sync', 'GET /sync']);
});
