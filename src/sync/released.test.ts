/** A local copy that a released version wrote comes through every migration whole. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readLabels } from '@/db/reads/labels';
import { readPitchDetail } from '@/db/reads/pitchDetail';
import { readPitchPage } from '@/db/reads/pitches';
import { readTracks } from '@/db/reads/tracks';
import { openNodeFile } from '@/db/testing/nodeFile';
import { TABLES } from '@/domain/rows';

import { withAccount } from './testing/account';

const account = withAccount();

test('a copy from 0.1.0 opens unchanged, and sends its unsent changes and the rest', async () => {
  const dump = readFileSync(join(__dirname, '../db/testing/fixtures/copy-0.1.0.sql'), 'utf8');
  const [, userId] = /insert into "profile" values \('([^']+)'/.exec(dump);
  const file = openNodeFile();
  file.exec(dump.replaceAll(userId, account.session.userId));
  const records = () =>
    Promise.all(
      [...TABLES, 'outbox'].map((table) => file.getAllAsync(`select * from ${table}`, [])),
    );
  // The columns that search derives are made anew.
  const written = (await records()).map((rows) =>
    rows.map(({ searchText, letters, ...stored }) => stored),
  );

  const phone = await account.openPhone({ file });
  expect(await records()).toMatchObject(written);
  expect(await readTracks(phone.db)).toMatchObject([{ title: 'Canción de mar', pitchCount: 1 }]);
  expect(await readLabels(phone.db)).toMatchObject([{ name: 'Deep Field' }, { name: 'Großstadt' }]);
  const [pitch] = await readPitchPage(phone.db, { search: 'yes' }, 9);
  expect((await readPitchDetail(phone.db, pitch.id)).history).toMatchObject([
    { status: 'accepted', note: 'Yes' },
    { kind: 'sent' },
  ]);
  expect(await phone.outbox()).toHaveLength(3);

  await phone.start();
  expect(await phone.sync()).toMatchObject({ state: 'idle', waiting: 0, failed: [] });
  expect(await (await account.syncedPhone()).contents()).toEqual(await phone.contents());
});
