import { editPitch } from '@/db/actions/pitches';

import { newAccount } from '../../server/testing/accounts';
import { callApi } from '../../server/testing/http';
import { seededAccount } from '../support/account';
import { expect, test } from '../support/driver';
import { catalogue, fourPitches, onePitch } from '../support/seeds';

const SIGN_IN_SCREEN = 'Know who has which version.';

test('Today has the overdue first, and moves on at midnight with the app open', async ({ app }) => {
  await app.start(async (device) => {
    const { v2, fourth } = await fourPitches(device);
    await device.logPitch(v2, fourth, { sentDate: '2026-12-31' });
  });
  const order = /^(Overdue|Due today|Coming up|Deep Field|Salt Cellar|Fourth Wall)$/;
  await app.see(/6 January · 2 to follow up$/);
  await app.seeInOrder(order, [
    'Overdue',
    'Deep Field',
    'Overdue',
    'Due today',
    'Salt Cellar',
    'Coming up',
    'Fourth Wall',
    'Deep Field',
  ]);
  await app.setTime(new Date(2027, 0, 7, 0, 0, 1));
  await app.see(/7 January · 3 to follow up$/);
  await app.seeInOrder(order, [
    'Overdue',
    'Deep Field',
    'Overdue',
    'Salt Cellar',
    'Overdue',
    'Due today',
    'Fourth Wall',
    'Coming up',
    'Deep Field',
  ]);
});

test('the default follow-up days decide when an undated pitch is due', async ({ app }) => {
  await app.start(async (device) =>
    device.write(editPitch((await onePitch(device)).pitch, { followUpDate: null })),
  );
  await app.see('sent 19 days ago');
  await app.tab('Settings');
  await app.tap(/^Default follow-up days/);
  await app.seeValue('Days after sending', '');
  await app.fill('Days after sending', '0');
  await app.see('Enter a whole number from 1 to 90.');
  await app.fill('Days after sending', '20');
  await app.tap('Save');
  await app.see('20 days');
  await app.tab('Today');
  await app.see('Nothing to follow up today');
});

test('a backup restores into a new account and exports the same records', async ({ app }) => {
  const records = (text) => {
    const { tracks, versions, labels, submissions, events } = JSON.parse(text, (key, value) =>
      key === 'userId' ? undefined : value,
    );
    return { tracks, versions, labels, submissions, events };
  };
  await app.start(fourPitches);
  await app.tab('Settings');
  const backup = await app.exported();
  await app.tap('Sign out');
  await app.signIn(newAccount());
  await app.see('Nothing to follow up today');
  await app.tab('Settings');

  await app.restore(backup.slice(0, -20));
  await app.see(/^This file is not valid JSON/);
  await app.restore(Buffer.from(backup.replace('Night Drive', 'Mañana'), 'latin1'));
  await app.see(/^This file is not UTF-8 text/);
  await app.restore(backup);
  await app.see(/^It holds 2 tracks, 3 versions, 3 labels and 4 pitches/);
  await app.tap('Restore');
  await app.see('Backup restored');
  expect(records(await app.exported())).toEqual(records(backup));
  await app.restore(backup);
  await app.tap('Restore');
  await app.see('Everything in this backup is already here.');
});

test('unsent changes wait for their own account, and no other sees or uploads them', async ({
  app,
}) => {
  const account = await app.start(catalogue);
  await app.setOffline(true);
  await app.tab('Labels');
  await app.tap('Add label');
  await app.fill('Label name', 'Paper Moon');
  await app.tap('Save');
  await app.tab('Settings');
  await app.tap('Delete account and data');
  await app.tap('Delete everything');
  await app.see('Deleting your account needs a connection. Nothing was deleted.');
  await app.tap('Sign out');
  await app.see('1 change has not synced');
  await app.tap('Sign out');
  await app.see(SIGN_IN_SCREEN);
  await app.setOffline(false);

  await app.signIn(newAccount());
  await app.tab('Labels');
  await app.see('No labels yet');
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.see(SIGN_IN_SCREEN);
  expect(await account.serverRows('labels')).toHaveLength(3);

  await app.signIn(account);
  await app.until(async () => (await account.serverRows('labels')).length, 4);
});

test('an ended session keeps the app usable and its changes, until the next sign-in', async ({
  app,
  server,
}) => {
  const account = await app.start(onePitch);
  await callApi('DELETE', `${server.url}/auth/session`, await app.token());
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.see(/^Your session has ended/);
  await app.see('Nothing to follow up today');
  await app.signIn(account, 'Sign in');
  await app.notSee(/^Your session has ended/);
  await app.until(async () => (await account.serverRows('submissions'))[0].status, 'accepted');
});

test('signing in as someone else after a session ends shows and uploads nothing of the first', async ({
  app,
  server,
}) => {
  const first = await app.start(onePitch);
  const second = await seededAccount(server.url, (device) => device.addLabel('Paper Moon'));
  await callApi('DELETE', `${server.url}/auth/session`, await app.token());
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.see(/^Your session has ended/);
  await app.signIn(second, 'Sign in');
  await app.notSee(/^Your session has ended/);
  await app.until(async () => {
    await app.tab('Labels');
    return app.texts(/^(Paper Moon|Deep Field)$/);
  }, ['Paper Moon']);
  expect(await second.serverRows('submissions')).toEqual([]);

  await app.tab('Settings');
  await app.tap('Sign out');
  await app.signIn(first);
  await app.until(async () => (await first.serverRows('submissions'))[0].status, 'accepted');
});
