/** Names in Quick log: typed but not ticked, archived, long, or already in use. */
import { editTrack } from '@/db/actions/tracks';

import { test } from '../support/driver';
import { catalogue } from '../support/seeds';

async function openLog(app, seed) {
  await app.start(seed);
  await app.tab('Pitches');
  await app.tap('Log pitch');
}

test('a label that was typed but not ticked is asked about, and saved on its own terms', async ({
  app,
}) => {
  await openLog(app, catalogue);
  await app.tick('Low Tide');
  await app.tick('Deep Field');
  await app.fill('Find or add a label', 'Paper Moon');
  await app.tap('Save');
  await app.see('Also log it for “Paper Moon”?');
  await app.tap('Keep editing');
  await app.tap('Save and add another');
  await app.tap('Add and save');
  await app.see('2 pitches logged');
  await app.seeValue('Find or add a label', '');

  await app.tick('Salt Cellar');
  await app.fill('Find or add a label', 'fourth wall');
  await app.seeControls('checkbox', /Not sent$/, ['Fourth Wall · Not sent']);
  await app.tap('Save');
  await app.tap('Add and save');
  await app.see('Paper Moon');
  await app.seeControls('radio', /^All/, ['All 4']);
  await app.seeControls('button', /Web form/, ['Fourth Wall · Low Tide · v1 · Today · Web form']);
});

test('an archived track is found and marked, and its title warns in the form', async ({ app }) => {
  await openLog(app, async (device) =>
    device.write(editTrack((await catalogue(device)).tide, { archived: true })),
  );
  await app.seeControls('checkbox', /Drive|Tide/, ['Night Drive · v2']);
  await app.fill('Find a track, or paste a link', 'low tide');
  await app.tick('Low Tide · Archived');
  await app.tap('Clear search');
  await app.seeControls('checkbox', /./, ['Low Tide · v1 · Archived'], { checked: true });
  await app.tap('Add track');
  await app.fill('Title', 'LOW TIDE');
  await app.see('An archived track already has this title.');
});

test('long names that differ at the end are told apart in tiles, chips and rows', async ({
  app,
}) => {
  await openLog(app, async (device) => {
    await device.addLabel('Deep Field');
    for (const mix of ['Dub', 'Club']) {
      const track = await device.addTrack(`Low Tide in the Harbour at Night (Extended ${mix} Mix)`);
      for (const end of ['A', 'B'])
        await device.addVersion(track, `master with the louder kick, take ${end}`);
    }
  });
  await app.see('Low Tide…(Extended Dub Mix)');
  await app.see('Low Tide…Extended Club Mix)');
  await app.tick('Low Tide.*Dub');
  await app.see('master w…er kick, take A');
  await app.see('master w…er kick, take B');
  await app.tick('Deep Field');
  await app.tap('Save');
  await app.see(/Dub Mix\) · .*take B$/);
});

test('a version’s name that is in use warns, and can still be saved', async ({ app }) => {
  await openLog(app, catalogue);
  await app.tick('Night Drive');
  await app.tap('Add version');
  await app.notSee(/already has/);
  await app.fill('Version label', ' V1');
  await app.see('This track already has a version “v1”.');
  await app.tap('Save');
  await app.seeControls('radio', /^v/i, ['V1'], { checked: true });
});
