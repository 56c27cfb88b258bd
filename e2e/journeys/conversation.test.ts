/** One track and one label, from the first version to the signing. */
import { test } from '../support/driver';
import { catalogue, onePitch, respond } from '../support/seeds';

const STEPS = /^(Sent v\d|Interested in|Accepted v|Exclusivity given|Noted|Withdrawn$)/;

test('v1, a shorter edit, v2, three weeks alone, accepted, and the others told', async ({
  app,
}) => {
  await app.start(async (device) => {
    const { v1, fourth, salt } = await onePitch(device);
    await device.logPitch(v1, fourth);
    await respond(device, await device.logPitch(v1, salt), 'interested');
  });
  await app.tap(/^Deep Field/);
  await app.tap('Mark response');
  await app.fill('Note', 'Shorter edit?');
  await app.tap('Interested');
  await app.tap('Log new version');
  await app.tap('v2');
  await app.tap('Save');
  await app.seeControls('button', /^Replaced, mark/, ['Replaced, mark response']);

  await app.tap(/^v2 · /);
  await app.see('Night Drive · v2');
  await app.tap('Mark response');
  await app.tap('Interested');
  await app.tap('Give exclusivity');
  await app.tap('3 weeks');
  await app.see(/follow up 27 Jan$/);
  await app.tap('Open track Night Drive');
  await app.see('Exclusive to Deep Field until 27 Jan');
  await app.tap('Back');

  await app.tap('Add note');
  await app.fill('Note', 'Legal is on it');
  await app.tap('Save');
  await app.see(/follow up 27 Jan$/);
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.seeInOrder(STEPS, [
    'Accepted v2',
    'Noted · v2',
    'Exclusivity given, until 27 Jan · v2',
    'Interested in v2',
    'Sent v2 by email, replacing v1',
    'Interested in v1',
    'Sent v1 by email',
  ]);
  await app.see('Shorter edit?');

  await app.tap('Open track Night Drive');
  await app.see('Accepted by Deep Field');
  await app.see('1 accepted · 1 interested · 1 pending');
  await app.see('Use the form, never DM');
  await app.tap('Withdraw all');
  await app.see('1 accepted · 2 closed');
  await app.notSee('Still holding this track');
  await app.tap('Undo');
  await app.see('1 accepted · 1 interested · 1 pending');
});

test('a note alone changes nothing, and a past response can be corrected', async ({ app }) => {
  await app.start(onePitch);
  await app.tap('Mark response');
  await app.tap('Save note only');
  await app.see('Write the note first.');
  await app.fill('Note', 'Out of office');
  await app.tap('Save note only');
  await app.see('“Out of office”');
  await app.see(/1 to follow up$/);

  await app.tap('Mark response');
  await app.fill('Note', 'Too slow');
  await app.tap('Rejected');
  await app.tab('Pitches');
  await app.tap(/^Deep Field/);
  await app.tap(/^Correct: Rejected/);
  await app.fill('Note', 'Too fast');
  await app.setDate('Replied today', 'Reply date', '2026-12-20');
  await app.tap('Save');
  await app.see('20 Dec · after 2 days');
  await app.see('Too fast');
  await app.notSee(/Too slow/);
  await app.tap('Show 2 edits');
  await app.see('Reply note changed from “Too slow” to “Too fast”');

  await app.tap('Mark response');
  await app.setDate('Replied today', 'Reply date', '2026-12-19');
  await app.tap('Interested');
  await app.see(/^This is before their previous reply/);
});

test('an edit warns of a duplicate, and can clear the day of a closing', async ({ app }) => {
  await app.start(async (device) => {
    const { v1, v2, deep } = await catalogue(device);
    await device.logPitch(v1, deep, { sentDate: '2026-12-18' });
    await respond(
      device,
      await device.logPitch(v2, deep, { sentDate: '2026-12-20' }),
      'no_response',
    );
  });
  await app.tab('Pitches');
  await app.tap(/^Deep Field · Night Drive · v2/);
  await app.menu('Edit pitch');
  await app.tap('Closed today');
  await app.tap('No date');
  await app.tap('Version: v2');
  await app.choose('v1');
  await app.see(/v1 was already sent here on 18 Dec/);
  await app.tap('Save');
  await app.see('Date unknown');
});

test('any open pitch can be withdrawn, and Reopen clears the reason', async ({ app }) => {
  await app.start(onePitch);
  await app.tap(/^Deep Field/);
  await app.menu('Withdraw');
  await app.seeControls('button', /mark response$/, ['Withdrawn, mark response']);
  await app.tap('Reopen');
  await app.tap('Save');
  await app.seeControls('button', /mark response$/, ['Pending, mark response']);
});
