/** A file's preview in an empty account, with its pitches as short lines. */
import { guessColumns } from '../columns';
import { readSheetFile } from '../readSheets';
import { previewImport } from '../review';

const NOTHING = { tracks: [], versions: [], labels: [], pitches: [] };

export async function preview(content, { answers = {}, closeOld = false, name = 'sheet' } = {}) {
  const [table] = await readSheetFile(Buffer.from(content), name);
  const uses = guessColumns(table);
  const review = previewImport({ table, uses, answers, closeOld }, NOTHING, '2027-01-06');
  const lines = review.pitches.map(({ title, version, label, sentDate, status, closeReason }) =>
    [title, version.values.label, label.values.name, sentDate, closeReason ?? status].join(' | '),
  );
  const created = (kind) =>
    review.parents.filter((row) => row.table === kind).map(({ create }) => create);
  return { ...review, table, uses, lines, created };
}
