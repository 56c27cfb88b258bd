/** N logs, a slash searches and a pasted link opens Quick log, unless something else wants them. */
import { newAccount } from '../../server/testing/accounts';
import { expect, test } from '../support/driver';
import { catalogue, fourPitches, V1_LINK } from '../support/seeds';
import { LAPTOP, PHONE } from '../support/windows';

test.use({ viewport: LAPTOP });

const focusedField = (page) => page.locator('input:focus');

async function paste(app, page, text) {
  await app.setClipboard(text);
  await page.keyboard.press('ControlOrMeta+V');
}

test('N opens Quick log once, and the empty pane says so', async ({ app, page }) => {
  await app.start(catalogue);
  await expect(page.getByRole('list', { name: 'Keyboard shortcuts' })).toContainText('Log pitchN');
  await page.keyboard.press('n');
  await app.tick('Night Drive');
  await page.keyboard.press('n');
  await app.tick('Deep Field');
  await app.tap('Save');
  await app.see('Choose a pitch');
});

test('a slash goes to the search box in sight, or else to Pitches’', async ({ app, page }) => {
  await app.start(fourPitches);
  await page.keyboard.press('/');
  await expect(focusedField(page)).toHaveAccessibleName('Search pitches');
  await page.keyboard.type('tide/n');
  await app.seeValue('Search pitches', 'tide/n');

  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await app.see('Who has what');
  // As on a Spanish keyboard.
  await page.locator('body').dispatchEvent('keydown', { key: '/', shiftKey: true });
  await expect(focusedField(page)).toHaveAccessibleName('Search tracks');

  await page.setViewportSize(PHONE);
  await app.seeControls('button', 'Back', ['Back']);
  await expect(focusedField(page)).toHaveCount(0);
  await page.keyboard.press('/');
  await expect(focusedField(page)).toHaveAccessibleName('Search pitches');

  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await page.keyboard.press('/');
  await expect(focusedField(page)).toHaveAccessibleName('Find a track, or paste a link');
});

test('a link pasted outside a field opens Quick log with its version', async ({ app, page }) => {
  await app.start(catalogue);
  await paste(app, page, V1_LINK);
  await app.seeControls('checkbox', /./, ['Night Drive · v1'], { checked: true });
  await expect(page).toHaveURL(/\/log$/);
});

test('none fires signed out, with a modifier, in a field, or under a sheet or question', async ({
  app,
  page,
}) => {
  async function tryAll() {
    await page.keyboard.type('n/');
    await paste(app, page, V1_LINK);
  }
  await app.start(catalogue);
  await app.tab('Labels');
  for (const keys of ['Alt+n', 'Shift+N', 'Control+/', 'Meta+/']) await page.keyboard.press(keys);
  await paste(app, page, 'no link in this');
  await expect(focusedField(page)).toHaveCount(0);

  await app.fill('Search labels', '');
  await tryAll();
  await app.seeValue('Search labels', `n/${V1_LINK}`);
  await app.fill('Search labels', '');

  await app.tap(/^Salt Cellar/);
  await app.tap('More actions');
  await app.see('Delete label');
  await tryAll();
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL(/\/label\//);

  await app.tab('Settings');
  await app.tap('Delete account and data');
  await app.see('Delete everything');
  await tryAll();
  await app.tap('Cancel');
  await app.tap('Sign out');
  await app.see('Continue');
  await tryAll();
  await app.signIn(newAccount());
  await expect(page).toHaveURL(/\d\/$/);
});

test('Settings turns the single keys off for good, and pasting still works', async ({
  app,
  page,
}) => {
  await app.start(catalogue);
  await app.tab('Settings');
  await app.tap(/^Single-key shortcuts/, { role: 'switch' });
  await page.reload();
  await app.tab('Labels');
  await app.see('Log a copied link');
  await app.notSee('N');
  await page.keyboard.type('/n');
  await app.tap(/^Salt Cellar/);
  await app.seeValue('Search labels', '');
  await paste(app, page, V1_LINK);
  await app.see('Night Drive');
});
