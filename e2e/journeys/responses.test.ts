import { expect, test } from '../support/driver';
import { catalogue, fourPitches, onePitch, respond } from '../support/seeds';

const PILL = /mark response$/;

async function openPitch(app, seed = onePitch) {
  await app.start(seed);
  await app.tab('Pitches');
  await app.tap(/^Deep Field · Night Drive · v1/);
}

test('two taps mark a response wherever a pitch is listed, and Undo takes it back', async ({
  app,
}) => {
  await app.start(onePitch);
  for (const [tab, row] of [['Pitches'], ['Tracks', /^Night Drive/], ['Labels', /^Deep Field/]]) {
    await app.tab(tab);
    if (row) await app.tap(row);
    app.taps = 0;
    await app.tap('Pending, mark response');
    await app.tap('Accepted');
    expect(app.taps).toBe(2);
    await app.seeControls('button', PILL, ['Accepted, mark response']);
    await app.tap('Undo');
    await app.seeControls('button', PILL, ['Pending, mark response']);
    if (row) await app.tap('Back');
  }
  await app.tab('Today');
  await app.tap(/^Deep Field/);
  await app.see('Sent 18 Dec by email · follow up 25 Dec · overdue');
  await app.notSee('Accepted');
});

test('the history tells each response with its note and day, a repeat, and a reopening', async ({
  app,
}) => {
  await openPitch(app);
  await app.tap('Mark response');
  await app.setDate('Replied today', 'Reply date', '2026-12-17');
  await app.see('The reply cannot be before the sent date.');
  await app.pickDate('Reply date', '2026-12-28');
  await app.tap('No Response');
  for (const note of ['Sorry for the wait!', 'Contract is on its way']) {
    await app.tap('Mark response');
    await app.fill('Note', note);
    await app.tap('Accepted');
  }
  await app.tap('Accepted, mark response');
  await app.fill('Note', 'They went quiet');
  await app.tap('Reopen');
  await app.see('Follow up 16 Jan');
  await app.tap('Save');
  await app.seeInOrder(
    /^(Reopened|They|Still|Contract|Accepted$|Sorry|No Resp|\d+ Dec|Today|Sent v1)/,
    [
      ...['Reopened', 'Today', 'They went quiet'],
      ...['Still Accepted', 'Today · after 19 days', 'Contract is on its way'],
      ...['Accepted', 'Today · after 19 days', 'Sorry for the wait!'],
      ...['No Response', '28 Dec · after 10 days'],
      ...['Sent v1 by email', '18 Dec'],
    ],
  );
  await app.see('Sent 18 Dec by email · follow up 16 Jan');
});

test('following up sets the next date without counting as a postponement', async ({ app }) => {
  await openPitch(app);
  await app.tap('I followed up');
  await app.fill('Note', 'Nudged by email');
  await app.tap('Save');
  await app.see('Followed up');
  await app.see('Nudged by email');
  await app.see('Sent 18 Dec by email · follow up 16 Jan');

  await app.tap('Postpone');
  await app.tap(/^\+3 days/);
  await app.see('Postponed from 16 Jan to 19 Jan');
  await app.tap('Undo');
  await app.notSee(/ostponed/);

  await app.tap('Postpone');
  await app.setDate('Choose a date', 'Follow-up date', '2027-01-05');
  await app.see('The follow-up cannot be in the past.');
  await app.pickDate('Follow-up date', '2027-01-08');
  await app.see('Sent 18 Dec by email · follow up 8 Jan');
  await app.see('Follow-up date changed from 16 Jan to 8 Jan');
});

test('an edit is recorded field by field, keeps the dates in order, and can be undone', async ({
  app,
}) => {
  await openPitch(app);
  await app.menu('Edit pitch');
  await app.tap('Version: v1');
  await app.choose('v2');
  await app.tap('Label: Deep Field');
  await app.tap(/^Salt Cellar/);
  await app.tap('Method: Email');
  await app.choose('In person');
  await app.setDate('Sent 18 Dec', 'Sent date', '2026-12-27');
  await app.see('The follow-up cannot be before the sent date.');
  await app.seeDisabled('Save');
  await app.tap('Follow up 25 Dec');
  await app.tap('No date');
  await app.fill('Note', 'At the record fair');
  await app.tap('Save');
  await app.see('Sent v2 in person');
  await app.see('27 Dec · corrected');
  await app.notSee(/ changed /);
  await app.tap('Show 6 edits');
  await app.seeInOrder(/ (changed|set|removed) /, [
    'Version changed from v1 to v2',
    'Sent date changed from 18 Dec to 27 Dec',
    'Note set to “At the record fair”',
    'Method changed from Email to In person',
    'Label changed from Deep Field to Salt Cellar',
    'Follow-up date removed (was 25 Dec)',
  ]);
  await app.see('Dropbox');
  await app.tap('Undo');
  await app.see('SoundCloud, private');
  await app.notSee(/ changed /);

  await app.menu('Delete pitch');
  await app.tap('Delete');
  await app.see('No pitches yet');
  await app.tap('Undo');
  await app.see('Night Drive · v1');
});

test('Interested offers a follow-up date and a new version, and the old pitch keeps its own', async ({
  app,
}) => {
  await openPitch(app);
  await app.tap('Mark response');
  await app.tap('Interested');
  await app.tap('Set follow-up');
  await app.tap(/^\+7 days/);
  await app.see('Follow-up date set to 13 Jan');

  await app.tap('Log new version');
  await app.tap('Add version');
  await app.tap('Save');
  await app.seeControls('radio', /^v/, ['v3'], { checked: true });
  await app.tap(/^Replace the/, { role: 'switch' });
  await app.tap('Save');
  await app.see('Also sent to Deep Field');
  await app.see('Night Drive · v1');

  await app.tap('Log new version');
  await app.tap('v2');
  await app.seeControls('radio', /^v/, ['v2'], { checked: true });
  await app.tap('Save');
  await app.seeInOrder(/^v\d$/, ['v2', 'v3']);
});

test('a track’s only version goes straight to adding the next', async ({ app }) => {
  await app.start(async (device) => {
    const { tideV1, salt } = await catalogue(device);
    await respond(device, await device.logPitch(tideV1, salt), 'interested');
  });
  await app.tab('Pitches');
  await app.tap(/^Salt Cellar/);
  await app.tap('Log new version');
  await app.seeValue('Version label', 'v2');
});

test('Accepted shows who still holds the track, and closes one only when asked', async ({
  app,
}) => {
  await openPitch(app, async (device) => {
    const ids = await onePitch(device);
    await device.logPitch(ids.v2, ids.fourth);
    await respond(device, await device.logPitch(ids.v1, ids.salt), 'interested');
  });
  await app.notSee('Still holding this track');
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.seeControls(
    'button',
    PILL,
    ['Accepted', 'Interested', 'Pending'].map((status) => `${status}, mark response`),
  );
  await app.see('Use the form, never DM');
  await app.seeControls('button', /withdrawn/, [
    'Close as withdrawn: Salt Cellar',
    'Close as withdrawn: Fourth Wall',
  ]);
  await app.tap('Close as withdrawn: Fourth Wall');
  await app.notSee('Use the form, never DM');
  await app.tap('Back');
  await app.seeControls('button', /^Withdrawn, /, ['Withdrawn, mark response']);
});

test('filters and search combine, survive a visit to a pitch, and clear in one tap', async ({
  app,
}) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  const seeRows = (rows) => app.seeInOrder(/ · v\d$/, rows);
  const all = ['Night Drive · v2', 'Low Tide · v1', 'Night Drive · v1', 'Night Drive · v1'];
  await seeRows(all);
  await app.fill('Search pitches', '%');
  await seeRows(['Low Tide · v1']);
  await app.fill('Search pitches', 'RAPIDO night');
  await app.seeControls('button', PILL, ['Rejected, mark response']);

  await app.fill('Search pitches', 'v1');
  await app.tap('Track');
  await app.tap(/^Night Drive/);
  await app.choose('Pending 1');
  await app.tap(/^Deep Field/);
  await app.tap('Back');
  await seeRows(['Night Drive · v1']);
  await app.seeValue('Search pitches', 'v1');
  await app.tap('Label');
  await app.tap(/^Fourth Wall/);
  await app.see('Nothing matches');
  await app.seeControls('radio', / 1$/, ['All 1', 'Rejected 1']);
  await app.tap('Clear filters');
  await seeRows(all);
  await app.seeValue('Search pitches', '');
});

test('a sheet acts on its own pitch and keeps its note while a sync moves the list', async ({
  app,
}) => {
  const account = await app.start(onePitch);
  await app.tab('Pitches');
  await app.tap('Pending, mark response');
  await app.fill('Note', 'Not for us');
  await account.elsewhere((device) => device.logPitch(account.ids.v2, account.ids.salt));
  await app.reconnect();
  await app.until(() => app.isBehind('Salt Cellar'), true);
  await app.seeValue('Note', 'Not for us');
  await app.tap('Rejected');
  await app.seeControls('button', PILL, ['Pending, mark response', 'Rejected, mark response']);
});
