/** Merges rows from elsewhere into the local copy, with no new stamps. */
import { mergeRows, sameRow } from '@/domain/merge';
import type { Profile, TableRow } from '@/domain/rows';

import { loadLookup, loadRows } from './storedRows';
import type { Transaction } from './transaction';

export const keysOf = (rows: TableRow[]) => rows.map(({ table, row }) => ({ table, id: row.id }));

/** Answers each row as it now stands: the very one that came in, if this copy had nothing to add. */
export async function mergeIn({ db, store }: Transaction, incoming: TableRow[]) {
  const stored = await loadLookup(db, keysOf(incoming));
  const changed: TableRow[] = [];
  const results = incoming.map((change) => {
    const { table } = change;
    const local = stored(table, change.row.id);
    const row = local && mergeRows(table, local, change.row);
    const result = !row || sameRow(table, row, change.row) ? change : ({ table, row } as TableRow);
    if (!local || !sameRow(table, local, result.row)) changed.push(result);
    return result;
  });
  await store(changed);
  return results;
}

/** Takes the server's rows, and sends back each one of which this copy knows more. */
export async function mergeIncoming(transaction: Transaction, incoming: TableRow[]) {
  const results = await mergeIn(transaction, incoming);
  await transaction.send(results.filter((result, index) => result !== incoming[index]));
}

/** A new copy starts with the session's profile, so that there are settings before the first pull. */
export async function ensureProfile({ db, store }: Transaction, row: Profile) {
  if ((await loadRows(db, 'profile')).length === 0) await store([{ table: 'profile', row }]);
}
