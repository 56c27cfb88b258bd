/** What Quick log shows at once on a phone's screen, and how it opens from an address. */
import { expect, test } from '../support/driver';
import { V1_LINK } from '../support/seeds';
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

test('/log?text= starts as if the text were pasted', async ({ app, page, server }) => {
  await app.start(sentEp);
  await page.goto(`${server.url}/log?text=${encodeURIComponent(`Hear this ${V1_LINK}?si=2`)}`);
  await app.seeControls('checkbox', /./, ['Night Drive · v1'], { checked: true });
  await app.tick('Deep Field');
  await app.tap('Save');
  await app.see('Pitch logged');
});
