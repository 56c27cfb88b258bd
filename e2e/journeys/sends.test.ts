/** An EP goes to a label as several pitches, which are chased and answered as one send. */
import { editLabel } from '@/db/actions/labels';
import { postponePitch } from '@/db/actions/pitches';
import { editVersion } from '@/db/actions/tracks';
import { readPitchPage } from '@/db/reads/pitches';

import { expect, test } from '../support/driver';
import { catalogue, onePitch, respond, V2_LINK } from '../support/seeds';

const sentDate = '2026-12-18';
const PLAYLIST = 'https://soundcloud.com/kiro/sets/winter-ep/s-Cc33';
const PILL = /mark response$/;

/** Night Drive, Low Tide and Glasshouse to Fourth Wall, all due. */
async function ep(device, values = {}) {
  const ids = await catalogue(device);
  const glassV1 = await device.addVersion(await device.addTrack('Glasshouse'), 'v1');
  const pitches = [];
  for (const version of [ids.v2, ids.tideV1, glassV1])
    pitches.push(await device.logPitch(version, ids.fourth, { sentDate, ...values }));
  return { ...ids, glassV1, pitches };
}

const seePills = (app, statuses) =>
  app.seeControls(
    'button',
    PILL,
    statuses.map((status) => `${status}, mark response`),
  );
const seeTicked = (app, names) => app.seeControls('checkbox', /./, names, { checked: true });

test('a Monday of 20 due pitches is 8 cards: one tap to chase, two to answer', async ({ app }) => {
  await app.start(async (device) => {
    const { v2, tideV1, glassV1 } = await ep(device);
    for (const [count, size] of [3, 3, 3, 2, 2, 2, 2].entries()) {
      const label = await device.addLabel(`Label ${count}`);
      for (const version of [v2, tideV1, glassV1].slice(0, size))
        await device.logPitch(version, label, { sentDate });
    }
  });
  app.taps = 0;
  for (const [left, button] of [
    [20],
    [17],
    [14],
    [11],
    [8, 'Rejected'],
    [6, 'Rejected'],
    [4, 'Rejected'],
    [2, 'Rejected'],
  ]) {
    await app.see(new RegExp(` ${left} to follow up$`));
    await app.tap(button ? 'Mark response' : 'I followed up');
    if (button) await app.tap(button);
  }
  await app.see('Nothing to follow up today');
  expect(app.taps).toBe(4 * 1 + 4 * 2);
});

test('a card has what the chaser needs, and one tap records the chase', async ({ app }) => {
  await app.start(async (device) => {
    const { fourth, pitches } = await ep(device, { playlistUrl: PLAYLIST });
    await device.write(
      editLabel(fourth, { contactNote: 'Mia: demos@example.org', followUpDays: 3 }),
    );
    await respond(device, pitches[1], 'interested', '2026-12-20', 'Ask me in January');
    await device.write(postponePitch(pitches[1], '2027-01-06'));
  });
  await app.seeInOrder(/ · v\d$/, ['Night Drive · v2', 'Low Tide · v1', 'Glasshouse · v1']);
  await app.see('“Ask me in January”');
  await app.tap('Write to demos@example.org');
  await app.tap('Open the page of Fourth Wall');
  await app.until(
    () => app.opened,
    ['mailto:demos@example.org', 'https://fourthwall.example.org/demos'],
  );
  await app.tap('Copy link of the playlist');
  await app.until(app.clipboard, PLAYLIST);

  await app.tap('I followed up');
  await app.see('Follow-up recorded · 3 pitches');
  await app.see(/^3 tracks · Saturday,? 9 January$/);
  await app.tap('Undo');
  await app.see('sent 19 days ago');
  await app.tap('I followed up');
  await app.see('Nothing to follow up today');
  await app.setTime(new Date(2027, 0, 9, 12));
  await app.see('sent 22 days ago · chased once');
});

test('without a playlist a card copies the links that its versions have now', async ({ app }) => {
  const { ids, elsewhere } = await app.start(ep);
  await app.tap('Copy link of v2');
  await app.until(app.clipboard, V2_LINK);
  await elsewhere((device) =>
    device.write(editVersion(ids.tideV1, { demoUrl: 'https://example.org/tide' })),
  );
  await app.tap('Copy links of all tracks');
  await app.until(
    app.clipboard,
    `Night Drive · v2: ${V2_LINK}\nLow Tide · v1: https://example.org/tide`,
  );
});

test('“we like track 2, not the others” is four taps, and the note goes to each', async ({
  app,
}) => {
  const account = await app.start(ep);
  app.taps = 0;
  await app.tap('Mark response');
  await seeTicked(app, ['All 3']);
  await app.fill('Note', 'Only the second one');
  await app.tick('Low Tide');
  await app.see('The other 2 tracks come next.');
  await app.tap('Interested');
  await seeTicked(app, ['All 2']);
  await app.tap('Rejected');
  await app.see('Fourth Wall: Rejected · 2 pitches');
  expect(app.taps).toBe(4);
  await app.tab('Pitches');
  await seePills(app, ['Rejected', 'Interested', 'Rejected']);
  const notes = async () => (await account.serverRows('events')).flatMap(({ note }) => note ?? []);
  await app.until(notes, Array(3).fill('Only the second one'));
});

test('a double tap answers only the ticked track, and one Undo takes back a whole answer', async ({
  app,
}) => {
  await app.start(ep);
  await app.tap('Mark response');
  await app.tick('Low Tide');
  await app.touch('Accepted', { x: 200, y: 600, at: 2e9 });
  await seeTicked(app, ['All 2']);
  await app.touch('Accepted', { x: 200, y: 600, at: 2e9 + 250 });
  await app.tap('Rejected');
  await app.see('Nothing to follow up today');
  await app.tap('Undo');
  await app.tab('Pitches');
  await seePills(app, ['Pending', 'Accepted', 'Pending']);
});

test('No Response to all spares an Interested pitch beside Pending ones', async ({ app }) => {
  await app.start(async (device) => {
    const { pitches } = await ep(device);
    await respond(device, pitches[1], 'interested');
    await device.write(postponePitch(pitches[1], '2027-01-06'));
  });
  await app.tap('Mark response');
  await app.tap('No Response');
  await app.tab('Pitches');
  await seePills(app, ['No Response', 'Interested', 'No Response']);
});

test('from one pitch a sheet acts on that one, with the others on offer', async ({ app }) => {
  await app.start(ep);
  await app.tab('Pitches');
  await app.tap('Pending, mark response');
  await seeTicked(app, ['Glasshouse · v1']);
  await app.tick('Low Tide');
  await app.tap('Interested');
  await seePills(app, ['Interested', 'Interested', 'Pending']);

  await app.tap('Interested, mark response');
  await app.tick('Low Tide');
  await app.fill('Note', 'Wrong label');
  await app.tap('Reopen');
  await app.see('Save');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.seeValue('Note', 'Wrong label');
  await app.tap('Save');
  await app.see('Pitch reopened · 2 pitches');
});

test('an open sheet follows what another device does to the send', async ({ app }) => {
  const { elsewhere, ids } = await app.start(ep);
  await app.tap('Postpone');
  await seeTicked(app, ['All 3']);
  await elsewhere(async (device) => {
    await respond(device, ids.pitches[0], 'accepted');
    for (const { id } of await readPitchPage(device.db, { status: 'pending' }, 9))
      await device.write(postponePitch(id, '2027-03-01'));
  });
  await seeTicked(app, ['All 2']);
  await app.tap(/^\+3 days.* 4 Mar/);
  await app.see('Follow up 4 Mar · 2 pitches');
});

test('the one link shows on each pitch, and is corrected for the whole send', async ({ app }) => {
  const account = await app.start((device) => ep(device, { playlistUrl: PLAYLIST }));
  await app.tap(/^Fourth Wall/);
  await app.see(/s-Cc33$/);
  await app.menu('Edit pitch');
  await app.fill('One link for all', 'Listen: example.org/ep.');
  await app.tap('Save');
  await app.tap(/^Glasshouse/);
  await app.see('example.org/ep');
  const links = async () => (await account.serverRows('submissions')).map((row) => row.playlistUrl);
  await app.until(links, Array(3).fill('https://example.org/ep'));
});

test('leads with no date and the coming week stand below, three rows each, and are not due', async ({
  app,
}) => {
  await app.start(async (device) => {
    const { v2, pitch } = await onePitch(device);
    await respond(device, pitch, 'interested', '2026-12-21');
    for (const day of [1, 2, 3, 4, 5])
      await device.logPitch(v2, await device.addLabel(`Label ${day}`), {
        sentDate: `2027-01-0${day}`,
      });
    await device.write(
      postponePitch(await device.logPitch(v2, await device.addLabel('Label 6')), '2027-01-14'),
    );
  });
  const order = /^(Nothing to|Interested, no|Coming up|Deep Field|Label \d)/;
  const top = ['Nothing to follow up today', 'Interested, no date', 'Deep Field', 'Coming up'];
  const labels = (count) => Array.from({ length: count }, (_, index) => `Label ${index + 1}`);
  await app.seeInOrder(order, [...top, ...labels(3)]);
  await app.see('Night Drive · v1 · quiet for 16 days');
  await app.tap('Set a date');
  await app.tap(/^\+14 days/);
  await app.notSee('Interested, no date');
  await app.tap('Show all 5');
  await app.seeInOrder(/^Label \d/, labels(5));
  await app.tap(/^Label 1/);
  await app.see('History');
});
