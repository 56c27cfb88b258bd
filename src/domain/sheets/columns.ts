/** Guesses what each column holds, from its heading and its values. */
import { isTicked, isUnticked, looksLikeEmail, looksLikeLink } from './cells';
import { looksLikeDate } from './dates';
import { DATE_FIELDS, fieldWithin, readHeading, type SheetField } from './headings';
import type { Table } from './table';
import { methodIn, standingIn } from './vocabulary';

/**
 * An `extra` column goes into the note, under its heading. An `outcome` column is headed by a
 * status, and ticked or dated in the rows that have it.
 */
export type ColumnUse = SheetField | 'outcome' | 'extra' | 'skip';

const SAMPLE_SIZE = 60;
const REPEATABLE: ColumnUse[] = ['note', 'contact', 'outcome', 'extra', 'skip'];
const LINK_FIELDS: SheetField[] = ['link', 'demoPage', 'playlist', 'sentLink'];

/** A column's first values, each with the link behind it. */
export function samplesOf({ rows }: Table, column: number) {
  const samples: { text: string; link?: string }[] = [];
  for (const { cells, links } of rows) {
    const text = cells[column];
    if (text && !isUnticked(text)) samples.push({ text, link: links?.[column] });
    if (samples.length === SAMPLE_SIZE) break;
  }
  return samples;
}

type Samples = ReturnType<typeof samplesOf>;

function testOf(field: SheetField): ((sample: Samples[number]) => unknown) | null {
  if (DATE_FIELDS.includes(field)) return ({ text }) => looksLikeDate(text);
  if (LINK_FIELDS.includes(field)) return ({ text, link }) => looksLikeLink(link ?? text);
  if (field === 'status') return ({ text }) => standingIn(text);
  if (field === 'method') return ({ text }) => methodIn(text);
  return null;
}

function fits(field: SheetField, samples: Samples, share: number) {
  const test = testOf(field);
  return !test || samples.filter(test).length >= share * samples.length;
}

const countsRows = (heading: string, samples: Samples) =>
  /^(?:|n|no|nr|num|numero|number|id|row|fila|index|unnamed 0)$/.test(heading) &&
  samples.every(({ text }) => /^\d{1,4}\.?$/.test(text));

const isYesOrNo = (text: string) => isTicked(text) || /^no?$/i.test(text);

function marksOutcome(heading: string, samples: Samples) {
  const { meaning = 'pending' } = standingIn(heading) ?? {};
  return (
    meaning !== 'pending' && samples.every(({ text }) => isYesOrNo(text) || looksLikeDate(text))
  );
}

/** With no help from the heading. A column of "yes" and "no" could be anything. */
function fieldByValues(samples: Samples): SheetField | undefined {
  if (samples.every(({ text }) => looksLikeEmail(text))) return 'contact';
  if (samples.every(({ text }) => isYesOrNo(text))) return undefined;
  if (samples.every(({ text }) => /^v\d/i.test(text))) return 'version';
  return (['sentDate', 'link', 'status', 'method'] as const).find((field) =>
    fits(field, samples, 0.7),
  );
}

export function guessColumns(table: Table): ColumnUse[] {
  const columns = table.headings.map((heading, at) => ({
    ...readHeading(heading),
    samples: samplesOf(table, at),
    isEmpty: !table.rows.some(({ cells }) => cells[at]),
    use: undefined as ColumnUse | undefined,
  }));
  type Column = (typeof columns)[number];
  const has = (...uses: ColumnUse[]) => columns.some(({ use }) => use && uses.includes(use));
  const isFree = (use: ColumnUse) => REPEATABLE.includes(use) || !has(use);

  /** Each pass gives the columns that are left the first of their choices that is still free. */
  function assign(choicesOf: (column: Column) => (ColumnUse | false | undefined)[]) {
    for (const column of columns)
      column.use ??= choicesOf(column).find((use) => use && isFree(use)) || undefined;
  }

  function meaningOfName(): SheetField {
    if (has('track')) return has('label') ? 'contact' : 'label';
    if (has('label'))
      return has('sentDate', 'status', 'version', 'link', 'bpm') ? 'track' : 'contact';
    return has('contact', 'demoPage', 'method') ? 'label' : 'track';
  }

  // An empty "Link as sent" still says that no link was sent.
  assign(({ clear, isEmpty }) => [(!isEmpty || clear === 'sentLink') && clear]);
  assign(({ samples, words }) => [(samples.length === 0 || countsRows(words, samples)) && 'skip']);
  // Where no column could hold a label, a plain "Date" is not when a track was sent.
  const mayHoldLabel = ({ use, possible }: Column) =>
    use ? use === 'label' : possible.length === 0 || possible.includes('label');
  const isCatalogue = has('track') && !columns.some(mayHoldLabel);
  assign(({ possible, samples }) =>
    possible.filter((field) => fits(field, samples, 0.3) && !(field === 'sentDate' && isCatalogue)),
  );
  assign(({ words, isKnown, samples }) => {
    const field = isKnown ? undefined : fieldWithin(words);
    const isName = field === 'track' || field === 'label';
    return [field && fits(field, samples, 0.5) && !(isName && fieldByValues(samples)) && field];
  });
  assign(({ isName }) => [isName && meaningOfName()]);
  const isPitchSheet = has('track') === has('label');
  assign(({ words, samples }) => [isPitchSheet && marksOutcome(words, samples) && 'outcome']);
  assign(({ samples }) => {
    const field = fieldByValues(samples);
    return [(isPitchSheet || field === 'link' || field === 'contact') && field];
  });
  return columns.map(({ use }) => use ?? 'extra');
}

/** A field that another column had moves, and that column goes into the note. */
export const withColumnUse = (uses: ColumnUse[], column: number, use: ColumnUse) =>
  uses.map((old, at): ColumnUse => {
    if (at === column) return use;
    return old === use && !REPEATABLE.includes(use) ? 'extra' : old;
  });
