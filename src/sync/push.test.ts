import { sql } from 'kysely';

import { editTrack } from '@/db/actions/tracks';

import { addTracks, withAccount } from './testing/account';

const account = withAccount({
  MAX_PUSH_ITEMS: '4',
  MAX_PUSH_BYTES: '4000',
  MAX_ACCOUNT_ROWS: '20',
});
let phone;

const titlesOnServer = async () => (await account.onServer('tracks')).map(({ title }) => title);

/** As a version of the app with other rules might have queued it. */
const spoil = (rowId, payload) =>
  phone.db.updateTable('outbox').set({ payload }).where('rowId', '=', rowId).execute();

async function editWhileSending(id) {
  const push = phone.api.push;
  jest.spyOn(phone.api, 'push').mockImplementationOnce(async (...call) => {
    await phone.write(editTrack(id, { title: 'High Water' }));
    return push(...call);
  });
  return phone.sync();
}

beforeEach(async () => (phone = await account.syncedPhone()));

test('an edit made while its row is being sent is not cleared by the acknowledgement', async () => {
  const id = await phone.addTrack('Low Tide');
  expect(await editWhileSending(id)).toMatchObject({ state: 'idle', waiting: 0 });
  expect(await phone.stored('tracks', id)).toMatchObject({ title: 'High Water' });
  expect(await titlesOnServer()).toEqual(['High Water']);
});

test('an edit made while its row is being refused is not marked failed', async () => {
  const id = await phone.addTrack('Low Tide');
  account.server.fail(400);
  expect(await editWhileSending(id)).toMatchObject({ waiting: 0, failed: [] });
  expect(await titlesOnServer()).toEqual(['High Water']);
});

test('a 422 fails only its item, which is sent again once it is edited', async () => {
  const id = await phone.addTrack('Low Tide');
  await phone.addTrack('Undertow');
  await spoil(id, sql`json_set(payload, '$.bpm', 999)`);
  expect(await phone.sync()).toMatchObject({
    state: 'idle',
    waiting: 0,
    failed: [{ table: 'tracks', name: 'Low Tide', reason: expect.stringContaining('bpm') }],
  });
  expect(await titlesOnServer()).toEqual(['Undertow']);

  account.takeRequests();
  await phone.sync();
  expect(account.takeRequests()).toEqual(['GET /sync']);

  await phone.write(editTrack(id, { bpm: 124 }));
  expect(await phone.sync()).toMatchObject({ failed: [] });
  expect(await titlesOnServer()).toHaveLength(2);
});

test('a 400 for a whole batch fails only the item that caused it', async () => {
  const id = await phone.addTrack('Low Tide');
  await phone.write(addTracks(3));
  await spoil(id, '[]');
  expect(await phone.sync()).toMatchObject({ waiting: 0, failed: [{ name: null }] });
  expect(await titlesOnServer()).toHaveLength(3);
});

test.each([400, 422])(
  'items that failed with %s survive a restart and can be retried',
  async (status) => {
    const version = await phone.addVersion(await phone.addTrack('Low Tide'), 'v1');
    await phone.logPitch(version, await phone.addLabel('Deep Field'));
    account.server.fail(status, { on: 'POST /sync', times: Infinity });
    await phone.sync();
    account.server.heal();
    await phone.loop.stop();

    const { failed } = await phone.start();
    expect(Object.fromEntries(failed.map(({ table, name }) => [table, name]))).toEqual({
      tracks: 'Low Tide',
      versions: 'v1',
      labels: 'Deep Field',
      submissions: 'Low Tide',
      events: 'Low Tide',
    });
    expect(failed[0].reason).toBe(`The stand-in answered ${status}.`);

    await phone.loop.retryFailed();
    expect(phone.status()).toMatchObject({ state: 'idle', waiting: 0, failed: [] });
    expect(await account.onServer('submissions')).toHaveLength(1);
  },
);

test('a 413 leads to smaller batches, and fails only a row that is too large alone', async () => {
  await phone.write(addTracks(1, '音'.repeat(2000)));
  await phone.write(addTracks(11));
  expect(await phone.sync()).toMatchObject({
    state: 'idle',
    waiting: 0,
    failed: [{ reason: 'The body may be at most 4,000 bytes.' }],
  });
  expect(await titlesOnServer()).toHaveLength(11);
});

test('rows that a full account refuses stay on the device, with the limit as their reason', async () => {
  await phone.write(addTracks(22));
  const { failed } = await phone.sync();
  expect(failed.map(({ reason }) => reason)).toEqual(
    Array(3).fill('An account holds at most 20 rows.'),
  );
  expect((await phone.contents()).tracks).toHaveLength(22);
});
