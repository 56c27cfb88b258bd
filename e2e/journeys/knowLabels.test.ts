import { closePitch } from '@/db/actions/pitches';
import { plusDays } from '@/domain/days';

import { test } from '../support/driver';
import { catalogue, onePitch, respond } from '../support/seeds';

const NAMES = /^(Deep Field|Deep-Field Records|Fourth Wall|Salt Cellar|Paper Moon|Half Light)$/;

/** Paper Moon answered four of six sends, an EP among them. Deep Field answered its one in two days. */
async function history(device) {
  const ids = await catalogue(device);
  const paper = await device.addLabel('Paper Moon');
  const send = async (sentDate, status, days, note, version = ids.tideV1, label = paper) => {
    const id = await device.logPitch(version, label, { sentDate });
    await respond(device, id, status, plusDays(sentDate, days), note);
  };
  const ember = await device.addVersion(await device.addTrack('Ember Dub'), 'v4');
  await send('2026-03-01', 'rejected', 8, 'Close, keep sending.');
  await send('2026-03-01', 'rejected', 8, null, ember);
  await send('2026-04-01', 'no_response', 30);
  await send('2026-05-01', 'rejected', 9);
  await send('2026-06-01', 'no_response', 30);
  await send('2026-07-01', 'rejected', 33);
  await send('2026-08-01', 'accepted', 11, 'We want it for the spring.', ember);
  await device.write(
    closePitch(await device.logPitch(ids.tideV1, paper, { sentDate: '2026-09-01' }), 'withdrawn'),
  );
  await send('2026-10-01', 'rejected', 2, null, ids.tideV1, ids.deep);
  return { ...ids, paper };
}

test('a label tells how it answers, and one tap waits longer before chasing it', async ({
  app,
}) => {
  await app.start(history);
  await app.tab('Labels');
  await app.see('Answered 4 of 6, in 10 days');
  await app.tap(/^Paper Moon/);
  await app.seeControls('group', /^\d/, [
    '4 of 6 sends answered',
    '10 days usual wait',
    '1 track accepted',
  ]);
  await app.seeControls('img', /^Replies/, [
    'Replies after 8, 9, 11, 33 days. You chase on day 7.',
  ]);
  await app.see('“We want it for the spring.”');
  await app.tap('Wait 11 days');
  await app.see('3 of 4 came by the day that you chase');
  await app.see(/follow up after 11 days/);
  await app.tap('Undo');
  await app.see('They answer after you chase');

  await app.tap('Back');
  await app.tap(/^Deep Field/);
  await app.see('1 of 1');
  await app.notSee('Days to their first reply');
  await app.tap('Back');
  await app.tap(/^Fourth Wall/);
  await app.see('Nothing sent here yet.');
  await app.notSee('sends answered');
});

test('each list is sorted as chosen', async ({ app }) => {
  await app.start(history);
  await app.tab('Labels');
  await app.tap('Sort: Name');
  await app.choose('Fastest');
  await app.seeInOrder(NAMES, ['Salt Cellar', 'Deep Field', 'Paper Moon', 'Fourth Wall']);
  await app.tab('Tracks');
  await app.tap('Sort: Newest');
  await app.choose('Most pitched');
  await app.seeInOrder(/ · v\d$/, ['Low Tide · v1', 'Ember Dub · v4', 'Night Drive · v2']);
  await app.tab('Pitches');
  await app.tap('Sort: Newest');
  await app.choose('Oldest');
  await app.until(
    async () => (await app.names('button', /^Paper Moon/, {}))[0].includes('1 Mar'),
    true,
  );
});

test('a track suggests who is next, and one tap opens Quick log with them', async ({ app }) => {
  const account = await app.start(history);
  await app.tab('Tracks');
  await app.tap(/^Ember Dub/);
  await app.see('Accepted by Paper Moon');
  await app.notSee('Who is next');
  await app.tap('Back');
  await app.tap(/^Night Drive/);
  await app.seeInOrder(NAMES, ['Paper Moon', 'Deep Field', 'Salt Cellar']);
  await app.seeInOrder(/^(Liked|Answered|Favourite)/, [
    'Liked Ember Dub',
    'Answered 1 of 1, in 2 days',
    'Favourite',
  ]);
  await app.tap('Log for 3 labels');
  await app.see('Not sent · liked Ember Dub');
  await app.tap('Save 3 pitches');
  await app.seeInOrder(NAMES, ['Fourth Wall', 'Salt Cellar', 'Deep Field', 'Paper Moon']);
  await app.until(async () => (await account.serverRows('submissions')).length, 12);
});

test('a closed label says so, warns in Quick log, and is coming up as it reopens', async ({
  app,
}) => {
  const account = await app.start(catalogue);
  await app.tab('Labels');
  await app.tap(/^Deep Field/);
  await app.menu('Edit label');
  await app.setDate('Demos closed until…', 'Demos closed until', '2027-01-09');
  await app.tap('Save');
  await app.see('Demos closed until 9 Jan');
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.seeControls('checkbox', /^Deep/, ['Deep Field · Demos closed until 9 Jan'], {
    checked: true,
  });
  await app.tap('Save');
  await app.tap('Back');
  await app.tab('Today');
  await app.see('Takes demos again · Sunday 10 January');
  await app.until(
    async () =>
      (await account.serverRows('labels')).some((row) => row.closedUntil === '2027-01-09'),
    true,
  );
});

test('a lookalike is offered first, and both labels can still be saved', async ({ app }) => {
  await app.start(onePitch);
  await app.tap('Log pitch');
  await app.tick('Low Tide');
  await app.fill('Find or add a label', 'Deep-Field Records');
  await app.seeInOrder(/^(Deep Field|Save label)/, [
    'Deep Field',
    'Save label “Deep-Field Records”',
  ]);
  await app.tap(/^Save label/);
  await app.tap('Save');
  await app.tab('Labels');
  await app.seeInOrder(/^Deep/, ['Deep Field', 'Deep-Field Records']);

  await app.tap('Add label');
  await app.fill('Label name', 'The Fóurthwall Music');
  await app.see('You already have Fourth Wall. Save only if this is another label.');
  await app.fill('Contact note', 'Met at ADE');
  await app.tap('Open Fourth Wall');
  await app.tap('Keep editing');
  await app.seeValue('Label name', 'The Fóurthwall Music');
  await app.fill('Contact note', '');
  await app.tap('Open Fourth Wall');
  await app.see('Use the form, never DM');
});

test('two labels are merged under the chosen name, and Undo parts them', async ({ app }) => {
  await app.start(async (device) => {
    const { v2 } = await onePitch(device);
    const twin = await device.addLabel('Deep-Field Records', {
      contactNote: 'Ask for the A&R desk',
    });
    await device.logPitch(v2, twin);
    await device.logPitch(v2, await device.addLabel('Half Light', { favorite: true }));
  });
  await app.tab('Labels');
  await app.tap(/^Deep-Field/);
  await app.menu('Merge with another label');
  await app.until(async () => (await app.texts(NAMES))[0], 'Deep Field');
  await app.tap('Deep Field');
  await app.choose(/^Deep Field/);
  await app.see('Deep Field will have 2 pitches, and the contact notes and links of both.');
  await app.tap('Merge');
  await app.see('Deep Field');
  await app.see('follow up after 10 days · 2 pitches');
  await app.see('Ask for the A&R desk');
  await app.tap('Undo');
  await app.see('Deep-Field Records');
  await app.see('1 pitch');
});
