/** Every screen passes axe, and the main job needs no pointer. */
import { AxeBuilder } from '@axe-core/playwright';

import { newAccount } from '../../server/testing/accounts';
import { expect, test } from '../support/driver';
import { catalogue, fourPitches } from '../support/seeds';

const violationsOn = async (page, where) =>
  (await new AxeBuilder({ page }).analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${where}: ${id}: ${html.slice(0, 200)}`),
  );

test('axe finds no violation on the sign-in pages, or in an empty account', async ({
  app,
  page,
}) => {
  await app.open();
  const opened = page.waitForEvent('popup');
  await app.tap('Continue');
  const popup = await opened;
  const violations = [];
  async function check(words) {
    await popup.getByText(words).first().waitFor();
    violations.push(...(await violationsOn(popup, words)));
  }
  const { name, password } = newAccount();
  async function submit(button) {
    await popup.getByLabel('Email or username').fill(name);
    await popup.getByLabel('Password', { exact: true }).fill(password);
    await popup.getByRole('button', { name: button, exact: true }).click();
  }

  await check('New here?');
  await popup.getByRole('link', { name: 'Forgot password' }).click();
  await check('Set new password');
  await popup.getByRole('link', { name: 'Back to sign in' }).click();
  await submit('Sign in');
  await popup.getByRole('alert').waitFor();
  await check('Create account');
  await submit('Create account');
  await check('Save your recovery code');
  await popup.getByRole('button', { name: 'Continue' }).click();
  for (const [tab, words] of [
    ['Today', 'Nothing to follow up today'],
    ['Pitches', 'No pitches yet'],
    ['Tracks', 'No tracks yet'],
    ['Labels', 'No labels yet'],
  ]) {
    await app.tab(tab);
    await app.see(words);
    violations.push(...(await violationsOn(page, words)));
  }
  expect(violations).toEqual([]);
});

test('axe finds no violation on any screen or sheet', async ({ app, page }) => {
  const violations = [];
  async function check(words) {
    await app.see(words);
    violations.push(...(await violationsOn(page, words)));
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
  await checkSheet('Add note', 'Save');
  await checkSheet(/^Correct: Rejected/, 'Correct this step');
  await checkSheet('Reopen', 'Save');
  await app.tap('More actions');
  await checkSheet('Edit pitch', 'Dates');
  await app.tap('Back');
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Fourth Wall');
  await check('Follow up 13 Jan');
  await checkSheet('Sent today', 'Yesterday');
  await app.tick('Low Tide');
  await app.tick('Deep Field');
  await check('Replace 2 earlier pitches');
  await checkSheet('Version of Night Drive', 'Add version');
  await checkSheet(/^One link for all/, 'Playlist link');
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
  await app.tap('Import a spreadsheet');
  await check('Choose a file');
  await app.pickFile(
    'Choose a file',
    'old.csv',
    'Track,Label,Sent\nRust,Kiln,2026-01-05\nFern,,3/4/26',
  );
  await check('Questions');
  await checkSheet('Type it', 'Done');
  await app.tap('Import 1 pitch');
  await check('1 pitch imported');
  await app.tap('Close');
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
