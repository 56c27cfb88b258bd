import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';
import { z } from 'zod';

import { exportText, fileOf, openFilledDevice } from '@/db/testing/backups';

import { BACKUP_LISTS, backupSchema } from './backup';
import { checkBackup } from './backupCheck';
import { readInPieces } from './backupJson';
import { Refusal } from './phrase';

const SCHEMA_FILE = join(__dirname, '../../docs/backup.schema.json');
const MEGABYTE = 1024 * 1024;

let text;

async function recordsIn(file) {
  const { profile, forEachBatch } = await checkBackup(file);
  const lists = Object.fromEntries(BACKUP_LISTS.map((list) => [list, []]));
  await forEachBatch(async ({ list, rows }) => void lists[list].push(...rows));
  return { profile, ...lists };
}

const reasonFor = (file) =>
  checkBackup(file).then(
    () => 'accepted',
    ({ reason }) => reason.key.replace('{{place}}', reason.values?.place),
  );

const reversed = (json) => Object.fromEntries(Object.entries(json).reverse());

beforeAll(async () => (text = await exportText((await openFilledDevice()).device)));

test('the published JSON Schema is current (UPDATE_SCHEMA=1 rewrites it)', () => {
  const schema = z.toJSONSchema(backupSchema, { io: 'input' });
  if (process.env.UPDATE_SCHEMA) writeFileSync(SCHEMA_FILE, JSON.stringify(schema));
  expect(JSON.parse(readFileSync(SCHEMA_FILE, 'utf8'))).toEqual(schema);
});

test('a file saved again by an editor reads the same, wherever its pieces end', async () => {
  const json = JSON.parse(text);
  const { schemaVersion, exportedAt, ...records } = json;
  const keys = Object.keys(json);
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(keys, { minLength: keys.length }),
      fc.constantFrom('', '\t', '  '),
      fc.constantFrom('', '\uFEFF'),
      fc.oneof(fc.integer({ min: 1, max: 2000 }), fc.constant(Infinity)),
      async (order, indent, mark, pieceBytes) => {
        const saved = JSON.stringify(
          Object.fromEntries(order.map((key) => [key, json[key]])),
          null,
          indent,
        );
        const file = fileOf(`${mark}${saved.replaceAll('\n', '\r\n')}\r\n`, pieceBytes);
        expect(await recordsIn(file)).toEqual(records);
      },
    ),
  );
});

test('a file that is cut short at any byte is refused', async () => {
  const bytes = Buffer.from(text);
  for (let length = 0; length < bytes.length; length += 1) {
    const reading = readInPieces(fileOf(bytes.subarray(0, length), 700), () => {});
    await expect(reading).rejects.toThrow('It may be cut short');
  }
});

test('a file with a slip of the hand is refused, or gives the same records', async () => {
  const records = await recordsIn(fileOf(text));
  const typed = fc.constantFrom('', ',', ':', '"', '[', ']', '{', '}', ' ');
  const punctuation = [...text.matchAll(/[[\]{},]/g)].map(({ index }) => index);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...punctuation),
      fc.nat(1),
      typed,
      fc.integer({ min: 1, max: 3000 }),
      async (at, removed, added, pieceBytes) => {
        const edited = text.slice(0, at) + added + text.slice(at + removed);
        const result = await recordsIn(fileOf(edited, pieceBytes)).catch((error) => error);
        if (result instanceof Refusal) return;
        expect(result).toEqual(records);
      },
    ),
  );
});

test('the parser holds no more than the record that it is reading', async () => {
  const held = [];
  await readInPieces(fileOf(text, 100), ({ root }) => {
    held.push(BACKUP_LISTS.flatMap((list) => root[list] ?? []).length);
  });
  expect(Math.max(...held)).toBe(1);
});

test.each([
  ['is cut short', () => text.slice(0, -40), 'not valid JSON'],
  ['is empty', () => '', 'not valid JSON'],
  ['holds two backups', () => `${text}\n${text}`, 'not valid JSON'],
  ['is other JSON', () => '[1, 2]', 'not a backup'],
  ['is a number', () => '12', 'not a backup'],
  ['is of a later version', () => '{"schemaVersion": 2}', 'newer version'],
  ['names its later version last', () => '{"tracks": [{}], "schemaVersion": 2}', 'newer version'],
  ['was saved as Latin-1', () => Buffer.from(text, 'latin1'), 'not UTF-8'],
  ['was saved as UTF-16', () => Buffer.from(`\uFEFF${text}`, 'utf16le'), 'not UTF-8'],
])('a file that %s is refused with the cause', async (_, content, cause) => {
  for (const pieceBytes of [300, Infinity])
    expect(await reasonFor(fileOf(content(), pieceBytes))).toContain(cause);
});

test.each([
  ['a video', '', Buffer.from([0, 0xff]), 'not UTF-8'],
  ['a table', '', 'Night Drive,Deep Field\n', 'not valid JSON'],
  ['one word', '', 'a', 'not a backup'],
  ['a JSON list', '[', '{"id":12345678},', 'not a backup'],
  ['another app’s events', '{"events":[', '{"id":12345678},', 'not a backup'],
  ['a nested list', '{"data":{"items":[', '{"id":12345678},', 'not a backup'],
  ['a later version', '{"schemaVersion":2,"sends":[', '{"id":12345678},', 'newer version'],
])('%s without end is refused after a few megabytes', async (_, start, repeated, cause) => {
  const piece = Buffer.alloc(MEGABYTE, repeated);
  const read = jest.fn(async (offset) => (offset === 0 && start ? Buffer.from(start) : piece));
  expect(await reasonFor({ size: Infinity, read })).toContain(cause);
  expect(read.mock.calls.length).toBeLessThan(7);
});

test('a replacement character that the user typed survives an export', async () => {
  const { device } = await openFilledDevice();
  await device.addTrack('Caf\uFFFD');
  const { tracks } = await recordsIn(fileOf(await exportText(device)));
  expect(tracks.at(-1).title).toBe('Caf\uFFFD');
});

test.each([
  ['tracks[1].bpm is missing or not valid', ({ tracks }) => (tracks[1].bpm = 999)],
  ['events[4] is missing or not valid', ({ events }) => (events[4] = null)],
  ['events is missing or not valid', (json) => delete json.events],
  ['labels is missing or not valid', (json) => (json.labels = {})],
  ['profile.reminderTime is missing or not valid', ({ profile }) => (profile.reminderTime = '9')],
  ['labels[2] repeats an id', ({ labels }) => labels.push(labels[0])],
  ['submissions[0].labelId refers to a missing record', ({ labels }) => labels.shift()],
  ['events[0].submissionId refers to a missing record', ({ submissions }) => submissions.shift()],
])('a damaged file is refused with the place, in any key order: %s', async (cause, damage) => {
  const json = JSON.parse(text);
  damage(json);
  for (const saved of [json, reversed(json)])
    for (const pieceBytes of [300, Infinity])
      expect(await reasonFor(fileOf(JSON.stringify(saved), pieceBytes))).toBe(
        `This backup is damaged: ${cause}.`,
      );
});
