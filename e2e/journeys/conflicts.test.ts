/** Two devices write one text, and neither is lost. */
import { editLabel } from '@/db/actions/labels';
import { editPitch } from '@/db/actions/pitches';
import { editVersion } from '@/db/actions/tracks';
import { setRow } from '@/domain/plan';

import { test } from '../support/driver';
import { onePitch } from '../support/seeds';

const OFFER = /^Two devices changed this/;

/** The other device never pulls, so it has not seen what the app typed. */
const later = (account, action) =>
  account.elsewhere((device) => {
    device.clock.now = new Date(2099, 0, 1);
    return device.write(action);
  });

test('a contact note that lost is offered on the label, and can be restored', async ({ app }) => {
  const account = await app.start(onePitch);
  await app.tab('Labels');
  await app.tap(/^Deep Field/);
  await app.menu('Edit label');
  await app.fill('Contact note', 'Ask for Mia');
  await app.tap('Save');
  await app.see('Label edited');
  await later(account, editLabel(account.ids.deep, { contactNote: 'Closed in August' }));
  await app.see(OFFER);
  await app.seeInOrder(/Mia|August/, ['Closed in August', 'Ask for Mia']);

  await app.tap('Restore');
  await app.seeInOrder(/Mia|August/, ['Ask for Mia']);
  await app.notSee(OFFER);
  await app.tap('Undo');
  await app.seeInOrder(/Mia|August/, ['Closed in August', 'Ask for Mia']);
});

test('a link and a note that lost are offered on the track and the pitch', async ({ app }) => {
  await app.start(async (device) => {
    const { v1, pitch } = await onePitch(device);
    await device.write(editVersion(v1, { demoUrl: 'https://example.org/phone' }));
    await device.write(editPitch(pitch, { note: 'Met at the fair' }));
    const unseen = (table, id, set) => ({ ...setRow(table, id, set), seen: set });
    await device.write(() => ({
      rows: [
        unseen('versions', v1, { demoUrl: 'https://example.org/laptop' }),
        unseen('submissions', pitch, { note: 'Wants stems' }),
      ],
    }));
  });
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await app.see('https://example.org/phone');
  await app.tap('Dismiss', { within: 'v1 · Demo link' });
  await app.notSee(OFFER);
  await app.tap(/^Deep Field/);
  await app.see(OFFER);
  await app.tap('Restore', { within: 'Note' });
  await app.notSee(OFFER);
  await app.see('Met at the fair');
});

test('a note that arrives while the form is open is not overwritten unseen', async ({ app }) => {
  const account = await app.start(onePitch);
  await app.tab('Labels');
  await app.tap(/^Deep Field/);
  await app.menu('Edit label');
  await app.fill('Contact note', 'Ask for Mia');
  await later(account, editLabel(account.ids.deep, { contactNote: 'Closed in August' }));
  await app.reconnect();
  await app.seeValue('Contact note', 'Ask for Mia');
  await app.tap('Save');
  await app.see(OFFER);
  await app.see('Ask for Mia');
  await app.see('Closed in August');
});
