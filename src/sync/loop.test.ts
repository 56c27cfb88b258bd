import { openNodeFile } from '@/db/testing/nodeFile';

import { withAccount } from './testing/account';

const account = withAccount();

/** Resolves once `phone` has begun such a call. */
function callBegins(phone, name) {
  const call = phone.api[name];
  return new Promise((begun) =>
    jest.spyOn(phone.api, name).mockImplementationOnce((...parts) => {
      begun();
      return call(...parts);
    }),
  );
}

test('starting reports the stored status without waiting for a silent server', async () => {
  const phone = await account.syncedPhone();
  const { lastSyncAt } = phone.status();
  await phone.loop.stop();
  await phone.addTrack('Low Tide');
  account.server.fail('timeout');
  await phone.launch();
  expect(phone.status()).toEqual({
    state: 'syncing',
    lastSyncAt,
    needsUpdate: false,
    pulled: 0,
    waiting: 1,
    failed: [],
  });
  expect(lastSyncAt).not.toBeNull();
});

test('a write is pushed at once, beside the request that waits', async () => {
  const phone = await account.syncedPhone();
  await phone.addTrack('Low Tide');
  account.takeRequests();
  const rested = phone.rested();
  phone.announceWrite();
  expect(await rested).toMatchObject({ state: 'idle', waiting: 0 });
  expect(account.takeRequests()).toEqual(['POST /sync']);
});

test('calls made during a sync share one more, and resolve only after it', async () => {
  const phone = await account.syncedPhone();
  account.takeRequests();
  const pulling = callBegins(phone, 'pull');
  void phone.loop.syncNow();
  await pulling;
  await phone.addTrack('Low Tide');
  phone.announceWrite();
  await Promise.race([phone.loop.syncNow(), phone.loop.syncNow()]);
  expect(await phone.outbox()).toEqual([]);
  expect(account.takeRequests()).toEqual(['GET /sync', 'POST /sync', 'GET /sync']);
});

test('stopping aborts a request that hangs, and then nothing touches the copy or calls back', async () => {
  const file = openNodeFile();
  const phone = await account.syncedPhone({ file });
  await phone.addTrack('Low Tide');
  account.server.fail('timeout');
  const pushing = callBegins(phone, 'push');
  const syncing = phone.loop.syncNow();
  await pushing;
  phone.statuses.length = 0;
  await phone.loop.stop();

  const statements = jest.spyOn(file, 'getAllAsync');
  phone.announceWrite();
  await Promise.all([syncing, phone.loop.retryFailed(), phone.loop.syncNow()]);
  expect(statements).not.toHaveBeenCalled();
  expect(phone.statuses).toEqual([]);
  expect(phone.nextDelay()).toBeNull();
  expect(await phone.outbox()).toMatchObject([{ attempts: 0, failure: null }]);
});
