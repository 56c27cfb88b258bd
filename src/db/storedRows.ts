/**
 * Loads and stores whole rows by id. A batch travels as one JSON text, in and out, so it costs
 * one statement whatever its size.
 */
import { sql, type Expression, type SqlBool } from 'kysely';

import type { RowLookup } from '@/domain/applyPlan';
import { FIELDS, PARENTS, valueOf, type FieldFacts } from '@/domain/fields';
import { TABLES, type AnyRow, type RowOf, type TableName, type TableRow } from '@/domain/rows';

import { DERIVED } from './derivedColumns';
import type { Db } from './tables';

/** Bounds the size of one statement, and lets the screen draw between them. */
const ROWS_PER_STEP = 2000;

const quoted = (columns: string[]) => sql.raw(columns.map((name) => `"${name}"`).join(', '));

/** A list of any length for SQL's `in`. */
export const listOf = (values: readonly string[]) =>
  sql<string>`(select value from json_each(${JSON.stringify(values)}))`;

/** For an aggregate. An answer with no row takes one trip to SQLite's thread, and any other three. */
export const ifAny = sql`having count(*) > 0`;

const JSON_OF: Record<FieldFacts['kind'], (column: string) => string> = {
  boolean: (column) => `json(iif("${column}", 'true', 'false'))`,
  object: (column) => `json("${column}")`,
  plain: (column) => `"${column}"`,
};

/** SQL for a row's JSON. */
export function jsonOf(table: TableName) {
  const pairs = FIELDS[table].map(({ name, kind }) => `'${name}', ${JSON_OF[kind](name)}`);
  return sql.raw(`json_object(${pairs.join(', ')})`);
}

type TableJson = { table: TableName; json: string };

const rowsAsJson = (table: TableName, which: string[] | Expression<SqlBool>) =>
  sql<TableJson>`select ${sql.lit(table)} as "table",
    json_group_array(${jsonOf(table)}) as json from ${sql.table(table)}
    where ${Array.isArray(which) ? sql`id in ${listOf(which)}` : which} ${ifAny}`;

/** Rows as they are stored, tombstones too: those with these ids, those that match, or all. */
export async function loadRows<T extends TableName>(
  db: Db,
  table: T,
  which: string[] | Expression<SqlBool> = sql`true`,
) {
  const { rows } = await rowsAsJson(table, which).execute(db);
  return JSON.parse(rows[0]?.json ?? '[]') as RowOf<T>[];
}

export async function loadLookup(
  db: Db,
  wanted: { table: TableName; id: string }[],
): Promise<RowLookup> {
  const parts = TABLES.flatMap((table) => {
    const ids = wanted.filter((key) => key.table === table).map(({ id }) => id);
    return ids.length > 0 ? rowsAsJson(table, ids) : [];
  });
  if (parts.length === 0) return () => undefined;
  const { rows } = await sql<TableJson>`${sql.join(parts, sql` union all `)}`.execute(db);
  const found = new Map<string, AnyRow>();
  for (const { table, json } of rows)
    for (const row of JSON.parse(json) as AnyRow[]) found.set(`${table} ${row.id}`, row);
  return (table, id) => found.get(`${table} ${id}`);
}

/** A table's stored rows a step at a time, for work on more than memory should hold. */
export async function* rowsInSteps(db: Db, table: TableName, which = sql<SqlBool>`true`) {
  for (let after: string | undefined = ''; after !== undefined;) {
    const step = sql<SqlBool>`id in (select id from ${sql.table(table)}
      where id > ${after} and ${which} order by id limit ${ROWS_PER_STEP})`;
    const rows: AnyRow[] = await loadRows(db, table, step);
    after =
      rows.length === ROWS_PER_STEP
        ? rows
            .map(({ id }) => id)
            .sort()
            .at(-1)
        : undefined;
    yield rows.map((row) => ({ table, row }) as TableRow);
  }
}

/** A live pitch shows once its parents are all here. */
const canShow = sql.raw(
  [
    'not deleted',
    ...PARENTS.submissions.map(
      ({ field, table }) => `exists (select 1 from ${table} where id = submissions.${field})`,
    ),
  ].join(' and '),
);

async function storeTable<T extends TableName>(db: Db, table: T, rows: RowOf<T>[]) {
  const fields = FIELDS[table].map(({ name }) => name);
  const derived = Object.entries(DERIVED[table]);
  const records = rows.map((row) => [
    ...fields.map((field) => valueOf(row, field)),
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
  if (PARENTS.submissions.some(({ table }) => changed.has(table))) {
    const { rows } = await sql`update submissions set shown = 1 where not shown and ${canShow}
      returning 1`.execute(db);
    if (rows.length > 0) changed.add('submissions');
  }
  return changed;
}
