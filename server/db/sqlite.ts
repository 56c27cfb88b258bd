/** Kysely over Node's own SQLite. A commit is on disk before it returns. */
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import {
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';

import { migrated } from './migrations';
import type { Database } from './tables';

/** Longer statements are batches, whose text differs with their size. */
const LONGEST_CACHED_SQL = 500;

/** Without this a failed migration would stay half applied. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class NodeSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalAdapter();
  }
}

function prepareStatement(file: DatabaseSync, sql: string): SqliteStatement {
  const statement = file.prepare(sql);
  return {
    reader: statement.columns().length > 0,
    all: (values) => statement.all(...(values as SQLInputValue[])),
    run: (values) => statement.run(...(values as SQLInputValue[])),
    iterate: (values) => statement.iterate(...(values as SQLInputValue[])),
  };
}

function asKyselyDatabase(file: DatabaseSync): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.isTransaction;
    },
    prepare(sql) {
      const statement = statements.get(sql) ?? prepareStatement(file, sql);
      if (sql.length <= LONGEST_CACHED_SQL) statements.set(sql, statement);
      return statement;
    },
  };
}

export function openSqlite(path: string): Promise<Database> {
  const file = new DatabaseSync(path, { timeout: 5000, enableForeignKeyConstraints: true });
  file.exec(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma fullfsync = on;
    pragma secure_delete = on;
    pragma cache_size = -16000;
    -- One full push touches about as many pages as the default allows between checkpoints.
    pragma wal_autocheckpoint = 8000;
  `);
  const dialect = new NodeSqliteDialect({ database: asKyselyDatabase(file) });
  return migrated(new Kysely({ dialect }));
}
