/** Reads a long list as one JSON value, since expo-sqlite's cost is per row and column. */
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';

import { decodeRecords, type Db, type LocalTables } from '../tables';

export async function readLongList<Row extends object>(
  db: Db,
  query:
    SelectQueryBuilder<LocalTables, 'tracks', Row> | SelectQueryBuilder<LocalTables, 'labels', Row>,
): Promise<Row[]> {
  const { json } = await db
    .selectNoFrom(jsonArrayFrom<Row>(query).$castTo<string>().as('json'))
    .executeTakeFirstOrThrow();
  return decodeRecords(JSON.parse(json)) as Row[];
}
