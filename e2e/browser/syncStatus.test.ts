/** What the screens say when the network is up and the server misbehaves. */
import { seededAccount } from '../support/account';
import { fillSignInPage, test } from '../support/driver';
import { onePitch } from '../support/seeds';

const SYNC = /\/sync/;

test('a first sync shows progress, not an empty app, and holds back the export', async ({
  app,
  page,
  server,
}) => {
  const held = Promise.withResolvers();
  await page.route(SYNC, (route) => held.promise.then(() => route.continue()));
  await app.open();
  await fillSignInPage(page, await seededAccount(server.url, onePitch));
  await app.see('Getting your pitches…');
  await app.tab('Settings');
  await app.tap('Export JSON backup');
  await app.see('The first sync has not finished, so a backup would be incomplete.');
  await app.tab('Tracks');
  await app.see('Getting your pitches…');
  held.resolve();
  await app.see('Night Drive · v2');
});

test('a server that is down shows the banner, until a retry gets through', async ({
  app,
  page,
}) => {
  const account = await app.start(onePitch);
  await page.route(SYNC, (route) => route.fulfill({ status: 503 }));
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.see('Offline — changes will sync');
  await page.unroute(SYNC);
  await app.notSee('Offline — changes will sync');
  await app.until(async () => (await account.serverRows('submissions'))[0].status, 'accepted');
});

test('a refused change is listed in Settings with its reason, and can be retried', async ({
  app,
  page,
}) => {
  const account = await app.start();
  const json = { rejected: [{ index: 0, message: 'This account is full.' }] };
  await page.route(/\/sync$/, (route) => route.fulfill({ status: 422, json }));
  await app.tab('Labels');
  await app.tap('Add label');
  await app.fill('Label name', 'Paper Moon');
  await app.tap('Save');
  await app.see('The server refused a change. Settings says why.');
  await app.tab('Settings');
  await app.see('Paper Moon was not synced: This account is full.');
  await page.unroute(/\/sync$/);
  await app.tap('Retry 1 change');
  await app.notSee(/was not synced/);
  await app.until(async () => (await account.serverRows('labels')).length, 1);
});
