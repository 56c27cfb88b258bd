/**
 * Keeps a new recovery code within reach until Continue is pressed, without storing it. The code is
 * derived from a ticket, which only that browser can give, and a salt, which goes with the ticket.
 */
import type { ServerContext } from '../context';
import type { Identity } from './accounts';
import { storeGrant } from './grants';
import { deriveRecoveryCode, hashRecoveryCode, newSecret, sha256 } from './secrets';
import type { Database } from '../db/tables';

export interface Ticket {
  secret: string;
  codeChallenge: string;
}

export interface HeldCode {
  /** The account's folded name. */
  name: string;
  recoveryCode: string;
}

/** Store `hash` in the account, and call `hold` in the same transaction. */
export function newRecoveryCode({ now }: ServerContext, ticket: Ticket) {
  const salt = newSecret();
  const text = deriveRecoveryCode(ticket.secret, salt);
  return {
    text,
    hash: hashRecoveryCode(text),
    hold: (transaction: Database, identity: Identity) =>
      storeGrant({ db: transaction, now }, 'ticket', identity, { ...ticket, salt }),
  };
}

/** Null once the ticket is used or expired, or the code or the password has been replaced. */
export async function findHeldCode(
  { db, now }: ServerContext,
  ticket: Ticket,
): Promise<HeldCode | null> {
  const held = await db
    .selectFrom('grants')
    .innerJoin('accounts', 'accounts.id', 'grants.user_id')
    .select(['name', 'recovery_hash', 'recovery_salt'])
    .where('secret_hash', '=', sha256(ticket.secret))
    .where('expires_at', '>', now())
    .whereRef('grants.password_version', '=', 'accounts.password_version')
    .executeTakeFirst();
  if (!held?.recovery_salt) return null;
  const recoveryCode = deriveRecoveryCode(ticket.secret, held.recovery_salt);
  if (hashRecoveryCode(recoveryCode) !== held.recovery_hash) return null;
  return { name: held.name, recoveryCode };
}
