/** Signing in on a phone: the system's browser, the deep link and the keychain. */
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openSignInPage } from '@/lib/signInPage';

import { completeSignInPage, newAccount } from '../../server/testing/accounts';
import { callApi } from '../../server/testing/http';
import { expect, phone, test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';

/** Opens the sign-in page and leaves it unanswered. Answers its address. */
async function leaveSignInPage(app) {
  let page;
  phone.browser = async (url) => ((page = url), { type: 'cancel' });
  await app.open();
  await app.tap('Continue');
  await app.see('Sign-in was cancelled.');
  return page;
}

test('a cancelled, foreign or failed sign-in stays on the screen with a message', async ({
  app,
}) => {
  await leaveSignInPage(app);

  phone.browser = async () => ({ type: 'success', url: 'pitchtracker://signed-in?code=a&state=b' });
  await app.tap('Continue');
  await app.see('This sign-in has expired. Try again.');

  phone.browser = async (link) => {
    const url = await completeSignInPage(link, newAccount());
    await app.stopServer();
    return { type: 'success', url };
  };
  await app.tap('Continue');
  await app.see(/^Could not reach the server/);
  await app.setOffline(false);
  expect(phone.secrets.has('session')).toBe(false);
});

test('iOS is asked for a private session, which needs no consent', async ({ app }) => {
  let options;
  phone.browser = async (_url, given) => ((options = given), { type: 'cancel' });
  await app.open();
  await app.tap('Continue');
  await app.see('Sign-in was cancelled.');
  expect(options.preferEphemeralSession).toBe(true);
  // In a build of our own, Android's proxy activity returns to the app.
  expect(options.useProxyActivity).toBeUndefined();
});

test('the sign-in screen leads to its server’s privacy page', async ({ app, server }) => {
  await app.open();
  await app.tap('Privacy');
  await app.until(() => app.opened, [`${server.url}/privacy`]);
});

test('another account page opens with the name filled in, and with a new challenge', async ({
  app,
}) => {
  const signIn = new URL(await leaveSignInPage(app));
  let page;
  phone.browser = async (url) => ((page = new URL(url)), { type: 'cancel' });
  const options = { path: '/auth/change-password', loginHint: 'mia+demos@example.org' };
  expect(await openSignInPage(options)).toBeNull();
  expect(signIn.searchParams.has('login_hint')).toBe(false);
  expect(page.pathname).toBe(options.path);
  expect(page.searchParams.get('login_hint')).toBe(options.loginHint);
  expect(page.searchParams.get('code_challenge')).toMatch(/^[\w-]{43}$/);
  expect(page.search).not.toContain(signIn.searchParams.get('code_challenge'));
});

test('the deep link finishes a sign-in after the browser was reported closed', async ({ app }) => {
  const link = await completeSignInPage(await leaveSignInPage(app), newAccount());
  await act(() => phone.receiveLink(link));
  await app.see('Nothing to follow up today');
});

test('the deep link finishes a sign-in that the app did not live to see', async ({ app }) => {
  const page = await leaveSignInPage(app);
  await app.end();
  // The app is restarted as from its icon, and gets the link before any script has run.
  phone.receiveLink(await completeSignInPage(page, newAccount()));
  await app.open();
  await app.see('Nothing to follow up today');
});

test('a used link that starts the app again leaves no message behind', async ({ app }) => {
  await app.start(onePitch);
  await app.end();
  phone.launchLink = 'pitchtracker://signed-in?code=used&state=old';
  phone.latestLink = phone.launchLink;
  await app.open();
  await app.see(/1 to follow up$/);
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.see('Know who has which version.');
  expect(app.texts(/expired/)).toEqual([]);
});

test('signing in again keeps the form that is open', async ({ app, server }) => {
  const account = await app.start(catalogue);
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Deep Field');
  await callApi('DELETE', `${server.url}/auth/session`, app.token());
  await act(() => phone.onConnection({ isConnected: true }));
  phone.browser = async (url) => ({ type: 'success', url: await completeSignInPage(url, account) });
  await app.tap('Sign in');
  await app.notSee(/^Your session has ended/);
  // Only Android sends the result through the router.
  expect(phone.latestLink !== null).toBe(Platform.OS === 'android');
  await app.tap('Save');
  await app.until(async () => (await account.serverRows('submissions')).length, 1);
});

test('a locked keychain stops the start, and loses no session', async ({ app }) => {
  await app.start(onePitch);
  await app.end();
  phone.locked = true;
  await app.open();
  await app.see('Something went wrong');
  phone.locked = false;
  await app.tap('Try again');
  await app.see(/1 to follow up$/);
});

test('a session that outlives an uninstall, as on iOS, gets its data again', async ({ app }) => {
  await app.start(onePitch);
  expect(phone.secrets.get('session').length).toBeLessThan(2048);
  await app.end();
  for (const name of readdirSync(phone.folder)) rmSync(join(phone.folder, name));
  await app.open();
  await app.see(/1 to follow up$/);
});

test('a phone restored without its secrets asks to sign in, and sends what was unsent', async ({
  app,
}) => {
  const account = await app.start(onePitch);
  await app.setOffline(true);
  await app.tap('Mark response');
  await app.tap('Rejected');
  await app.see('Nothing to follow up today');
  await app.end();
  await app.setOffline(false);
  phone.secrets.clear();
  await app.open();
  await app.signIn(account);
  await app.until(async () => (await account.serverRows('submissions'))[0].status, 'rejected');
});
