import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { stampEdit } from '@/domain/edits';
import { setRow } from '@/domain/plan';

import { inTurn } from './actions/compose';
import { deleteLabel, editLabel } from './actions/labels';
import { logPitches } from './actions/logPitches';
import { deletePitch, editPitch, markResponse } from './actions/pitches';
import { deleteTrack, deleteVersion, editTrack } from './actions/tracks';
import { undo } from './localCopy';
import { readLabels } from './reads/labels';
import { readPitchDetail } from './reads/pitchDetail';
import { readPitchPage } from './reads/pitches';
import { readTracks } from './reads/tracks';
import { loadRows } from './storedRows';
import { openDevice } from './testing/device';
import { openNodeFile } from './testing/nodeFile';

let device, track, version, label, pitch;

const outbox = () => device.db.selectFrom('outbox').selectAll().orderBy('id').execute();
const stored = async (table, id) => (await loadRows(device.db, table, [id]))[0];
const accept = () => markResponse(pitch, { status: 'accepted', note: 'Yes', onDate: null });
const editElsewhere = async (table, id, values) => {
  const row = stampEdit(table, await stored(table, id), values, '2028-01-01T00:00:00.000Z');
  await device.receive([{ table, row }]);
};

async function fill() {
  track = await device.addTrack('Low Tide');
  version = await device.addVersion(track, 'v1', 'https://example.org/1', false);
  label = await device.addLabel('Deep Field');
  pitch = await device.logPitch(version, label);
}

beforeEach(async () => {
  device = await openDevice();
  await fill();
});

test('an action stores its row, stamps, event and outbox items together', async () => {
  await device.write(accept());
  const at = device.clock.now.toISOString();
  const row = await stored('submissions', pitch);
  expect(row).toMatchObject({
    status: 'accepted',
    sentUrl: 'https://example.org/1',
    updatedAt: at,
  });
  expect(row.fieldUpdatedAt).toEqual({ status: at, followUpDate: at });

  const [first, second] = (await outbox()).slice(-2);
  expect(JSON.parse(first.payload)).toEqual(row);
  expect(JSON.parse(second.payload)).toMatchObject({ type: 'status_changed', at, note: 'Yes' });
});

test('a write that fails at its last step stores nothing', async () => {
  const before = await readPitchDetail(device.db, pitch);
  await sql`create trigger full before insert on outbox begin select raise(abort, 'disk full'); end`.execute(
    device.db,
  );
  await expect(device.write(accept())).rejects.toThrow('disk full');
  expect(await readPitchDetail(device.db, pitch)).toEqual(before);
});

test('writes that overlap each see the one before', async () => {
  const statuses = ['interested', 'rejected', 'accepted'];
  await Promise.all(
    statuses.map((status) =>
      device.write(markResponse(pitch, { status, note: null, onDate: null })),
    ),
  );
  const events = await device.db.selectFrom('events').select('fromValue').orderBy('at').execute();
  expect(events.map(({ fromValue }) => fromValue)).toEqual([
    null,
    'pending',
    'interested',
    'rejected',
  ]);
});

test('joined actions each see the one before, and one Undo takes all of them back', async () => {
  const before = await readPitchDetail(device.db, pitch);
  const interested = markResponse(pitch, { status: 'interested', note: null, onDate: null });
  const receipt = await device.write(
    inTurn([interested, editPitch(pitch, { method: 'other' }), accept()]),
  );
  const after = await readPitchDetail(device.db, pitch);
  expect(after.pitch).toMatchObject({ status: 'accepted', method: 'other' });
  expect(after.history.map(({ kind, status }) => status ?? kind)).toEqual([
    'accepted',
    'interested',
    'sent',
  ]);

  await device.write(undo(receipt));
  const { updatedAt, fieldUpdatedAt, ...values } = before.pitch;
  expect(await readPitchDetail(device.db, pitch)).toMatchObject({
    pitch: values,
    history: before.history,
  });
});

test('joined actions store nothing when a later one is refused', async () => {
  const joined = inTurn([accept(), deleteLabel(label)]);
  await expect(device.write(joined)).rejects.toThrow('has pitches');
  expect(await stored('submissions', pitch)).toMatchObject({ status: 'pending' });
});

test('two changes to one row in one plan both hold', async () => {
  const rows = [setRow('tracks', track, { bpm: 124 }), setRow('tracks', track, { genre: 'Dub' })];
  await device.write(() => ({ rows }));
  expect(await stored('tracks', track)).toMatchObject({ bpm: 124, genre: 'Dub' });
});

test('the feed announces what a commit changed, and nothing of one that failed', async () => {
  const heard = [];
  device.subscribe((changes) => heard.push([...changes].sort()));
  await device.write(accept());
  await device.write(inTurn([editTrack(track, { bpm: 124 }), deleteLabel(label)])).catch(() => {});
  await editElsewhere('labels', label, { favorite: true });
  expect(heard).toEqual([['events', 'outbox', 'submissions'], ['labels']]);
});

test('what was stored is there after the file is opened again', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'local-copy-'));
  const open = () => openDevice({ file: openNodeFile(join(folder, 'copy.db')) });
  device = await open();
  await fill();
  const before = await readPitchDetail(device.db, pitch);
  await device.close();
  device = await open();
  expect(await readPitchDetail(device.db, pitch)).toEqual(before);
  await device.close();
  rmSync(folder, { recursive: true });
});

test.each([`'); drop table tracks; --`, '{"a": [1]}', '123', 'null', 'C:\\demos ? "x" 🎹'])(
  'the title %s stays text',
  async (title) => {
    await device.write(editTrack(track, { title }));
    expect((await stored('tracks', track)).title).toBe(title);
  },
);

test('a first version becomes current even when not asked, and a later one only when asked', async () => {
  await device.addVersion(track, 'v2', '', false);
  expect(await readTracks(device.db)).toMatchObject([{ versionLabel: 'v1', pitchCount: 1 }]);
});

test('a current version that is gone falls back to the newest', async () => {
  await device.addVersion(track, 'v2');
  await device.write(deleteVersion(await device.addVersion(track, 'v3')));
  expect(await readTracks(device.db)).toMatchObject([{ versionLabel: 'v2' }]);
});

test('a pitched version and a pitched label cannot be deleted until the pitch is', async () => {
  await expect(device.write(deleteVersion(version))).rejects.toThrow('was pitched');
  await expect(device.write(deleteLabel(label))).rejects.toThrow('has pitches');
  await device.write(deletePitch(pitch));
  await device.write(deleteVersion(version));
  await device.write(deleteLabel(label));
  expect(await readLabels(device.db)).toEqual([]);
});

test('a label name that exists is refused, but a label can change its own case', async () => {
  await expect(device.addLabel(' DEEP  field')).rejects.toThrow('already have a label');
  await device.write(editLabel(label, { name: 'DEEP FIELD' }));
  expect(await readLabels(device.db)).toMatchObject([{ name: 'DEEP FIELD' }]);
});

test('a typed label that has arrived meanwhile is used, not created twice', async () => {
  const typed = {
    labelId: 'typed',
    name: 'deep field',
    method: 'email',
    followUpDate: '2027-01-09',
  };
  const order = { versionIds: [version], sentDate: '2027-01-06', note: null, outcome: null };
  await device.write(logPitches({ ...order, labels: [typed] }));
  expect(await readLabels(device.db)).toMatchObject([{ id: label, pitchCount: 2 }]);
});

test('deleting a track takes its versions and pitches, and Undo brings them back', async () => {
  const receipt = await device.write(deleteTrack(track));
  expect(await readTracks(device.db)).toEqual([]);
  expect(await readPitchPage(device.db, {}, 10)).toEqual([]);
  expect((await outbox()).filter(({ op }) => op === 'delete')).toHaveLength(3);
  await device.write(undo(receipt));
  expect(await readTracks(device.db)).toMatchObject([{ versionLabel: 'v1', pitchCount: 1 }]);
});

test('Undo leaves a field that was edited since', async () => {
  const receipt = await device.write(editPitch(pitch, { note: 'Mine', method: 'other' }));
  await editElsewhere('submissions', pitch, { note: 'From the other phone' });
  await device.write(undo(receipt));
  expect(await stored('submissions', pitch)).toMatchObject({
    note: 'From the other phone',
    method: 'email',
  });
});

test('rows deleted elsewhere stay while a pitch uses them, and a new pitch revives them', async () => {
  const parents = Object.entries({ tracks: track, versions: version, labels: label });
  for (const [table, id] of parents) await editElsewhere(table, id, { deleted: true });
  expect(await readTracks(device.db)).toMatchObject([{ versionLabel: 'v1' }]);
  expect(await readLabels(device.db)).toHaveLength(1);
  await device.logPitch(version, label);
  for (const [table, id] of parents) expect((await stored(table, id)).deleted).toBe(false);
});

test('a pitch is hidden until its parents arrive, and arriving rows are not queued', async () => {
  const other = await openDevice();
  const arriving = { submissions: pitch, tracks: track, labels: label, versions: version };
  const shown = [];
  for (const [table, id] of Object.entries(arriving)) {
    await other.receive([{ table, row: await stored(table, id) }]);
    shown.push((await readPitchPage(other.db, {}, 10)).length);
  }
  expect(shown).toEqual([0, 0, 0, 1]);
  expect(await other.db.selectFrom('outbox').selectAll().execute()).toEqual([]);
});
