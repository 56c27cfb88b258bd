/** While a whole account is pulled again: the local rows that the server has not shown yet. */
import { sql, type SqlBool } from 'kysely';

import { TABLES, type TableRow } from '@/domain/rows';

import { keysOf } from './incoming';
import { rowsInSteps } from './storedRows';
import type { Db } from './tables';
import type { Transaction } from './transaction';

export async function doubtAllRows(db: Db): Promise<void> {
  for (const table of TABLES) {
    await sql`insert or ignore into unconfirmed select ${table}, id from ${sql.table(table)}`.execute(
      db,
    );
  }
}

export async function confirmRows(db: Db, rows: TableRow[]): Promise<void> {
  await sql`delete from unconfirmed where ("table", rowId) in
    (select value ->> 'table', value ->> 'id' from jsonb_each(${JSON.stringify(keysOf(rows))}))`.execute(
    db,
  );
}

export async function sendUnconfirmed({ db, send }: Transaction): Promise<void> {
  for (const table of TABLES) {
    const lacking = sql<SqlBool>`id in (select rowId from unconfirmed where "table" = ${table})`;
    for await (const rows of rowsInSteps(db, table, lacking)) await send(rows);
  }
  await db.deleteFrom('unconfirmed').execute();
}
