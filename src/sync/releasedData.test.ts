/** What the first release's app wrote, as today's app meets it. */
import { deletePitch, editPitch, markResponse } from '@/db/actions/pitches';
import { deleteTrack } from '@/db/actions/tracks';
import { openNodeFile } from '@/db/testing/nodeFile';

import { meet, withAccount } from './testing/account';
import { firstReleaseApp, hasFirstRelease } from './testing/firstRelease';
import { reply, seed, told, twoDevices } from './testing/twoDevices';

const YEAR_MS = 365 * 86_400_000;

const account = withAccount();
const test = hasFirstRelease ? globalThis.test : globalThis.test.skip;

/** Plays the first release's actions on one pitch, then opens that copy offline in today's app. */
async function upgradedAfter(play) {
  const older = firstReleaseApp();
  const file = { ...openNodeFile(), closeAsync: async () => {} };
  const olderPhone = await older.openPhone(account.server.url, account.session, { file });
  const { id } = await seed(olderPhone);
  for (const action of play(older, id)) await olderPhone.write(action);
  await olderPhone.shutDown();
  return { id, phone: await account.openPhone({ file }) };
}

test('an edited reply date is told corrected, though a repeat with a note followed it', async () => {
  const { id, phone } = await upgradedAfter((older, id) => [
    older.markResponse(id, reply('interested', '2026-12-10')),
    older.markResponse(id, reply('interested', '2026-12-20', 'Still keen')),
    older.editPitch(id, { respondedAt: '2026-12-08' }),
  ]);
  const withFirstOn = (day) => ({
    respondedAt: day,
    replies: ['interested 2026-12-20', `interested ${day}`],
  });
  expect(await told(phone, id)).toEqual(withFirstOn('2026-12-08'));
  await phone.write(editPitch(id, { respondedAt: '2026-12-09' }));
  expect(await told(phone, id)).toEqual(withFirstOn('2026-12-09'));
  await expect(phone.write(editPitch(id, { respondedAt: '2026-12-25' }))).rejects.toThrow(
    'next reply',
  );
});

test('a pitch that was closed as withdrawn has its reason before any sync', async () => {
  const note = 'Withdrawn, because Salt Cellar accepted the track.';
  const { id, phone } = await upgradedAfter((older, id) => [
    older.markResponse(id, reply('no_response', null, note)),
  ]);
  expect(await phone.stored('submissions', id)).toMatchObject({ closeReason: 'withdrawn' });
});

test('a later Accepted beats a delete on a pitch that a fast clock once stamped', async () => {
  const older = firstReleaseApp();
  const olderPhone = await older.openPhone(account.server.url, account.session, {
    now: new Date(Date.now() + YEAR_MS),
  });
  await olderPhone.start();
  const { id } = await seed(olderPhone);
  await olderPhone.sync();
  await olderPhone.shutDown();
  const [phone, laptop] = [await account.syncedPhone(), await account.syncedPhone()];
  await phone.write(deletePitch(id));
  laptop.clock.now = new Date(laptop.clock.now.getTime() + 3_600_000);
  await laptop.write(markResponse(id, reply('accepted', null, 'Contract follows')));
  await meet(phone, laptop);
  expect(await phone.stored('submissions', id)).toMatchObject({
    deleted: false,
    status: 'accepted',
  });
});

test("one row's future stamp does not spread to the rest of a plan", async () => {
  const { phone, laptop, later, id, track } = await twoDevices(account);
  const older = firstReleaseApp();
  const olderPhone = await older.openPhone(account.server.url, account.session, {
    now: new Date(Date.now() + YEAR_MS),
  });
  await olderPhone.start();
  await olderPhone.write(older.editTrack(track, { genre: 'Dub' }));
  await olderPhone.sync();
  await olderPhone.shutDown();
  await meet(phone, laptop);
  await later(phone, deleteTrack(track));
  await later(laptop, markResponse(id, reply('accepted', null, 'Contract follows')));
  await meet(phone, laptop);
  expect(await phone.stored('submissions', id)).toMatchObject({
    deleted: false,
    status: 'accepted',
  });
});
