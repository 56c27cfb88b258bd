/** A sheet's cells as text, whatever file they came from, and the limits on reading one. */
import { phrase, refuseIf } from '../phrase';

export interface GridRow {
  /** As the spreadsheet shows it. */
  number: number;
  cells: string[];
  /** The links behind its cells' words, by column. */
  links?: Record<number, string>;
}

export interface Grid {
  name: string | null;
  /** Only the rows that hold something. */
  rows: GridRow[];
  /** Whether its day numbers count from 1904, as on early Macs. */
  from1904?: boolean;
}

const MEGABYTE = 1024 * 1024;
export const LIMITS = { megabytes: 20, unpackedMegabytes: 100, rows: 50_000, columns: 200 };

export const checkFileSize = (bytes: number) =>
  refuseIf(
    bytes > LIMITS.megabytes * MEGABYTE
      ? phrase('This file is larger than {{max}} MB. Split it, and import each part.', {
          max: LIMITS.megabytes,
        })
      : null,
  );

export const checkUnpackedSize = (bytes: number) =>
  refuseIf(
    bytes > LIMITS.unpackedMegabytes * MEGABYTE
      ? phrase('This workbook unpacks to more than {{max}} MB. Save the one sheet as CSV UTF-8.', {
          max: LIMITS.unpackedMegabytes,
        })
      : null,
  );

const isFilled = (cell: string) => /\S/.test(cell);

export function filledRows(rows: GridRow[]): GridRow[] {
  const filled = rows.filter(({ cells }) => cells.some(isFilled));
  const isTooWide = filled.some(({ cells }) => cells.slice(LIMITS.columns).some(isFilled));
  // The header is not counted.
  refuseIf(
    filled.length - 1 > LIMITS.rows || isTooWide
      ? phrase(
          'This sheet has more than {{rows}} rows or {{columns}} columns. Split it, and import each part.',
          { rows: LIMITS.rows, columns: LIMITS.columns },
        )
      : null,
  );
  return filled;
}
