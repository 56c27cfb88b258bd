/** What only a browser has: the popup, reloads, tabs, time zones and a second device. */
import { newAccount } from '../../server/testing/accounts';
import { seededAccount } from '../support/account';
import { browserApp, expect, test } from '../support/driver';
import { catalogue, onePitch, V1_LINK } from '../support/seeds';

test('a newcomer creates an account, logs a pitch and its response, and reloads', async ({
  app,
  page,
}) => {
  const complaints = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  await app.open();
  await app.signIn(newAccount());
  await app.tab('Tracks');
  await app.tap('Add track');
  await app.fill('Title', 'Night Drive');
  await app.tap('Save');
  await app.tap('Add version');
  await app.fill('Demo link', V1_LINK);
  await app.tap('Save');
  await app.tap('Log pitch');
  await app.fill('Find or add a label', 'Deep Field');
  await app.tap('Save label “Deep Field”');
  await app.tap('Save');
  await app.tap('Pending, mark response');
  await app.fill('Note', 'Send a shorter edit');
  await app.tap('Interested');
  await app.tap(/^Deep Field/);
  const story = ['Today · same day', 'Send a shorter edit', 'Sent v1 by email'];
  await app.seeInOrder(/same day|shorter|^Sent v1/, story);
  await page.reload();
  await app.seeInOrder(/same day|shorter|^Sent v1/, story);
  await app.tap('Back');
  await app.see('Nothing to follow up today');
  expect(complaints).toEqual([]);
});

test('closing the sign-in window stays on the sign-in screen with a message', async ({
  app,
  page,
}) => {
  await app.open();
  const popup = page.waitForEvent('popup');
  await app.tap('Continue');
  await (await popup).close();
  await app.see('Sign-in was cancelled.');
  await app.signIn(newAccount());
});

test('acceptance 9: a pitch logged offline reaches a second browser', async ({
  app,
  browser,
  server,
}) => {
  const account = await app.start(catalogue);
  const context = await browser.newContext();
  const second = browserApp(await context.newPage(), server.url);
  await second.open();
  await second.signIn(account);
  await second.tab('Pitches');

  await app.setOffline(true);
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Deep Field');
  await app.tap('Save');
  await app.see('Offline — changes will sync');
  await app.setOffline(false);
  const arrived = context.pages()[0].getByText('Night Drive · v2').filter({ visible: true });
  await expect(arrived).toBeVisible({ timeout: 45_000 });
  await context.close();
});

test('the browser’s Back asks before it drops a filled form', async ({ app, page }) => {
  await app.start(catalogue);
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await page.evaluate(() => history.back());
  await app.tap('Keep editing');
  await app.seeControls('checkbox', /./, ['Night Drive · v2'], { checked: true });
});

test('a typed label’s offer stays in sight once the keyboard has shrunk Quick log', async ({
  app,
  page,
}) => {
  await app.start(async (device) => {
    await catalogue(device);
    await device.addTrack('Glasshouse');
  });
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.seeControls('radio', /^v/, ['v2', 'v1']);
  await app.fill('Find or add a label', 'Paper Moon');
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(page.getByText('Save label “Paper Moon”')).toBeInViewport({ ratio: 1 });
});

test('a form or screen that closes is never drawn with the result of its own save', async ({
  app,
  page,
}) => {
  await app.start(catalogue);
  await app.tab('Labels');
  await app.tap('Add label');
  await app.fill('Label name', 'Paper Moon');
  const drawn = await page.evaluateHandle(() => {
    const texts = [];
    const watch = new MutationObserver(() => texts.push(document.body.textContent));
    watch.observe(document.body, { subtree: true, childList: true });
    return texts;
  });
  await app.tap('Save');
  await app.tap(/^Paper Moon/);
  await app.menu('Delete label');
  await app.see('Paper Moon deleted');
  await app.see('Salt Cellar');
  expect(String(await drawn.jsonValue())).not.toMatch(/already|is not here/);
});

test('Pitches is virtualised, and scrolling reaches its last page', async ({ app, page }) => {
  await app.start(async (device) => {
    const { v1, deep, salt } = await catalogue(device);
    await device.logPitch(v1, salt, { sentDate: '2026-01-01' });
    for (let n = 0; n < 150; n++) await device.logPitch(v1, deep);
  });
  await app.tab('Pitches');
  await page.mouse.move(195, 500);
  await app.until(async () => {
    await page.mouse.wheel(0, 2000);
    return app.texts('Salt Cellar');
  }, ['Salt Cellar']);
  expect((await app.texts('Deep Field')).length).toBeLessThan(60);
});

for (const [timezoneId, now, today, tomorrow, followUp] of [
  ['Pacific/Auckland', '2027-04-03T23:30+13:00', '2027-04-03', '2027-04-04', '2027-04-13'],
  ['Pacific/Auckland', '2027-04-04T00:30+13:00', '2027-04-04', '2027-04-05', '2027-04-14'],
  ['America/Los_Angeles', '2027-03-13T23:30-08:00', '2027-03-13', '2027-03-14', '2027-03-23'],
  ['America/Los_Angeles', '2027-11-07T00:30-07:00', '2027-11-07', '2027-11-08', '2027-11-17'],
]) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`dates are local at ${now} in ${timezoneId}, across a change of the clocks`, async ({
      app,
    }) => {
      const account = await app.start(catalogue, new Date(now));
      await app.tap('Log pitch');
      await app.tick('Night Drive');
      await app.tick('Deep Field');
      await app.setDate('Sent today', 'Sent date', tomorrow);
      await app.see('The sent date cannot be in the future.');
      await app.pickDate('Sent date', today);
      await app.see('Sent today');
      await app.tap('Save');
      const dates = async () =>
        (await account.serverRows('submissions')).map((row) => [row.sentDate, row.followUpDate]);
      await app.until(dates, [[today, followUp]]);
    });
  });
}

test.describe(() => {
  test.use({ locale: 'es-ES' });
  test('the words and dates follow a Spanish device', async ({ app, page, server }) => {
    const { name, password } = await seededAccount(server.url, onePitch);
    await app.open();
    const opened = page.waitForEvent('popup');
    await app.tap('Continuar');
    const popup = await opened;
    await popup.locator('[name=name]').fill(name);
    await popup.locator('[name=password]').fill(password);
    await popup.keyboard.press('Enter');
    await app.see('miércoles, 6 de enero · 1 por atender');
    await app.see('enviado hace 19 días');
  });
});
