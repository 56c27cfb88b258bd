import { editVersion } from '@/db/actions/tracks';

import { expect, test } from '../support/driver';
import { catalogue, fourPitches, V1_LINK, V2_LINK } from '../support/seeds';

async function openTrack(app, title = 'Night Drive') {
  await app.tab('Tracks');
  await app.tap(new RegExp(`^${title}`));
}

test('a track’s limits show beside their fields, and what was typed stays', async ({ app }) => {
  await app.start();
  await app.tab('Tracks');
  await app.tap('Add track');
  await app.seeDisabled('Save');
  await app.fill('Title', 'Glasshouse');
  for (const [field, bad, message, good] of [
    ['Title', 'x'.repeat(121), 'Use at most 120 characters.', 'Glasshouse'],
    ['Title', '  ', 'This cannot be empty.', ' Glasshouse '],
    ['Genre', 'x'.repeat(61), 'Use at most 60 characters.', 'Dub'],
    ['BPM', '251', 'Enter a whole number from 40 to 250.', '122 bpm'],
    ['Key', 'x'.repeat(11), 'Use at most 10 characters.', 'Am'],
    ['Notes', 'x'.repeat(2001), 'Use at most 2000 characters.', 'Needs a shorter intro'],
  ]) {
    await app.fill(field, bad);
    await app.see(message);
    await app.seeDisabled('Save');
    await app.seeValue(field, bad);
    await app.fill(field, good);
  }
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.see('Dub · 122 BPM · Am · 0 pitches');
  await app.see('Needs a shorter intro');
});

test('tracks are searched, edited, archived and brought back', async ({ app }) => {
  await app.start(fourPitches);
  await app.tab('Tracks');
  await app.fill('Search tracks', 'DRIVE');
  await app.seeInOrder(/ · v\d$/, ['Night Drive · v2']);
  await app.see('3 pitches');
  await app.tap(/^Night Drive/);
  await app.menu('Edit track');
  await app.fill('Title', 'Late Drive');
  await app.tap('Save');
  await app.menu('Archive track');
  await app.see('Archived · 3 pitches');
  await app.tap('Back');
  await app.tap('Clear search');
  await app.seeInOrder(/ · v\d$/, ['Low Tide · v1']);

  await app.tab('Pitches');
  await app.see('Late Drive · v2');
  await app.tap('Log pitch');
  await app.seeControls('checkbox', / · v\d$/, ['Low Tide · v1']);
  await app.tap('Close');

  await app.tab('Tracks');
  await app.tick('Archived');
  await app.tap(/^Late Drive/);
  await app.menu('Unarchive track');
  await app.tap('Back');
  await app.seeInOrder(/ · v\d$/, ['Low Tide · v1', 'Late Drive · v2']);
});

test('deleting a track states its counts, takes its pitches, and can be undone', async ({
  app,
}) => {
  await app.start(fourPitches);
  await openTrack(app);
  await app.menu('Delete track');
  await app.see('This also deletes 2 versions and 3 pitches.');
  await app.tap('Delete');
  await app.see('Track deleted');
  await app.tab('Pitches');
  await app.seeControls('radio', /^All/, ['All 1']);
  await app.tab('Tracks');
  await app.tap('Undo');
  await app.tab('Pitches');
  await app.seeControls('radio', /^All/, ['All 4']);
});

test('a version is proposed, made current in one tap, edited, and deleted only while unused', async ({
  app,
}) => {
  await app.start(fourPitches);
  await openTrack(app);
  await app.tap('Add version');
  await app.seeValue('Version label', 'v3');
  await app.fill('Version label', 'x'.repeat(61));
  await app.see('Use at most 60 characters.');
  await app.fill('Version label', 'v3');
  await app.tap('Set as current', { role: 'switch' });
  await app.tap('Save');
  await app.seeControls('button', /current$/, [
    'Make v3 current',
    'v2 is current',
    'Make v1 current',
  ]);
  await app.tap('Make v3 current');
  await app.seeControls('button', /is current$/, ['v3 is current']);

  await app.tap(/^v3 ?No link/);
  await app.tap('Edit version');
  await app.fill('Version label', 'v7 master');
  await app.tap('Save');
  await app.see('Who has v7 master');
  await app.tap('Add version');
  await app.seeValue('Version label', 'v8');
  await app.tap('Close');
  await app.tap('Delete version');
  await app.seeControls('button', /current$/, ['v2 is current', 'Make v1 current']);

  await app.tap(/^v1 ?SoundCloud/);
  await app.tap('Delete version');
  await app.see('v1 cannot be deleted');
  await app.tap('Archive track');
  await app.see('Archived · 3 pitches');
});

test('a pasted link is found in its share text, named, and checked against other versions', async ({
  app,
}) => {
  await app.start(catalogue);
  await openTrack(app, 'Low Tide');
  await app.tap('Add version');
  await app.fill('Demo link', 'https://we.tl/t-one or https://we.tl/t-two');
  await app.see('There is more than one link here. Keep one.');
  await app.seeDisabled('Save');
  await app.fill('Demo link', ' (We.tl/t-AbC) ');
  await app.see('WeTransfer');
  await app.see(/^WeTransfer links expire/);

  const shared = `${V1_LINK}?si=9f&utm_source=clipboard`;
  await app.setClipboard(`Listen to Low Tide by kiro.fm on #SoundCloud\n${shared}`);
  await app.tap('Paste');
  await app.seeValue('Demo link', shared);
  await app.see('Night Drive · v1 already has this link.');
  await app.tap('Save');
  await app.see('SoundCloud, private · 0 pitches');
  await app.tap('Copy link of v2');
  await app.until(app.clipboard, shared);
  await app.tap('Open link of v2');
  await app.until(() => app.opened, [shared]);
});

test('after a link is reset, open pitches keep the old one until they are re-sent', async ({
  app,
}) => {
  await app.start(async (device) => {
    const { v1, salt } = await fourPitches(device);
    await device.logPitch(v1, salt);
  });
  const reset = V1_LINK.replace('Aa11', 'Zz99');
  await openTrack(app);
  await app.tap(/^v1 ?SoundCloud/);
  await app.tap('Edit version');
  await app.fill('Demo link', reset);
  await app.tap('Save');
  await app.see('2 open pitches have the old link of v1');
  await app.tap('Copy new link');
  await app.until(app.clipboard, reset);

  await app.tap(/^Salt Cellar.*old link$/);
  await app.see(/s-Aa11$/);
  await app.see('2 open pitches have the old link of v1');
  await app.tap('Re-sent');
  await app.see('Re-sent with the new link');
  await app.tap('Copy link of v1');
  await app.until(app.clipboard, reset);
  await app.tap('Back');
  await app.see('1 open pitch has the old link of v1');
  await app.tap('Re-sent');
  await app.notSee(/old link/);
  await app.tap(/^Fourth Wall/);
  await app.see(/s-Aa11$/);
});

test('a pitch logged before its version had a link shows the present one, to be sent', async ({
  app,
}) => {
  await app.start(async (device) => {
    const { tideV1 } = await fourPitches(device);
    await device.write(editVersion(tideV1, { demoUrl: V2_LINK }));
  });
  await app.tap(/^Salt Cellar/);
  await app.tap(/^Dropbox/, { role: 'link' });
  await app.until(() => app.opened, [V2_LINK]);
  await app.see('Send the new link to Salt Cellar.');
});

test('who has what lists each label’s versions, open ones first, and narrows to a version', async ({
  app,
}) => {
  await app.start(async (device) => {
    const ids = await fourPitches(device);
    const outcome = { status: 'rejected', respondedAt: '2027-01-06' };
    await device.logPitch(ids.v2, ids.salt, { sentDate: '2027-01-05', outcome });
  });
  await openTrack(app);
  const rows = async () =>
    (await app.names('button', / · v\d · /, {})).map((name) =>
      name.split(' · ').slice(0, 2).join(' '),
    );
  const all = ['Deep Field v2', 'Deep Field v1', 'Salt Cellar v2', 'Fourth Wall v1'];
  await app.until(rows, all);
  expect(await app.texts('Deep Field')).toHaveLength(1);
  await app.tap(/^v1 ?SoundCloud, private · 2 pitches/);
  await app.until(rows, [all[1], all[3]]);
  await app.tap('All versions');
  await app.until(rows, all);
  await app.tap(/^Fourth Wall/);
  await app.see('Demasiado rápido');
});
