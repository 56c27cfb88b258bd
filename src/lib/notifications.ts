/** Local notifications. Nothing is pushed from a server. */
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { LogBox } from 'react-native';

import { t } from '@/i18n';

/** Expo Go on Android fails to create a channel. With none named, the library uses its own. */
const CHANNEL = isRunningInExpoGo() ? undefined : 'follow-ups';

// In Expo Go the import warns that push notifications are missing. We use none.
if (isRunningInExpoGo())
  LogBox.ignoreLogs([
    '`expo-notifications` functionality is not fully supported in Expo Go',
    /Push notifications \(remote notifications\)/,
  ]);

export const remindersAvailable: boolean = true;

/** Android shows its permission prompt only once a channel exists. iOS ignores the call. */
const createChannel = () =>
  CHANNEL &&
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('Follow-up reminders'),
    // eslint-disable-next-line import/namespace -- the rule misses this re-exported enum
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const mayNotify = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askToNotify() {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function replaceNotifications(notifications: { at: Date; body: string }[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) await createChannel();
  for (const { at, body } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

export const clearDelivered = () => Notifications.dismissAllNotificationsAsync();

export function watchReminderTaps(onTap: () => void) {
  const subscription = Notifications.addNotificationResponseReceivedListener(onTap);
  return () => subscription.remove();
}
