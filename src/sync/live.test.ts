/** An open app keeps one request waiting at the server. */
import { withAccount } from './testing/account';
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
