/** A closed browser tab cannot show a scheduled notification, so reminders need the phone app. */

export const remindersAvailable = false;
export const mayNotify = async () => false;
export const askToNotify = async () => false;
export const replaceNotifications = async () => {};
export const clearDelivered = async () => {};
export const watchReminderTaps = () => () => {};
