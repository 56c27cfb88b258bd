/** Every screen passes axe, and the main job needs no pointer. */
import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/driver';
import { catalogue, fourPitches } from '../support/seeds';

test('axe finds no violation on any screen or sheet', async ({ app, page }) => {
  const violations = [];
  async function check(words) {
    await app.see(words);
    // That rule takes the initials drawn on artwork for a control's label.
    const result = await new AxeBuilder({ page })
      .disableRules('label-content-name-mismatch')
      .analyze();
    for (const { id, nodes } of result.violations)
      violations.push(`${words}: ${id}: ${nodes[0].html.slice(0, 200)}`);
  }
  async function checkSheet(button, words) {
    await app.tap(button);
    await check(words);
    await page.keyboard.press('Escape');
  }

  await app.start(fourPitches);
  await check('Due today');
  await checkSheet('Mark response', 'Replied today');
  await checkSheet('Postpone', 'Choose a date');
  await app.tab('Pitches');
  await check('All 4');
  await checkSheet('Label', 'Fourth Wall');
  await app.tap(/^Fourth Wall/);
  await check('History');
  await app.tap('More actions');
  await checkSheet('Edit pitch', 'Dates');
  await app.tap('Back');
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Fourth Wall');
  await check('Follow up 13 Jan');
  await checkSheet('Sent today', 'Yesterday');
  await app.tap('Close');
  await check('Keep editing');
  await app.tap('Discard');
  await app.tab('Tracks');
  await check('Night Drive · v2');
  await checkSheet('Add track', 'Genre');
  await app.tap(/^Night Drive/);
  await check('Who has what');
  await checkSheet('Add version', 'Set as current');
  await app.tap('Back');
  await app.tab('Labels');
  await checkSheet('Add label', 'Contact note');
  await check('Web form · 1 pitch');
  await app.tap(/^Fourth Wall/);
  await check('Use the form, never DM');
  await app.tap('Back');
  await app.tab('Settings');
  await check('Sync now');
  await app.tap('Sign out');
  await check('Continue');
  expect(violations).toEqual([]);
});

test('a pitch is logged and answered from the keyboard', async ({ app, page }) => {
  async function reach(name, key = 'Enter') {
    const focused = () =>
      page.evaluate(() => {
        const { ariaLabel, textContent, tagName } = document.activeElement;
        return tagName === 'BODY' ? '' : (ariaLabel ?? textContent);
      });
    await app.until(async () => {
      await page.keyboard.press('Tab');
      return [name, name.test(await focused())];
    }, [name, true]);
    await page.keyboard.press(key);
  }
  await app.start(catalogue);
  await reach(/^Pitches$/);
  await reach(/^Log pitch$/);
  await reach(/^Night Drive/, 'Space');
  await reach(/^Deep Field/, 'Space');
  await reach(/^Save$/);
  await reach(/^Pending, mark response$/);
  await reach(/Accepted$/);
  await app.seeControls('button', /mark response/, ['Accepted, mark response']);
});
