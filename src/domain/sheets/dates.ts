/** Dates as people and spreadsheets write them. The day is the written one, in every time zone. */
import type { Day } from '../days';
import { searchable } from '../text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What a text means in each order. Most mean the same in both. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTHS = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '));

const FILLER =
  /^(?:de|del|el|of|the|on|st|nd|rd|th|(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom)[a-z]*)$/;
const TIME_OF_DAY =
  /(?:t|,? (?:at |a las )?)\d{1,2}(?::\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]\.? ?m\.?)?| ?[ap]m)(?: ?\(?[a-z]{0,4} ?(?:[+-]\d{1,2}(?::?\d\d)?)?\)?)$/;

const DAY_MS = 86_400_000;
const dayAt = (time: number) => new Date(time).toISOString().slice(0, 10);

function dayFrom(yearText: string, month: number, day: number): Day | null {
  const written = Number(yearText);
  const year = yearText.length === 2 ? written + (written < 70 ? 2000 : 1900) : written;
  if (year < 1950 || year > 2100 || month < 1 || month > 12) return null;
  const time = Date.UTC(year, month - 1, day);
  return new Date(time).getUTCDate() === day ? dayAt(time) : null;
}

const monthOf = (word: string) =>
  1 + MONTHS.findIndex((names) => word.length > 2 && names.some((name) => name.startsWith(word)));

const either = (day: Day | null): DateReadings => ({ dayFirst: day, monthFirst: day });

/** Excel's own count of days, which shows where a cell has lost its format. */
function serialDay(serial: number, from1904: boolean) {
  const start = from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return serial > 30_000 && serial < 60_000 ? dayAt(start + serial * DAY_MS) : null;
}

export function dateReadings(written: string, from1904 = false): DateReadings {
  if (written.length > 60) return either(null);
  const text = searchable(written).replace(TIME_OF_DAY, '');
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return either(serialDay(parseInt(text, 10), from1904));

  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const words = text.match(/[a-z]+/g) ?? [];
  if (!words.every((word) => monthOf(word) || FILLER.test(word))) return either(null);
  const [first = '', second = '', third = ''] = numbers;
  // The last one, because "mar" is also Tuesday in Spanish.
  const month = words.map(monthOf).filter(Boolean).at(-1);

  if (month && numbers.length === 2) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return either(dayFrom(year, month, Number(day)));
  }
  if (numbers.length !== 3 || (month && month !== 3)) return either(null);
  if (month && !/^mar(?:tes)?\b/.test(text)) return either(null);
  if (first.length === 4) return either(dayFrom(first, Number(second), Number(third)));
  return {
    dayFirst: dayFrom(third, Number(second), Number(first)),
    monthFirst: dayFrom(third, Number(first), Number(second)),
  };
}

export function looksLikeDate(text: string): boolean {
  const { dayFirst, monthFirst } = dateReadings(text);
  return !!(dayFirst ?? monthFirst);
}

/** The order that a file's dates prove. Null if none does, or if they prove both. */
export function provenOrder(all: DateReadings[]): DateOrder | null {
  const dayFirst = all.some((date) => date.dayFirst && !date.monthFirst);
  const monthFirst = all.some((date) => date.monthFirst && !date.dayFirst);
  if (dayFirst === monthFirst) return null;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}
