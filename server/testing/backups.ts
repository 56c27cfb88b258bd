/** Copies a running server's whole database, and puts a copy back, on either engine. */
import type { Kysely } from 'kysely';

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;

/** The rows of each table. */
export type Backup = Record<string, Row[]>;

const ROWS_PER_STATEMENT = 1000;

export function backupsOf(db: AnyDatabase) {
  let found: Promise<string[]> | undefined;
  // The other tables refer to the accounts, which therefore go in first.
  const tableNames = () =>
    (found ??= db.introspection
      .getTables()
      .then((tables) => [...new Set(['accounts', ...tables.map(({ name }) => name)])]));

  async function backUp(): Promise<Backup> {
    const tables = await tableNames();
    return db.transaction().execute(async (transaction) => {
      const backup: Backup = {};
      for (const table of tables) {
        backup[table] = await transaction.selectFrom(table).selectAll().execute();
      }
      return backup;
    });
  }

  async function restore(backup: Backup) {
    const tables = await tableNames();
    await db.transaction().execute(async (transaction) => {
      for (const table of tables) {
        await transaction.deleteFrom(table).execute();
        const rows = backup[table] ?? [];
        for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
          const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
          await transaction.insertInto(table).values(batch).execute();
        }
      }
    });
  }

  return { backUp, restore };
}
