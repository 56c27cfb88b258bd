/** A phone's copy outlives its server's address, and a full disk. */
import { callApi } from '../../server/testing/http';
import { expect, phone, test } from '../support/driver';
import { onePitch } from '../support/seeds';

/** Leaves an answer unsent, and starts the app with the same server at another address. */
async function moveServer(app, server) {
  const account = await app.start(onePitch);
  const token = app.token();
  await app.setOffline(true);
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.see('Nothing to follow up today');
  await app.end();
  await app.setOffline(false);

  const [from, to] = [server.url, server.url.replace('localhost', '127.0.0.1')];
  phone.serverUrl = to;
  await app.open();
  await app.see('Know who has which version.');
  const signedIn = app.signIn(account);
  await app.see(new RegExp(`from ${from}\\. If ${to} is the same server`));
  return { account, token, signedIn };
}

afterEach(() => (phone.serverUrl = phone.serverUrl.replace('127.0.0.1', 'localhost')));

test('the copy follows its server to a new address, once the user confirms', async ({
  app,
  server,
}) => {
  const { account, token, signedIn } = await moveServer(app, server);
  expect(await account.serverRows('submissions')).toMatchObject([{ status: 'pending' }]);
  await app.tap('Use this copy');
  await signedIn;
  await app.until(async () => (await account.serverRows('submissions'))[0].status, 'accepted');
  expect(app.token()).not.toBe(token);
  // The new address was never asked to end the old session, so it never saw that token.
  expect((await callApi('GET', `${server.url}/sync`, token)).status).toBe(200);
});

test('without that confirm the copy stays apart, and sends nothing', async ({ app, server }) => {
  const { account, signedIn } = await moveServer(app, server);
  await app.tap('Start a new copy');
  await signedIn;
  await app.see(/1 to follow up$/);
  await app.tab('Settings');
  await app.see(/^This device still holds 2 tracks/);
  expect(await account.serverRows('submissions')).toMatchObject([{ status: 'pending' }]);
});

test('a full disk is named, and sync goes on once there is room', async ({ app }) => {
  const account = await app.start(onePitch);
  phone.failingSql = /^insert/;
  await account.elsewhere((device) => device.addLabel('Paper Moon'));
  await app.see(/^This device’s storage is full/);
  phone.failingSql = null;
  await app.notSee(/^This device’s storage is full/);
  await app.tab('Labels');
  await app.see('Paper Moon');
});
