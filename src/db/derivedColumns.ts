/**
 * Columns that exist only in the local copy, to search, sort and compare by. They are written with
 * their row, so a change to how one is derived needs a migration that calls `rebuildColumns`.
 */
import { sql, type Kysely } from 'kysely';

import { FIELDS, valueOf, type FieldFacts } from '@/domain/fields';
import { linkKey } from '@/domain/links/services';
import { lookalikeKey } from '@/domain/lookalikes';
import { TABLES, type RowOf, type TableName } from '@/domain/rows';
import { nameTerms, noteTerms } from '@/domain/search';
import { nameKey, searchable } from '@/domain/text';

type Derive<T extends TableName> = Record<string, (row: RowOf<T>) => string | null>;

const TERMS = { name: nameTerms, note: noteTerms };

const termsOf = (fields: FieldFacts[]) => (row: object) => {
  const terms = fields.flatMap(({ name, searchedAs = 'note' }) => {
    const text = valueOf(row, name);
    return text ? TERMS[searchedAs](String(text)) : [];
  });
  return terms.length > 0 ? terms.join(' ') : null;
};

function searchColumns(table: TableName) {
  const [first, ...rest] = FIELDS[table].filter(({ searchedAs }) => searchedAs);
  return {
    ...(first && { searchText: termsOf([first]) }),
    ...(rest.length > 0 && { detailText: termsOf(rest) }),
  };
}

const KEYS: { [T in TableName]?: Derive<T> } = {
  tracks: { sortName: ({ title }) => searchable(title) },
  versions: { linkKey: ({ demoUrl }) => demoUrl && linkKey(demoUrl) },
  labels: {
    sortName: ({ name }) => searchable(name),
    nameKey: ({ name }) => nameKey(name),
    lookalikeKey: ({ name }) => lookalikeKey(name),
  },
  submissions: { linkKey: ({ playlistUrl }) => playlistUrl && linkKey(playlistUrl) },
};

export const DERIVED = Object.fromEntries(
  TABLES.map((table) => [table, { ...searchColumns(table), ...KEYS[table] }]),
) as { [T in TableName]: Derive<T> };

const ROWS_PER_STEP = 2000;

/** Derives `columns` again, in the rows that have any of the fields which they come `from`. */
export async function rebuildColumns<T extends TableName>(
  db: Kysely<unknown>,
  table: T,
  { columns, from }: { columns: string[]; from: (keyof RowOf<T> & string)[] },
) {
  const values = columns.map((column, at) => `${column} = value ->> ${at + 1}`).join(', ');
  for (let after: number | undefined = 0; after !== undefined;) {
    const step = sql<RowOf<T> & { place: number }>`select rowid as place, ${sql.raw(from.join())}
      from ${sql.table(table)} where rowid > ${after} and coalesce(${sql.raw(from.join())}, null) is not null
      order by rowid limit ${ROWS_PER_STEP}`;
    const rows: (RowOf<T> & { place: number })[] = (await step.execute(db)).rows;
    const records = rows.map((row) => [
      row.place,
      ...columns.map((column) => DERIVED[table][column]?.(row)),
    ]);
    await sql`update ${sql.table(table)} set ${sql.raw(values)}
      from json_each(${JSON.stringify(records)}) where ${sql.table(table)}.rowid = value ->> 0`.execute(
      db,
    );
    after = rows[ROWS_PER_STEP - 1]?.place;
  }
}
