/** The browser's Back button and a reload, while a form is open. */
import { storedDrafts } from '../support/browserStorage';
import { expect, test } from '../support/driver';
import { catalogue, fourPitches, onePitch } from '../support/seeds';

const back = (page) => page.evaluate(() => history.back());

const openPitch = async (app) => {
  await app.tap(/^Deep Field/);
  await app.see('History');
};
const openTrack = async (app) => {
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
};

/** How each form is opened, one of its fields, what is beneath it, and its home after a reload. */
const FORMS = [
  ['Mark response', (app) => app.tap('Mark response'), 'Note', 'Overdue', 'History'],
  [
    'I followed up',
    async (app) => [
      await app.tap(/^Deep Field/),
      await app.see('History'),
      await app.tap('I followed up'),
    ],
    'Note',
    'History',
  ],
  [
    'Edit pitch',
    async (app) => [await openPitch(app), await app.menu('Edit pitch')],
    'Note',
    'History',
  ],
  [
    'Edit track',
    async (app) => [await openTrack(app), await app.menu('Edit track')],
    'Genre',
    'Who has what',
  ],
  [
    'Add version',
    async (app) => [await openTrack(app), await app.tap('Add version')],
    'Notes',
    'Who has what',
  ],
  [
    'Add label',
    async (app) => [await app.tab('Labels'), await app.tap('Add label')],
    'Label name',
    'Salt Cellar',
  ],
  [
    'Default follow-up days',
    async (app) => [await app.tab('Settings'), await app.tap(/^Default follow-up days/)],
    'Days after sending',
    'Sync now',
  ],
];

for (const [name, open, field, beneath, home = beneath] of FORMS) {
  test(`${name}: Back closes it alone, and asks first once it holds text`, async ({
    app,
    page,
  }) => {
    await app.start(onePitch);
    await open(app);
    await app.seeValue(field, '');
    await expect(page.getByText(beneath, { exact: true }).last()).toBeVisible();
    await back(page);
    await app.see(beneath);

    await page.evaluate(() => history.forward());
    await app.fill(field, '12');
    await back(page);
    await app.tap('Keep editing');
    await app.seeValue(field, '12');
    // The router puts the address back by going forward, and ignores a Back until it is there.
    await expect(page).toHaveURL(/\/sheet\//);
    await back(page);
    await app.tap('Discard');
    await app.see(beneath);
  });

  test(`${name}: a reload opens it again with its text, until that is discarded`, async ({
    app,
    page,
  }) => {
    await app.start(onePitch);
    await open(app);
    await app.fill(field, '12');
    await page.reload();
    await app.seeValue(field, '12');
    await app.tap('Close');
    await app.tap('Discard');
    await app.see(home);
    await app.until(() => storedDrafts(page), []);
  });
}

test('a saved form leaves no step behind for Back', async ({ app, page }) => {
  await app.start(catalogue);
  await app.tab('Tracks');
  await app.tap('Add track');
  await app.fill('Title', 'Glasshouse');
  await app.tap('Save');
  await app.see('Who has what');
  await back(page);
  await app.see('Night Drive · v2');
});

test('Back from a form over Quick log keeps what is ticked there', async ({ app, page }) => {
  await app.start(catalogue);
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tap('Add version');
  await app.seeValue('Version label', 'v3');
  await back(page);
  await app.seeControls('checkbox', /./, ['Night Drive · v2'], { checked: true });
});

test('Back withdraws the question of the screen that it leaves', async ({ app, page }) => {
  await app.start(onePitch);
  await openPitch(app);
  await app.menu('Delete pitch');
  await app.see('Delete this pitch?');
  await back(page);
  await app.see('sent 19 days ago');
});

test('the address of a form whose record is not here says so', async ({ app, page, server }) => {
  await app.start();
  for (const [address, kind] of [
    ['track?id=gone', 'track'],
    ['version?trackId=gone', 'track'],
    ['label?id=gone', 'label'],
    ['pitch?id=gone', 'pitch'],
    ['action?id=gone', 'pitch'],
  ]) {
    await page.goto(`${server.url}/sheet/${address}`);
    await app.see(`This ${kind} is not here`);
  }
});

test('closing a form gives the keyboard’s focus back to its button', async ({ app, page }) => {
  await app.start(onePitch);
  await app.tap('Mark response');
  await app.see('Replied today');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Mark response' })).toBeFocused();
});

test('each list keeps its own sort across a reload', async ({ app, page }) => {
  const sorts = [
    ['Pitches', 'Newest', 'Oldest'],
    ['Tracks', 'Newest', 'Most pitched'],
    ['Labels', 'Name', 'Last sent'],
  ];
  await app.start(fourPitches);
  for (const [tab, usual, chosen] of sorts) {
    await app.tab(tab);
    await app.tap(`Sort: ${usual}`);
    await app.choose(chosen);
  }
  await page.reload();
  for (const [tab, , chosen] of sorts) {
    await app.tab(tab);
    await app.seeControls('button', /^Sort/, [`Sort: ${chosen}`]);
  }
  await app.tab('Tracks');
  await app.seeInOrder(/ · v\d$/, ['Night Drive · v2', 'Low Tide · v1']);
});
