import { readLabels } from './reads/labels';
import { openDevice } from './testing/device';
import { openNodeFile } from './testing/nodeFile';

const names = async (db) => (await readLabels(db)).map(({ name }) => name);

test('no commit comes between the reads of a turn', async () => {
  const device = await openDevice();
  const [begun, resumed] = [Promise.withResolvers(), Promise.withResolvers()];
  const early = device.read((db) => names(db).finally(begun.resolve));
  const late = device.read((db) => resumed.promise.then(() => names(db)));
  await begun.promise;
  const written = device.addLabel('Deep Field');
  const next = device.read(names);
  await new Promise(setImmediate);
  resumed.resolve();
  await written;
  expect(await Promise.all([early, late, next])).toEqual([[], [], ['Deep Field']]);
});

test('SQLite gets all the statements of a turn before it has answered one', async () => {
  const file = openNodeFile();
  let [running, most] = [0, 0];
  async function getAllAsync(source, parameters) {
    most = Math.max(most, ++running);
    await new Promise(setImmediate);
    running--;
    return file.getAllAsync(source, parameters);
  }
  const device = await openDevice({ file: { ...file, getAllAsync } });
  expect(most).toBe(1);
  await Promise.all([device.read(names), device.read((db) => Promise.all([names(db), names(db)]))]);
  expect(most).toBe(3);
});

test('a read that fails spoils no other', async () => {
  const device = await openDevice();
  const [failed, other] = await Promise.allSettled([
    device.read((db) => db.selectFrom('nowhere').selectAll().execute()),
    device.read(names),
  ]);
  expect([failed.reason.message, other.value]).toEqual(['no such table: nowhere', []]);
  expect(await device.read(names)).toEqual([]);
});
