/** Searching a list of tracks or labels. */
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { searchWords, squeezed } from '@/domain/text';

import type { LocalTables } from '../tables';

/**
 * Rows with every word of the search, or with its letters under other spacing and punctuation
 * ("anjuna deep" for "Anjunadeep"). Whole matches come first, then those at a word's start, so call
 * it before `orderBy`.
 */
export function pageByName<Table extends 'tracks' | 'labels', Row>(
  query: SelectQueryBuilder<LocalTables, Table, Row>,
  search: string,
  limit: number,
) {
  const page = query.limit(limit);
  const words = searchWords(search);
  if (words.length === 0) return page;
  const letters = squeezed(words.join(' '));
  const everyWord = sql.join(
    words.map((word) => sql`instr(searchText, ${word})`),
    sql` and `,
  );
  return page
    .where(sql<SqlBool>`(instr(letters, ${letters}) or (${everyWord}))`)
    .orderBy(sql`letters = ${letters}`, 'desc')
    .orderBy(sql`instr(' ' || searchText, ${` ${words[0]}`}) > 0`, 'desc');
}
