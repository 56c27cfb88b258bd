/** Creates, checks, recovers and deletes accounts. */
import { randomUUID } from 'node:crypto';

import { newProfile } from '@/domain/rows';

import type { ServerContext } from '../context';
import { foldName } from './credentials';
import { hashPassword, hashRecoveryCode, newRecoveryCode, passwordMatches } from './secrets';
import { keepDeletedTokens } from './sessions';
import { lockAccount } from '../db/lockAccount';
import { storeRows } from '../sync/push';

export interface Credentials {
  name: string;
  password: string;
}

/** Whose password was proven, and which of their passwords it was. */
export interface Identity {
  user_id: string;
  password_version: number;
}

export interface NewCredentials {
  identity: Identity;
  recoveryCode: string;
}

const IDENTITY = ['id as user_id', 'password_version'] as const;

/** Null when the name is taken. */
export async function createAccount(
  { db, now }: ServerContext,
  { name, password }: Credentials,
): Promise<NewCredentials | null> {
  const recoveryCode = newRecoveryCode();
  const account = {
    id: randomUUID(),
    name: foldName(name),
    password_hash: await hashPassword(password),
    password_version: 1,
    recovery_hash: hashRecoveryCode(recoveryCode),
    last_stamp: 0,
    row_count: 0,
    checkpoint: '',
  };
  return db.transaction().execute(async (transaction) => {
    const identity = await transaction
      .insertInto('accounts')
      .values(account)
      .onConflict((conflict) => conflict.column('name').doNothing())
      .returning(IDENTITY)
      .executeTakeFirst();
    if (!identity) return null;
    const row = newProfile(account.id, new Date(now()).toISOString());
    await storeRows(transaction, account, [{ table: 'profile', row }], now());
    return { identity, recoveryCode };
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

/** Trades the recovery code for a new password and a new code. Null when it does not match. */
export async function recoverAccount(
  { db, wakeUps }: ServerContext,
  { name, password, recoveryCode: typedCode }: Credentials & { recoveryCode: string },
): Promise<NewCredentials | null> {
  const recoveryCode = newRecoveryCode();
  const passwordHash = await hashPassword(password);
  const identity = await db
    .updateTable('accounts')
    .set((column) => ({
      password_hash: passwordHash,
      // This ends every session, and every sign-in that is still under way.
      password_version: column('password_version', '+', 1),
      recovery_hash: hashRecoveryCode(recoveryCode),
    }))
    .where('name', '=', foldName(name))
    .where('recovery_hash', '=', hashRecoveryCode(typedCode))
    .returning(IDENTITY)
    .executeTakeFirst();
  if (!identity) return null;
  wakeUps.announce(identity.user_id);
  return { identity, recoveryCode };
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
    await transaction.deleteFrom('accounts').where('id', '=', userId).execute();
  });
  wakeUps.announce(userId);
}
