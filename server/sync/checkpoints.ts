/**
 * Every commit to an account's rows leaves a checkpoint in its log. A device that knows one which
 * the log lacks has seen data that this database lacks, as after a restore from a backup.
 */
import { randomBytes } from 'node:crypto';

import { MAX_KNOWN_CHECKPOINTS } from '@/domain/protocol';

import type { Database } from '../db/tables';

const KEPT = 10_000;
const PRUNE_EVERY = 100;

/** The position in the log finds it, and the random part tells it from one made after a restore. */
const CHECKPOINT = /^(\d{1,15})-[\w-]{22}$/;

const positionOf = (checkpoint: string) => Number(CHECKPOINT.exec(checkpoint)?.[1] ?? 0);

/** What every answer of /sync tells a device about the log. */
export interface Standing {
  /** The latest, which covers every row that the call sent or stored. */
  checkpoint: string;
  /** Whether the log lacks a checkpoint that the device knows. */
  lost: boolean;
}

export interface AccountLog {
  id: string;
  /** The latest, or empty before the first. */
  checkpoint: string;
}

/** Adds to the log of a locked account. The caller stores the answer as the account's latest. */
export async function logCheckpoint(transaction: Database, account: AccountLog): Promise<string> {
  const position = positionOf(account.checkpoint) + 1;
  const checkpoint = `${position}-${randomBytes(16).toString('base64url')}`;
  await transaction
    .insertInto('checkpoints')
    .values({ user_id: account.id, position, checkpoint })
    .execute();
  if (position % PRUNE_EVERY === 0) {
    await transaction
      .deleteFrom('checkpoints')
      .where('user_id', '=', account.id)
      .where('position', '<=', position - KEPT)
      .execute();
  }
  return checkpoint;
}

export async function lacksCheckpoint(
  db: Database,
  account: AccountLog,
  known: string[],
): Promise<boolean> {
  if (known.length > MAX_KNOWN_CHECKPOINTS) return true;
  const earlier = known.filter((checkpoint) => checkpoint !== account.checkpoint);
  if (earlier.length === 0) return false;
  const logged = await db
    .selectFrom('checkpoints')
    .select('checkpoint')
    .where('user_id', '=', account.id)
    .where('position', 'in', earlier.map(positionOf))
    .execute();
  return earlier.some((wanted) => !logged.some(({ checkpoint }) => checkpoint === wanted));
}
