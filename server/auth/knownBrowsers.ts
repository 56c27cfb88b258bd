/** Which browsers have signed in to which accounts. These get limits that no stranger can use up. */
import type { ServerContext } from '../context';
import { sha256 } from './secrets';

const KEPT_PER_ACCOUNT = 20;

export async function rememberBrowser({ db, now }: ServerContext, secret: string, userId: string) {
  const signedIn = { signed_in_at: now() };
  const secretHash = sha256(secret);
  await db
    .insertInto('known_browsers')
    .values({ secret_hash: secretHash, user_id: userId, ...signedIn })
    .onConflict((conflict) => conflict.columns(['secret_hash', 'user_id']).doUpdateSet(signedIn))
    .execute();
  const newest = db
    .selectFrom('known_browsers')
    .select('secret_hash')
    .where('user_id', '=', userId)
    .orderBy('signed_in_at', 'desc')
    .limit(KEPT_PER_ACCOUNT);
  await db
    .deleteFrom('known_browsers')
    .where('user_id', '=', userId)
    .where('secret_hash', 'not in', newest)
    .execute();
}

/** The folded names of the accounts that this browser has signed in to. */
export async function accountsKnownTo({ db }: ServerContext, secret: string): Promise<string[]> {
  const accounts = await db
    .selectFrom('known_browsers')
    .innerJoin('accounts', 'accounts.id', 'known_browsers.user_id')
    .select('name')
    .where('secret_hash', '=', sha256(secret))
    .orderBy('name')
    .execute();
  return accounts.map(({ name }) => name);
}
