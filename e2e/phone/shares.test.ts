/** Shares from other apps, and links with the app's own scheme. */
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { readWaiting } from '@/lib/incomingShare';
import { takeSharedTexts } from '@/store/sharedTexts';

import { completeSignInPage } from '../../server/testing/accounts';
import { expect, phone, test } from '../support/driver';
import { catalogue, onePitch, V1_LINK, V2_LINK } from '../support/seeds';

const FIND = 'Find a track, or paste a link';
const LABEL_BOX = 'Find or add a label';
const SHARE_TEXT = `Listen to Night Drive by Kiro on #SoundCloud\n${V1_LINK}?si=9&utm_source=x`;
const NEW_LINK = 'https://files.example.org/get?id=a%26b&key=c+d#e';

const share = (...values) => act(() => phone.share(...values));
const logLink = (text) => `pitchtracker://log?text=${encodeURIComponent(text)}`;
const seeTicked = (app, names) =>
  app.until(async () => (await app.names('checkbox', /./, { checked: true })).sort(), names);

afterEach(() => void takeSharedTexts());

test('a known track is logged in three taps, and nothing is saved or fetched before', async ({
  app,
}) => {
  const account = await app.start(catalogue);
  const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  await share(SHARE_TEXT);
  await seeTicked(app, ['Night Drive · v1']);
  await app.tick('Deep Field');
  expect(await account.serverRows('submissions')).toEqual([]);
  await app.tap('Save');
  await app.until(
    async () => (await account.serverRows('submissions')).map(({ versionId }) => versionId),
    [account.ids.v1],
  );
  expect([fetched.mock.calls, app.opened, phone.sharedPayloads]).toEqual([[], [], []]);
  expect(readWaiting()).toBeNull();
  fetched.mockRestore();
});

test('a short link ticks the track that its text names, and saves without a question', async ({
  app,
}) => {
  await app.start(catalogue);
  // iOS hands over the words and the link apart.
  await share('Listen to Low Tide by Kiro on #SoundCloud', 'https://on.soundcloud.com/Xy7Kq');
  await seeTicked(app, ['Low Tide · v1']);
  await app.see(/^Ticked by its title/);
  await app.tick('Low Tide');
  await app.see(/this link is new here\.$/);
  await app.tick('Low Tide');
  await app.tick('Deep Field');
  await app.tap('Save');
  await app.see('Pitch logged');
});

test('a short link ticks nothing when two tracks have its title', async ({ app }) => {
  await app.start(async (device) => {
    await catalogue(device);
    await device.addTrack('Low tide');
  });
  await share('Listen to Low Tide by Kiro on #SoundCloud https://on.soundcloud.com/Xy7Kq');
  await app.seeControls('button', /New version of Low/, [expect.any(String)]);
  await seeTicked(app, []);
});

test('a share starts the app in Quick log, and only once', async ({ app }) => {
  await app.start(catalogue);
  await app.end();
  phone.share(SHARE_TEXT);
  await app.open();
  await seeTicked(app, ['Night Drive · v1']);
  await app.end();
  phone.launchLink = phone.latestLink = 'pitchtracker://expo-sharing';
  await app.open();
  await app.see('Nothing to follow up today');
});

test('a share waits through sign-in, in the keychain, and stays out of its address', async ({
  app,
}) => {
  const account = await app.start(catalogue);
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.see('Know who has which version.');
  await app.end();
  phone.share(SHARE_TEXT);
  await app.open();
  await app.see('What you shared opens once you sign in.');
  expect(readWaiting()).toContain(V1_LINK);
  let page;
  phone.browser = async (url) => {
    page = url;
    return { type: 'success', url: await completeSignInPage(url, account) };
  };
  await app.tap('Continue');
  await seeTicked(app, ['Night Drive · v1']);
  expect(page).not.toMatch(/soundcloud/i);
  expect(readWaiting()).toBeNull();
});

test('an open Quick log keeps its ticks, its typed label and its unused link', async ({ app }) => {
  await app.start(catalogue);
  await app.tap('Log pitch');
  await app.tick('Low Tide');
  await app.fill(LABEL_BOX, 'Paper Moon');
  await app.fill(FIND, 'https://example.org/first');
  await share(NEW_LINK);
  await app.seeValue(FIND, NEW_LINK);
  await app.see('Your earlier link comes back after this one.');
  await share(SHARE_TEXT);
  await seeTicked(app, ['Low Tide · v1', 'Night Drive · v1']);
  await app.seeValue(FIND, NEW_LINK);
  await app.fill(FIND, '');
  await app.seeValue(FIND, 'https://example.org/first');
  await app.seeValue(LABEL_BOX, 'Paper Moon');
});

test('a share waits for the form that is open', async ({ app }) => {
  const account = await app.start(catalogue);
  await app.tab('Tracks');
  await app.tap('Add track');
  await app.fill('Title', 'Glass Harbour');
  await share(SHARE_TEXT);
  await app.see('What you shared opens when you finish here.');
  await app.seeValue('Title', 'Glass Harbour');
  await app.tap('Save');
  await seeTicked(app, ['Night Drive · v1']);
  await app.until(async () => (await account.serverRows('tracks')).length, 3);
});

test('a share that comes while a link is being made a track is not taken for that link', async ({
  app,
}) => {
  await app.start(catalogue);
  await share(NEW_LINK);
  await app.tap(/New track$/);
  await app.fill('Title', 'Glass Harbour');
  await share('https://example.org/second');
  await app.tap('Save');
  await app.seeValue('Demo link', NEW_LINK);
  await app.tap('Save');
  await seeTicked(app, ['Glass Harbour · v1']);
  await app.seeValue(FIND, 'https://example.org/second');
});

test('a shared file opens nothing', async ({ app }) => {
  await app.start(catalogue);
  phone.sharedPayloads = [{ shareType: 'file', value: 'file:///notes.txt' }];
  await act(() => phone.receiveLink('pitchtracker://expo-sharing'));
  await app.until(() => phone.sharedPayloads, []);
  await app.tab('Tracks');
  expect(app.isBehind('There is no such page')).toBe(false);
  expect(app.names('button', 'Save', {})).toEqual([]);
});

test('the scheme brings a text to the letter, to a running app and to an ended one', async ({
  app,
}) => {
  await app.start(catalogue);
  await act(() => phone.receiveLink(logLink(NEW_LINK)));
  await app.seeValue(FIND, NEW_LINK);
  await app.end();
  phone.receiveLink(logLink(V2_LINK));
  await app.open();
  await seeTicked(app, ['Night Drive · v2']);
  expect(phone.latestLink).toBeNull();
});

test('the scheme opens a record, and says when an address is no screen', async ({ app }) => {
  const { ids } = await app.start(onePitch);
  await act(() => phone.receiveLink(`pitchtracker://label/${ids.fourth}`));
  await app.see('Use the form, never DM');
  await act(() => phone.receiveLink('pitchtracker://nowhere'));
  await app.see('There is no such page');
  await app.end();
  const link = `pitchtracker://label/${ids.fourth}`;
  phone[Platform.OS === 'ios' ? 'latestLink' : 'launchLink'] = link;
  await app.open();
  await app.see('Use the form, never DM');
});
