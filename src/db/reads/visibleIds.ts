/** The ids of the rows that the app shows, for work on whole stored rows. */
import type { Db } from '../tables';
import { isVisible, pitchIsShown } from './visibility';

export async function readVisibleIds(
  db: Db,
  table: 'tracks' | 'versions' | 'labels' | 'submissions',
): Promise<string[]> {
  const shown = table === 'submissions' ? pitchIsShown : isVisible(table);
  const rows = await db.selectFrom(table).select('id').where(shown).execute();
  return rows.map(({ id }) => id);
}
