import { editLabel } from '@/db/actions/labels';
import { closePitch } from '@/db/actions/pitches';
import { editTrack, editVersion } from '@/db/actions/tracks';

import { test } from '../support/driver';
import { fourPitches, respond } from '../support/seeds';

const LABELS = /^(Deep Field|Fourth Wall|Salt Cellar)$/;

test('each tab finds loosely typed names, and shows the note that matched', async ({ app }) => {
  await app.start(async (device) => {
    const { pitch, tide, v1 } = await fourPitches(device);
    await respond(device, pitch, 'interested', '2026-12-20', 'We all love the second drop');
    await respond(device, pitch, 'accepted', '2026-12-28', 'It’s a yes');
    await device.write(editTrack(tide, { genre: 'Dub techno' }));
    await device.write(editVersion(v1, { notes: 'Kick too loud' }));
  });
  await app.tab('Pitches');
  await app.see('“It’s a yes”');
  await app.fill('Search pitches', 'saltcellar - low tide');
  await app.seeInOrder(LABELS, ['Salt Cellar']);
  await app.fill('Search pitches', 'drop');
  await app.seeInOrder(LABELS, ['Deep Field']);
  await app.see('drop');
  await app.see('“…second drop”');

  await app.tab('Tracks');
  await app.see('Accepted · 3 pitches');
  await app.fill('Search tracks', 'dubtechno');
  await app.seeInOrder(/ · v\d$/, ['Low Tide · v1']);
  await app.fill('Search tracks', 'kick');
  await app.see('Kick');

  await app.tab('Labels');
  await app.fill('Search labels', 'never dm');
  await app.seeInOrder(LABELS, ['Fourth Wall']);
  await app.see('never');
});

test('Pitches is filtered by an archived track, and its chips follow a rename', async ({ app }) => {
  const { ids, elsewhere } = await app.start(async (device) => {
    const ids = await fourPitches(device);
    await device.write(editTrack(ids.tide, { archived: true }));
    return ids;
  });
  await app.tab('Pitches');
  await app.tap('Track');
  await app.see('v1 · Archived');
  await app.tap(/^Low Tide/);
  await app.seeInOrder(LABELS, ['Salt Cellar']);
  await app.tap('Label');
  await app.see('Fourth Wall');
  await app.tap(/^Salt Cellar/);
  await elsewhere(async (device) => {
    await device.write(editTrack(ids.tide, { title: 'High Tide' }));
    await device.write(editLabel(ids.salt, { name: 'Salt Mine' }));
  });
  await app.reconnect();
  await app.seeControls('button', /^Remove filter/, [
    'Remove filter: High Tide',
    'Remove filter: Salt Mine',
  ]);
});

test('a withdrawn pitch is under Withdrawn alone', async ({ app }) => {
  await app.start(async (device) => {
    const { tidePitch } = await fourPitches(device);
    await device.write(closePitch(tidePitch, 'withdrawn'));
  });
  await app.tab('Pitches');
  await app.choose('Withdrawn 1');
  await app.seeInOrder(LABELS, ['Salt Cellar']);
  await app.choose('No Response 0');
  await app.see('Nothing matches');
});

test('the Archived chip comes back unticked', async ({ app }) => {
  const { ids, elsewhere } = await app.start(fourPitches);
  async function archive(id, archived) {
    await elsewhere((device) => device.write(editTrack(id, { archived })));
    await app.reconnect();
  }
  await app.tab('Tracks');
  await archive(ids.tide, true);
  await app.tick('Archived');
  await app.seeInOrder(/ · v\d$/, ['Low Tide · v1']);
  await archive(ids.tide, false);
  await app.seeControls('checkbox', 'Archived', []);
  await archive(ids.night, true);
  await app.seeControls('checkbox', 'Archived', ['Archived'], { checked: false });
  await app.seeInOrder(/ · v\d$/, ['Low Tide · v1']);
});
