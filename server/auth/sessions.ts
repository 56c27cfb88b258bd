/** Sessions: bearer tokens that last 90 days from their last use. */
import type { Profile } from '@/domain/rows';
import type { Session } from '@/domain/session';

import type { ServerContext } from '../context';
import type { Identity } from './accounts';
import { newSecret, sha256 } from './secrets';
import { batchLookups } from '../db/batchLookups';

const HOUR_MS = 60 * 60_000;
const LIFETIME_MS = 90 * 24 * HOUR_MS;

/** Who is calling. `lastStamp` comes along so that a pull with nothing new needs no second query. */
export interface Caller {
  userId: string;
  tokenHash: string;
  lastStamp: number;
}

export async function startSession(
  { db, now }: ServerContext,
  identity: Identity,
): Promise<Session> {
  const token = newSecret();
  const expiresAt = now() + LIFETIME_MS;
  await db.deleteFrom('sessions').where('expires_at', '<=', now()).execute();
  await db
    .insertInto('sessions')
    .values({ ...identity, token_hash: sha256(token), expires_at: expiresAt })
    .execute();
  const { json } = await db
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
}

/** Makes the check that every request runs. Nothing is cached, so an ended session fails at once. */
export function sessionChecker({ db, now }: ServerContext) {
  const findSession = batchLookups(async (tokenHashes) => {
    const sessions = await db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.user_id')
      .select(['token_hash', 'user_id', 'expires_at', 'last_stamp'])
      .where('token_hash', 'in', tokenHashes)
      .whereRef('sessions.password_version', '=', 'accounts.password_version')
      .execute();
    return new Map(sessions.map((session) => [session.token_hash, session]));
  });

  return async (token: string): Promise<Caller | null> => {
    const tokenHash = sha256(token);
    const session = await findSession(tokenHash);
    if (!session || session.expires_at <= now()) return null;

    // Renewed at most hourly, so that most requests write nothing.
    const renewed = now() + LIFETIME_MS;
    if (renewed - session.expires_at >= HOUR_MS) {
      await db
        .updateTable('sessions')
        .set({ expires_at: renewed })
        .where('token_hash', '=', tokenHash)
        .execute();
    }
    return { userId: session.user_id, tokenHash, lastStamp: session.last_stamp };
  };
}

export async function endSession({ db }: ServerContext, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}
