/**
 * Every commit to an account's rows leaves a checkpoint in its log. A device that knows one which
 * the log lacks has seen data that this database lacks, as after a restore from a backup.
 */
import { randomBytes } from 'node:crypto';

import { MAX_KNOWN_CHECKPOINTS } from '@/domain/protocol';

import type { LockedAccount } from '../db/lockAccount';
import type { Database } from '../db/tables';

const KEPT = 10_000;
/** The newest wait in the account's own row, so that most commits write nothing more for them. */
const FILED_EVERY = 20;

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

/** Makes a locked account's next checkpoint. The caller stores the answer in the account. */
export async function nextCheckpoint(transaction: Database, account: LockedAccount) {
  const position = positionOf(account.checkpoint) + 1;
  const checkpoint = `${position}-${randomBytes(16).toString('base64url')}`;
  const unfiled = `${account.unfiled_checkpoints} ${checkpoint}`.trim();
  if (position % FILED_EVERY !== 0) return { checkpoint, unfiled_checkpoints: unfiled };

  const entries = unfiled
    .split(' ')
    .map((entry) => ({ user_id: account.id, position: positionOf(entry), checkpoint: entry }));
  await transaction.insertInto('checkpoints').values(entries).execute();
  await transaction
    .deleteFrom('checkpoints')
    .where('user_id', '=', account.id)
    .where('position', '<=', position - KEPT)
    .execute();
  return { checkpoint, unfiled_checkpoints: '' };
}

const readUnfiled = (db: Database, userId: string) =>
  db
    .selectFrom('accounts')
    .select('unfiled_checkpoints')
    .where('id', '=', userId)
    .executeTakeFirst();

/** Needs no query when only the latest is asked for. */
export async function lacksCheckpoint(
  db: Database,
  account: { id: string; checkpoint: string; unfiled_checkpoints?: string },
  known: string[],
): Promise<boolean> {
  if (known.length > MAX_KNOWN_CHECKPOINTS) return true;
  const earlier = known.filter((checkpoint) => checkpoint !== account.checkpoint);
  if (earlier.length === 0) return false;

  // The unfiled ones are read first, so one that is filed meanwhile is still found.
  const unfiled =
    account.unfiled_checkpoints ?? (await readUnfiled(db, account.id))?.unfiled_checkpoints;
  const recent = unfiled ? unfiled.split(' ') : [];
  const older = earlier.filter((checkpoint) => !recent.includes(checkpoint));
  if (older.length === 0) return false;
  const filed = await db
    .selectFrom('checkpoints')
    .select('checkpoint')
    .where('user_id', '=', account.id)
    .where('position', 'in', older.map(positionOf))
    .execute();
  return older.some((wanted) => !filed.some(({ checkpoint }) => checkpoint === wanted));
}
