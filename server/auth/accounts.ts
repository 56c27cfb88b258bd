/** Creates, checks, changes and deletes accounts. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { newProfile } from '@/domain/rows';

import type { ServerContext } from '../context';
import { foldName } from './credentials';
import { newRecoveryCode, type Ticket } from './heldCodes';
import { hashPassword, hashRecoveryCode, passwordMatches } from './secrets';
import { keepDeletedTokens } from './sessions';
import { lockAccount } from '../db/lockAccount';
import type { Database } from '../db/tables';
import { deleteRows, encodeRow, storeRows } from '../sync/storedRows';

export interface Credentials {
  name: string;
  password: string;
}

/** Whose password was proven, and which of their passwords it was. */
export interface Identity {
  user_id: string;
  password_version: number;
}

const IDENTITY = ['id as user_id', 'password_version'] as const;

/** A higher version ends every session, and every sign-in that is still under way. */
const newPassword = async (password: string) => ({
  password_hash: await hashPassword(password),
  password_version: sql<number>`password_version + 1`,
});

/** Finds nothing when the password has changed since it was proven. */
const updateProven = (db: Database, identity: Identity) =>
  db
    .updateTable('accounts')
    .where('id', '=', identity.user_id)
    .where('password_version', '=', identity.password_version)
    .returning(IDENTITY);

async function isServerFull(transaction: Database, { settings }: ServerContext) {
  // Sign-ups take turns, so that two cannot both get the last place. On SQLite they do already.
  if (settings.DATABASE_URL) {
    await sql`select pg_advisory_xact_lock(hashtext('new account'))`.execute(transaction);
  }
  const { count } = await transaction
    .selectFrom('accounts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count >= settings.MAX_ACCOUNTS;
}

export async function createAccount(
  context: ServerContext,
  { name, password }: Credentials,
  ticket: Ticket,
): Promise<{ recoveryCode: string } | { refusal: 'nameTaken' | 'serverFull' }> {
  const { db, now } = context;
  const id = randomUUID();
  const code = newRecoveryCode(context, ticket);
  const profile = encodeRow('profile', newProfile(id, new Date(now()).toISOString()));
  const account = {
    id,
    name: foldName(name),
    password_hash: await hashPassword(password),
    password_version: 1,
    recovery_hash: code.hash,
    last_stamp: 0,
    row_count: 1,
    byte_count: profile.bytes,
    checkpoint: '',
    unfiled_checkpoints: '',
  };
  return db.transaction().execute(async (transaction) => {
    if (await isServerFull(transaction, context)) return { refusal: 'serverFull' };
    const identity = await transaction
      .insertInto('accounts')
      .values(account)
      .onConflict((conflict) => conflict.column('name').doNothing())
      .returning(IDENTITY)
      .executeTakeFirst();
    if (!identity) return { refusal: 'nameTaken' };
    await storeRows(transaction, account, [profile], now());
    await code.hold(transaction, identity);
    return { recoveryCode: code.text };
  });
}

export async function checkPassword(
  { db }: ServerContext,
  { name, password }: Credentials,
): Promise<Identity | null> {
  const account = await db
    .selectFrom('accounts')
    .select([...IDENTITY, 'password_hash'])
    .where('name', '=', foldName(name))
    .executeTakeFirst();
  if (!(await passwordMatches(password, account?.password_hash)) || !account) return null;
  return { user_id: account.user_id, password_version: account.password_version };
}

/** Answers the identity under the new password. */
export async function changePassword(
  { db, wakeUps }: ServerContext,
  identity: Identity,
  password: string,
): Promise<Identity | undefined> {
  const changed = await updateProven(db, identity)
    .set(await newPassword(password))
    .executeTakeFirst();
  if (changed) wakeUps.announce(changed.user_id);
  return changed;
}

/** Answers the new code. */
export function replaceRecoveryCode(
  context: ServerContext,
  identity: Identity,
  ticket: Ticket,
): Promise<string | null> {
  const code = newRecoveryCode(context, ticket);
  return context.db.transaction().execute(async (transaction) => {
    const update = updateProven(transaction, identity).set({ recovery_hash: code.hash });
    if (!(await update.executeTakeFirst())) return null;
    await code.hold(transaction, identity);
    return code.text;
  });
}

/** Trades the recovery code for a new password, and answers the next code. Null for a wrong one. */
export async function recoverAccount(
  context: ServerContext,
  { name, password, recoveryCode }: Credentials & { recoveryCode: string },
  ticket: Ticket,
): Promise<string | null> {
  const code = newRecoveryCode(context, ticket);
  const values = { ...(await newPassword(password)), recovery_hash: code.hash };
  const recovered = await context.db.transaction().execute(async (transaction) => {
    const identity = await transaction
      .updateTable('accounts')
      .set(values)
      .where('name', '=', foldName(name))
      .where('recovery_hash', '=', hashRecoveryCode(recoveryCode))
      .returning(IDENTITY)
      .executeTakeFirst();
    if (identity) await code.hold(transaction, identity);
    return identity;
  });
  if (!recovered) return null;
  context.wakeUps.announce(recovered.user_id);
  return code.text;
}

export async function findAccountName({ db }: ServerContext, userId: string) {
  const account = await db
    .selectFrom('accounts')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirst();
  return account?.name;
}

/** All else that the account has goes with it, by cascade. */
export async function deleteAccount({ db, wakeUps }: ServerContext, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, userId);
    await keepDeletedTokens(transaction, userId);
    await deleteRows(transaction, userId);
    await transaction.deleteFrom('accounts').where('id', '=', userId).execute();
  });
  wakeUps.announce(userId);
}
