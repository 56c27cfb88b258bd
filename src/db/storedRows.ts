/**
 * Loads and stores whole rows by id. A batch travels as one JSON text, in and out, so it costs
 * one statement whatever its size.
 */
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { RowLookup } from '@/domain/applyPlan';
import { linkKey } from '@/domain/links/services';
import {
  rowSchemas,
  TABLES,
  type AnyRow,
  type RowOf,
  type TableName,
  type TableRow,
} from '@/domain/rows';
import { lettersOf, nameKey, searchable } from '@/domain/text';

import type { Db } from './tables';

const noteText = ({ note }: { note: string | null }) => note && searchable(note);

/** Columns that exist only here, to search and compare by. */
const DERIVED: { [T in TableName]: Record<string, (row: RowOf<T>) => string | null> } = {
  profile: {},
  tracks: {
    searchText: ({ title }) => searchable(title),
    letters: ({ title }) => lettersOf(title),
  },
  versions: {
    searchText: ({ label }) => searchable(label),
    linkKey: ({ demoUrl }) => demoUrl && linkKey(demoUrl),
  },
  labels: {
    searchText: ({ name }) => searchable(name),
    letters: ({ name }) => lettersOf(name),
    nameKey: ({ name }) => nameKey(name),
  },
  submissions: { searchText: noteText },
  events: { searchText: noteText },
};

const fieldsOf = (table: TableName) => Object.keys(rowSchemas[table].shape);
const quoted = (columns: string[]) => sql.raw(columns.map((name) => `"${name}"`).join(', '));

/** A list of any length for SQL's `in`. */
export const listOf = (values: readonly string[]) =>
  sql<string>`(select value from json_each(${JSON.stringify(values)}))`;

/** SQL for a row's JSON. SQLite has no booleans, and holds the map of times as text. */
function jsonOf(table: TableName) {
  const pairs = Object.entries<z.ZodType>(rowSchemas[table].shape).map(([field, schema]) => {
    const { type } = schema instanceof z.ZodDefault ? (schema.unwrap() as z.ZodType) : schema;
    if (type === 'boolean') return `'${field}', json(iif("${field}", 'true', 'false'))`;
    return `'${field}', ${field === 'fieldUpdatedAt' ? `json("${field}")` : `"${field}"`}`;
  });
  return sql.raw(`json_object(${pairs.join(', ')})`);
}

/** Rows as they are stored, tombstones too: those with these ids, those that match, or all. */
export async function loadRows<T extends TableName>(
  db: Db,
  table: T,
  which: string[] | Expression<SqlBool> = sql`true`,
) {
  const filter = Array.isArray(which) ? sql`id in ${listOf(which)}` : which;
  const { rows } = await sql<{ json: string }>`select json_group_array(${jsonOf(table)}) as json
    from ${sql.table(table)} where ${filter}`.execute(db);
  return JSON.parse(rows[0]?.json ?? '[]') as RowOf<T>[];
}

export async function loadLookup(
  db: Db,
  wanted: { table: TableName; id: string }[],
): Promise<RowLookup> {
  const found = new Map<string, AnyRow>();
  for (const table of TABLES) {
    const ids = wanted.filter((key) => key.table === table).map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const row of await loadRows(db, table, ids)) found.set(`${table} ${row.id}`, row);
  }
  return (table, id) => found.get(`${table} ${id}`);
}

const PARENT_TABLES: TableName[] = ['tracks', 'versions', 'labels'];

/** A live pitch shows once its parents are all here. */
const canShow = sql`not deleted
  and exists (select 1 from tracks where id = submissions.trackId)
  and exists (select 1 from versions where id = submissions.versionId)
  and exists (select 1 from labels where id = submissions.labelId)`;

async function storeTable<T extends TableName>(db: Db, table: T, rows: RowOf<T>[]) {
  const fields = fieldsOf(table);
  const derived = Object.entries(DERIVED[table]);
  const records = rows.map((row) => [
    ...fields.map((field) => row[field as keyof typeof row]),
    ...derived.map(([, derive]) => derive(row)),
  ]);
  const columns = [...fields, ...derived.map(([column]) => column)];
  const values = sql.raw(columns.map((name, at) => `value ->> '$[${at}]' as "${name}"`).join(', '));
  const isPitch = table === 'submissions';
  // Unlike json_each, jsonb_each does not print each record only to parse it again.
  await sql`insert or replace into ${sql.table(table)}
    (${quoted(isPitch ? [...columns, 'shown'] : columns)})
    select * ${isPitch ? sql`, ${canShow}` : sql``}
    from (select ${values} from jsonb_each(${JSON.stringify(records)})) as ${sql.table(table)}`.execute(
    db,
  );
}

/** Stores rows as they are, and answers the tables that this changed. */
export async function storeRows(db: Db, changes: TableRow[]): Promise<Set<TableName>> {
  const changed = new Set(changes.map(({ table }) => table));
  for (const table of TABLES) {
    const rows = changes.filter((change) => change.table === table).map(({ row }) => row);
    if (rows.length > 0) await storeTable(db, table, rows);
  }
  if (PARENT_TABLES.some((table) => changed.has(table))) {
    const { rows } = await sql`update submissions set shown = 1 where not shown and ${canShow}
      returning 1`.execute(db);
    if (rows.length > 0) changed.add('submissions');
  }
  return changed;
}
