/** Reads a row's cells by field, and turns each one that will not do into a question. */
import type { Day } from '../days';
import { phrase, type Phrase } from '../phrase';
import { isNoValue, isTicked, isUnticked, onceEach } from './cells';
import type { ColumnUse } from './columns';
import { dateReadings, looksLikeDate, provenOrder } from './dates';
import type { GridRow } from './grid';
import { DATE_FIELDS, type SheetField } from './headings';
import type { Answer, Doubt, Questions } from './questions';
import type { Table } from './table';
import { EMPTY, type Reader, type Reading } from './values';

const FREE_TEXT: SheetField[] = ['track', 'version', 'label', 'note', 'lastReply', 'genre', 'key'];
const LINKS: SheetField[] = ['link', 'demoPage', 'playlist', 'sentLink'];
const NOT_A_DATE = phrase('It is not a date with a day, a month and a year.');

interface ReadOptions {
  /** What else can be done with a cell that will not do. */
  otherwise?: 'note' | 'unsent';
  required?: boolean;
  /** For a cause that lies in the row, and not in the value alone. */
  perRow?: boolean;
  text?: string;
}

/** What holds for the whole table: where its fields are, and the order of its dates. */
export function tableReader(table: Table, uses: ColumnUse[], questions: Questions) {
  const places = new Map<ColumnUse, number[]>();
  uses.forEach((use, column) => places.set(use, [...(places.get(use) ?? []), column]));
  const columnsOf = (use: ColumnUse) => places.get(use) ?? [];
  const readingsOf = onceEach((text) => dateReadings(text, table.from1904));
  const order = provenOrder(
    [...DATE_FIELDS, 'outcome' as const]
      .flatMap(columnsOf)
      .flatMap((column) => table.rows.map(({ cells }) => readingsOf(cells[column] ?? ''))),
  );
  const remembered = new Map<Reader<unknown>, Reader<unknown>>();
  function once<Value>(reader: Reader<Value>) {
    if (!remembered.has(reader)) remembered.set(reader, onceEach(reader));
    return remembered.get(reader) as Reader<Value>;
  }
  const has = (use: ColumnUse) => places.has(use);

  function rowReader({ number, cells, links }: GridRow) {
    const state = { waits: false, skipped: false, unsent: false, kept: [] as string[] };
    const linkBehind = (field: SheetField) => links?.[columnsOf(field)[0] ?? -1];

    const outcomes = columnsOf('outcome')
      .map((column) => ({
        status: table.headings[column]?.replace(/[¿?]/g, ''),
        mark: cells[column] ?? '',
      }))
      .filter(({ mark }) => isTicked(mark) || looksLikeDate(mark));

    function textOf(field: SheetField): string {
      const text = (LINKS.includes(field) && linkBehind(field)) || cells[columnsOf(field)[0] ?? -1];
      const isBlank =
        !text || (!FREE_TEXT.includes(field) && (isNoValue(text) || isUnticked(text)));
      const own = isBlank ? '' : text;
      if (outcomes.length === 0) return own;
      // Statuses that disagree are joined into one text, which is then asked about.
      if (field === 'status')
        return [...outcomes.map(({ status }) => status), own].filter(Boolean).join(', ');
      const dated = field === 'replyDate' && outcomes.filter(({ mark }) => !isTicked(mark)).at(-1);
      return own || (dated ? dated.mark : '');
    }

    /** The cells of every column with this use, a line each. */
    const linesOf = (use: ColumnUse, { headed = false } = {}) =>
      columnsOf(use).flatMap((column) => {
        const [text, heading] = [cells[column], table.headings[column]];
        if (!text || (use === 'extra' && isUnticked(text))) return [];
        const link = links?.[column]?.replace(/^mailto:/, '');
        const whole = link && !link.includes(text) ? `${text} ${link}` : (link ?? text);
        return headed && heading ? `${heading}: ${whole}` : whole;
      });

    const keep = (field: SheetField) => void state.kept.push(...linesOf(field, { headed: true }));

    function ask(id: string, doubt: Doubt) {
      const question = questions.ask(id, doubt, number);
      state.waits ||= !question.answer;
      state.skipped ||= question.answer === 'skip';
      state.unsent ||= question.answer === 'unsent';
      return question;
    }

    function settle<Value>(
      field: SheetField,
      reader: Reader<Value>,
      options: ReadOptions,
    ): Value | null {
      const {
        text = textOf(field),
        required,
        perRow,
        otherwise = required ? undefined : 'note',
      } = options;
      if (!text && !required) return null;
      const { value, cause }: Reading<Value> = text ? reader(text) : { cause: EMPTY };
      if (!cause) return value;

      // An empty cell is its own row's matter, unless the sheet has no such column at all.
      const scope = perRow || (!text && has(field)) ? number : '';
      const id = `${field} ${scope} ${text.toLowerCase()}`;
      const question = ask(id, { kind: 'cell', field, text, cause, otherwise });
      const answer: Answer | undefined = question.answer;
      if (answer === 'note') keep(field);
      if (typeof answer !== 'object') return null;
      const mended = reader(answer.value);
      if (!mended.cause) return mended.value;
      question.problem = mended.cause;
      state.waits = true;
      return null;
    }

    function readDay(
      field: SheetField,
      check: (day: Day) => Phrase | null,
      options: ReadOptions = {},
    ) {
      const text = textOf(field);
      const readings = readingsOf(text);
      let chosen = order;
      if (
        !chosen &&
        readings.dayFirst &&
        readings.monthFirst &&
        readings.dayFirst !== readings.monthFirst
      ) {
        const { answer } = ask('dateOrder', { kind: 'dateOrder', text, readings });
        if (typeof answer !== 'object') return null;
        chosen = answer.value === 'monthFirst' ? 'monthFirst' : 'dayFirst';
      }
      const reader: Reader<Day> = (written) => {
        const both = readingsOf(written);
        const day = both[chosen ?? 'dayFirst'] ?? both.monthFirst;
        if (!day) return { cause: NOT_A_DATE };
        const cause = check(day);
        return cause ? { cause } : { value: day };
      };
      const isDate = !!(readings.dayFirst ?? readings.monthFirst);
      return settle(field, reader, { ...options, perRow: isDate && field !== 'sentDate' });
    }

    const read = <Value>(field: SheetField, reader: Reader<Value>, options: ReadOptions = {}) =>
      settle(field, once(reader), options);

    return { number, state, has, textOf, linkBehind, linesOf, keep, ask, read, readDay };
  }

  return { has, order, rowReader };
}

export type RowReader = ReturnType<ReturnType<typeof tableReader>['rowReader']>;
