import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { exportBackup } from '@/db/backup';
import { openFilledDevice } from '@/db/testing/backups';

import { backupSchema, backupSizeProblem, MAX_BACKUP_BYTES, readBackup } from './backup';

const SCHEMA_FILE = join(__dirname, '../../docs/backup.schema.json');

let text;

function reasonFor(file) {
  try {
    readBackup(file);
  } catch ({ reason }) {
    return reason.key.replace('{{place}}', reason.values?.place);
  }
}

beforeAll(async () => (text = await exportBackup((await openFilledDevice()).device, new Date())));

test('the published JSON Schema is current (UPDATE_SCHEMA=1 rewrites it)', () => {
  const schema = z.toJSONSchema(backupSchema, { io: 'input' });
  if (process.env.UPDATE_SCHEMA) writeFileSync(SCHEMA_FILE, JSON.stringify(schema));
  expect(JSON.parse(readFileSync(SCHEMA_FILE, 'utf8'))).toEqual(schema);
});

test('a file saved again by an editor reads the same', () => {
  const indented = JSON.stringify(JSON.parse(text), null, '\t');
  expect(readBackup(`\uFEFF${indented.replaceAll('\n', '\r\n')}\r\n`)).toEqual(JSON.parse(text));
});

test.each([
  ['is cut short', () => text.slice(0, -40), 'not valid JSON'],
  ['is empty', () => '', 'not valid JSON'],
  ['is other JSON', () => '[1, 2]', 'not a backup'],
  ['is of a later version', () => '{"schemaVersion": 2}', 'newer version'],
  ['was saved as Latin-1', () => Buffer.from(text, 'latin1').toString(), 'UTF-8'],
])('a file that %s is refused with the cause', (_, file, cause) => {
  expect(reasonFor(file())).toContain(cause);
});

test('a replacement character that the user typed survives an export', async () => {
  const { device } = await openFilledDevice();
  await device.addTrack('Caf\uFFFD');
  expect(readBackup(await exportBackup(device, new Date())).tracks.at(-1).title).toBe('Caf\uFFFD');
});

test.each([
  ['tracks[1].bpm is missing or not valid', ({ tracks }) => (tracks[1].bpm = 999)],
  ['events is missing or not valid', (json) => delete json.events],
  ['labels[2] repeats an id', ({ labels }) => labels.push(labels[0])],
  ['submissions[0].labelId refers to a missing record', ({ labels }) => labels.shift()],
  ['events[0].submissionId refers to a missing record', ({ submissions }) => submissions.shift()],
])('a damaged file is refused with the place: %s', (cause, damage) => {
  const json = JSON.parse(text);
  damage(json);
  expect(reasonFor(JSON.stringify(json))).toBe(`This backup is damaged: ${cause}.`);
});

test('the size limit is 100 MB', () => {
  expect(backupSizeProblem(MAX_BACKUP_BYTES)).toBeNull();
  expect(backupSizeProblem(MAX_BACKUP_BYTES + 1)).toMatchObject({ values: { max: 100 } });
});
