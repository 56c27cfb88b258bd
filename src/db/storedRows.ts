/**
 * Loads and stores whole rows by id. A batch travels as one JSON parameter, so it costs one
 * statement whatever its size.
 */
import { sql } from 'kysely';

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
import { nameKey, searchable } from '@/domain/text';

import type { Db } from './tables';

const noteText = ({ note }: { note: string | null }) => note && searchable(note);

/** Columns that exist only here, to search and compare by. */
const DERIVED: { [T in TableName]: Record<string, (row: RowOf<T>) => string | null> } = {
  profile: {},
  tracks: { searchText: ({ title }) => searchable(title) },
  versions: {
    searchText: ({ label }) => searchable(label),
    linkKey: ({ demoUrl }) => demoUrl && linkKey(demoUrl),
  },
  labels: { searchText: ({ name }) => searchable(name), nameKey: ({ name }) => nameKey(name) },
  submissions: { searchText: noteText },
  events: { searchText: noteText },
};

const fieldsOf = (table: TableName) => Object.keys(rowSchemas[table].shape);
const quoted = (columns: string[]) => sql.raw(columns.map((name) => `"${name}"`).join(', '));

/** A list of any length for SQL's `in`. */
export const listOf = (values: readonly string[]) =>
  sql<string>`(select value from json_each(${JSON.stringify(values)}))`;

/** Rows as they are stored, tombstones too. With no ids, the whole table. */
export async function loadRows<T extends TableName>(db: Db, table: T, ids?: string[]) {
  const filter = ids ? sql`where id in ${listOf(ids)}` : sql``;
  const query = sql<RowOf<T>>`select ${quoted(fieldsOf(table))} from ${sql.table(table)} ${filter}`;
  return (await query.execute(db)).rows;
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

async function storeTable<T extends TableName>(db: Db, table: T, rows: RowOf<T>[]) {
  const fields = fieldsOf(table);
  const derived = Object.entries(DERIVED[table]);
  const records = rows.map((row) => [
    ...fields.map((field) => row[field as keyof typeof row]),
    ...derived.map(([, derive]) => derive(row)),
  ]);
  const columns = [...fields, ...derived.map(([column]) => column)];
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  await sql`insert or replace into ${sql.table(table)} (${quoted(columns)})
    select ${values} from json_each(${JSON.stringify(records)})`.execute(db);
}

/** A stored pitch starts hidden, and shows as soon as its parents are all here. */
const showPitchesWithParents = (db: Db) =>
  sql`update submissions set shown = 1 where not shown and not deleted
    and exists (select 1 from tracks where id = submissions.trackId)
    and exists (select 1 from versions where id = submissions.versionId)
    and exists (select 1 from labels where id = submissions.labelId)`.execute(db);

/** Stores rows as they are. Call it inside a transaction. */
export async function storeRows(db: Db, changes: TableRow[]): Promise<void> {
  for (const table of TABLES) {
    const rows = changes.filter((change) => change.table === table).map(({ row }) => row);
    if (rows.length > 0) await storeTable(db, table, rows);
  }
  if (changes.some(({ table }) => table !== 'events')) await showPitchesWithParents(db);
}
