import { sql } from 'kysely';

import { BACKUP_LISTS, readBackup } from '@/domain/backup';
import { Refusal } from '@/domain/phrase';
import { deleteRow, setRow } from '@/domain/plan';

import { deletePitch, editPitch } from './actions/pitches';
import { editProfile } from './actions/profile';
import { deleteTrack } from './actions/tracks';
import { exportBackup, restoreBackup } from './backup';
import { countUnsent } from './outbox';
import { readLabels } from './reads/labels';
import { readProfile } from './reads/profile';
import { loadRows } from './storedRows';
import { openFilledDevice, openPulledDevice } from './testing/backups';
import { openDevice } from './testing/device';

const NOW = new Date('2027-03-01T10:00:00.000Z');

let device, track, version, label, pitch;

const exported = async (from = device) => readBackup(await exportBackup(from, NOW));
const countsOf = (backup) => BACKUP_LISTS.map((list) => backup[list].length);
const find = (rows, wanted) => rows.find(({ id }) => id === wanted);
const writeRows = (...rows) => device.write(() => ({ rows }));

beforeEach(async () => ({ device, track, version, label, pitch } = await openFilledDevice()));

describe('export', () => {
  test('holds every record, archived tracks too, and nothing that only this device uses', async () => {
    const json = JSON.parse(await exportBackup(device, NOW));
    expect(json).toStrictEqual(JSON.parse(JSON.stringify(await exported())));
    expect(json).toMatchObject({ schemaVersion: 1, exportedAt: NOW.toISOString() });
    expect(countsOf(json)).toEqual([2, 2, 2, 3, 5]);
  });

  test('leaves out what is deleted, and what is hidden with it', async () => {
    const spare = await device.addVersion(track, 'v2');
    await device.write(deleteTrack(track));
    await writeRows(setRow('versions', spare, { deleted: false }));
    expect(countsOf(await exported())).toEqual([1, 1, 2, 1, 1]);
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
    expect(await restoreBackup(fresh, backup)).toBe(15);
    expect(await countUnsent(fresh.db)).toBe(15);

    const again = await exported(fresh);
    for (const list of BACKUP_LISTS) {
      expect(again[list]).toEqual(backup[list].map((row) => ({ ...row, userId: 'newcomer' })));
    }
    expect(again.profile).toMatchObject({ id: 'newcomer', defaultFollowUpDays: 21 });
    expect(await restoreBackup(fresh, backup)).toBe(0);
  });

  test('leaves live rows and chosen settings alone', async () => {
    const backup = await exported();
    await device.write(editPitch(pitch, { note: 'Newer' }));
    await device.write(editProfile({ defaultFollowUpDays: 3 }));
    expect(await restoreBackup(device, backup)).toBe(0);
    expect(await readProfile(device.db)).toMatchObject({ defaultFollowUpDays: 3 });
  });

  test('clears only the deleted mark of a deleted row, later than the delete', async () => {
    const backup = await exported();
    await device.write(editPitch(pitch, { note: 'Newer' }));
    await device.write(deletePitch(pitch));
    const [tombstone] = await loadRows(device.db, 'submissions', [pitch]);
    device.clock.now = new Date(2020, 0, 1);
    expect(await restoreBackup(device, backup)).toBe(1);

    await device.receive([{ table: 'submissions', row: tombstone }]);
    expect(find((await exported()).submissions, pitch)).toMatchObject({ note: 'Newer' });
  });

  test('merges a label that the account has by name, and it stays merged', async () => {
    const backup = await exported();
    const fresh = await openPulledDevice('newcomer');
    const own = '00000000-0000-4000-8000-000000000000';
    await fresh.receive([{ table: 'labels', row: { ...find(backup.labels, label), id: own } }]);
    await restoreBackup(fresh, backup);
    expect(await restoreBackup(fresh, backup)).toBe(0);
    expect(await readLabels(fresh.db)).toMatchObject([
      { pitchCount: 1 },
      { id: own, pitchCount: 2 },
    ]);
  });

  test('writes nothing when it fails near the end', async () => {
    const fresh = await openPulledDevice('newcomer');
    await sql`create trigger full before insert on events
      begin select raise(abort, 'disk is full'); end`.execute(fresh.db);
    await expect(restoreBackup(fresh, await exported())).rejects.toThrow('disk is full');
    expect(countsOf(await exported(fresh))).toEqual([0, 0, 0, 0, 0]);
    expect(await countUnsent(fresh.db)).toBe(0);
  });

  test('takes more rows than fit in one step, and says how far it is, as export does', async () => {
    const backup = await exported();
    const tracks = Array.from({ length: 4001 }, () => ({
      ...backup.tracks[0],
      id: crypto.randomUUID(),
    }));
    const [restoring, exporting] = [[], []];
    expect(await restoreBackup(device, { ...backup, tracks }, (at) => restoring.push(at))).toBe(
      4001,
    );
    const text = await exportBackup(device, NOW, (at) => exporting.push(at));
    expect(readBackup(text).tracks).toHaveLength(4003);
    for (const shares of [restoring, exporting]) {
      expect(shares.slice(0, 2).map((share) => share.toFixed(1))).toEqual(['0.5', '1.0']);
      expect(shares.at(-1)).toBe(1);
    }
  });
});

test('both are refused before the first complete pull', async () => {
  const unsynced = await openDevice();
  await expect(exportBackup(unsynced, NOW)).rejects.toThrow('would be incomplete');
  await expect(restoreBackup(unsynced, await exported())).rejects.toThrow(Refusal);
  expect(await countUnsent(unsynced.db)).toBe(0);
});
