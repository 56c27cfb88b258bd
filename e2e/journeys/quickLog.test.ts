import { deleteLabel, editLabel } from '@/db/actions/labels';
import { deleteVersion } from '@/db/actions/tracks';
import { planNewLabel } from '@/domain/labels';

import { expect, test } from '../support/driver';
import { catalogue, fourPitches, respond, V2_LINK } from '../support/seeds';

const ROWS = / · (Night Drive|Low Tide|Glasshouse) · /;
const FIND_TRACK = 'Find a track, or paste a link';
const EIGHT = [1, 2, 3, 4, 5, 6, 7, 8].map((n) => `Label ${n}`);

async function openLog(app, seed) {
  const account = await app.start(seed);
  await app.tab('Pitches');
  await app.tap('Log pitch');
  return account;
}

const seePitches = (app, rows) =>
  app.until(async () => (await app.names('button', ROWS, {})).sort(), rows);

test('one pitch takes 4 taps from Pitches or Today, and 3 from a track or a label', async ({
  app,
}) => {
  await app.start(catalogue);
  const tapsFor = async (...ticks) => {
    app.taps = 0;
    await app.tap('Log pitch');
    for (const name of ticks) await app.tick(name);
    await app.tap('Save');
    await app.notSee('Add note');
    return app.taps;
  };
  expect(await tapsFor('Night Drive', 'Deep Field')).toBe(4);
  await app.tab('Pitches');
  expect(await tapsFor('Low Tide', 'Deep Field')).toBe(4);
  await app.tab('Tracks');
  await app.tap(/^Low Tide/);
  expect(await tapsFor('Salt Cellar')).toBe(3);
  await app.tap('Back');
  await app.tab('Labels');
  await app.tap(/^Fourth Wall/);
  expect(await tapsFor('Night Drive')).toBe(3);
  await app.tap('Back');
  await app.tab('Pitches');
  await app.seeControls('radio', /^All/, ['All 4']);
});

for (const [tracks, taps] of [
  [['Night Drive'], 11],
  [['Night Drive', 'Low Tide', 'Glasshouse'], 13],
]) {
  test(`${tracks.length} × 8 pitches take ${taps} taps, and one Undo`, async ({ app }) => {
    await app.start(async (device) => {
      for (const title of tracks) await device.addVersion(await device.addTrack(title), 'v1');
      for (const name of EIGHT) await device.addLabel(name);
    });
    await app.tab('Pitches');
    app.taps = 0;
    await app.tap('Log pitch');
    for (const name of [...tracks, ...EIGHT]) await app.tick(name);
    await app.tap(`Save ${tracks.length * 8} pitches`);
    expect(app.taps).toBe(taps);
    await app.seeControls('radio', /^All/, [`All ${tracks.length * 8}`]);
    await app.tap('Undo');
    await app.see('No pitches yet');
  });
}

test('each label has its own method and follow-up, which moves with the sent date until set', async ({
  app,
}) => {
  await openLog(app, async (device) => {
    const { tideV1, salt } = await catalogue(device);
    await device.logPitch(tideV1, salt, { method: 'in_person', sentDate: '2026-12-01' });
  });
  for (const name of ['Night Drive', 'Salt Cellar', 'Deep Field', 'Fourth Wall'])
    await app.tick(name);
  await app.choose('v1');
  await app.seeControls('button', /^Method/, [
    'Method: In person',
    'Method: Email',
    'Method: Web form',
  ]);
  await app.tap(/^Method/, { within: 'Deep Field' });
  await app.choose('Social DM');
  await app.setDate(/^Follow up/, 'Follow-up date', '2027-01-04', { within: 'Fourth Wall' });
  await app.see('The follow-up cannot be before the sent date.');
  await app.pickDate('Follow-up date', '2027-02-01');

  await app.setDate('Sent today', 'Sent date', '2027-01-07');
  await app.see('The sent date cannot be in the future.');
  await app.seeDisabled('Done');
  await app.pickDate('Sent date', '2027-01-02');
  await app.seeControls('button', /^Follow up/, [
    'Follow up 9 Jan',
    'Follow up 12 Jan',
    'Follow up 1 Feb',
  ]);

  await app.setDate('Follow up 9 Jan', 'Follow-up date', '2027-01-03');
  await app.tap('Sent 2 Jan');
  await app.tap('Yesterday');
  await app.see('Salt Cellar: The follow-up cannot be before the sent date.');
  await app.seeDisabled('Save 3 pitches');
  await app.tick('Salt Cellar');
  await app.tap('Add note');
  await app.fill('Note', 'With stems');
  await app.tap('Save 2 pitches');
  await app.tap('Deep Field · Night Drive · v1 · 5 Jan · Social DM');
  await app.see('Sent 5 Jan by social DM · follow up 15 Jan');
  await app.see('With stems');
});

test('a label’s row shows its past with the chosen tracks, and an accepted track says so', async ({
  app,
}) => {
  await openLog(app, async (device) =>
    respond(device, (await fourPitches(device)).tidePitch, 'accepted', '2027-01-02'),
  );
  await app.tick('Night Drive');
  await app.seeControls('checkbox', /^(Salt|Deep|Fourth)/, [
    'Salt Cellar · Not sent · liked Low Tide',
    'Deep Field · Pending v2 · 4 Jan',
    'Fourth Wall · Rejected v1 · 14 Dec',
  ]);
  await app.tick('Deep Field');
  await app.see('v2 was already sent here on 4 Jan');
  await app.tick('Low Tide · Accepted');
  await app.see('Already has Night Drive v2');
  await app.see('Low Tide was already accepted by Salt Cellar.');
  await app.see('Low Tide: Accepted v1 · 2 Jan');
});

test('ticks stay through a search, a near match comes first, and a typed name becomes a label', async ({
  app,
}) => {
  await openLog(app, async (device) => {
    await catalogue(device);
    await device.addLabel('Anjunadeep');
    await device.addLabel('東京');
    for (const n of [1, 2, 3, 4])
      await device.addVersion(await device.addTrack(`Sketch ${n}`), 'v1');
  });
  const tiles = ['Sketch 4 · v1', 'Sketch 3 · v1', 'Sketch 2 · v1', 'Sketch 1 · v1'];
  await app.seeControls('checkbox', /v\d$/, tiles);
  await app.fill(FIND_TRACK, 'níght');
  await app.tick('Night Drive');
  await app.fill(FIND_TRACK, '');
  await app.seeControls('checkbox', /v\d$/, [...tiles, 'Night Drive · v2']);

  await app.fill('Find or add a label', 'anjuna deep');
  await app.seeInOrder(/njuna/, ['Anjunadeep', 'Save label “anjuna deep”']);
  await app.tick('Anjunadeep');
  await app.fill('Find or add a label', 'ANJUNADEEP');
  await app.notSee(/^Save label/);
  await app.fill('Find or add a label', '京都');
  await app.tap('Save label “京都”');
  await app.seeControls('checkbox', /Not sent/, ['京都 · Not sent', 'Anjunadeep · Not sent'], {
    checked: true,
  });
  await app.tap('Save 2 pitches');
  await seePitches(app, [
    'Anjunadeep · Night Drive · v2 · Today · Email',
    '京都 · Night Drive · v2 · Today · Email',
  ]);
  await app.tab('Labels');
  await app.see('京都');
});

test('a track and a version are added from the form, which comes back as it was', async ({
  app,
}) => {
  await openLog(app, async (device) => {
    await catalogue(device);
    await device.addTrack('Ember Dub');
  });
  await app.tick('Fourth Wall');
  await app.tap('Submission page');
  await app.until(() => app.opened, ['https://fourthwall.example.org/demos']);
  await app.tick('Ember Dub');
  await app.see('Ember Dub has no version yet. Add one to pitch it.');
  await app.seeDisabled('Save');
  await app.tap('Add version');
  await app.seeValue('Version label', 'v1');
  await app.tap('Save');
  await app.seeControls('radio', /^v/, ['v1'], { checked: true });
  await app.tick('Ember Dub');

  await app.tap('Add track');
  await app.fill('Title', 'Glasshouse');
  await app.tap('Save');
  await app.fill('Demo link', V2_LINK);
  await app.tap('Save');
  await app.tap('Copy link of Glasshouse · v1');
  await app.until(app.clipboard, V2_LINK);
  await app.tap('Save');
  await seePitches(app, ['Fourth Wall · Glasshouse · v1 · Today · Web form']);
});

test('old pitches take an outcome, stay off Today, and keep the tracks and date for the next', async ({
  app,
}) => {
  await openLog(app, catalogue);
  await app.tick('Night Drive');
  await app.tick('Deep Field');
  await app.seeControls('button', /^Outcome/, []);
  await app.setDate('Sent today', 'Sent date', '2026-10-01');
  await app.tap(/^Outcome/);
  await app.choose('Rejected');
  await app.setDate('Reply date unknown', 'Reply date', '2026-10-20');
  await app.tap('Save and add another');
  await app.see('Rejected v2 · 20 Oct');
  await app.seeControls('checkbox', /./, ['Night Drive · v2'], { checked: true });
  await app.see('Sent 1 Oct');

  await app.tick('Salt Cellar');
  await app.tap('Outcome: No outcome yet');
  await app.choose('No Response');
  await app.see('Closing date unknown');
  await app.tap('Save');
  await app.tap(/^Deep Field/);
  await app.seeInOrder(/^(20 Oct|1 Oct)/, ['20 Oct · after 19 days', '1 Oct']);
  await app.tap('Back');
  await app.tab('Today');
  await app.see('Nothing to follow up today');
});

test('leaving a filled form asks first, and a double tap saves once', async ({ app }) => {
  await openLog(app, catalogue);
  await app.tick('Low Tide');
  await app.tap('Close');
  await app.tap('Discard');
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Deep Field');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.doubleTap('Save');
  await app.see('Pitch logged');
  await seePitches(app, ['Deep Field · Night Drive · v2 · Today · Email']);
});

test('a label and a track from far down long lists stay in sight once ticked', async ({ app }) => {
  await openLog(app, async (device) => {
    await device.addVersion(await device.addTrack('Glasshouse'), 'v1');
    await device.addLabel('Zenith');
    for (let n = 10; n < 60; n++) {
      await device.addLabel(`Label ${n}`);
      await device.addTrack(`Sketch ${n}`);
    }
  });
  await app.fill(FIND_TRACK, 'glass house');
  await app.tick('Glasshouse');
  await app.fill(FIND_TRACK, '');
  await app.fill('Find or add a label', 'zen');
  await app.tick('Zenith');
  await app.seeValue('Find or add a label', '');
  await app.tick('Label 10');
  await app.seeControls(
    'checkbox',
    /./,
    ['Glasshouse · v1', 'Zenith · Not sent', 'Label 10 · Not sent'],
    {
      checked: true,
    },
  );
  await app.tap('Save 2 pitches');
  await seePitches(app, [
    'Label 10 · Glasshouse · v1 · Today · Email',
    'Zenith · Glasshouse · v1 · Today · Email',
  ]);
});

test('Quick log opens on the tracks as they are now, not as they were last time', async ({
  app,
}) => {
  await openLog(app, async (device) => {
    for (const n of [1, 2, 3, 4]) await device.addTrack(`Sketch ${n}`);
  });
  await app.see('Sketch 1');
  await app.tap('Close');
  await app.tab('Tracks');
  await app.tap('Add track');
  await app.fill('Title', 'Sketch 5');
  await app.tap('Save');
  await app.tap('Log pitch');
  await app.seeControls(
    'checkbox',
    /^Sketch/,
    [5, 4, 3, 2].map((n) => `Sketch ${n} · No version`),
  );
});

test('ticked labels follow what another device does to them meanwhile', async ({ app }) => {
  const { ids, elsewhere } = await openLog(app, catalogue);
  await app.tick('Night Drive');
  await app.tick('Salt Cellar');
  await app.tick('Deep Field');
  await app.fill('Find or add a label', 'Anjunadeep');
  await app.tap('Save label “Anjunadeep”');
  await app.fill('Find or add a label', 'anjuna deep');
  await app.seeInOrder(/njuna/, ['Anjunadeep', 'Save label “anjuna deep”']);
  await app.tap('Clear search');

  await elsewhere(async (device) => {
    await device.write(deleteLabel(ids.salt));
    await device.write(editLabel(ids.deep, { name: 'Deeper', preferredMethod: 'social_dm' }));
    await device.addLabel('ANJUNADEEP');
  });
  await app.reconnect();
  await app.seeControls('checkbox', /Not sent/, [
    'Anjunadeep · Not sent',
    'Deeper · Not sent',
    'Fourth Wall · Not sent',
  ]);
  await app.tap('Save 2 pitches');
  await seePitches(app, [
    'ANJUNADEEP · Night Drive · v2 · Today · Email',
    'Deeper · Night Drive · v2 · Today · Social DM',
  ]);
});

test('a ticked label stays ticked when it is merged into its twin', async ({ app }) => {
  const { elsewhere, serverRows } = await openLog(app, catalogue);
  for (const name of ['Low Tide', 'Deep Field', 'Salt Cellar']) await app.tick(name);
  const twin = '00000000-0000-7000-8000-000000000001';
  await elsewhere(async (device) => {
    await device.write(() => planNewLabel(twin, { name: 'deep field' }));
    await device.addLabel('Paper Moon');
  });
  await app.reconnect();
  await app.see('Paper Moon');
  await app.until(async () => (await serverRows('labels')).some((row) => row.mergedInto), true);
  // Or the next sync would move a pitch that was saved to the wrong one.
  await app.setOffline(true);
  await app.seeInOrder(/^deep field$/i, ['Deep Field']);
  await app.tap('Save 2 pitches');
  await seePitches(app, [
    'Salt Cellar · Low Tide · v1 · Today · Email',
    'deep field · Low Tide · v1 · Today · Email',
  ]);
  await app.setOffline(false);
});

test('a picked version that is gone is not replaced by the current one', async ({ app }) => {
  const { ids, elsewhere } = await openLog(app, catalogue);
  await app.tick('Night Drive');
  await app.tick('Deep Field');
  await app.choose('v1');
  await elsewhere((device) => device.write(deleteVersion(ids.v1)));
  await app.reconnect();
  await app.see('Choose a version of Night Drive.');
  await app.seeDisabled('Save');
  await app.choose('v2');
  await app.tap('Save');
  await seePitches(app, ['Deep Field · Night Drive · v2 · Today · Email']);
});
