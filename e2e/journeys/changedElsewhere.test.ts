/** Another device changes, merges or deletes a record while its form is open here. */
import { deleteLabel } from '@/db/actions/labels';
import { deletePitch, editPitch } from '@/db/actions/pitches';
import { deleteTrack, deleteVersion, editTrack } from '@/db/actions/tracks';
import { planNewLabel } from '@/domain/labels';

import { test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';

async function meanwhile(app, account, action) {
  await account.elsewhere((device) => device.write(action));
  await app.reconnect();
}

async function open(app, tab, row) {
  await app.tab(tab);
  await app.tap(row);
}

test('a track’s form keeps what was typed, and the other device’s field stays too', async ({
  app,
}) => {
  const account = await app.start(catalogue);
  await open(app, 'Tracks', /^Low Tide/);
  await app.menu('Edit track');
  await app.fill('Genre', 'Dub');
  await meanwhile(app, account, editTrack(account.ids.tide, { title: 'High Tide' }));
  await app.until(() => app.isBehind('High Tide'), true);
  await app.seeValue('Genre', 'Dub');
  await app.tap('Save');
  await app.see(/^Dub · /);
  await app.see('High Tide');
});

test('saving the form of a deleted track brings it back', async ({ app }) => {
  const account = await app.start(catalogue);
  await open(app, 'Tracks', /^Low Tide/);
  await app.menu('Edit track');
  await app.fill('Genre', 'Dub');
  await meanwhile(app, account, deleteTrack(account.ids.tide));
  await app.until(() => app.isBehind('This track is not here'), true);
  await app.tap('Save');
  await app.see(/^Dub · /);
});

test('saving the form of a deleted version brings it back', async ({ app }) => {
  const account = await app.start(catalogue);
  await open(app, 'Tracks', /^Night Drive/);
  await app.tap(/^v1/);
  await app.tap('Edit version');
  await app.fill('Version label', 'v1 rough');
  await meanwhile(app, account, deleteVersion(account.ids.v1));
  await app.until(() => app.isBehind('v1'), false);
  await app.tap('Save');
  await app.see('v1 rough');
});

test('saving the form of a deleted label brings it back', async ({ app }) => {
  const account = await app.start(catalogue);
  await open(app, 'Labels', /^Salt Cellar/);
  await app.menu('Edit label');
  await app.fill('Contact note', 'Ask for Mara');
  await meanwhile(app, account, deleteLabel(account.ids.salt));
  await app.until(() => app.isBehind('This label is not here'), true);
  await app.tap('Save');
  await app.see('Ask for Mara');
});

test('the form of a label that is merged away saves to the one that remains', async ({ app }) => {
  const account = await app.start(catalogue);
  await open(app, 'Labels', /^Salt Cellar/);
  await app.menu('Edit label');
  await app.fill('Contact note', 'Ask for Mara');
  const twin = '00000000-0000-7000-8000-000000000001';
  await meanwhile(app, account, () => planNewLabel(twin, { name: 'salt cellar' }));
  const merged = async () => (await account.serverRows('labels')).find((row) => row.mergedInto)?.id;
  await app.until(merged, account.ids.salt);
  await app.tap('Save');
  await app.see('Label edited');
  await app.see('Ask for Mara');
});

test('a pitch’s form keeps its note, and the other device’s method stays too', async ({ app }) => {
  const account = await app.start(onePitch);
  await app.tap(/^Deep Field/);
  await app.see('History');
  await app.menu('Edit pitch');
  await app.fill('Note', 'Sent to Mara');
  await meanwhile(app, account, editPitch(account.ids.pitch, { method: 'web_form' }));
  await app.until(() => app.isBehind(/^Sent 18 Dec by web form/), true);
  await app.tap('Save');
  await app.see('Sent to Mara');
  await app.see(/^Sent 18 Dec by web form/);
});

test('saving the form of a deleted pitch brings it back', async ({ app }) => {
  const account = await app.start(onePitch);
  await app.tap(/^Deep Field/);
  await app.see('History');
  await app.menu('Edit pitch');
  await app.fill('Note', 'Sent to Mara');
  await meanwhile(app, account, deletePitch(account.ids.pitch));
  await app.until(() => app.isBehind('This pitch is not here'), true);
  await app.tap('Save');
  await app.see('History');
  await app.see('Sent to Mara');
});

test('a response to a pitch that was deleted meanwhile brings it back', async ({ app }) => {
  const account = await app.start(onePitch);
  await app.tap('Mark response');
  await app.fill('Note', 'Send stems');
  await meanwhile(app, account, deletePitch(account.ids.pitch));
  await app.until(() => app.isBehind('Nothing to follow up today'), true);
  await app.tap('Interested');
  await open(app, 'Pitches', /^Deep Field/);
  await app.see('Send stems');
});
