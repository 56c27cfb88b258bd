/** The specification's acceptance checks. Check 11 needs a phone, and is in `phone/reminder`. */
import { readPitchPage } from '@/db/reads/pitches';
import { readBackup } from '@/domain/backup';

import { expect, test } from '../support/driver';
import { catalogue, onePitch, V1_LINK } from '../support/seeds';

async function seeEmptyApp(app) {
  for (const [tab, words] of [
    ['Today', 'Nothing to follow up today'],
    ['Tracks', 'No tracks yet'],
    ['Labels', 'No labels yet'],
    ['Pitches', 'No pitches yet'],
  ]) {
    await app.tab(tab);
    await app.see(words);
  }
}

async function addTrack(app, title) {
  await app.tab('Tracks');
  await app.tap('Add track');
  await app.fill('Title', title);
  await app.tap('Save');
}

async function chooseNightDriveFor(app, label) {
  await app.tab('Pitches');
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick(label);
}

test('acceptance 1: empty account', async ({ app }) => {
  await app.start();
  await seeEmptyApp(app);
});

test('acceptance 2: add a track and version', async ({ app }) => {
  await app.start();
  await addTrack(app, 'Night Drive');
  await app.tap('Add version');
  await app.seeValue('Version label', 'v1');
  await app.seeControls('switch', 'Set as current', ['Set as current'], { checked: true });
  await app.fill('Demo link', V1_LINK);
  await app.tap('Save');
  await app.tap('Back');
  await app.see('Night Drive · v1');
});

test('acceptance 3: invalid link', async ({ app }) => {
  await app.start();
  await addTrack(app, 'Night Drive');
  await app.tap('Add version');
  await app.fill('Demo link', 'soundcloud');
  await app.see(/^Invalid link/);
  await app.seeDisabled('Save');
});

test('acceptance 4: quick log defaults', async ({ app }) => {
  await app.start(catalogue);
  await chooseNightDriveFor(app, 'Deep Field');
  await app.seeControls('radio', /^v/, ['v2'], { checked: true });
  await app.tap('Save');
  await app.seeControls('button', /mark response/, ['Pending, mark response']);
  await app.tap(/^Deep Field · Night Drive · v2/);
  await app.see('Sent today by email · follow up 16 Jan');
});

test('acceptance 5: follow-up due today', async ({ app }) => {
  await app.start(async (device) => {
    const { v1, deep } = await catalogue(device);
    await device.logPitch(v1, deep, { sentDate: '2026-12-30' });
  });
  await app.see('Due today');
  await app.see('sent 7 days ago');
  await app.tap('Mark response');
  await app.tap('Rejected');
  await app.see('Nothing to follow up today');
  await app.tab('Pitches');
  await app.choose('Rejected 1');
  await app.see('Night Drive · v1');
  await app.choose('Pending 0');
  await app.see('Nothing matches');
});

test('acceptance 6: postpone', async ({ app }) => {
  await app.start(onePitch);
  await app.tap('Postpone');
  await app.tap(/^\+7 days/);
  await app.see('Nothing to follow up today');
  await app.tab('Pitches');
  await app.tap(/^Deep Field/);
  await app.see('Sent 18 Dec by email · follow up 13 Jan · postponed once');
  await app.see('Postponed from 25 Dec to 13 Jan');
});

test('acceptance 7: duplicate pitch', async ({ app }) => {
  await app.start(onePitch);
  await chooseNightDriveFor(app, 'Deep Field');
  await app.notSee(/already sent/);
  await app.choose('v1');
  await app.see('v1 was already sent here on 18 Dec');
  await app.tap('Save');
  await app.seeInOrder('Night Drive · v1', ['Night Drive · v1', 'Night Drive · v1']);
});

test('acceptance 8: version history kept', async ({ app }) => {
  await app.start(async (device) => {
    const version = await device.addVersion(await device.addTrack('Night Drive'), 'v1', V1_LINK);
    await device.logPitch(version, await device.addLabel('Deep Field'));
  });
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await app.tap('Add version');
  await app.tap('Save');
  await app.seeControls('button', /is current/, ['v2 is current']);
  await app.tap(/^Deep Field/);
  await app.see('Night Drive · v1');
  await app.see('Sent v1 by email');
});

test('acceptance 9: offline logging', async ({ app }) => {
  const second = await (await app.start(catalogue)).secondDevice();
  async function pitchesOnSecond() {
    await second.sync();
    const pitches = await readPitchPage(second.db, {}, 10);
    return pitches.map((pitch) => [pitch.trackTitle, pitch.versionLabel, pitch.labelName]);
  }
  expect(await pitchesOnSecond()).toEqual([]);
  await app.setOffline(true);
  await chooseNightDriveFor(app, 'Deep Field');
  await app.tap('Save');
  await app.see('Night Drive · v2');
  await app.see('Offline — changes will sync');
  await app.tab('Settings');
  await app.see(/2 changes waiting/);
  await app.setOffline(false);
  await app.notSee('Offline — changes will sync');
  await app.until(pitchesOnSecond, [['Night Drive', 'v2', 'Deep Field']]);
  await second.shutDown();
});

test('acceptance 10: export', async ({ app }) => {
  await app.start(async (device) => {
    const { v2, tideV1, salt } = await onePitch(device);
    await device.logPitch(v2, salt);
    await device.logPitch(tideV1, salt);
  });
  await app.tab('Settings');
  await app.setOffline(true);
  const backup = readBackup(await app.exported());
  await app.setOffline(false);
  expect([backup.schemaVersion, backup.tracks.length, backup.submissions.length]).toEqual([
    1, 2, 3,
  ]);
});

test('acceptance 12: delete account', async ({ app }) => {
  const account = await app.start(onePitch);
  await app.tab('Settings');
  await app.tap('Delete account and data');
  await app.tap('Delete everything');
  await app.see('Know who has which version.');
  await app.signIn({ ...account, create: true });
  await seeEmptyApp(app);
});
