/** One-time secrets, each good only for the PKCE challenge that it was issued under. */
import type { ServerContext } from '../context';
import type { Identity } from './accounts';
import { newSecret, sha256 } from './secrets';

const LIFETIME_MS = {
  /** Waits behind "Continue" while the recovery code is written down. */
  ticket: 60 * 60_000,
  /** Travels to the app in the redirect. */
  code: 2 * 60_000,
};

type GrantKind = keyof typeof LIFETIME_MS;

export async function issueGrant(
  { db, now }: ServerContext,
  kind: GrantKind,
  identity: Identity,
  codeChallenge: string,
): Promise<string> {
  const secret = newSecret();
  await db.deleteFrom('grants').where('expires_at', '<=', now()).execute();
  await db
    .insertInto('grants')
    .values({
      ...identity,
      kind,
      secret_hash: sha256(secret),
      code_challenge: codeChallenge,
      expires_at: now() + LIFETIME_MS[kind],
    })
    .execute();
  return secret;
}

/** A wrong challenge leaves the grant alone, so an app that caught the link cannot spoil it. */
export function redeemGrant(
  { db, now }: ServerContext,
  kind: GrantKind,
  secret: string,
  codeChallenge: string,
): Promise<Identity | undefined> {
  const currentPassword = db.selectFrom('accounts').select('accounts.password_version');
  return db
    .deleteFrom('grants')
    .where('secret_hash', '=', sha256(secret))
    .where('kind', '=', kind)
    .where('code_challenge', '=', codeChallenge)
    .where('expires_at', '>', now())
    .where('password_version', '=', ({ ref }) =>
      currentPassword.where('accounts.id', '=', ref('grants.user_id')),
    )
    .returning(['user_id', 'password_version'])
    .executeTakeFirst();
}
