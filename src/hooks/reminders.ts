/** Keeps the scheduled reminders equal to what the local copy says is due. */
import { useQuery } from '@tanstack/react-query';

import { countByDueDate } from '@/db/reads/due';
import { readProfile } from '@/db/reads/profile';
import { dayOf, plusDays } from '@/domain/days';
import { planReminders, REMINDER_DAYS } from '@/domain/reminders';
import { t } from '@/i18n';
import { mayNotify, replaceNotifications } from '@/lib/notifications';
import { useAccountStore } from '@/store/account';

import { localQueries } from './reads';

const PERMISSION = ['may notify'];

async function wantedNotifications() {
  const permitted = await mayNotify();
  localQueries.setQueryData(PERMISSION, permitted);
  const db = useAccountStore.getState().account?.copy.db;
  if (!db || !permitted) return [];
  const { reminderEnabled, reminderTime } = await readProfile(db);
  if (!reminderEnabled) return [];
  const now = new Date();
  const fallingDue = await countByDueDate(db, plusDays(dayOf(now), REMINDER_DAYS));
  return planReminders(fallingDue, reminderTime, now).map(({ at, count }) => ({
    at,
    body: t('{{count}} pitches need follow-up today', { count }),
  }));
}

let queue = Promise.resolve();
let queued = false;
let scheduled: string | undefined;

async function rebuild() {
  queued = false;
  const wanted = await wantedNotifications();
  if (JSON.stringify(wanted) === scheduled) return;
  scheduled = undefined;
  await replaceNotifications(wanted);
  scheduled = JSON.stringify(wanted);
}

/** Rebuilds run one at a time, and one that fails is made good by the next. */
export function rescheduleReminders() {
  if (queued) return;
  queued = true;
  queue = queue.then(rebuild).catch(console.warn);
}

export const useMayNotify = () => useQuery({ queryKey: PERMISSION, queryFn: mayNotify }).data;
