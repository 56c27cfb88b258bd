/** A wide window: the rail, a list beside its open item, and Quick log's two columns. */
import { expect, test } from '../support/driver';
import { catalogue, fourPitches, manyDue } from '../support/seeds';
import { LAPTOP, PHONE } from '../support/windows';

test.use({ viewport: LAPTOP });

const pane = (page, name) => page.getByRole('group', { name, exact: true });
const item = (page) => pane(page, 'Open item');
const row = (page, list, name) => pane(page, list).getByRole('button', { name }).first();
const markedRow = (page) => page.locator('[aria-current="true"]');
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function expectSideBySide(left, right) {
  await expect(async () => {
    const [a, b] = [await left.boundingBox(), await right.boundingBox()];
    expect(a.x + a.width).toBeLessThanOrEqual(b.x);
    expect(Math.abs(a.y - b.y)).toBeLessThan(8);
  }).toPass({ timeout: 10_000 });
}

test('a list and its open item stand side by side, and each shows the other’s changes', async ({
  app,
  page,
}) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  await app.see('Choose a pitch');
  await app.tap(/^Salt Cellar/);
  await expectSideBySide(pane(page, 'Pitches'), item(page));
  await expect(markedRow(page)).toContainText('Salt Cellar');
  await app.notSee('Choose a pitch');

  await app.tap('Mark response');
  await app.tap('Interested');
  await app.see('Interested 1');
  await app.tap('Interested, mark response');
  await app.fill('Note', 'Signing it');
  await app.tap('Accepted');
  await expect(item(page)).toContainText('Signing it');

  await app.menu('Delete pitch');
  await app.tap('Delete');
  await app.see('Choose a pitch');
  await app.see('All 3');
});

test('another row replaces the item, and a link inside it leads on and back', async ({
  app,
  server,
  page,
}) => {
  const { ids } = await app.start(fourPitches);
  await app.tab('Pitches');
  await app.tap(/^Salt Cellar/);
  await app.tap(/^Fourth Wall/);
  await expect(page).toHaveURL(`${server.url}/pitch/${ids.rejected}`);
  const openTrack = () =>
    item(page)
      .getByRole('button', { name: /Night Drive/ })
      .first()
      .click();
  await openTrack();
  await app.see('Who has what');
  await app.tap('Back');
  await app.see('History');
  await expect(markedRow(page)).toContainText('Fourth Wall');

  await openTrack();
  await app.see('Who has what');
  await app.tap(/^Salt Cellar/);
  await expect(page).toHaveURL(`${server.url}/pitch/${ids.tidePitch}`);
  await expect(markedRow(page)).toContainText('Salt Cellar');
  await page.goBack();
  await expect(page).toHaveURL(/\/pitches$/);
  await app.see('Choose a pitch');
  await page.goForward();
  await expect(item(page)).toContainText('100% mixed');
});

test('a reload opens an item beside its own list', async ({ app, page, server }) => {
  const { ids } = await app.start(fourPitches);
  for (const [path, list, name] of [
    [`/pitch/${ids.rejected}`, 'Pitches', 'Fourth Wall'],
    [`/track/${ids.tide}`, 'Tracks', 'Low Tide'],
    [`/label/${ids.salt}`, 'Labels', 'Salt Cellar'],
  ]) {
    await page.goto(server.url + path);
    await expectSideBySide(pane(page, list), item(page));
    await expect(markedRow(page)).toContainText(name);
    await expect(page).toHaveURL(server.url + path);
  }
  await app.tap('Close');
  await expect(page).toHaveURL(/\/labels$/);
  await app.see('Choose a label');
});

test('Back after a reload returns to the list that the item came from', async ({ app, page }) => {
  await app.start(fourPitches);
  await app.tab('Labels');
  await app.tap(/^Salt Cellar/);
  await app.tap(/^Fourth Wall/);
  await app.see('Use the form, never DM');
  await page.reload();
  await expect(markedRow(page)).toContainText('Fourth Wall');
  await page.goBack();
  await app.see('Choose a label');
  await page.goForward();
  await expect(markedRow(page)).toContainText('Fourth Wall');
  await page.goBack();
  await app.see('Choose a label');
});

test('Today marks the card that is open', async ({ app, page }) => {
  await app.start((device) => manyDue(device, 2));
  await app.tap(/Label 10/);
  await app.tap(/Label 11/);
  await expect(markedRow(page)).toContainText('Label 11');
  await app.tap('Close');
  await app.see('Choose a pitch');
});

test('the rail works from an item and from a form, which asks first', async ({ app, page }) => {
  await app.start(fourPitches);
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await app.tab('Labels');
  await app.see('Choose a label');
  await app.tap('Log pitch');
  await app.tick('Salt Cellar');
  const settings = page.getByRole('tab', { name: 'Settings' });
  await settings.click();
  await app.tap('Keep editing');
  await app.seeControls('checkbox', /^Salt/, [expect.any(String)], { checked: true });
  await settings.click();
  await app.tap('Discard');
  await app.see('Sync now');

  await app.tap('Import a spreadsheet');
  await app.see('Choose a file');
  await page.reload();
  await app.tab('Tracks');
  await app.see('Choose a track');
});

test('a resize keeps a search, an open item and a sheet’s note', async ({ app, page }) => {
  await app.start(fourPitches);
  await app.tab('Labels');
  await app.fill('Search labels', 'salt');
  await app.tap(/^Salt Cellar/);
  await app.tap('Pending, mark response');
  await app.fill('Note', 'Half a thought');
  await page.setViewportSize(PHONE);
  await expect(pane(page, 'Labels')).toHaveCount(0);
  await app.seeValue('Note', 'Half a thought');
  await app.tap('Interested');
  await app.seeControls('button', 'Back', ['Back']);
  await app.seeControls('tab', /./, []);
  await page.setViewportSize(LAPTOP);
  await app.seeValue('Search labels', 'salt');
  await expectSideBySide(pane(page, 'Labels'), item(page));
});

test('Quick log puts tracks beside labels, and a resize keeps all that was typed', async ({
  app,
  page,
}) => {
  const [tracks, labels] = ['Find a track, or paste a link', 'Find or add a label'];
  const playlist = 'https://soundcloud.com/kiro/sets/ep/s-Cc33';
  await app.start(catalogue);
  await app.tap('Log pitch');
  await expectSideBySide(field(page, tracks), field(page, labels));
  await app.tick('Night Drive');
  await app.tick('Low Tide');
  await app.tick('Salt Cellar');
  await app.tap('Add note');
  const typed = Object.entries({ Note: 'For the spring', [tracks]: 'nig', [labels]: 'fou' });
  for (const [name, text] of typed) await app.fill(name, text);

  await app.tap(/^One link for all/);
  await app.fill('Playlist link', playlist);
  await page.setViewportSize(PHONE);
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await app.seeValue('Playlist link', playlist);
  await app.tap('Done');
  for (const [name, text] of typed) await app.seeValue(name, text);
  await page.setViewportSize(LAPTOP);
  await expectSideBySide(field(page, tracks), field(page, labels));
  for (const [name, text] of typed) await app.seeValue(name, text);
  await app.see('Save 2 pitches');
});

test('a sheet stands in the middle of the window', async ({ app, page }) => {
  await app.start(catalogue);
  await app.tab('Labels');
  await app.tap('Add label');
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await expect(save).toBeInViewport({ ratio: 1 });
  const { x, width } = await save.boundingBox();
  expect(x + width / 2).toBeCloseTo(LAPTOP.width / 2, 0);
  await app.tap('Close');
  await app.see('Choose a label');
});

test('the keyboard goes from a row into its item, and Escape brings it back', async ({
  app,
  page,
}) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  await row(page, 'Pitches', /^Salt Cellar/).press('Enter');
  await expect(item(page)).toBeFocused();
  const fourth = row(page, 'Pitches', /^Fourth Wall/);
  await fourth.press('Enter');
  await expect(item(page)).toContainText('Demasiado rápido');
  await page.keyboard.press('Tab');
  await expect(item(page).getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await app.see('Choose a pitch');
  await expect(fourth).toBeFocused();
});

test('a new track takes the place of the open one', async ({ app, page }) => {
  await app.start(catalogue);
  await app.tab('Tracks');
  await app.tap(/^Low Tide/);
  await app.tap('Add track');
  await app.fill('Title', 'Glasshouse');
  await app.tap('Save');
  await expect(markedRow(page)).toContainText('Glasshouse');
  await app.tap('Close');
  await app.see('Choose a track');
  await expect(page).toHaveURL(/\/tracks$/);
});

test('Quick log’s label box stays in sight above a scrolled list', async ({ app, page }) => {
  const label = (name) => page.getByRole('checkbox', { name });
  await app.start((device) => manyDue(device, 30));
  await app.tap('Log pitch');
  await label('Label 39').hover();
  await page.mouse.wheel(0, 2000);
  await expect(label('Label 10')).toBeInViewport();
  await expect(field(page, 'Find or add a label')).toBeInViewport();
  await app.fill('Find or add a label', 'Label');
  await expect(page.getByRole('button', { name: /^Save label/ })).toBeInViewport();
});
