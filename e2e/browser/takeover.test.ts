/** One tab has the app at a time, and what was entered outlives a takeover or a reload. */
import { editPitch } from '@/db/actions/pitches';

import { newAccount } from '../../server/testing/accounts';
import { storedDrafts, untilCached } from '../support/browserStorage';
import { browserApp, expect, test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';
import { whileBusy } from '../support/slowDatabase';

const ELSEWHERE = 'The app is open in another tab';

async function openTab(context, server, path = '/') {
  const page = await context.newPage();
  await page.goto(server.url + path);
  return { ...browserApp(page, server.url), page };
}

test('a second tab takes over, and the first takes the app back with its form', async ({
  app,
  context,
  server,
}) => {
  const account = await app.start(catalogue);
  await app.tap('Log pitch');
  await app.tick('Low Tide');
  await app.fill('Find or add a label', 'Afterglow');
  await app.tap(/^Save label/);
  await app.tap('Add note');
  await app.fill('Note', 'Sent the dub');
  await app.fill('Find or add a label', 'Fourth');
  await app.fill('Find a track, or paste a link', 'Low');

  const second = await openTab(context, server, '/labels');
  await second.see('Salt Cellar');
  await app.see(ELSEWHERE);
  await app.tap('Use it here');
  await second.see(ELSEWHERE);
  await app.see('What you had entered is back.');
  await app.seeValue('Note', 'Sent the dub');
  await app.seeValue('Find a track, or paste a link', 'Low');
  await app.seeValue('Find or add a label', 'Fourth');
  await app.fill('Find or add a label', '');
  await app.tap('Save');
  await app.until(
    async () => (await account.serverRows('submissions')).map(({ note }) => note),
    ['Sent the dub'],
  );
  expect(await storedDrafts(second.page)).toEqual([]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  // Chromium neither hides nor freezes a page that Playwright drives, so the page is only told so.
  const tell = (page, event) =>
    page.evaluate((type) => {
      Object.defineProperty(document, 'hidden', { value: true });
      document.dispatchEvent(new Event(type));
    }, event);
  const untilNoted = (page) => page.waitForFunction(() => 'hidden-holder' in localStorage);

  test('a save under way is finished first, however long it takes, and is not offered again', async ({
    app,
    page,
    context,
    server,
  }) => {
    await app.start(catalogue);
    await untilCached(page);
    await app.tab('Labels');
    await app.tap('Add label');
    await app.fill('Label name', 'Afterglow');
    let second;
    await whileBusy(page, async () => {
      await app.tap('Save');
      await tell(page, 'visibilitychange');
      await untilNoted(page);
      second = await openTab(context, server, '/labels');
      await second.see('Taking over from your other tab…');
      await expect(page.locator('body[inert]')).toBeAttached();
      await second.page.clock.runFor('00:11');
    });
    await second.see('Afterglow');
    await second.tap('Add label');
    await second.seeValue('Label name', '');
  });

  for (const event of ['freeze', 'visibilitychange'])
    test(`a tab that hears nothing after ${event} is made to give way, and keeps its form`, async ({
      app,
      page,
      context,
      server,
    }) => {
      await page.addInitScript(() =>
        addEventListener('storage', (change) => change.stopImmediatePropagation()),
      );
      await app.start(onePitch);
      await untilCached(page);
      await app.tap('Mark response');
      await app.fill('Note', 'They want stems');
      await tell(page, event);
      await untilNoted(page);

      const second = await openTab(context, server);
      await second.see('Overdue');
      await app.see(ELSEWHERE);
      await second.page.close();
      await app.tap('Use it here');
      await app.seeValue('Note', 'They want stems');
    });
});

test('a tab that opens in the background waits until it is looked at', async ({
  app,
  context,
  server,
}) => {
  await app.start(onePitch);
  const tab = await context.newPage();
  await tab.addInitScript(() => {
    Object.defineProperty(document, 'hidden', { value: true, configurable: true });
  });
  await tab.goto(server.url, { waitUntil: 'networkidle' });
  await app.tab('Labels');
  await app.see('Salt Cellar');
  await tab.evaluate(() => {
    delete document.hidden;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await browserApp(tab, server.url).see('Overdue');
  await app.see(ELSEWHERE);
});

test('an edit that comes back changes only what was changed in it', async ({ app, page }) => {
  const account = await app.start(onePitch);
  await app.tap(/^Deep Field/);
  await app.see('History');
  await app.menu('Edit pitch');
  await app.tap('Label: Deep Field');
  await app.tap(/^Salt Cellar/);
  await app.seeControls('button', /^Label: /, ['Label: Salt Cellar']);
  await account.elsewhere((other) => other.write(editPitch(account.ids.pitch, { note: 'Theirs' })));
  await app.until(() => app.isBehind('Theirs'), true);

  await page.reload();
  await app.seeControls('button', /^Label: /, ['Label: Salt Cellar']);
  await app.seeValue('Note', 'Theirs');
  await app.tap('Save');
  await app.until(
    async () => (await account.serverRows('submissions')).map((row) => [row.labelId, row.note]),
    [[account.ids.salt, 'Theirs']],
  );
});

test('an import comes back with its answers, until it is saved', async ({ app, page, server }) => {
  await app.start();
  await page.goto(`${server.url}/import`);
  await app.pickFile('Choose a file', 'old.csv', 'Track,Label,Date\nRust,Kiln,3/4/2026');
  await app.choose(/^Day first/);
  await app.see('Import 1 pitch');
  await page.reload();
  await app.tap('Import 1 pitch');
  await app.see('1 pitch imported');
  await page.reload();
  await app.see('Bring your old sheet in');
});

test('drafts go at sign-out, and another account never sees one', async ({ app, page, server }) => {
  await app.start();
  await page.goto(`${server.url}/sheet/label`);
  await app.fill('Label name', 'Secret');
  await page.goto(`${server.url}/settings`);
  expect(await storedDrafts(page)).toHaveLength(1);
  // The session is lost with no sign-out to clear the draft.
  await page.evaluate(() => localStorage.removeItem('session'));
  await page.goto(server.url);
  await app.signIn(newAccount());
  await page.goto(`${server.url}/sheet/label`);
  await app.seeValue('Label name', '');

  await page.goto(`${server.url}/settings`);
  await app.tap('Sign out');
  await app.see('Continue');
  expect(await storedDrafts(page)).toEqual([]);
});

test('a draft is kept for a week', async ({ app, page, server }) => {
  await app.start();
  await page.goto(`${server.url}/sheet/label`);
  await app.fill('Label name', 'Afterglow');
  for (const [day, drafts] of [
    [12, 1],
    [14, 0],
  ]) {
    await app.setTime(new Date(2027, 0, day, 12));
    await page.goto(server.url);
    await app.see('Nothing to follow up today');
    expect(await storedDrafts(page)).toHaveLength(drafts);
  }
});
