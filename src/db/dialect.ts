/** Kysely over expo-sqlite's async API. Kysely queues transactions on the one connection. */
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the local copy needs. */
export interface SqliteFile {
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Without this, a failed migration would stay half applied. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Kysely queues nothing where it expects several connections. */
class UnqueuedAdapter extends SqliteAdapter {
  override get supportsMultipleConnections() {
    return true;
  }
}

function createDriver(file: SqliteFile): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: await file.getAllAsync<Row>(sql, parameters as SqlValue[]),
    }),
    streamQuery() {
      throw new Error('The local copy is read in pages, not streams');
    },
  };
  const run = async (sql: string) => void (await connection.executeQuery(CompiledQuery.raw(sql)));
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // After a full disk SQLite has rolled back by itself, and the first error is the one to report.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    destroy: () => file.closeAsync(),
  };
}

export const sqliteDialect = (file: SqliteFile): Dialect => ({
  createDriver: () => createDriver(file),
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});

/** Only for reads, and only while their caller holds the connection of the queued dialect. */
export const unqueuedDialect = (file: SqliteFile): Dialect => ({
  ...sqliteDialect(file),
  createAdapter: () => new UnqueuedAdapter(),
});
