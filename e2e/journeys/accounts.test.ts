/** What becomes of a device's copy when its account or its session goes. */
import { readBackup } from '@/domain/backup';

import { newAccount } from '../../server/testing/accounts';
import { callApi } from '../../server/testing/http';
import { seededAccount } from '../support/account';
import { expect, test } from '../support/driver';
import { onePitch } from '../support/seeds';

const SIGN_IN_SCREEN = 'Know who has which version.';

/** To the app, a server that was lost looks like this: its token is unknown, and a new account follows. */
async function strandCopy(app, server) {
  const first = await app.start(onePitch);
  await app.tab('Settings');
  await app.see(first.name);
  await app.see(server.url);
  await app.tab('Today');
  await callApi('DELETE', `${server.url}/auth/session`, await app.token());
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.see(/^Your session has ended/);
  const second = await seededAccount(server.url);
  await app.signIn(second, 'Sign in');
  await app.see(
    `This device still holds 2 tracks, 3 labels and 1 pitch of ${first.name} at ${server.url}.`,
  );
  return second;
}

test('a copy left open moves into a new account, only when asked', async ({ app, server }) => {
  const second = await strandCopy(app, server);
  expect(await second.serverRows('tracks')).toEqual([]);
  const backup = readBackup(await app.exported('Export'));
  expect(backup.submissions).toMatchObject([{ status: 'accepted' }]);

  await app.tap('Move to this account');
  await app.notSee(/^This device still holds/);
  await app.tab('Pitches');
  await app.see('Night Drive · v1');
  await app.until(async () => (await second.serverRows('submissions'))[0]?.status, 'accepted');
});

test('a copy that is kept waits in Settings, where it can be removed', async ({ app, server }) => {
  await strandCopy(app, server);
  await app.tap('Keep');
  await app.notSee(/^This device still holds/);
  await app.tab('Settings');
  await app.seeControls('button', /^Move/, ['Move to this account']);
  await app.tap('Remove');
  await app.see('Remove this copy?');
  await app.tap('Remove');
  await app.notSee('Kept on this device');
});

test('a copy that was signed out of can only be removed by anyone else', async ({
  app,
  server,
}) => {
  const { name } = await app.start(onePitch);
  await app.tab('Settings');
  await app.see(name);
  await app.setOffline(true);
  await app.tap('Sign out');
  await app.see('The server has not confirmed your data');
  await app.tap('Sign out');
  const kept = `This device keeps a copy for ${name} at ${server.url}.`;
  await app.see(kept);
  await app.setOffline(false);

  await app.signIn(newAccount());
  await app.tab('Settings');
  await app.see(kept);
  await app.seeControls('button', /^(Move.*|Export|Keep|Remove)$/, ['Remove']);
  await app.tap('Remove');
  await app.see('Remove this copy?');
  await app.tap('Remove');
  await app.notSee(kept);
  await app.tap('Sign out');
  await app.see(SIGN_IN_SCREEN);
  await app.notSee('Kept on this device');
});

test('an account that is deleted elsewhere leaves this device by itself', async ({
  app,
  server,
}) => {
  const account = await app.start(onePitch);
  await callApi('DELETE', `${server.url}/account`, account.token);
  await app.see('This account was deleted, so its data was removed from this device.');
  await app.notSee('Kept on this device');
});
