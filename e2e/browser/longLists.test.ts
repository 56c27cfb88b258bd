/** Lists read more rows as they are scrolled, which reaches the end of each. */
import { expect, test } from '../support/driver';

test('Tracks, Labels, Pitches and Quick log scroll to their last row', async ({ app, page }) => {
  await app.start(async (device) => {
    for (let n = 100; n < 190; n++) {
      const version = await device.addVersion(await device.addTrack(`Track ${n}`), 'v1');
      await device.logPitch(version, await device.addLabel(`Label ${n}`));
    }
  });
  async function scrollTo(text) {
    const last = page.getByText(text, { exact: true }).filter({ visible: true });
    await expect(last).toHaveCount(0);
    await page.mouse.move(200, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(last).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }

  await app.tab('Tracks');
  await scrollTo('Track 100 · v1');
  await app.tab('Labels');
  await scrollTo('Label 189');
  await app.tab('Pitches');
  await scrollTo('Label 100');
  await app.tap('Log pitch');
  await app.see('Add note');
  await scrollTo('Label 100');
});

test('the Tab key takes a list’s rows in order, down, up and after a search', async ({
  app,
  page,
}) => {
  const numbers = Array.from({ length: 45 }, (_, at) => 100 + at);
  await app.start(async (device) => {
    for (const n of numbers) await device.addLabel(`Label ${n}`);
  });
  async function walk(key, rows) {
    for (const n of rows) {
      const row = page.getByRole('button', { name: `Label ${n}` });
      await expect(row).toBeAttached();
      await page.keyboard.press(key);
      await expect(row).toBeFocused();
    }
  }

  await app.tab('Labels');
  await app.fill('Search labels', '');
  await walk('Tab', numbers);
  await walk('Shift+Tab', numbers.toReversed().slice(1));
  await app.fill('Search labels', '3');
  await app.notSee('Label 100');
  await app.fill('Search labels', '');
  await walk('Tab', numbers.slice(0, 15));
});
