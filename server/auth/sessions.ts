/** Sessions: bearer tokens that last 90 days from their last use. */
import type { FastifyBaseLogger } from 'fastify';

import { ACCOUNT_DELETED } from '@/domain/protocol';
import type { Profile } from '@/domain/rows';
import type { Session } from '@/domain/session';

import type { ServerContext } from '../context';
import type { Identity } from './accounts';
import { newSecret, sha256 } from './secrets';
import { batchLookups } from '../db/batchLookups';
import { lockAccount } from '../db/lockAccount';
import type { Database } from '../db/tables';
import { HttpError } from '../http/errors';

const HOUR_MS = 60 * 60_000;
const LIFETIME_MS = 90 * 24 * HOUR_MS;

/** Who is calling, and where their account stands, so that an idle pull needs no second query. */
export interface Caller {
  userId: string;
  tokenHash: string;
  lastStamp: number;
  checkpoint: string;
  byteCount: number;
}

/** Answers the caller with that token, or throws the 401. */
export type SessionChecker = (tokenHash: string) => Promise<Caller>;

/** Null when the account is gone. */
export async function startSession(
  { db, now }: ServerContext,
  identity: Identity,
): Promise<Session | null> {
  const token = newSecret();
  const expiresAt = now() + LIFETIME_MS;
  await db.deleteFrom('sessions').where('expires_at', '<=', now()).execute();
  await db.deleteFrom('deleted_tokens').where('expires_at', '<=', now()).execute();
  return db.transaction().execute(async (transaction) => {
    // Locked, so that a deletion under way either finds this token or prevents it.
    if (!(await lockAccount(transaction, identity.user_id))) return null;
    await transaction
      .insertInto('sessions')
      .values({ ...identity, token_hash: sha256(token), expires_at: expiresAt })
      .execute();
    const { json } = await transaction
      .selectFrom('synced_rows')
      .select('json')
      .where('user_id', '=', identity.user_id)
      .where('row_id', '=', identity.user_id)
      .where('table_name', '=', 'profile')
      .executeTakeFirstOrThrow();
    return {
      token,
      userId: identity.user_id,
      expiresAt: new Date(expiresAt).toISOString(),
      profile: JSON.parse(json) as Profile,
    };
  });
}

export const notSignedIn = () => new HttpError(401, 'Sign in to continue.');

/** The 401 for a token that has no live session. */
export async function refusalOf({ db, now }: ServerContext, tokenHash: string) {
  const deleted = await db
    .selectFrom('deleted_tokens')
    .select('token_hash')
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now())
    .executeTakeFirst();
  return deleted ? new HttpError(401, 'This account was deleted.', ACCOUNT_DELETED) : notSignedIn();
}

/** Makes the check that every request runs. Nothing is cached, so an ended session fails at once. */
export function sessionChecker(context: ServerContext, log: FastifyBaseLogger): SessionChecker {
  const { db, now } = context;
  const findSession = batchLookups(async (tokenHashes) => {
    const sessions = await db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.user_id')
      .select(['token_hash', 'user_id', 'expires_at', 'last_stamp', 'checkpoint', 'byte_count'])
      .where('token_hash', 'in', tokenHashes)
      .whereRef('sessions.password_version', '=', 'accounts.password_version')
      .execute();
    return new Map(sessions.map((session) => [session.token_hash, session]));
  });

  return async (tokenHash) => {
    const session = await findSession(tokenHash);
    if (!session || session.expires_at <= now()) throw await refusalOf(context, tokenHash);

    // Renewed at most hourly, so that most requests write nothing.
    const renewed = now() + LIFETIME_MS;
    if (renewed - session.expires_at >= HOUR_MS) {
      await db
        .updateTable('sessions')
        .set({ expires_at: renewed })
        .where('token_hash', '=', tokenHash)
        .execute()
        // The session is still good, and a full disk can still be read.
        .catch((err: Error) => log.warn({ err }, 'could not renew a session'));
    }
    const { user_id: userId, last_stamp: lastStamp, checkpoint } = session;
    return { userId, tokenHash, lastStamp, checkpoint, byteCount: session.byte_count };
  };
}

export async function endSession({ db, wakeUps }: ServerContext, caller: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', caller.tokenHash).execute();
  wakeUps.announce(caller.userId);
}

/** Keeps the bare hashes of an account's tokens, so that `refusalOf` can say it was deleted. */
export async function keepDeletedTokens(transaction: Database, userId: string): Promise<void> {
  const columns = ['token_hash', 'expires_at'] as const;
  await transaction
    .insertInto('deleted_tokens')
    .columns(columns)
    .expression(transaction.selectFrom('sessions').select(columns).where('user_id', '=', userId))
    .execute();
}
