/** The daily reminders to schedule. A repeating one cannot change its text, so each is dated. */
import { parseISO } from 'date-fns/parseISO';

import { dayOf, plusDays, type Day } from './days';

/** Fewer than the 64 pending notifications that iOS keeps. */
export const REMINDER_DAYS = 60;

/** A pitch counts from the day that it falls due until it is dealt with. A day at zero has none. */
export function planReminders(fallingDue: { day: Day; count: number }[], time: string, now: Date) {
  return Array.from({ length: REMINDER_DAYS }, (_, ahead) => plusDays(dayOf(now), ahead))
    .map((day) => ({
      day,
      at: parseISO(`${day}T${time}`),
      count: fallingDue.reduce((sum, due) => (due.day <= day ? sum + due.count : sum), 0),
    }))
    .filter(({ at, count }) => count > 0 && at > now);
}
