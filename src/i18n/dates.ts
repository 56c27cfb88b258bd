/** Dates in the device's format. */
import { atUtcTime, daysBetween, type Day } from '@/domain/days';

import { localeTag, t } from '.';

/** Formats in UTC, because a formatter keeps the zone that it was made in and the device may travel. */
function formatter(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
  return (day: Day) => format.format(new Date(`${day}T12:00:00Z`));
}

const withoutYear = formatter({ day: 'numeric', month: 'short' });
const withYear = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const longDay = formatter({ weekday: 'long', day: 'numeric', month: 'long' });

/** The year shows only where the day could be taken for another. */
export function shortDay(day: Day, today: Day): string {
  const near = day.slice(0, 4) === today.slice(0, 4) || Math.abs(daysBetween(day, today)) < 180;
  return near ? withoutYear(day) : withYear(day);
}

/** For the middle of a sentence: "sent today", "sent 14 Dec". */
export const dayInSentence = (day: Day, today: Day) =>
  day === today ? t('today') : shortDay(day, today);

export const dayAlone = (day: Day, today: Day) =>
  day === today ? t('Today') : shortDay(day, today);

export const dateAndTime = (timestamp: string) =>
  new Date(timestamp).toLocaleString(localeTag, { dateStyle: 'medium', timeStyle: 'short' });

export const clockTime = (time: string) =>
  atUtcTime(time).toLocaleTimeString(localeTag, { timeStyle: 'short', timeZone: 'UTC' });
