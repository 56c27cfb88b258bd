/** An EP goes to a label as several pitches, which it answers as one. */
import { postponePitch } from '@/db/actions/pitches';
import { readPitchPage } from '@/db/reads/pitches';

import { test } from '../support/driver';
import { catalogue, respond, V2_LINK } from '../support/seeds';

const sentDate = '2026-12-18';

/** Four tracks to Fourth Wall, one of them accepted, and two pitches that are no part of that. */
async function ep(device) {
  const { v1, v2, tideV1, fourth, deep } = await catalogue(device);
  const another = async (title) => device.addVersion(await device.addTrack(title), 'v1');
  await device.logPitch(v2, fourth, { sentDate });
  await device.logPitch(tideV1, fourth, { sentDate });
  const glass = await device.logPitch(await another('Glasshouse'), fourth, { sentDate });
  const ember = await device.logPitch(await another('Ember Dub'), fourth, { sentDate });
  await respond(device, ember, 'accepted');
  await device.logPitch(v2, deep, { sentDate });
  await device.logPitch(v1, fourth, { sentDate: '2026-12-20' });
  return glass;
}

const pendingIds = async ({ db }) =>
  (await readPitchPage(db, { status: 'pending' }, 40)).map(({ id }) => id);

const include = (app) => app.tap(/^Also the/, { role: 'switch' });

test('one response covers the pitches sent together only when asked, and one Undo takes it back', async ({
  app,
}) => {
  await app.start(ep);
  await app.tap('Mark response');
  await app.see('Glasshouse v1, Low Tide v1');
  await include(app);
  await app.fill('Note', 'Not for us');
  await app.tap('Rejected');
  await app.see('Fourth Wall: Rejected · 3 pitches');
  await app.see(/2 to follow up$/);
  await app.tap('Undo');
  await app.see(/5 to follow up$/);

  await app.tap(/^Fourth Wall.*Low Tide/);
  await app.see('History');
  await app.tap('Mark response');
  await app.see('Also the 2 sent with it');
  await app.tap('Rejected');
  await app.tap('Back');
  await app.see(/4 to follow up$/);
});

test('after a response, the switch offers the pitches that share the new status', async ({
  app,
}) => {
  await app.start(async (device) => respond(device, await ep(device), 'interested'));
  await app.tap(/^Fourth Wall.*Low Tide/);
  await app.see('History');
  await app.tap('Mark response');
  await app.see('Night Drive v2');
  await app.tap('Interested');
  await app.tap('Interested, mark response');
  await app.see('Glasshouse v1');
  await app.notSee('Night Drive v2');
});

test('postponing together leaves out a pitch with a date of its own', async ({ app }) => {
  await app.start(async (device) => device.write(postponePitch(await ep(device), '2027-03-01')));
  await app.tap('Postpone');
  await app.see('Low Tide v1');
  await include(app);
  await app.tap(/^\+7 days/);
  await app.see('Follow up 13 Jan · 2 pitches');
  await app.see(/2 to follow up$/);
});

test('Today gives what a chase needs, and records it for the whole EP', async ({ app }) => {
  await app.start(ep);
  await app.tap('More actions');
  await app.see('Use the form, never DM');
  await app.tap('Copy link of v2');
  await app.see('Link copied');
  await app.until(app.clipboard, V2_LINK);
  await app.tap('I followed up');
  await include(app);
  await app.tap('Save');
  await app.see('Follow-up recorded · 3 pitches');
  await app.see(/2 to follow up$/);
});

test('an open sheet postpones from the dates that another device has just set', async ({ app }) => {
  const { elsewhere } = await app.start(ep);
  await app.tap('Postpone');
  await include(app);
  await elsewhere(async (device) => {
    for (const id of await pendingIds(device)) await device.write(postponePitch(id, '2027-03-01'));
  });
  await app.reconnect();
  await app.until(() => app.isBehind('Nothing to follow up today'), true);
  await app.tap(/^\+3 days.* 4 Mar/);
  await app.see('Follow up 4 Mar · 3 pitches');
});

test('Reopen keeps the switch and guards the note, and the next sheet starts off', async ({
  app,
}) => {
  await app.start(async (device) => {
    await ep(device);
    for (const id of await pendingIds(device)) await respond(device, id, 'interested');
  });
  await app.tab('Pitches');
  await app.tap(/^Fourth Wall.*Low Tide/);
  await app.tap('Mark response');
  await include(app);
  await app.fill('Note', 'Wrong label');
  await app.tap('Reopen');
  await app.see('Save');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.seeValue('Note', 'Wrong label');
  await app.tap('Save');
  await app.see('Pitch reopened · 3 pitches');
  await app.tap('Mark response');
  await app.see('Also the 2 sent with it');
  await app.seeControls('switch', /^Also the/, [], { checked: true });
});
