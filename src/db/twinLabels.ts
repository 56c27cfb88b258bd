/** Applies the same-label merge to the local copy. */
import { sql, type SqlBool } from 'kysely';

import { followMerge, mergeLabels } from '@/domain/labelMerge';
import type { TableRow } from '@/domain/rows';

import { isVisible } from './reads/visibility';
import { listOf, loadRows } from './storedRows';
import { storeAndSend, type Transaction } from './transaction';

/** Spares a pull from loading every label. A numbered name is one that a merge must not give again. */
const isConcerned = sql<SqlBool>`id in (select id from labels where mergedInto is not null
  union select mergedInto from labels where mergedInto is not null
  union select id from labels where nameKey glob '* ([0-9]*)'
    or nameKey in (select nameKey from labels group by nameKey having count(*) > 1))`;

/** Says how many rows it wrote. */
export async function mergeTwinLabels(transaction: Transaction): Promise<number> {
  const { db } = transaction;
  const labels = await loadRows(db, 'labels', isConcerned);
  if (labels.length === 0) return 0;
  const visible = await db
    .selectFrom('labels')
    .select('id')
    .where('id', 'in', listOf(labels.map(({ id }) => id)))
    .where(isVisible('labels'))
    .execute();
  const { changed, moves } = mergeLabels(labels, new Set(visible.map(({ id }) => id)));
  const pitches = await loadRows(
    db,
    'submissions',
    sql`shown and labelId in ${listOf([...moves.keys()])}`,
  );
  const rows = [
    ...changed.map((row): TableRow => ({ table: 'labels', row })),
    ...pitches.map((pitch): TableRow => ({ table: 'submissions', row: followMerge(pitch, moves) })),
  ];
  await storeAndSend(transaction, rows);
  // A label may now have the name of one that was not concerned before.
  return rows.length && rows.length + (await mergeTwinLabels(transaction));
}
