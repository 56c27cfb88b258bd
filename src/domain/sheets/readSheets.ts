/** From a file's bytes, or pasted cells, to its tables. The most likely one comes first. */
import { phrase, Refusal, refuseIf } from '../phrase';
import { checkFileSize, type Grid } from './grid';
import { findTable, type Table } from './table';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** Old workbooks and locked ones come in the same container. */
const OFFICE_CONTAINER = [0xd0, 0xcf, 0x11, 0xe0];

const NOT_UTF8 = phrase('This file is not UTF-8 text. Save it as “CSV UTF-8” or XLSX.');
const OLD_WORKBOOK = phrase('This is an old .xls workbook. Save it as XLSX or CSV UTF-8.');
const LOCKED = phrase(
  'This workbook is locked, or in the old .xls format. Save it as XLSX, with no password.',
);

function tablesOf(grids: Grid[]): Table[] {
  const tables = grids.map(findTable).filter(({ rows }) => rows.length > 0);
  refuseIf(tables.length > 0 ? null : phrase('There are no rows to import here.'));
  return tables.sort((a, b) => b.score - a.score);
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(NOT_UTF8);
  }
}

export async function readSheetText(text: string): Promise<Table[]> {
  checkFileSize(text.length);
  refuseIf(text.includes('\0') ? NOT_UTF8 : null);
  // The parsers are large, and start-up does without them.
  const { readDelimited } = await import('./delimited');
  return tablesOf([readDelimited(text)]);
}

export async function readSheetFile(bytes: Uint8Array, name: string): Promise<Table[]> {
  const startsWith = (mark: number[]) => mark.every((byte, at) => bytes[at] === byte);
  checkFileSize(bytes.length);
  if (startsWith(OFFICE_CONTAINER)) throw new Refusal(/\.xls$/i.test(name) ? OLD_WORKBOOK : LOCKED);
  if (!startsWith(ZIP)) return readSheetText(decode(bytes));
  const { readWorkbook } = await import('./workbook');
  return tablesOf(await readWorkbook(bytes));
}
