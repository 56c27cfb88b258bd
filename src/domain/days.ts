/** Calendar days, written `YYYY-MM-DD`. They are local and never pass through UTC. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export type Day = string;

export const dayOf = (moment: Date): Day => lightFormat(moment, 'yyyy-MM-dd');

/** Noon, because a daylight-saving change can skip midnight. */
export const noonOf = (day: Day): Date => parseISO(`${day}T12:00`);

/** A time of day, `HH:mm`, in UTC: Hermes and the system disagree on a zone's past offsets. */
export const atUtcTime = (time: string): Date => new Date(`2000-01-15T${time}:00Z`);

export const plusDays = (day: Day, days: number): Day => dayOf(addDays(noonOf(day), days));

export const daysBetween = (from: Day, to: Day) =>
  differenceInCalendarDays(noonOf(to), noonOf(from));

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);
