/** Keeps the scheduled reminders equal to what the local copy says is due. */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { plusDays } from '@/domain/days';
import { planReminders, REMINDER_DAYS } from '@/domain/reminders';
import { t } from '@/i18n';
import { clearDelivered, mayNotify, replaceNotifications } from '@/lib/notifications';
import { useToday } from '@/store/today';

import { useProfile } from './profile';
import { useReader, useRead } from './reads';

type Reminders = ReturnType<typeof planReminders>;

/** It is given in the system's settings, so it is asked again whenever the app returns. */
export const useNotifyPermission = () =>
  useQuery({
    queryKey: ['may notify'],
    queryFn: mayNotify,
    refetchOnWindowFocus: 'always',
    throwOnError: false,
  });

/** Replacements run one at a time, and one that fails is made good by the next. */
function useReplaceReminders() {
  const scheduled = useRef<string>(undefined);
  async function replace(reminders: Reminders) {
    if (JSON.stringify(reminders) === scheduled.current) return;
    scheduled.current = undefined;
    await replaceNotifications(
      reminders.map(({ at, count }) => ({
        at,
        body: t('{{count}} pitches need follow-up today', { count }),
      })),
    );
    scheduled.current = JSON.stringify(reminders);
  }
  return useMutation({
    mutationFn: replace,
    scope: { id: 'reminders' },
    onError: (error) => console.warn(error),
  }).mutate;
}

export function useReminders() {
  const signedIn = !!useReader();
  const profile = useProfile();
  const { data: permitted, dataUpdatedAt: returnedAt } = useNotifyPermission();
  const off = !signedIn || permitted === false || profile?.reminderEnabled === false;
  const lastDay = plusDays(useToday(), REMINDER_DAYS);
  const fallingDue = useRead('dueByDay', permitted && !off ? [lastDay] : null);
  const time = profile?.reminderTime;
  const replace = useReplaceReminders();

  // A delivered reminder has done its job once the app is open, and its count soon goes stale.
  useEffect(() => {
    if (returnedAt) clearDelivered().catch(console.warn);
  }, [returnedAt]);

  // The app may return in another time zone, so that plans them anew too.
  useEffect(() => {
    if (off) replace([]);
    else if (fallingDue && time) replace(planReminders(fallingDue, time, new Date()));
  }, [off, fallingDue, time, returnedAt, replace]);
}
