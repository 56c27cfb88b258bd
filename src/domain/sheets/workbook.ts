/** Reads XLSX. It is loaded when first needed. */
import { unzipSync } from 'fflate';
import { readXlsx, type CellValue, type Sheet } from 'hucre/xlsx';

import { phrase, Refusal } from '../phrase';
import { hyperlinkIn } from './cells';
import { checkUnpackedSize, filledRows, LIMITS, type Grid, type GridRow } from './grid';

function textOf(value: CellValue): string {
  if (value === null || value === false) return '';
  if (value === true) return '✓';
  // The reader gives a cell's date as that date in UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return String(typeof value === 'number' ? Number(value.toPrecision(15)) : value);
}

function rowsOf({ rows: values, cells, merges = [] }: Sheet): GridRow[] {
  const rows = values.map((row, at): GridRow => ({ number: at + 1, cells: row.map(textOf) }));
  function setLink(row: GridRow | undefined, column: number, link: string | undefined) {
    if (!row || !link) return;
    row.links = { ...row.links, [column]: link };
    row.cells[column] ||= link;
  }

  for (const [place, { hyperlink, formula = '' }] of cells ?? []) {
    const [row = 0, column = 0] = place.split(',').map(Number);
    // Excel keeps what follows a link's "#" apart from it.
    const { target, location } = hyperlink ?? {};
    const link = target && location ? `${target}#${location}` : target;
    setLink(rows[row], column, link || hyperlinkIn(formula)?.link);
  }
  // Only downwards: a cell merged across columns is a title, and not a value of each.
  for (const { startRow, endRow, startCol } of merges) {
    const first = rows[startRow];
    if (!first || startCol >= LIMITS.columns) continue;
    for (const row of rows.slice(startRow + 1, endRow + 1)) {
      row.cells[startCol] = first.cells[startCol] ?? '';
      setLink(row, startCol, first.links?.[startCol]);
    }
  }
  return rows;
}

/** From the archive's list of contents, before anything is unpacked. */
function unpackedSize(bytes: Uint8Array) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  try {
    checkUnpackedSize(unpackedSize(bytes));
    const { sheets, dateSystem } = await readXlsx(bytes);
    return sheets
      .filter(({ hidden, veryHidden }) => !hidden && !veryHidden)
      .map((sheet) => ({
        name: sheet.name,
        rows: filledRows(rowsOf(sheet)),
        from1904: dateSystem === '1904',
      }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      phrase('This file is damaged, or is not an Excel workbook. Save it as XLSX or CSV UTF-8.'),
    );
  }
}
