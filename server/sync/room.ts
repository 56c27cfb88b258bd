/** Decides which rows still fit in an account. */
import type { AnyRow } from '@/domain/rows';

import type { LockedAccount } from '../db/lockAccount';
import { formatBytes, formatCount } from '../http/errors';
import type { Settings } from '../settings';

/** A deleted row may carry edits that were made before it, so deletes get room past the limit. */
const LIMIT_FOR_DELETES = 1.1;
/** More than the field times and empty fields of any real row. */
const BOOKKEEPING_BYTES = 2048;

/** Far above any real row. It bounds the fields that the server stores without knowing them. */
const MAX_ROW_BYTES = 256 * 1024;

export interface SizedRow {
  row: AnyRow;
  /** Of its JSON text. */
  bytes: number;
}

function contentBytes({ row: { fieldUpdatedAt, deleted, ...fields } }: SizedRow) {
  const filled = Object.entries(fields).filter(
    ([name, value]) => value !== null && name !== 'textEdits',
  );
  return Buffer.byteLength(JSON.stringify(Object.fromEntries(filled)));
}

/** Even an edit that shortens a text can add a field's time, which must not count against it. */
function grows(before: SizedRow, after: SizedRow) {
  if (after.bytes <= before.bytes) return false;
  const content = contentBytes(after);
  return content > contentBytes(before) || after.bytes - content > BOOKKEEPING_BYTES;
}

export function roomIn(account: LockedAccount, { MAX_ACCOUNT_ROWS, MAX_ACCOUNT_BYTES }: Settings) {
  const used = { row_count: account.row_count, byte_count: account.byte_count };
  return {
    used,
    /** Counts the row in, or answers why it does not fit. */
    take(after: SizedRow, before?: SizedRow): string | null {
      if (after.bytes > MAX_ROW_BYTES) return `A row may be at most ${formatBytes(MAX_ROW_BYTES)}.`;
      if (!before && used.row_count >= MAX_ACCOUNT_ROWS) {
        return `An account holds at most ${formatCount(MAX_ACCOUNT_ROWS)} rows.`;
      }
      const bytes = used.byte_count + after.bytes - (before?.bytes ?? 0);
      const limit = MAX_ACCOUNT_BYTES * (after.row.deleted ? LIMIT_FOR_DELETES : 1);
      if (bytes > limit && (!before || grows(before, after))) {
        return `An account holds at most ${formatBytes(MAX_ACCOUNT_BYTES)}.`;
      }
      used.byte_count = bytes;
      if (!before) used.row_count += 1;
      return null;
    },
  };
}

export type Room = ReturnType<typeof roomIn>;
