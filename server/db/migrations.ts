/** The schema's history, the same on SQLite and PostgreSQL. Add steps; never edit a released one. */
import { randomBytes } from 'node:crypto';

import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import type { Database } from './tables';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('accounts.id').onDelete('cascade');

async function createTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('password_version', 'integer', required)
    .addColumn('recovery_hash', 'text', required)
    .addColumn('last_stamp', 'bigint', required)
    .addColumn('row_count', 'integer', required)
    .execute();
  await schema
    .createTable('grants')
    .addColumn('secret_hash', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('user_id', 'text', owner)
    .addColumn('password_version', 'integer', required)
    .addColumn('code_challenge', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', owner)
    .addColumn('password_version', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
  await schema.createIndex('sessions_by_expiry').on('sessions').column('expires_at').execute();
  await schema
    .createTable('synced_rows')
    .addColumn('user_id', 'text', owner)
    .addColumn('row_id', 'text', required)
    .addColumn('table_name', 'text', required)
    .addColumn('stamp', 'bigint', required)
    .addColumn('json', 'text', required)
    .addPrimaryKeyConstraint('synced_rows_key', ['user_id', 'row_id', 'table_name'])
    .execute();
  await schema
    .createIndex('synced_rows_by_stamp')
    .on('synced_rows')
    .columns(['user_id', 'stamp'])
    .unique()
    .execute();
}

async function addCheckpoints(db: Kysely<unknown>) {
  await db.schema
    .alterTable('accounts')
    .addColumn('checkpoint', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await db.schema
    .createTable('checkpoints')
    .addColumn('user_id', 'text', owner)
    .addColumn('position', 'bigint', required)
    .addColumn('checkpoint', 'text', required)
    .addPrimaryKeyConstraint('checkpoints_key', ['user_id', 'position'])
    .execute();
  // A checkpoint counts only within its account, so all can start from the same one.
  const first = `1-${randomBytes(16).toString('base64url')}`;
  await sql`update accounts set checkpoint = ${first}`.execute(db);
  await sql`insert into checkpoints select id, 1, checkpoint from accounts`.execute(db);
}

async function addDeletedTokens({ schema }: Kysely<unknown>) {
  await schema
    .createTable('deleted_tokens')
    .addColumn('token_hash', 'text', key)
    .addColumn('expires_at', 'bigint', required)
    .execute();
}

async function countBytes(db: Kysely<unknown>) {
  await db.schema
    .alterTable('accounts')
    .addColumn('byte_count', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update accounts set byte_count = (
    select coalesce(sum(octet_length("json")), 0) from synced_rows where user_id = accounts.id
  )`.execute(db);
}

async function addKnownBrowsers({ schema }: Kysely<unknown>) {
  await schema
    .createTable('known_browsers')
    .addColumn('secret_hash', 'text', required)
    .addColumn('user_id', 'text', owner)
    .addColumn('signed_in_at', 'bigint', required)
    .addPrimaryKeyConstraint('known_browsers_key', ['secret_hash', 'user_id'])
    .execute();
  await schema
    .createIndex('known_browsers_by_user')
    .on('known_browsers')
    .column('user_id')
    .execute();
}

const addRecoverySalts = ({ schema }: Kysely<unknown>) =>
  schema.alterTable('grants').addColumn('recovery_salt', 'text').execute();

const addUnfiledCheckpoints = ({ schema }: Kysely<unknown>) =>
  schema
    .alterTable('accounts')
    .addColumn('unfiled_checkpoints', 'text', (column) => column.notNull().defaultTo(''))
    .execute();

const migrations: Record<string, Migration> = {
  '001-accounts-and-rows': { up: createTables },
  '002-checkpoints': { up: addCheckpoints },
  '003-deleted-tokens': { up: addDeletedTokens },
  '004-account-bytes': { up: countBytes },
  '005-known-browsers': { up: addKnownBrowsers },
  '006-recovery-salts': { up: addRecoverySalts },
  '007-unfiled-checkpoints': { up: addUnfiledCheckpoints },
};

export async function migrated(db: Database): Promise<Database> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
