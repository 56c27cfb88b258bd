/** The local copy's tables as Kysely sees them, and how a stored record becomes a row again. */
import type { ColumnType, Generated, Kysely, KyselyPlugin, UnknownRow } from 'kysely';

import type { RowOf, TableName } from '@/domain/rows';

/** Text without case or accents. Like `linkKey` and `nameKey`, it is derived when a row is stored. */
interface Searched<Text = string> {
  searchText: Text;
}

/** `letters` is `searchText` without spaces or punctuation. */
type Named = Searched & { letters: string };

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

export interface LocalTables {
  profile: RowOf<'profile'>;
  tracks: RowOf<'tracks'> & Named;
  versions: RowOf<'versions'> & Searched & { linkKey: string | null };
  labels: RowOf<'labels'> & Named & { nameKey: string };
  submissions: RowOf<'submissions'> &
    Searched<string | null> & {
      /** Whether it is live and its track, version and label have all arrived. */
      shown: ColumnType<boolean, never, never>;
    };
  events: RowOf<'events'> & Searched<string | null>;
  outbox: OutboxItem;
  syncState: { key: string; value: string };
}

export type Db = Kysely<LocalTables>;

const FLAGS = ['deleted', 'archived', 'favorite', 'reminderEnabled'];

/** SQLite has no booleans or objects, so those columns are converted on the way out. */
function decodeRecords(records: UnknownRow[]): UnknownRow[] {
  const columns = Object.keys(records[0] ?? {});
  const flags = FLAGS.filter((flag) => columns.includes(flag));
  for (const record of records) {
    for (const flag of flags) record[flag] = record[flag] === 1;
    if (typeof record.fieldUpdatedAt === 'string')
      record.fieldUpdatedAt = JSON.parse(record.fieldUpdatedAt);
  }
  return records;
}

export const decodeColumns: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({ ...result, rows: decodeRecords(result.rows) }),
};
