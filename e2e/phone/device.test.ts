/** What only a phone has: the keychain, the deep link, haptics, the back button and notifications. */
import { readdirSync } from 'node:fs';

import { act, cleanup } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { editProfile } from '@/db/actions/profile';
import { currentAccount } from '@/store/account';

import { completeSignInPage, newAccount } from '../../server/testing/accounts';
import { NOW } from '../support/account';
import { expect, phone, test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';

async function endApp() {
  const { sync, copy } = currentAccount();
  await cleanup();
  await sync.stop();
  await copy.close();
}

async function fillQuickLog(app) {
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Deep Field');
}

test('a cancelled, foreign or failed sign-in stays on the screen with a message', async ({
  app,
}) => {
  await app.open();
  phone.browser = async () => ({ type: 'cancel' });
  await app.tap('Continue');
  await app.see('Sign-in was cancelled.');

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

test('the deep link finishes a sign-in that the app did not live to see', async ({ app }) => {
  let link;
  phone.browser = async (url) => ((link = url), { type: 'dismiss' });
  await app.open();
  await app.tap('Continue');
  await app.see('Sign-in was cancelled.');
  await cleanup();
  const deepLink = await completeSignInPage(link, newAccount());
  await app.open(NOW, deepLink.replace('pitchtracker:/', ''));
  await app.see('Nothing to follow up today');
});

test('a signed-in phone opens and works with no network', async ({ app }) => {
  await app.start(onePitch);
  await endApp();
  await app.stopServer();
  await app.open();
  await app.see('Offline — changes will sync');
  await app.tap('Mark response');
  await app.tap('Rejected');
  await app.see('Nothing to follow up today');
  await app.setOffline(false);
});

test('a failed write keeps the form and saves nothing, and the next one ticks the haptics', async ({
  app,
}) => {
  await app.start(catalogue);
  await fillQuickLog(app);
  phone.failingSql = /into outbox/;
  await app.tap('Save');
  await app.see(/^Could not save/);
  expect(phone.haptics).toBe(0);
  phone.failingSql = null;
  await app.tap('Save');
  await app.see('Pitch logged');
  expect(phone.haptics).toBe(1);
  await app.tab('Pitches');
  await app.seeControls('radio', /^All/, ['All 1']);
});

test('a failed read shows the error screen, and a retry recovers', async ({ app }) => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.start(catalogue);
  phone.failingSql = /from "tracks"/;
  await app.tab('Tracks');
  await app.see('Something went wrong');
  phone.failingSql = null;
  await app.tap('Try again');
  await app.tab('Tracks');
  await app.see('Night Drive · v2');
  logged.mockRestore();
});

test('the back button closes a sheet, and asks first when it holds text', async ({ app }) => {
  const handlers = [];
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const pressBack = () => act(() => [...handlers].reverse().some((handler) => handler()));
  await app.start(onePitch);
  await app.tap('Mark response');
  await app.fill('Note', 'Half a thought');
  await pressBack();
  await app.see('Discard what you entered?');
  await pressBack();
  await app.fill('Note', '');
  await pressBack();
  await app.see('sent 19 days ago');
  listening.mockRestore();
});

test('deleting the account leaves no token, database or exported file on the phone', async ({
  app,
}) => {
  await app.start(onePitch);
  await app.tab('Settings');
  await app.exported();
  const left = () => [phone.secrets.size, readdirSync(phone.folder).length > 0, phone.files.size];
  expect(left()).toEqual([1, true, 1]);
  await app.tap('Delete account and data');
  await app.tap('Delete everything');
  await app.until(left, [0, false, 0]);
});

test('acceptance 11: notification permission refused', async ({ app }) => {
  phone.permission = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const account = await app.start((device) => device.write(editProfile({ reminderEnabled: true })));
  await app.tab('Settings');
  await app.tap('Daily reminder', { role: 'switch' });
  await app.see(/^Notifications are off for this app/);
  await app.seeControls('switch', /./, ['Daily reminder'], { checked: false });
  await app.tap('Open system settings');
  expect(openSettings).toHaveBeenCalled();
  await app.tap(/^Sync now/);
  expect(await account.serverRows('profile')).toMatchObject([{ reminderEnabled: true }]);
});

test('each day’s reminder has that day’s count, follows changes, and ends at sign-out', async ({
  app,
}) => {
  await app.start(async (device) => {
    const { v2, salt } = await onePitch(device);
    await device.logPitch(v2, salt, { sentDate: '2027-01-01' });
  });
  const firstTwo = () =>
    phone.scheduled.slice(0, 2).map(({ trigger, content }) => [trigger.date, content.body]);
  const one = '1 pitch needs follow-up today';
  await app.tab('Settings');
  await app.tap('Daily reminder', { role: 'switch' });
  await app.until(firstTwo, [
    [new Date(2027, 0, 7, 9), one],
    [new Date(2027, 0, 8, 9), '2 pitches need follow-up today'],
  ]);
  expect(phone.channels).toContain(phone.scheduled[0].trigger.channelId);

  await app.setDate(/^Reminder time/, 'Reminder time', '18:30');
  await app.until(() => phone.scheduled.length, 60);
  await act(() => phone.tapNotification());
  await app.tap('Mark response');
  await app.tap('Rejected');
  await app.until(firstTwo, [
    [new Date(2027, 0, 8, 18, 30), one],
    [new Date(2027, 0, 9, 18, 30), one],
  ]);

  await app.tab('Settings');
  await app.tap('Sign out');
  await app.until(() => phone.scheduled, []);
});
