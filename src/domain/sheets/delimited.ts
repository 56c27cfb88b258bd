/** Reads and writes CSV and TSV. It is loaded when first needed. */
import Papa from 'papaparse';

import { phrase, Refusal } from '../phrase';
import { hyperlinkIn } from './cells';
import { filledRows, LIMITS, type Grid, type GridRow } from './grid';
import { findHeader, HEADER_WITHIN } from './table';

const SEPARATORS = ['\t', ',', ';', '|'];

function rowOf(cells: string[], index: number): GridRow {
  const row: GridRow = { number: index + 1, cells };
  cells.forEach((cell, column) => {
    const formula = cell.startsWith('=') && hyperlinkIn(cell);
    if (!formula) return;
    cells[column] = formula.words;
    row.links = { ...row.links, [column]: formula.link };
  });
  return row;
}

/** The one that gives the best header. Counting separators would be misled by titles and notes. */
function separatorOf(text: string): string {
  const top = text.slice(0, 50_000);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(top, {
      delimiter,
      newline: '\n',
      preview: HEADER_WITHIN,
    });
    const { at, score } = findHeader(data.map(rowOf));
    return score * LIMITS.columns + (data[Math.max(0, at)]?.length ?? 0);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Spreadsheets copy a cell such as `"Rust" dub` as it is, though its quotation mark opens nothing. */
const withBareQuotesEscaped = (pasted: string) =>
  pasted.replace(
    /(^|\t)("[^"\t\n]+"[^"\t\n].*?)(?=\t|$)/gm,
    (_, before: string, cell: string) => `${before}"${cell.replace(/"/g, '""')}"`,
  );

export function readDelimited(written: string): Grid {
  const lines = written.replace(/\r\n?/g, '\n');
  const [sepLine = '', stated] = /^"?sep=(.)"?[,;\t]*\n/i.exec(lines) ?? [];
  const text = lines.slice(sepLine.length);
  const delimiter = stated ?? separatorOf(text);
  const quoted = delimiter === '\t' ? withBareQuotesEscaped(text) : text;
  const { data, errors } = Papa.parse<string[]>(quoted, { delimiter, newline: '\n' });
  const [error] = errors;
  // Past a stray quote, one cell would swallow the rows after it.
  if (error)
    throw new Refusal(
      phrase(
        'Row {{row}} has a quotation mark that is not closed. Mend it, or save the sheet as XLSX.',
        {
          row: (error.row ?? 0) + 1,
        },
      ),
    );
  return { name: null, rows: filledRows(data.map(rowOf)) };
}

/** Excel reads a file as UTF-8 only when it starts with this mark. */
export const writeDelimited = (rows: string[][], delimiter: string) =>
  `\uFEFF${Papa.unparse(rows, { delimiter })}\r\n`;
