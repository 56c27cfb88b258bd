/** Kysely over PostgreSQL, which several server processes can share. */
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { migrated } from './migrations';
import type { Database } from './tables';

export const connectionOptions = (connectionString: string) => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  // Finds a connection that died in silence, and keeps a firewall from dropping an idle one.
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

export function openPostgres(connectionString: string): Promise<Database> {
  // Our only 64-bit values are times, which a number holds exactly.
  const timesAsNumbers = new TypeOverrides();
  timesAsNumbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ ...connectionOptions(connectionString), types: timesAsNumbers });
  // Unheard, a lost connection would end the process. Its query fails, and the pool opens another.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return migrated(new Kysely({ dialect: new PostgresDialect({ pool }) }));
}
