import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';

import { BACKUP_LISTS, readBackup } from '@/domain/backup';
import { checkBackup } from '@/domain/backupCheck';
import { ONE_PIECE_BYTES } from '@/domain/backupJson';
import { Refusal } from '@/domain/phrase';
import { deleteRow, setRow } from '@/domain/plan';

import { editLabel, mergeTwoLabels } from './actions/labels';
import { deletePitch, editPitch } from './actions/pitches';
import { editProfile } from './actions/profile';
import { deleteTrack } from './actions/tracks';
import { exportBackup } from './backupExport';
import { restoreBackup } from './backupRestore';
import { countUnsent } from './outbox';
import { readLabels } from './reads/labels';
import { readProfile } from './reads/profile';
import { loadRows } from './storedRows';
import {
  exportText,
  fileOf,
  openFilledDevice,
  openPulledDevice,
  restoreText,
} from './testing/backups';
import { openDevice } from './testing/device';

const NOW = new Date('2027-03-01T10:00:00.000Z');

let device, track, version, label, pitch;

const exported = async (from = device) => readBackup(await exportText(from, { now: NOW }));
const restore = (into, backup) => restoreText(into, JSON.stringify(backup));
const countsOf = (backup) => BACKUP_LISTS.map((list) => backup[list].length);
const find = (rows, wanted) => rows.find(({ id }) => id === wanted);
const writeRows = (...rows) => device.write(() => ({ rows }));

beforeEach(async () => ({ device, track, version, label, pitch } = await openFilledDevice()));

describe('export', () => {
  test('holds every record, archived tracks too, and nothing that only this device uses', async () => {
    const json = JSON.parse(await exportText(device, { now: NOW }));
    expect(json).toStrictEqual(JSON.parse(JSON.stringify(await exported())));
    expect(json).toMatchObject({ schemaVersion: 1, exportedAt: NOW.toISOString() });
    expect(countsOf(json)).toEqual([2, 2, 2, 3, 5]);
  });

  test('leaves out what is deleted, but not a track that a live version keeps', async () => {
    const spare = await device.addVersion(track, 'v2');
    await device.write(deleteTrack(track));
    expect(countsOf(await exported())).toEqual([1, 1, 2, 1, 1]);
    await writeRows(setRow('versions', spare, { deleted: false }));
    expect(countsOf(await exported())).toEqual([2, 2, 2, 1, 1]);
  });

  test('leaves out a pitch whose label has not arrived', async () => {
    await writeRows(setRow('submissions', pitch, { labelId: version }));
    expect(countsOf(await exported())).toEqual([2, 2, 2, 2, 3]);
  });

  test('holds a deleted row that a pitch keeps visible as live', async () => {
    await writeRows(
      deleteRow('tracks', track),
      deleteRow('versions', version),
      deleteRow('labels', label),
    );
    const backup = await exported();
    expect(countsOf(backup)).toEqual([2, 2, 2, 3, 5]);
    expect(JSON.stringify(backup)).not.toContain('"deleted":true');
  });

  test('gives the current version and the postponements as the app shows them', async () => {
    const newest = await device.addVersion(track, 'v2');
    await writeRows(deleteRow('versions', await device.addVersion(track, 'v3')));
    await writeRows(setRow('submissions', pitch, { postponeCount: 9 }));
    const { tracks, submissions } = await exported();
    expect(find(tracks, track).currentVersionId).toBe(newest);
    expect(find(submissions, pitch).postponeCount).toBe(1);
  });
});

describe('restore', () => {
  test('into a new account exports the same records and settings, all queued for the server', async () => {
    const backup = await exported();
    const fresh = await openPulledDevice('newcomer');
    expect(await restore(fresh, backup)).toBe(15);
    expect(await countUnsent(fresh.db)).toBe(15);

    const again = await exported(fresh);
    for (const list of BACKUP_LISTS) {
      expect(again[list]).toEqual(backup[list].map((row) => ({ ...row, userId: 'newcomer' })));
    }
    expect(again.profile).toMatchObject({ id: 'newcomer', defaultFollowUpDays: 21 });
    expect(await restore(fresh, backup)).toBe(0);
  });

  test('leaves live rows and chosen settings alone', async () => {
    const backup = await exported();
    await device.write(editPitch(pitch, { note: 'Newer' }));
    await device.write(editProfile({ defaultFollowUpDays: 3 }));
    expect(await restore(device, backup)).toBe(0);
    expect(await readProfile(device.db)).toMatchObject({ defaultFollowUpDays: 3 });
  });

  test('clears only the deleted mark of a deleted row, later than the delete', async () => {
    const backup = await exported();
    await device.write(editPitch(pitch, { note: 'Newer' }));
    await device.write(deletePitch(pitch));
    const [tombstone] = await loadRows(device.db, 'submissions', [pitch]);
    device.clock.now = new Date(2020, 0, 1);
    expect(await restore(device, backup)).toBe(1);

    await device.receive([{ table: 'submissions', row: tombstone }]);
    expect(find((await exported()).submissions, pitch)).toMatchObject({ note: 'Newer' });
  });

  test('merges a label that the account has by name, and it stays merged', async () => {
    const backup = await exported();
    const fresh = await openPulledDevice('newcomer');
    const own = '00000000-0000-4000-8000-000000000000';
    await fresh.receive([{ table: 'labels', row: { ...find(backup.labels, label), id: own } }]);
    await restore(fresh, backup);
    expect(await restore(fresh, backup)).toBe(0);
    expect(await readLabels(fresh.db)).toMatchObject([
      { pitchCount: 1 },
      { id: own, pitchCount: 2 },
    ]);
  });

  test('of a backup from before a merge brings a pitch back to the label that remains', async () => {
    const backup = await exported();
    const other = backup.labels.find(({ id }) => id !== label).id;
    for (const { id } of backup.submissions) await device.write(deletePitch(id));
    await device.write(mergeTwoLabels(other, label));
    await restore(device, backup);
    expect(await readLabels(device.db)).toMatchObject([{ name: 'Deep Field', pitchCount: 3 }]);
    expect(await restore(device, backup)).toBe(0);
  });

  test('keeps a merge, and the day until which a label is closed', async () => {
    const other = await device.addLabel('Grossstadt Records');
    await device.logPitch(version, other);
    await device.write(editLabel(other, { closedUntil: '2027-04-01' }));
    await device.write(mergeTwoLabels(other, label));
    const fresh = await openPulledDevice('newcomer');
    await restore(fresh, await exported());
    expect(await readLabels(fresh.db)).toMatchObject([
      { name: 'Deep Field', closedUntil: null },
      { name: 'Grossstadt Records', closedUntil: '2027-04-01', pitchCount: 3 },
    ]);
  });

  test('writes nothing when it fails near the end', async () => {
    const fresh = await openPulledDevice('newcomer');
    await sql`create trigger full before insert on events
      begin select raise(abort, 'disk is full'); end`.execute(fresh.db);
    await expect(restore(fresh, await exported())).rejects.toThrow('disk is full');
    expect(countsOf(await exported(fresh))).toEqual([0, 0, 0, 0, 0]);
    expect(await countUnsent(fresh.db)).toBe(0);
  });

  test('takes a backup of the first release whole, also with its keys in another order', async () => {
    const text = readFileSync(join(__dirname, 'testing/fixtures/backup-0.1.0.json'), 'utf8');
    const released = JSON.parse(text);
    const childrenFirst = JSON.stringify(Object.fromEntries(Object.entries(released).reverse()));
    expect(countsOf(released)).toEqual([2, 3, 5, 7, 17]);
    for (const file of [fileOf(text), fileOf(text, 500), fileOf(childrenFirst, 500)]) {
      const fresh = await openPulledDevice();
      await restoreBackup(fresh, await checkBackup(file));
      const again = await exported(fresh);
      for (const list of BACKUP_LISTS) expect(again[list]).toMatchObject(released[list]);
      expect(again.profile).toMatchObject({
        defaultFollowUpDays: 21,
        reminderEnabled: true,
        reminderTime: '18:30',
      });
    }
  });
});

describe('a file too large to keep in memory', () => {
  const notes = 'ñ'.repeat(2000);
  const TRACKS = Math.ceil(ONE_PIECE_BYTES / Buffer.byteLength(notes));
  let backup;

  beforeEach(async () => {
    backup = await exported();
    const [model] = backup.tracks;
    while (backup.tracks.length < TRACKS)
      backup.tracks.push({ ...model, id: crypto.randomUUID(), notes, currentVersionId: null });
  });

  test('is restored and exported again in small steps, each of which is reported', async () => {
    const fresh = await openPulledDevice();
    const [restoring, exporting, pieces] = [[], [], []];
    await restoreText(fresh, JSON.stringify(backup), (done) => restoring.push(done));
    await exportBackup(fresh, (text) => void pieces.push(text), {
      now: NOW,
      onProgress: (done) => exporting.push(done),
    });

    const again = readBackup(pieces.join(''));
    const orderOf = ({ createdAt, id }) => createdAt + id;
    backup.tracks.sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
    for (const list of BACKUP_LISTS) expect(again[list]).toEqual(backup[list]);
    expect(Math.max(...pieces.map(({ length }) => length))).toBeLessThan(ONE_PIECE_BYTES / 5);
    for (const steps of [restoring, exporting]) {
      expect(Math.max(...steps.map((done, at) => done - (steps[at - 1] ?? 0)))).toBeLessThan(0.25);
      expect(steps.at(-1)).toBe(1);
    }
  });

  test('writes nothing when it cannot be read to its end a second time', async () => {
    const fresh = await openPulledDevice();
    const text = JSON.stringify(backup);
    const file = fileOf(text);
    const checked = await checkBackup(file);
    file.read = fileOf(text.slice(0, -2)).read;
    await expect(restoreBackup(fresh, checked)).rejects.toThrow('cut short');
    expect(countsOf(await exported(fresh))).toEqual([0, 0, 0, 0, 0]);
    expect(await countUnsent(fresh.db)).toBe(0);
  });
});

test('both are refused before the first complete pull', async () => {
  const unsynced = await openDevice();
  await expect(exportText(unsynced, { now: NOW })).rejects.toThrow('would be incomplete');
  await expect(restore(unsynced, await exported())).rejects.toThrow(Refusal);
  expect(await countUnsent(unsynced.db)).toBe(0);
});

test('a copy whose first pull can never finish exports what it holds', async () => {
  const stranded = await openDevice();
  await stranded.addTrack('Undertow');
  const backup = readBackup(await exportText(stranded, { evenIfIncomplete: true }));
  expect(countsOf(backup)).toEqual([1, 0, 0, 0, 0]);
});
