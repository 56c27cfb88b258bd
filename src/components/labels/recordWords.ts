/** A label's record in one line. Few sends give counts, and none give nothing. */
import type { Day } from '@/domain/days';
import { closureOf, type LabelRecord } from '@/domain/labelRecord';
import type { Label } from '@/domain/rows';
import { shortened } from '@/domain/text';
import { t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';

export const capitalised = (line: string) => line.charAt(0).toUpperCase() + line.slice(1);

export function answeredWords({ answered, settled, usualWait }: LabelRecord): string | null {
  if (settled === 0) return null;
  const share = t('answered {{answered}} of {{settled}}', { answered, settled });
  if (usualWait === null) return share;
  return `${share}, ${usualWait === 0 ? t('the same day') : t('in {{count}} days', { count: usualWait })}`;
}

/** Why a track might go to this label next. */
export function reasonWords({ record, favorite }: { record: LabelRecord; favorite: boolean }) {
  if (record.liked) return t('liked {{track}}', { track: shortened(record.liked, 24) });
  if (favorite && record.answered === 0) return t('favourite');
  return answeredWords(record);
}

export function closedWords(label: Pick<Label, 'closedUntil'>, today: Day): string | null {
  const until = closureOf(label, today);
  return until && t('Demos closed until {{day}}', { day: dayInSentence(until, today) });
}
