/** What Quick log shows at once on a phone's screen. */
import { expect, test } from '../support/driver';
import { sentEp } from '../support/sentEp';

test('with an older EP ticked, four labels are in sight at 390×844', async ({ app, page }) => {
  await app.start(async (device) => {
    const { deep } = await sentEp(device);
    for (const n of [1, 2, 3, 4, 5]) {
      const version = await device.addVersion(await device.addTrack(`Sketch ${n}`), 'v1');
      await device.logPitch(version, deep);
    }
  });
  await app.tab('Pitches');
  await app.tap('Log pitch');
  await app.tick('Sent 23 Dec');
  await app.see('Got 3 of these · Pending · 23 Dec');
  for (const label of ['Salt Cellar', 'Deep Field', 'Northbound Audio', 'Fourth Wall'])
    await expect(page.getByRole('checkbox', { name: label })).toBeInViewport({ ratio: 1 });
});
