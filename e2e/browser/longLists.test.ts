/** Lists read more rows as they are scrolled, which reaches the end of each. */
import { deletePitch } from '@/db/actions/pitches';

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

test('a list that is scrolled far misses no pitch that another device adds or moves up', async ({
  app,
  page,
}) => {
  const range = (from, to) => Array.from({ length: to - from }, (_, at) => from + at);
  async function pitchTo(device, version, numbers) {
    const pitches = [];
    for (const n of numbers)
      pitches.push(await device.logPitch(version, await device.addLabel(`Label ${n}`)));
    return pitches;
  }
  const account = await app.start(async (device) => {
    const version = await device.addVersion(await device.addTrack('Rust'), 'v1');
    return { version, pitches: await pitchTo(device, version, range(100, 230)) };
  });
  const inFront = page.locator(':not([inert] *, [aria-hidden="true"] *)');
  /** The list draws only the rows near the screen, so each must be a neighbour of the last. */
  async function scrollThrough(numbers) {
    for (const n of numbers)
      await page
        .getByText(`Label ${n}`, { exact: true })
        .and(inFront)
        .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  }

  await app.tab('Pitches');
  await scrollThrough(range(100, 230).toReversed());
  await account.elsewhere((other) => pitchTo(other, account.ids.version, [230, 231]));
  await app.see('All 132');
  await scrollThrough(range(100, 232));

  await account.elsewhere(async (other) => {
    for (const pitch of account.ids.pitches.slice(-3)) await other.write(deletePitch(pitch));
  });
  await app.see('All 129');
  await app.notSee('Label 229');
  await scrollThrough(range(100, 227).toReversed());
});
