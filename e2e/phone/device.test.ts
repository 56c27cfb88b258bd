/** What only a phone has: its files, its network, haptics and notifications. */
import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { editProfile } from '@/db/actions/profile';

import { expect, phone, test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';

async function fillQuickLog(app) {
  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Deep Field');
}

test('a signed-in phone opens and works with no network', async ({ app }) => {
  await app.start(onePitch);
  await app.end();
  await app.stopServer();
  await app.open();
  await app.see('Offline — changes will sync');
  await app.tap('Mark response');
  await app.tap('Rejected');
  await app.see('Nothing to follow up today');
  await app.setOffline(false);
});

test('a connection that returns syncs at once, and no other host is asked', async ({ app }) => {
  const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  const account = await app.start(catalogue);
  await account.elsewhere((device) =>
    device.logPitch(account.ids.v1, account.ids.deep, { sentDate: '2026-12-18' }),
  );
  // iOS reports no reachability, which is when NetInfo would ask Google.
  await act(() => phone.onConnection({ type: 'cellular', isConnected: true }));
  await app.see(/1 to follow up$/);
  expect(fetched).not.toHaveBeenCalled();
  fetched.mockRestore();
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

test('a screen reader is told of a failed save and of a message', async ({ app }) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await app.start(catalogue);
  await fillQuickLog(app);
  phone.failingSql = /into outbox/;
  await app.tap('Save');
  await app.see(/^Could not save/);
  // React Native makes a live region of a View, and not of a Text.
  expect(screen.getByText(/^Could not save/).parent).toMatchObject({
    type: 'View',
    props: { 'aria-live': 'polite' },
  });
  phone.failingSql = null;
  await app.tap('Save');
  await app.until(
    () => announce.mock.calls.map(([text]) => text.split('.')[0]),
    Platform.OS === 'ios' ? ['Could not save', 'Pitch logged'] : [],
  );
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

test('deleting the account leaves no token, database or exported file on the phone', async ({
  app,
}) => {
  await app.start(onePitch);
  await app.tab('Settings');
  await app.exported();
  const left = () => [phone.secrets.size, readdirSync(phone.folder).length > 0, phone.files.size];
  expect(left()).toEqual([2, true, 1]);
  await app.tap('Delete account and data');
  await app.tap('Delete everything');
  await app.until(left, [0, false, 0]);
});

test('a start that failed halfway does not keep the database from being deleted', async ({
  app,
}) => {
  await app.start(onePitch);
  await app.end();
  phone.failingSql = /from "profile"/;
  await app.open();
  await app.see('Something went wrong');
  phone.failingSql = null;
  await app.tap('Try again');
  await app.tab('Settings');
  await app.tap('Delete account and data');
  await app.tap('Delete everything');
  await app.until(() => readdirSync(phone.folder), []);
});

test('a backup can be shared twice, and no copy of a picked one is kept', async ({ app }) => {
  await app.start(onePitch);
  await app.tab('Settings');
  await app.exported();
  await app.tap('Restore from a backup');
  const backup = await app.exported();
  expect(app.texts(/^Could not/)).toEqual([]);
  await app.restore(backup);
  await app.tap('Restore');
  await app.see('Everything in this backup is already here.');
  await app.until(() => [...phone.files.keys()], ['cache/Backups/pitch-tracker-2027-01-06.json']);
  await app.tap('Sign out');
  await app.until(() => phone.files.size, 0);
});

test('an export that fills the disk is reported, and leaves no half file', async ({ app }) => {
  await app.start(onePitch);
  await app.tab('Settings');
  phone.freeBytes = 1000;
  await app.tap('Export JSON backup');
  await app.see('Could not export the backup.');
  expect(phone.files.size).toBe(0);
});

test('the time picker works in UTC, and the date picker in the device’s zone', async ({ app }) => {
  async function picker(name) {
    if (Platform.OS === 'ios') return screen.getAllByLabelText(name).at(-1).props;
    await app.tap(new RegExp(`^${name}, `));
    return phone.dialog;
  }
  await app.start(async (device) => {
    await onePitch(device);
    await device.write(editProfile({ reminderEnabled: true }));
  });
  await app.tap('Postpone');
  await app.tap('Choose a date');
  const { value, timeZoneName } = await picker('Follow-up date');
  expect([value, timeZoneName]).toEqual([new Date(2027, 0, 7, 12), undefined]);
  await app.tap('Done');

  await app.tab('Settings');
  await app.see('09:00');
  await app.tap(/^Reminder time/);
  const time = await picker('Reminder time');
  expect([time.value.getUTCHours(), time.timeZoneName]).toEqual([9, 'UTC']);
});

test('reminders follow a permission that is changed in the system’s settings', async ({ app }) => {
  await app.start(async (device) => {
    await onePitch(device);
    await device.write(editProfile({ reminderEnabled: true }));
  });
  await app.tab('Settings');
  for (const [permission, scheduled] of [
    ['denied', 0],
    ['granted', 59],
  ]) {
    await act(() => phone.setAppState('background'));
    phone.permission = permission;
    await act(() => phone.setAppState('active'));
    await app.until(() => phone.scheduled.length, scheduled);
    await app.seeControls('switch', /./, ['Daily reminder'], { checked: scheduled > 0 });
  }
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

test('delivered reminders are cleared when the app is opened, and the coming ones stay', async ({
  app,
}) => {
  await app.start(async (device) => {
    await onePitch(device);
    await device.write(editProfile({ reminderEnabled: true }));
  });
  await app.until(() => phone.scheduled.length, 59);
  await act(() => phone.setAppState('background'));
  phone.delivered = ['1 pitch needs follow-up today'];
  await act(() => phone.setAppState('active'));
  await app.until(() => [phone.delivered, phone.scheduled.length], [[], 59]);

  await app.end();
  phone.delivered = ['1 pitch needs follow-up today'];
  await app.open();
  await app.until(() => [phone.delivered, phone.scheduled.length], [[], 59]);
});

test('a tapped reminder asks before it closes a form with input', async ({ app }) => {
  await app.start(catalogue);
  await fillQuickLog(app);
  await act(() => phone.tapNotification());
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.see('Pitch logged');
});

test('a date from the system’s picker is saved', async ({ app }) => {
  const account = await app.start(onePitch);
  await app.tap('Postpone');
  await app.setDate('Choose a date', 'Follow-up date', '2027-02-01');
  await app.until(
    async () => (await account.serverRows('submissions'))[0].followUpDate,
    '2027-02-01',
  );
});

test('a cancelled document picker changes nothing, and a picked sheet leaves no copy', async ({
  app,
}) => {
  await app.start(catalogue);
  await act(() => phone.receiveLink('pitchtracker://import'));
  await app.tap('Choose a file');
  expect(app.texts(/^Could not/)).toEqual([]);
  await app.pickFile(
    'Choose a file',
    'pitches.csv',
    'Track,Label,Sent\nLow Tide,Deep Field,2026-12-20',
  );
  await app.seeControls('button', /^Import 1/, ['Import 1 pitch']);
  await app.until(() => phone.files.size, 0);
});
