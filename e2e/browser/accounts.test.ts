/** The account's ways in and out that need a browser's network, storage or popups. */
import { createSession, newAccount } from '../../server/testing/accounts';
import { callApi } from '../../server/testing/http';
import { expect, fillSignInPage, test } from '../support/driver';
import { onePitch } from '../support/seeds';

const SYNC = /\/sync/;
const SIGN_IN_SCREEN = 'Know who has which version.';

test('signing out on a stalled network shows, can be cancelled, and need not wait', async ({
  app,
  page,
}) => {
  await app.start(onePitch);
  const held = Promise.withResolvers();
  await page.route(SYNC, (route) => held.promise.then(() => route.continue()));
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.see('Signing out…');
  await app.tap('Cancel');
  const answered = page.waitForResponse(SYNC);
  held.resolve();
  await answered;
  await app.tab('Pitches');
  await app.see('Night Drive · v1');

  await page.route(SYNC, () => {});
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.tap('Sign out without waiting');
  await app.see(/^This device keeps a copy/);
});

test('a deletion whose answer is lost is not called undone, and sync finds out', async ({
  app,
  page,
}) => {
  await app.start(onePitch);
  await page.route(SYNC, (route) => route.abort());
  await page.route(/\/account$/, (route) => route.fetch().then(() => route.abort()));
  await app.tab('Settings');
  await app.tap(/^Sync now/);
  await app.tap('Delete account and data');
  await app.tap('Delete everything');
  await app.see(/^The server did not answer, so your account may or may not be deleted/);
  await page.unroute(SYNC);
  await app.see('This account was deleted, so its data was removed from this device.');
});

test('a browser keeps five copies, names that limit, and takes a sixth once one is removed', async ({
  app,
  page,
}) => {
  await app.open();
  for (let count = 0; count < 5; count += 1) {
    await app.signIn(newAccount());
    await app.tab('Settings');
    await app.setOffline(true);
    await app.tap('Sign out');
    await app.see('The server has not confirmed your data');
    await app.tap('Sign out');
    await app.see(SIGN_IN_SCREEN);
    await app.setOffline(false);
  }
  const sixth = newAccount();
  await fillSignInPage(page, sixth);
  await app.see(/^This device holds copies of 5 accounts/);
  await app.tap('Remove');
  await app.see('Remove this copy?');
  await app.tap('Remove');
  await app.notSee(/^This device holds copies/);
  await app.signIn({ ...sixth, create: false });
});

test('Settings changes the password and the recovery code, and stays signed in', async ({
  app,
  page,
  server,
}) => {
  const account = await app.start(onePitch);
  async function openPage(row, password) {
    const opened = page.waitForEvent('popup');
    await app.tap(row);
    const popup = await opened;
    await expect(popup.getByLabel('Email or username')).toHaveValue(account.name);
    await popup.getByLabel(/^(Current password|Password)$/).fill(password);
    return popup;
  }
  await app.tab('Settings');
  await app.see(account.name);

  const password = 'a whole new groove';
  const change = await openPage('Change password', account.password);
  await change.getByLabel('New password').fill(password);
  await change.getByRole('button', { name: 'Change password' }).click();
  await app.see('Password changed. Your other devices are signed out.');
  expect((await callApi('GET', `${server.url}/sync`, account.token)).status).toBe(401);
  const { token } = await createSession(server.url, { ...account, password });

  const renew = await openPage('New recovery code', password);
  await renew.getByRole('button', { name: 'Get new code' }).click();
  const code = await renew.locator('#recovery-code').textContent();
  await renew.reload();
  await expect(renew.locator('#recovery-code')).toHaveText(code);
  await renew.getByRole('button', { name: 'Continue' }).click();
  await app.see('Your earlier recovery code no longer works.');
  await app.notSee(/^Your session has ended/);
  for (const each of [token, await app.token()])
    expect((await callApi('GET', `${server.url}/sync`, each)).status).toBe(200);
});

test('the app asks the browser to keep its storage', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await app.start();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('a used-up storage quota is named, and sync goes on once there is room', async ({
  app,
  page,
  server,
}) => {
  const account = await app.start(onePitch);
  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quota) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, ...quota });
  await setQuota({ quotaSize: 1 });
  await account.elsewhere(async (device) => {
    for (let count = 0; count < 1500; count += 1)
      await device.addLabel(`Label ${count}`, { contactNote: 'x'.repeat(2000) });
  });
  await app.see(/^This device’s storage is full/);
  await setQuota({});
  await app.notSee(/^This device’s storage is full/);
  await app.tab('Labels');
  await app.fill('Search labels', 'Label 1499');
  await app.see('Label 1499');
});
