/** Expo Go has its own address, no native snackbar, and no push notifications. */
import '../support/expoGo';

import { act } from '@testing-library/react-native';
import { LogBox } from 'react-native';

import { completeSignInPage, newAccount } from '../../server/testing/accounts';
import { expect, phone, test } from '../support/driver';
import { onePitch, V2_LINK } from '../support/seeds';

test('sign-in returns to the development server’s address, also to an app that was ended', async ({
  app,
}) => {
  let page;
  phone.browser = async (url) => ((page = url), { type: 'cancel' });
  await app.open();
  await app.tap('Continue');
  await app.see('Sign-in was cancelled.');
  await app.end();
  const link = await completeSignInPage(page, newAccount());
  expect(link).toMatch(/^exp:\/\/127\.0\.0\.1:8081\/--\/signed-in\?/);
  // Expo Go takes the link itself, and starts the project with it.
  phone.launchLink = phone.latestLink = link;
  await app.open();
  await app.see('Nothing to follow up today');
});

test('the browser opens without the proxy activity, which would return to Expo Go’s home', async ({
  app,
}) => {
  let options;
  phone.browser = async (_url, given) => ((options = given), { type: 'cancel' });
  await app.open();
  await app.tap('Continue');
  await app.see('Sign-in was cancelled.');
  expect(options).toMatchObject({ useProxyActivity: false, showInRecents: true });
});

test('a link to Quick log brings its text', async ({ app }) => {
  await app.start(onePitch);
  const link = `exp://${phone.expoGoHost}/--/log?text=${encodeURIComponent(V2_LINK)}`;
  await act(() => phone.receiveLink(link));
  await app.seeControls('checkbox', /./, ['Night Drive · v2'], { checked: true });
});

test('messages and their Undo come through Paper', async ({ app }) => {
  await app.start(onePitch);
  await app.tap('Mark response');
  await app.tap('Rejected');
  await app.see('Nothing to follow up today');
  await app.tap('Undo');
  await app.see(/1 to follow up$/);
});

test('the reminder turns on without a channel of its own', async ({ app }) => {
  await app.start(onePitch);
  await app.tab('Settings');
  await app.tap('Daily reminder', { role: 'switch' });
  await app.until(() => phone.scheduled.length, 59);
  expect(phone.scheduled[0].trigger.channelId).toBeUndefined();
});

test('a picked backup can be read', async ({ app }) => {
  await app.start(onePitch);
  await app.tab('Settings');
  await app.restore(await app.exported());
  await app.tap('Restore');
  await app.see('Everything in this backup is already here.');
});

test('the warnings from importing the real expo-notifications are kept off the screen', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const ignore = jest.spyOn(LogBox, 'ignoreLogs').mockImplementation(() => {});
  const native = { addListener() {}, getRegistrationInfoAsync: async () => null };
  jest.spyOn(jest.requireMock('expo'), 'requireNativeModule').mockReturnValue(native);
  // The library keeps one of them back when it sees that it is under test.
  jest.replaceProperty(process, 'env', { EXPO_OS: process.env.EXPO_OS });
  jest.requireActual('expo-notifications');
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ LogBox }));
    jest.requireActual('@/lib/notifications');
  });
  jest.dontMock('react-native');

  const [[patterns]] = ignore.mock.calls;
  const warnings = warn.mock.calls.map(([text]) => text);
  jest.restoreAllMocks();
  expect(warnings).toHaveLength(2);
  expect(warnings.filter((text) => !patterns.some((pattern) => text.match(pattern)))).toEqual([]);
});
