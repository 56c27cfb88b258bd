/** Picking a spreadsheet to import, and exporting pitches as one. */
import { explain } from '@/commands/writes';
import { readPitchesToExport, type PitchFilter } from '@/db/reads/pitches';
import { dayOf } from '@/domain/days';
import { exportRows } from '@/domain/sheets/exportRows';
import { checkFileSize } from '@/domain/sheets/grid';
import { readSheetFile, readSheetText } from '@/domain/sheets/readSheets';
import type { Table } from '@/domain/sheets/table';
import { localeTag, say, t } from '@/i18n';
import { METHOD_NAMES, STATUS_NAMES } from '@/i18n/terms';
import { shareBackupFile, withPickedFile } from '@/lib/backupFile';
import { currentAccount } from '@/store/account';
import { showNotice } from '@/store/notices';

export interface SheetSource {
  name: string;
  tables: Table[];
}

/** Answers null when the user cancels. */
export async function pickSheet(): Promise<SheetSource | null> {
  let source: SheetSource | null = null;
  await withPickedFile(async (file, name) => {
    checkFileSize(file.size);
    source = { name, tables: await readSheetFile(await file.read(0, file.size), name) };
  });
  return source;
}

export const pastedSheet = async (text: string): Promise<SheetSource> => ({
  name: t('Pasted cells'),
  tables: await readSheetText(text),
});

/** Where decimals have a comma, Excel expects semicolons between cells. */
const cellSeparator = () => ((0.5).toLocaleString(localeTag).includes(',') ? ';' : ',');

export async function shareSheet(filter: PitchFilter = {}) {
  try {
    const pitches = await readPitchesToExport(currentAccount().copy.db, filter);
    if (pitches.length === 0) return showNotice(t('There are no pitches to export.'));
    const { writeDelimited } = await import('@/domain/sheets/delimited');
    const rows = exportRows(pitches, { say, statuses: STATUS_NAMES, methods: METHOD_NAMES });
    await shareBackupFile(
      `pitches-${dayOf(new Date())}.csv`,
      async (append) => append(writeDelimited(rows, cellSeparator())),
      { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    );
  } catch (error) {
    showNotice(explain(error, t('Could not export the spreadsheet.')));
  }
}
