/** Quick log for an EP: recent sets, one link for all, and pasted links. */
import { expect, test } from '../support/driver';
import { catalogue, V1_LINK } from '../support/seeds';
import { EP_LINK, sentEp } from '../support/sentEp';

const FIND = 'Find a track, or paste a link';
const SET = 'Sent 23 Dec · 3 tracks';
const NEW_LINK = 'https://on.soundcloud.com/Xy7KqA';

async function openLog(app, seed) {
  const account = await app.start(seed);
  await app.tab('Pitches');
  app.taps = 0;
  await app.tap('Log pitch');
  return account;
}

const seeTicked = (app, names) =>
  app.until(
    async () => (await app.names('checkbox', /^(?!Sent)/, { checked: true })).sort(),
    names,
  );
const seeLink = (app, words) =>
  app.seeControls('button', /^One link/, [`One link for all · ${words}`]);
const seeSentToday = (app, { serverRows }, field, values) =>
  app.until(async () => {
    const rows = await serverRows('submissions');
    const today = rows.filter(({ sentDate, deleted }) => sentDate === '2027-01-06' && !deleted);
    return today.map((row) => row[field] ?? null);
  }, values);

test('the same EP to four more labels takes 7 taps, with its link and one Undo', async ({
  app,
}) => {
  const account = await openLog(app, sentEp);
  await app.tick(SET);
  for (const name of ['Salt Cellar', 'Deep Field', 'Fourth Wall', 'Paper Moon'])
    await app.tick(name);
  await app.tap('Save 12 pitches');
  expect(app.taps).toBe(7);
  await seeSentToday(app, account, 'playlistUrl', Array(12).fill(EP_LINK));
  await app.tap('Undo');
  await seeSentToday(app, account, 'playlistUrl', []);
});

test('a set ticks current versions, and has its link only with the versions that it held', async ({
  app,
}) => {
  const account = await openLog(app, async (device) =>
    device.addVersion((await sentEp(device)).night, 'v3'),
  );
  await app.tick(SET);
  await seeTicked(app, ['Glasshouse · v3 master', 'Low Tide · v1', 'Night Drive · v3']);
  await seeLink(app, 'Add a playlist link');
  await app.tap('Version of Night Drive');
  await app.choose(/v2/);
  await seeLink(app, 'SoundCloud, private');
  await app.tick(SET);
  await seeTicked(app, []);
  await app.tick(SET);
  await app.tick('Deep Field');
  await app.tap('Save 3 pitches');
  await seeSentToday(app, account, 'playlistUrl', [null, null, null]);
});

test('one link for all is read like a demo link', async ({ app }) => {
  const account = await openLog(app, catalogue);
  for (const name of ['Night Drive', 'Low Tide', 'Deep Field']) await app.tick(name);
  await app.tap(/^One link for all/);
  await app.fill('Playlist link', 'soundcloud');
  await app.see(/^Invalid link/);
  await app.seeDisabled('Done');
  await app.fill('Playlist link', `Here it is: ${EP_LINK}.`);
  await app.tap('Done');
  await app.tap('Save 2 pitches');
  await seeSentToday(app, account, 'playlistUrl', [EP_LINK, EP_LINK]);
});

test('a label has one line about an EP, and Not sent yet hides those that had it', async ({
  app,
}) => {
  await openLog(app, async (device) => {
    const { v1 } = await sentEp(device);
    for (let n = 10; n < 55; n++) await device.logPitch(v1, await device.addLabel(`Label ${n}`));
  });
  await app.tick(SET);
  await app.see('Night Drive: Pending v1 · Today');
  await app.tick('Not sent yet');
  const unsent = ['Salt Cellar', 'Deep Field', 'Fourth Wall', 'Paper Moon'];
  await app.seeInOrder(/^(Salt|Deep|Fourth|Paper|North|Label \d)/, unsent);
  await app.fill('Find or add a label', 'northbound audio');
  await app.see('Got 3 of these · Pending · 23 Dec');
  await app.notSee(/^Save label/);
  await app.tick('Northbound Audio');
  await app.see('Already has 3 of these versions');
});

test('a known link ticks its versions, in share text and with other tracking', async ({ app }) => {
  const account = await openLog(app, async (device) =>
    device.addVersion((await sentEp(device)).glass, 'v4'),
  );
  const tracking = `?si=${'9f2c'.repeat(50)}&utm_source=clipboard`;
  await app.fill(FIND, `Listen to Night Drive by Kiro on #SoundCloud ${V1_LINK}${tracking}`);
  await seeTicked(app, ['Night Drive · v1']);
  await app.seeValue(FIND, '');
  await app.fill(FIND, `${EP_LINK}?si=1`);
  await seeTicked(app, ['Glasshouse · v3 master', 'Low Tide · v1', 'Night Drive · v2']);
  await app.tick('Deep Field');
  await app.tap('Save 3 pitches');
  await seeSentToday(app, account, 'playlistUrl', Array(3).fill(`${EP_LINK}?si=1`));
});

test('an unknown link becomes a new version, a new track or the link for all', async ({ app }) => {
  const account = await openLog(app, catalogue);
  await app.fill(FIND, `${NEW_LINK} ${EP_LINK}`);
  await app.see('There is more than one link here. Keep one.');

  await app.fill(FIND, `Listen to Low Tide by Kiro on #SoundCloud ${NEW_LINK}`);
  await app.tap(/New version of Low Tide$/);
  await app.seeValue('Demo link', NEW_LINK);
  await app.tap('Save');
  await seeTicked(app, ['Low Tide · v2']);

  await app.fill(FIND, `Listen to Stand by Me by Kiro on #SoundCloud ${NEW_LINK}2`);
  await app.tap(/New track “Stand by Me”$/);
  await app.seeValue('Title', 'Stand by Me');
  await app.tap('Save');
  await app.seeValue('Demo link', `${NEW_LINK}2`);
  await app.tap('Save');
  await seeTicked(app, ['Low Tide · v2', 'Stand by Me · v1']);

  await app.tick('Deep Field');
  await app.fill(FIND, EP_LINK);
  await app.tap('Save 2 pitches');
  await app.see('Save without the link that you pasted?');
  await app.tap('Keep editing');
  await app.tap(/Use as one link for all$/);
  await app.tap('Save 2 pitches');
  await seeSentToday(app, account, 'playlistUrl', [EP_LINK, EP_LINK]);
});
