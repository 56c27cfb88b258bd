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

interface Grant {
  secret: string;
  codeChallenge: string;
  salt?: string;
}

/** Replaces an earlier grant with the same secret. */
export async function storeGrant(
  { db, now }: Pick<ServerContext, 'db' | 'now'>,
  kind: GrantKind,
  identity: Identity,
  { secret, codeChallenge, salt }: Grant,
): Promise<void> {
  const grant = {
    ...identity,
    kind,
    code_challenge: codeChallenge,
    recovery_salt: salt ?? null,
    expires_at: now() + LIFETIME_MS[kind],
  };
  await db
    .insertInto('grants')
    .values({ ...grant, secret_hash: sha256(secret) })
    .onConflict((conflict) => conflict.column('secret_hash').doUpdateSet(grant))
    .execute();
}

export async function issueCode(
  context: ServerContext,
  identity: Identity,
  codeChallenge: string,
): Promise<string> {
  const secret = newSecret();
  await context.db.deleteFrom('grants').where('expires_at', '<=', context.now()).execute();
  await storeGrant(context, 'code', identity, { secret, codeChallenge });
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
