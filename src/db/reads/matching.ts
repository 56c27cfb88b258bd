/** The matcher of `domain/search` in SQL, for the searches of each list. */
import { sql, type Expression, type SqlBool } from 'kysely';

import { searchWords, type FoundNote } from '@/domain/search';

/** Somewhere that a word is looked for. */
export type Place = (word: string) => Expression<SqlBool>;

/** `instr` has no wildcards, so % and _ are plain text. */
const inColumn = (column: string) => (word: string) =>
  sql<SqlBool>`(${sql.raw(column)} is not null and instr(${sql.raw(column)}, ${word}))`;

/** A name, or the note of a pitch or an event. */
export const inText = inColumn('searchText');

/** A genre, and the notes of a track, a version or a label. */
export const inDetails = inColumn('detailText');

export const anyOf = (tests: Expression<unknown>[]) =>
  sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
export const allOf = (tests: Expression<unknown>[]) =>
  sql<SqlBool>`(${sql.join(tests, sql` and `)})`;

/**
 * A JSON list of the notes that a row can show as its match. `list` gets the test for having any
 * word of the search in `place`.
 */
export function foundNotes(
  search: string,
  place: Place,
  list: (hasAny: Expression<SqlBool>) => Expression<unknown>,
) {
  const words = searchWords(search);
  return sql<string>`${words.length > 0 ? list(anyOf(words.map(place))) : sql`'[]'`}`;
}

export const withFoundNotes = <Row extends { found: string }>(rows: Row[]) =>
  rows.map((row) => ({ ...row, found: JSON.parse(row.found) as FoundNote[] }));
