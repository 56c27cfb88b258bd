import { Kysely } from 'kysely';

import { sqliteDialect } from './dialect';
import { migrate } from './migrations';
import { readLabels } from './reads/labels';
import { readPitchPage } from './reads/pitches';
import { readTracks, readVersionsWithLink } from './reads/tracks';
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
  expect(await readLabels(device.db, { search: 'r and s' })).toMatchObject([{ name: 'R&S' }]);
});

test('what the first release stored is searched and compared as new rows are', async () => {
  const file = openNodeFile();
  const db = new Kysely({ dialect: sqliteDialect(file) });
  await migrate(db, '002_paged_search');
  const at = '2026-12-01T00:00:00.000Z';
  const row = {
    id: 'a',
    userId: 'producer',
    createdAt: at,
    updatedAt: at,
    deleted: 0,
    searchText: 'stale',
  };
  const insert = (table, rows) =>
    db
      .insertInto(table)
      .values(rows.map((values) => ({ ...row, ...values })))
      .execute();
  const pitch = {
    trackId: 'a',
    versionId: 'a',
    labelId: 'a',
    method: 'email',
    sentDate: '2026-12-01',
    status: 'pending',
    postponeCount: 0,
    shown: 1,
  };
  await insert('tracks', [{ title: 'Don’t Wait', genre: 'Dub techno', archived: 0 }]);
  await insert('versions', [
    {
      trackId: 'a',
      label: 'Club mix',
      notes: 'Louder',
      demoUrl: 'https://drive.google.com/open?id=1Kq',
    },
  ]);
  await insert('labels', [
    { name: 'Salt Cellar', nameKey: 'salt cellar', contactNote: 'Zoë', favorite: 0 },
  ]);
  await insert('submissions', [{ ...pitch, note: 'Mara’s tip' }]);
  // More than one step of the rebuild.
  const event = (n) => ({
    id: `e${n}`,
    submissionId: 'a',
    type: 'edited',
    at,
    note: `We’ll see #${n}`,
  });
  await insert(
    'events',
    Array.from({ length: 2001 }, (_, n) => event(n)),
  );

  const device = await openDevice({ file });
  const pitches = (search) => readPitchPage(device.db, { search }, 9);
  expect(await pitches('dontwait clubmix saltcellar maras well 2000')).toHaveLength(1);
  expect(await pitches('stale')).toEqual([]);
  expect(await readTracks(device.db, { search: 'dubtechno louder' })).toHaveLength(1);
  expect(await readLabels(device.db, { search: 'zoe' })).toHaveLength(1);
  expect(
    await readVersionsWithLink(device.db, 'https://drive.google.com/file/d/1Kq/view'),
  ).toHaveLength(1);
});
