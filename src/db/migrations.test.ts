import { Kysely } from 'kysely';

import { sqliteDialect } from './dialect';
import { migrate } from './migrations';
import { readLabels } from './reads/labels';
import { readTracks } from './reads/tracks';
import { openDevice } from './testing/device';
import { openNodeFile } from './testing/nodeFile';

test('tracks and labels stored under the first schema are found by their letters', async () => {
  const file = openNodeFile();
  const db = new Kysely({ dialect: sqliteDialect(file) });
  await migrate(db, '001_tables');
  const at = '2026-12-01T00:00:00.000Z';
  const row = { id: 'a', userId: 'producer', createdAt: at, updatedAt: at, deleted: 0 };
  const track = { ...row, title: 'Low Tide', searchText: 'low tide', archived: 0 };
  const label = { ...row, name: 'R&S', searchText: 'r&s', nameKey: 'r&s', favorite: 0 };
  await db.insertInto('tracks').values(track).execute();
  await db.insertInto('labels').values(label).execute();

  const device = await openDevice({ file });
  expect(await readTracks(device.db, { search: 'lowtide' })).toMatchObject([{ title: 'Low Tide' }]);
  expect(await readLabels(device.db, 'r and s')).toMatchObject([{ name: 'R&S' }]);
});
