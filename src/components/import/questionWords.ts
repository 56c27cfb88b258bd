/** How each question of an import is put, and the answers that take one tap. */
import type { Day } from '@/domain/days';
import { CLOSE_REASONS, METHODS, STATUSES } from '@/domain/rows';
import { FIELD_NAMES, type SheetField } from '@/domain/sheets/headings';
import type { Answer, Question } from '@/domain/sheets/questions';
import { shortened } from '@/domain/text';
import { dotted, say, t } from '@/i18n';
import { shortDay } from '@/i18n/dates';
import { METHOD_NAMES, STATUS_NAMES } from '@/i18n/terms';

export interface Choice {
  label: string;
  answer: Answer;
}

const ROWS_NAMED = 5;

const named = <Value extends string>(values: readonly Value[], names: Record<Value, string>) =>
  values.map((value): Choice => ({ label: names[value], answer: { value } }));

/** The fields that are answered from a list. Any other is typed, or picked as a date. */
export const MEANINGS: Partial<Record<SheetField, Choice[]>> = {
  status: named([...STATUSES, 'withdrawn', 'unsent'], {
    ...STATUS_NAMES,
    unsent: t('Not sent yet'),
  }),
  method: named(METHODS, METHOD_NAMES),
  closeReason: named(CLOSE_REASONS, STATUS_NAMES),
};

const OTHERWISE = { note: t('Put it in the note'), unsent: t('Not sent yet') };

function rowsOf({ rows }: Question): string {
  const numbers = rows.slice(0, ROWS_NAMED).join(', ');
  return rows.length > ROWS_NAMED
    ? t('{{count}} rows, from row {{first}}', { count: rows.length, first: rows[0] ?? 0 })
    : t('Rows {{numbers}}', { count: rows.length, numbers });
}

export function wordsFor(
  question: Question,
  today: Day,
): { title: string; detail: string; choices: Choice[] } {
  const text = shortened(question.text, 60);
  const rows = rowsOf(question);
  const skip: Choice = {
    label: t('Skip these rows', { count: question.rows.length }),
    answer: 'skip',
  };
  switch (question.kind) {
    case 'dateOrder': {
      const dayIn = (order: 'dayFirst' | 'monthFirst') =>
        shortDay(question.readings[order] ?? today, today);
      return {
        title: t('In {{text}}, is the day or the month first?', { text }),
        detail: rows,
        choices: [
          {
            label: t('Day first: {{day}}', { day: dayIn('dayFirst') }),
            answer: { value: 'dayFirst' },
          },
          {
            label: t('Month first: {{day}}', { day: dayIn('monthFirst') }),
            answer: { value: 'monthFirst' },
          },
        ],
      };
    }
    case 'lookalike':
      return {
        title: t('Is “{{text}}” the same label as “{{other}}”?', { text, other: question.other }),
        detail: rows,
        choices: [
          { label: t('Same label'), answer: { value: question.other } },
          { label: t('Another label'), answer: 'keep' },
        ],
      };
    case 'titleAbove':
      return {
        title: t('Is an empty track the one above it, such as “{{text}}”?', { text }),
        detail: rows,
        choices: [
          { label: t('The one above'), answer: { value: question.text } },
          { label: t('Ask for each'), answer: 'keep' },
          skip,
        ],
      };
    case 'surplus':
      return {
        title: t('This row has more cells than there are headings'),
        detail: dotted(rows, shortened(question.text, 200)),
        choices: [{ label: t('Import it as it is'), answer: 'keep' }, skip],
      };
    case 'cell': {
      const { field, cause, otherwise } = question;
      const [name, meanings] = [say(FIELD_NAMES[field]), MEANINGS[field]];
      const others = otherwise
        ? [{ label: OTHERWISE[otherwise], answer: otherwise }, skip]
        : [skip];
      if (meanings)
        return {
          title: t('What does “{{text}}” mean?', { text }),
          detail: dotted(rows, name),
          choices: [...meanings, skip],
        };
      return {
        title: text ? `${name}: “${text}”` : name,
        detail: dotted(rows, say(cause)),
        choices: others,
      };
    }
  }
}
