import { editPitch, markResponse } from '@/db/actions/pitches';
import { deleteTrack } from '@/db/actions/tracks';
import { readPitchPage } from '@/db/reads/pitches';
import { exportText, restoreText } from '@/db/testing/backups';
import { openNodeFile } from '@/db/testing/nodeFile';
import { BACKUP_LISTS, readBackup } from '@/domain/backup';

import { addTracks, withAccount } from './testing/account';
import { createSession } from '../../server/testing/accounts';

const account = withAccount();
let studio;

async function sharePitch() {
  const track = await studio.addTrack('Low Tide');
  const version = await studio.addVersion(track, 'v1');
  const label = await studio.addLabel('Deep Field');
  const pitch = await studio.logPitch(version, label);
  await studio.sync();
  return { track, version, label, pitch, other: await account.syncedPhone() };
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

beforeEach(async () => (studio = await account.syncedPhone()));

test('pulled rows arrive as they are, with no outbox items, and only news is a change', async () => {
  const { other } = await sharePitch();
  expect(await other.contents()).toEqual(await studio.contents());
  expect(await other.outbox()).toEqual([]);
  const before = studio.changes;
  await syncInTurn(studio, other);
  expect([studio.changes, other.changes]).toEqual([before, 1]);
});

test('a note edited on one phone does not undo Accepted marked on another', async () => {
  const { pitch, other } = await sharePitch();
  await studio.write(markResponse(pitch, { status: 'accepted', note: null, onDate: null }));
  other.clock.now = new Date(2027, 0, 7);
  await other.write(editPitch(pitch, { note: 'Met at the fair' }));
  await syncInTurn(studio, other, studio);
  expect(await studio.stored('submissions', pitch)).toMatchObject({
    status: 'accepted',
    note: 'Met at the fair',
  });
  expect(await other.contents()).toEqual(await studio.contents());
});

test('a pitch logged offline survives a later delete of its track elsewhere', async () => {
  const { track, version, label, other } = await sharePitch();
  const late = await other.logPitch(version, label);
  studio.clock.now = new Date(2027, 0, 7);
  await studio.write(deleteTrack(track));
  await syncInTurn(studio, other, studio);
  expect(await readPitchPage(studio.db, {}, 9)).toMatchObject([
    { id: late, trackTitle: 'Low Tide' },
  ]);
});

test('a first pull that is cut off shows progress, and resumes after the stored page', async () => {
  await studio.write(addTracks(2100));
  await studio.sync();
  const phone = await account.openPhone();
  const { pull } = phone.api;
  jest.spyOn(phone.api, 'pull').mockImplementationOnce(async (...call) => {
    const page = await pull(...call);
    account.server.fail(500);
    return page;
  });
  expect(await phone.start()).toMatchObject({ state: 'offline', lastSyncAt: null });

  await phone.loop.stop();
  expect(await phone.start()).toMatchObject({ lastSyncAt: phone.clock.now.toISOString() });
  expect(phone.statuses.map(({ pulled }) => pulled).filter(Boolean)).toEqual([1000, 1000, 1101]);
  expect((await phone.contents()).tracks).toHaveLength(2100);
});

test('a full disk is named, and the page that it refused does not move the cursor', async () => {
  await sharePitch();
  const file = openNodeFile();
  const phone = await account.openPhone({ file });
  const { getAllAsync } = file;
  file.getAllAsync = (source, parameters) =>
    source.includes('into "events"')
      ? Promise.reject(new Error('database or disk is full'))
      : getAllAsync(source, parameters);
  expect(await phone.start()).toMatchObject({ state: 'diskFull', lastSyncAt: null });
  expect((await phone.contents()).tracks).toEqual([]);

  file.getAllAsync = getAllAsync;
  await phone.fireTimer();
  expect(await phone.contents()).toEqual(await studio.contents());
});

test("another account's loop sees none of the rows", async () => {
  await sharePitch();
  const stranger = await account.syncedPhone({}, await createSession(account.server.url));
  expect(await stranger.contents()).toMatchObject({ tracks: [], labels: [], submissions: [] });
});

test('a backup restored into another account reaches its other devices', async () => {
  await sharePitch();
  const text = await exportText(studio);
  const backup = readBackup(text);
  const session = await createSession(account.server.url);
  const restorer = await account.syncedPhone({}, session);
  await restoreText(restorer, text);
  await restorer.sync();

  const copy = readBackup(await exportText(await account.syncedPhone({}, session)));
  for (const list of BACKUP_LISTS) {
    expect(copy[list]).toEqual(backup[list].map((row) => ({ ...row, userId: session.userId })));
  }
});
