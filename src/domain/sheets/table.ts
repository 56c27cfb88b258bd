/** Finds the table in a sheet: its header, and the rows under it that are data. */
import { cleanLine } from '../text';
import { cellText, isUnticked, looksLikeLink, wordsOf } from './cells';
import { looksLikeDate } from './dates';
import { LIMITS, type Grid, type GridRow } from './grid';
import { fieldWithin, readHeading } from './headings';

export interface Table extends Grid {
  /** One for each column. It is empty where the sheet has none. */
  headings: string[];
  /** How many cells the header has, which a row of a text file should not exceed. */
  width: number;
  /** How much it looks like a tracker. */
  score: number;
}

export const HEADER_WITHIN = 40;

const isValue = (cell: string) => looksLikeDate(cell.trim()) || looksLikeLink(cell.trim());
const filledIn = ({ cells }: GridRow) => cells.filter((cell) => cell.trim());

function headerScore(row: GridRow): number {
  const cells = [...new Set(filledIn(row).slice(0, LIMITS.columns))];
  if (cells.some(isValue)) return 0;
  const headings = cells.map(readHeading);
  const known = headings.filter(({ isKnown }) => isKnown);
  const partly = headings.filter(({ isKnown, words }) => !isKnown && fieldWithin(words));
  const namesRows = known.some(
    ({ clear, isName }) => isName || clear === 'track' || clear === 'label',
  );
  const score = known.length + partly.length / 2;
  return namesRows || score >= 1.5 ? score + Number(namesRows) : 0;
}

/** The row with the most known headings, since titles and totals may stand above it. */
export function findHeader(rows: GridRow[]) {
  const top = rows.slice(0, HEADER_WITHIN);
  const scores = top.map(headerScore);
  const score = Math.max(0, ...scores);
  if (score > 0) return { at: scores.indexOf(score), score };
  // Headings in another language still stand just above the first date or link.
  return { at: Math.max(-1, top.findIndex(({ cells }) => cells.some(isValue)) - 1), score };
}

const RULE_OR_BLANK = /^(?:[=_*~`#.-]{3,})?$/;

const isTotal = ([first = '', ...rest]: string[]) =>
  /^(?:(?:grand |sub)?totals?|totales|sum|suma)\b/i.test(first) &&
  (rest.length > 0 || first.includes(':')) &&
  rest.every((cell) => /^[\d.,% ]+$/.test(cell));

export function findTable(grid: Grid): Table {
  const { at, score } = findHeader(grid.rows);
  const header = grid.rows[at]?.cells ?? [];
  const repeats = header.map(wordsOf);
  const probe = repeats.findIndex(Boolean);
  const isHeaderAgain = (cells: string[]) =>
    probe >= 0 &&
    wordsOf(cells[probe] ?? '') === repeats[probe] &&
    repeats.every((words, column) => !words || wordsOf(cells[column] ?? '') === words);

  const rows = grid.rows
    .slice(at + 1)
    .map((row) => ({ ...row, cells: row.cells.slice(0, LIMITS.columns).map(cellText) }))
    .filter(({ cells }) => {
      const filled = cells.filter((cell) => !RULE_OR_BLANK.test(cell) && !isUnticked(cell));
      return filled.length > 0 && !isTotal(filled) && !isHeaderAgain(cells);
    });
  const length = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const headings = Array.from({ length }, (_, column) => cleanLine(header[column] ?? ''));
  return { ...grid, rows, headings, width: header.length || length, score };
}
