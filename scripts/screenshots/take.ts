/** Draws the manual's pictures from the running app, on invented data. */
import { OLD_SHEET, producersYear } from './year';
import { test } from '../../e2e/support/driver';

test('screenshots', async ({ app, page }) => {
  async function take(name, words) {
    await app.see(words);
    await page.mouse.move(0, 0);
    await page.screenshot({
      path: `docs/screens/${name}.webp`,
      quality: 88,
      animations: 'disabled',
    });
  }

  await app.start(producersYear);
  await take('today', 'Coming up');
  await app.tap(/^Mark response/);
  await app.tick('Glasshouse');
  await app.fill('Note', 'Only Glasshouse is for us. Send the WAV.');
  await take('response', 'Save note only');
  await app.fill('Note', '');
  await app.tap('Close');

  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await take('track', 'Who is next');
  await app.tap(/^Deep Field/);
  await take('pitch', 'History');
  await app.tap('Back');
  await app.tap('Back');

  await app.tab('Labels');
  await app.tap(/^Paper Moon/);
  await take('label', /^Wait \d+ days$/);
  await app.tap('Back');

  await app.tab('Pitches');
  await page.setViewportSize({ width: 1280, height: 760 });
  await app.tap(/^Deep Field.*v2/);
  await take('laptop', 'History');
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 390, height: 844 });

  await app.tab('Settings');
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', 'demos 2025.csv', OLD_SHEET);
  await take('import', 'Questions');

  await page.goto(new URL('/log', page.url()).href);
  await app.tick('Sent 23 Dec');
  await app.tick('Fourth Wall');
  await take('log', 'Save 3 pitches');
});
