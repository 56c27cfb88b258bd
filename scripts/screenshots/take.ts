/** Draws the README's pictures from the running app, on invented data. */
import { editTrack } from '@/db/actions/tracks';

import { test } from '../../e2e/support/driver';
import { fourPitches, respond } from '../../e2e/support/seeds';

test('screenshots', async ({ app, page }) => {
  async function take(name, words) {
    await app.see(words);
    await page.screenshot({ path: `docs/screens/${name}.png` });
  }

  await app.start(async (device) => {
    const { night, v1, pitch, fourth } = await fourPitches(device);
    await device.write(editTrack(night, { genre: 'Melodic house', bpm: 122, musicalKey: 'Am' }));
    await respond(
      device,
      pitch,
      'interested',
      '2027-01-03',
      'Love the second drop. Can you send a shorter edit?',
    );
    await device.logPitch(v1, await device.addLabel('Northbound Audio'), {
      sentDate: '2026-12-18',
    });
    const glass = await device.addVersion(await device.addTrack('Glasshouse'), 'v3 master');
    await device.logPitch(glass, fourth, { sentDate: '2026-12-22' });
    await device.addVersion(await device.addTrack('Ember Dub'), 'v2 club');
  });
  await take('today', 'Due today');
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await take('track', 'Who has what');
  await app.tap(/^Deep Field · v1/);
  await take('pitch', 'History');
  await app.tap('Back');
  await app.tap('Log pitch');
  await app.tick('Salt Cellar');
  await app.tick('Fourth Wall');
  await take('log', 'Save 2 pitches');
});
