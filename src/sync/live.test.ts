/** An open app keeps one request waiting at the server. */
import { openNodeFile } from '@/db/testing/nodeFile';

import { addTracks, withAccount } from './testing/account';
import { until } from '../../server/testing/until';

const account = withAccount();
let phone, laptop;

const hasTrack = (device, id) => until(async () => !!(await device.stored('tracks', id)));

/** The signals of the waiting requests that `device` makes from now on. */
function waitsOf(device) {
  const { pull } = device.api;
  const signals = [];
  device.api.pull = (query, options) => {
    if (query.wait) signals.push(options.signal);
    return pull(query, options);
  };
  return signals;
}

beforeEach(async () => {
  phone = await account.syncedPhone({ live: true });
  laptop = await account.syncedPhone({ live: true });
});

test('a write reaches a second device that nobody touches, and no timer runs', async () => {
  for (const [from, to] of [
    [phone, laptop],
    [laptop, phone],
    [laptop, phone],
  ]) {
    await hasTrack(to, await from.addTrack('Low Tide'));
  }
  expect([phone.nextDelay(), laptop.nextDelay()]).toEqual([null, null]);
});

test('a write costs its device one request and one more commit', async () => {
  const file = openNodeFile();
  const tablet = await account.syncedPhone({ live: true, file });
  await until(() => account.server.waitingPulls() === 3);
  const statements = jest.spyOn(file, 'getAllAsync');
  const pulls = jest.spyOn(tablet.api, 'pull');
  const rested = tablet.rested();
  await hasTrack(laptop, await tablet.addTrack('Low Tide'));
  await rested;
  await until(() => account.server.waitingPulls() === 3);
  expect(statements.mock.calls.filter(([source]) => source === 'commit')).toHaveLength(2);
  expect(pulls).not.toHaveBeenCalled();
});

test('a large write is pulled back at once, so that it holds up no later news', async () => {
  await until(() => account.server.waitingPulls() === 2);
  await phone.write(addTracks(500));
  await until(() => phone.statuses.some(({ pulled }) => pulled === 500));
  expect(await phone.outbox()).toEqual([]);
});

test('a write is counted while its push hangs', async () => {
  account.server.fail('timeout', { on: 'POST /sync' });
  await phone.addTrack('Low Tide');
  await until(() => phone.status().waiting === 1);
  await phone.addTrack('Undertow');
  await until(() => phone.status().waiting === 2);
  expect(phone.status().state).toBe('syncing');
});

test('the request stops in the background, and coming back catches up', async () => {
  const waits = waitsOf(laptop);
  await laptop.sync();
  await until(() => waits.length > 0);
  laptop.loop.setActive(false);
  expect(waits.map(({ aborted }) => aborted)).toEqual([true]);

  const id = await phone.addTrack('Low Tide');
  await phone.sync();
  expect(await laptop.stored('tracks', id)).toBeUndefined();
  laptop.loop.setActive(true);
  await hasTrack(laptop, id);
});

test('a proxy that cuts waiting requests only slows sync to a poll', async () => {
  const { pull } = laptop.api;
  laptop.api.pull = (query, options) =>
    query.wait ? Promise.reject(new Error('Cut')) : pull(query, options);
  await laptop.sync();
  const seconds = [];
  while (seconds.length < 6) {
    await until(() => laptop.nextDelay() !== null && laptop.status().state === 'idle');
    seconds.push(laptop.nextDelay() / 1000);
    const rested = laptop.rested();
    laptop.fireTimer();
    await rested;
  }
  expect(seconds).toEqual([2, 4, 8, 16, 30, 30]);
  expect(laptop.statuses.map(({ state }) => state)).not.toContain('offline');
});

test('a deletion elsewhere ends the waiting request, and sync with it', async () => {
  await phone.api.deleteAccount();
  await until(() => laptop.status().state === 'deleted');
  expect(laptop.nextDelay()).toBeNull();
});
