import { QueryObserver } from '@tanstack/react-query';

import { editProfile } from '@/db/actions/profile';
import { openDevice } from '@/db/testing/device';
import { openNodeFile } from '@/db/testing/nodeFile';
import { readCache, readOptions } from '@/store/readCache';
import { useSyncStatus } from '@/store/syncStatus';

import { keepReadsLive } from './liveReads';

let device, statements;

beforeEach(async () => {
  const file = openNodeFile();
  statements = [];
  const getAllAsync = (source, parameters) => {
    statements.push(source);
    return file.getAllAsync(source, parameters);
  };
  device = await openDevice({ file: { ...file, getAllAsync } });
  keepReadsLive(device);
});
afterEach(() => readCache.clear());

/** The database answers in microtasks, so everything has ended by the next turn. */
const settled = () => new Promise(setImmediate);

function watch(name, args, options) {
  const observer = new QueryObserver(readCache, {
    ...readOptions(device.read, name, args),
    ...options,
  });
  const close = observer.subscribe(() => {});
  return { close, answer: () => observer.getCurrentResult().data };
}
const namesIn = (list) => list.answer()?.map(({ name }) => name);
const listReads = () => statements.filter((source) => source.includes('"favorite" desc')).length;

test('a commit repeats only the reads of its tables', async () => {
  const [labels, profile] = [watch('labels', [{}, 40]), watch('profile', [])];
  await device.write(editProfile({ defaultFollowUpDays: 3 }));
  await settled();
  expect([profile.answer().defaultFollowUpDays, listReads()]).toEqual([3, 1]);
  await device.addLabel('Deep Field');
  await settled();
  expect([namesIn(labels), listReads()]).toEqual([['Deep Field'], 2]);
});

test('a first read that is under way at a commit is made again', async () => {
  const { queryFn } = readOptions(device.read, 'labels', [{}, 40]);
  const slowAnswer = Promise.withResolvers();
  const labels = watch('labels', [{}, 40], {
    queryFn: (context) => queryFn(context).finally(() => slowAnswer.promise),
  });
  await device.addLabel('Deep Field');
  slowAnswer.resolve();
  await settled();
  expect(namesIn(labels)).toEqual(['Deep Field']);
});

test.each(['before', 'after'])(
  'a screen never opens with the old answer of one that closed %s the change',
  async (when) => {
    const covered = watch('labels', [{}, 40], { enabled: ({ state }) => !state.data });
    await settled();
    if (when === 'before') covered.close();
    await device.addLabel('Deep Field');
    covered.close();
    expect(listReads()).toBe(1);
    expect(namesIn(watch('labels', [{}, 40]))).toBeUndefined();
  },
);

describe('a long pull', () => {
  async function pull(pages) {
    const other = await openDevice();
    for (let page = 1; page <= pages; page++) {
      const id = await other.addLabel(`Label ${page}`);
      const row = await other.db.selectFrom('labels').selectAll().where('id', '=', id).execute();
      await device.receive([{ table: 'labels', row: row[0] }]);
      useSyncStatus.setState({ pulled: page * 1000 });
      await settled();
    }
  }
  afterEach(() => useSyncStatus.setState({ pulled: 0 }));

  test('is shown a few times on its way, and whole at its end', async () => {
    const labels = watch('labels', [{}, 200]);
    await pull(100);
    expect(labels.answer()).toHaveLength(64);
    useSyncStatus.setState({ pulled: 0 });
    await settled();
    expect(labels.answer()).toHaveLength(100);
    expect(listReads()).toBeLessThan(12);
  });

  test('does not hold up the user’s own change', async () => {
    const labels = watch('labels', [{}, 200]);
    await pull(20);
    await device.addLabel('Deep Field');
    await settled();
    expect(namesIn(labels)).toContain('Deep Field');
  });
});
