/** Searching pitches, by their names and by all that was noted about them. */
import { sql, type SqlBool } from 'kysely';

import { isSaid } from './lastSaid';
import { anyOf, foundNotes, inText } from './matching';

/** Whether a pitch has the word. `byIndex` starts from what has it, instead of trying each pitch. */
export function mentions(word: string, byIndex: boolean) {
  const has = inText(word);
  const ways = [
    sql`trackId in (select id from tracks where ${has})`,
    sql`labelId in (select id from labels where ${has})`,
    sql`versionId in (select id from versions where ${has})`,
    sql`id in (select submissionId from events where ${has} and not deleted)`,
    has,
  ];
  if (!byIndex) return anyOf(ways);
  const found = ways.map((way) => sql`select rowid from submissions where shown and ${way}`);
  return sql<SqlBool>`rowid in (${sql.join(found, sql` union all `)})`;
}

/** The notes of a pitch's history that match, newest first. */
export const foundInHistory = (search: string) =>
  foundNotes(
    search,
    inText,
    (hasAny) => sql`(select json_group_array(
      json_object('text', note, 'isQuote', json(iif(${isSaid}, 'true', 'false'))) order by at desc)
    from events where submissionId = submissions.id and not deleted and ${hasAny})`,
  );
