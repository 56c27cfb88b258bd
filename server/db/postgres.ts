/** Kysely over PostgreSQL, which several server processes can share. */
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';

import { migrated } from './migrations';
import type { Database } from './tables';

const QUERY_TIMEOUT_MS = 30_000;

const untimed = (connectionString: string) => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  // Finds a connection that died in silence, and keeps a firewall from dropping an idle one.
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

export const connectionOptions = (url: string, queryTimeoutMs = QUERY_TIMEOUT_MS) => ({
  ...untimed(url),
  query_timeout: queryTimeoutMs,
  // Only in this mode does a timeout close the connection. Otherwise it is reused, still stuck.
  pipeline: true,
});

function openPool(config: PoolConfig): Database {
  // Our only 64-bit values are times and counts, which a number holds exactly.
  const asNumbers = new TypeOverrides();
  asNumbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ ...config, types: asNumbers });
  // Unheard, a lost connection would end the process. Its query fails, and the pool opens another.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function openPostgres(url: string, queryTimeoutMs?: number): Promise<Database> {
  // Migrations take as long as the data needs, so they get a pool with no timeout.
  const upgraded = await migrated(openPool(untimed(url)));
  await upgraded.destroy();
  return openPool(connectionOptions(url, queryTimeoutMs));
}
