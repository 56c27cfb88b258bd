/** The first release's app and server, each against today's other half. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { editLabel } from '@/db/actions/labels';
import { closePitch, editPitch, markResponse } from '@/db/actions/pitches';
import { openNodeFile } from '@/db/testing/nodeFile';
import { otherTextsOf } from '@/domain/edits';
import { isOpen } from '@/domain/pitchState';

import { meet, withAccount } from './testing/account';
import { firstRelease, firstReleaseApp, hasFirstRelease } from './testing/firstRelease';
import { openPhone } from './testing/phone';
import { createSession } from '../../server/testing/accounts';
import { startStandIn } from '../../server/testing/standIn';

const account = withAccount();
const test = hasFirstRelease ? globalThis.test : globalThis.test.skip;

async function notesOf(phone, id) {
  const label = await phone.stored('labels', id);
  return [label.contactNote, ...otherTextsOf('labels', label).map(({ text }) => text)];
}

async function editOnBoth(phone, laptop, id) {
  await phone.write(editLabel(id, { contactNote: 'Ask Mia' }));
  laptop.clock.now = new Date(2027, 0, 7);
  await laptop.write(editLabel(id, { contactNote: 'No MP3s' }));
}

async function startOlderPhone() {
  const older = firstReleaseApp();
  const file = { ...openNodeFile(), closeAsync: async () => {} };
  const phone = await older.openPhone(account.server.url, account.session, {
    file,
    now: new Date(),
  });
  await phone.start();
  return { older, file, phone };
}

test("the first release's app syncs both ways with today's server", async () => {
  const { phone } = await startOlderPhone();
  const version = await phone.addVersion(await phone.addTrack('Low Tide'), 'v1');
  const pitch = await phone.logPitch(version, await phone.addLabel('Deep Field'));
  await phone.sync();
  const laptop = await account.syncedPhone();
  await laptop.write(markResponse(pitch, { status: 'accepted', note: null, onDate: null }));
  await laptop.sync();
  expect(await phone.sync()).toMatchObject({ state: 'idle', waiting: 0, failed: [] });
  expect(await phone.stored('submissions', pitch)).toMatchObject({ status: 'accepted' });
  await phone.shutDown();
});

test("an older app's edit erases no newer field, and its upgrade brings that field", async () => {
  const laptop = await account.syncedPhone();
  const id = await laptop.addLabel('Deep Field');
  await laptop.sync();
  const tablet = await account.syncedPhone();
  await editOnBoth(laptop, tablet, id);
  await meet(laptop, tablet);

  const { older, file, phone } = await startOlderPhone();
  await phone.write(older.editLabel(id, { favorite: true }));
  await phone.sync();
  await phone.shutDown();
  expect(await notesOf(await account.syncedPhone(), id)).toEqual(['No MP3s', 'Ask Mia']);

  const upgraded = await account.syncedPhone({ file });
  await meet(upgraded, laptop);
  expect(await upgraded.stored('labels', id)).toMatchObject({ favorite: true });
  expect(await notesOf(upgraded, id)).toEqual(['No MP3s', 'Ask Mia']);
});

test("a withdrawal outlasts an older app's edits, until it gives the pitch a date or an answer", async () => {
  const laptop = await account.syncedPhone();
  const version = await laptop.addVersion(await laptop.addTrack('Low Tide'), 'v1');
  const id = await laptop.logPitch(version, await laptop.addLabel('Deep Field'));
  const playlistUrl = 'https://example.org/ep';
  await laptop.write(editPitch(id, { playlistUrl }));
  await laptop.write(markResponse(id, { status: 'interested' }));
  await laptop.write(closePitch(id, 'withdrawn'));
  await laptop.sync();
  const { older, phone } = await startOlderPhone();
  async function after(action) {
    await phone.write(action);
    for (const device of [phone, laptop, laptop, phone]) await device.sync();
    return laptop.stored('submissions', id);
  }

  const withdrawn = { closeReason: 'withdrawn', playlistUrl };
  expect(await after(older.editPitch(id, { note: 'Too late' }))).toMatchObject(withdrawn);
  expect(await after(older.editPitch(id, { respondedAt: '2027-01-07' }))).toMatchObject(withdrawn);
  expect(isOpen(await after(older.postponePitch(id, '2099-01-01')))).toBe(true);
  const answer = { status: 'accepted', note: null, onDate: null };
  expect(await after(older.markResponse(id, answer))).toMatchObject({
    closeReason: null,
    playlistUrl,
  });
  await phone.shutDown();
});

test("an older app's edits in a row leave no kept texts", async () => {
  const { older, phone } = await startOlderPhone();
  const id = await phone.addLabel('Deep Field');
  const laptop = await account.syncedPhone();
  for (const contactNote of ['One', 'Two', 'Three']) {
    await phone.write(older.editLabel(id, { contactNote }));
    await phone.sync();
    await laptop.sync();
  }
  expect(await notesOf(laptop, id)).toEqual(['Three']);
  await phone.shutDown();
});

test('an older server erases no newer field, and gets it once it is upgraded', async () => {
  const olderServer = await firstRelease('server/testing/standIn').startStandIn();
  const session = await createSession(olderServer.url);
  const files = [1, 2].map(() => ({ ...openNodeFile(), closeAsync: async () => {} }));
  const startOn = async ({ url }, file) => {
    const device = await openPhone(url, session, { file });
    await device.start();
    return device;
  };

  let phone = await startOn(olderServer, files[0]);
  const id = await phone.addLabel('Deep Field');
  await phone.sync();
  let laptop = await startOn(olderServer, files[1]);
  await editOnBoth(phone, laptop, id);
  for (const device of [phone, laptop, phone, laptop]) {
    expect(await device.sync()).toMatchObject({ state: 'idle', waiting: 0, failed: [] });
  }
  expect(await notesOf(phone, id)).toEqual(['No MP3s', 'Ask Mia']);
  expect(await phone.loop.serverHasAll()).toBe(false);
  for (const device of [phone, laptop]) await device.shutDown();

  const folder = mkdtempSync(join(tmpdir(), 'upgrade-'));
  const sqliteFile = join(folder, 'server.sqlite');
  await sql`vacuum into ${sqliteFile}`.execute(olderServer.db);
  const server = await startStandIn({ sqliteFile });
  [phone, laptop] = [await startOn(server, files[0]), await startOn(server, files[1])];
  await meet(phone, laptop);
  expect(await notesOf(laptop, id)).toEqual(['No MP3s', 'Ask Mia']);
  expect(await phone.loop.serverHasAll()).toBe(true);
  for (const device of [phone, laptop]) await device.shutDown();
  await server.stop();
  await olderServer.stop();
  rmSync(folder, { recursive: true });
});
