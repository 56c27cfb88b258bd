/** Searching a list of tracks or labels. */
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { searchWords } from '@/domain/search';

import type { LocalTables } from '../tables';
import { allOf, anyOf, foundNotes, inDetails, inText, type Place } from './matching';
import { isVisible } from './visibility';

const inVersion: Place = (word) => anyOf([inText(word), inDetails(word)]);

export const inVersions: Place = (word) =>
  sql`id in (select trackId from versions where ${inVersion(word)} and ${isVisible('versions')})`;

/** A track's versions that match, newest first. */
export const foundInVersions = (search: string) =>
  foundNotes(
    search,
    inVersion,
    (hasAny) => sql`(select json_group_array(
      json_object('name', label, 'text', notes) order by createdAt desc)
    from versions where trackId = tracks.id and ${isVisible('versions')} and ${hasAny})`,
  );

/**
 * Rows that have each word in their name or in one of the other `places`, or that are `alike`. Whole
 * names come first, then those alike, then matches at a word's start, so call it before `orderBy`.
 */
export function pageByName<Table extends 'tracks' | 'labels', Row>(
  query: SelectQueryBuilder<LocalTables, Table, Row>,
  search: string,
  limit: number,
  { places = [] as Place[], alike = sql<SqlBool>`false` } = {},
) {
  const page = query.limit(limit);
  const words = searchWords(search);
  if (words.length === 0) return page;
  const anywhere = (word: string) => anyOf([inText, ...places].map((place) => place(word)));
  return page.where(anyOf([allOf(words.map(anywhere)), alike])).orderBy(sql`case
    when instr(searchText || ' ', ${`${words.join('')} `}) = 1 then 0
    when ${alike} then 1
    when not ${allOf(words.map(inText))} then 5
    when instr(' ' || sortName, ${` ${words[0]}`}) then 2
    when instr(searchText, ${words[0]}) = 1 then 3
    else 4 end`);
}
