/** Applies the same-label merge to the local copy. */
import { sql } from 'kysely';

import { followMerge, mergeLabels } from '@/domain/labelMerge';
import type { TableRow } from '@/domain/rows';

import { shownPitches } from './reads/visibility';
import { readVisibleIds } from './reads/visibleIds';
import { listOf, loadRows } from './storedRows';
import type { Db } from './tables';
import { storeAndSend, type Transaction } from './transaction';

/** Spares most accounts from loading every label after every pull. */
async function mayHaveTwins(db: Db) {
  const { rows } = await sql`select count(*) from labels
    having count(mergedInto) > 0 or count(distinct nameKey) < count(*)`.execute(db);
  return rows.length > 0;
}

/** Says how many rows it wrote. */
export async function mergeTwinLabels(transaction: Transaction): Promise<number> {
  const { db } = transaction;
  if (!(await mayHaveTwins(db))) return 0;
  const visibleIds = new Set(await readVisibleIds(db, 'labels'));
  const { changed, moves } = mergeLabels(await loadRows(db, 'labels'), visibleIds);
  const strays = await shownPitches(db)
    .select('id')
    .where('labelId', 'in', listOf([...moves.keys()]))
    .execute();
  const pitches = await loadRows(
    db,
    'submissions',
    strays.map(({ id }) => id),
  );
  const rows = [
    ...changed.map((row): TableRow => ({ table: 'labels', row })),
    ...pitches.map((pitch): TableRow => ({ table: 'submissions', row: followMerge(pitch, moves) })),
  ];
  await storeAndSend(transaction, rows);
  return rows.length;
}
