/** The local copy's tables as Kysely sees them, and how a stored record becomes a row again. */
import type { ColumnType, Generated, Kysely, KyselyPlugin, UnknownRow } from 'kysely';

import { FIELDS, type FieldFacts } from '@/domain/fields';
import { TABLES, type RowOf, type TableName } from '@/domain/rows';

/** The terms of a row's name, or of its note where it has no name. See `derivedColumns.ts`. */
interface Searched<Text = string> {
  searchText: Text;
}

/** `detailText` has the terms of what else was typed about it. */
type Detailed = Searched & { detailText: string | null };

type Named = Detailed & { sortName: string };

export interface OutboxItem {
  id: Generated<number>;
  table: TableName;
  rowId: string;
  op: 'upsert' | 'delete';
  /** The whole row, as JSON. */
  payload: string;
  attempts: Generated<number>;
  /** Why the server refused it. Null while it waits to be sent. */
  failure: string | null;
}

/** Columns that exist only here, beside a row's own fields. */
interface LocalColumns {
  tracks: Named;
  versions: Detailed & { linkKey: string | null };
  labels: Named & { nameKey: string; lookalikeKey: string };
  submissions: Searched<string | null> & {
    linkKey: string | null;
    /** Whether it is live and its track, version and label have all arrived. */
    shown: ColumnType<boolean, never, never>;
  };
  events: Searched<string | null>;
}

type SyncedTables = {
  [T in TableName]: RowOf<T> & (T extends keyof LocalColumns ? LocalColumns[T] : unknown);
};

export interface LocalTables extends SyncedTables {
  outbox: OutboxItem;
  unconfirmed: { table: TableName; rowId: string };
  syncState: { key: string; value: string };
}

export type Db = Kysely<LocalTables>;

const columnsOf = (kind: FieldFacts['kind']) => [
  ...new Set(
    TABLES.flatMap((table) => FIELDS[table]).flatMap((field) =>
      field.kind === kind ? field.name : [],
    ),
  ),
];

const BOOLEANS = columnsOf('boolean');
const OBJECTS = columnsOf('object');

/** SQLite has no booleans or objects, so those columns are converted on the way out. */
function decodeRecords(records: UnknownRow[]): UnknownRow[] {
  const isSelected = (column: string) => column in (records[0] ?? {});
  const [booleans, objects] = [BOOLEANS.filter(isSelected), OBJECTS.filter(isSelected)];
  for (const record of records) {
    for (const column of booleans) record[column] = record[column] === 1;
    for (const column of objects) record[column] = JSON.parse(String(record[column]));
  }
  return records;
}

export const decodeColumns: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({ ...result, rows: decodeRecords(result.rows) }),
};
