/** The server's tables. Times are milliseconds since 1970. */
import type { Kysely } from 'kysely';

import type { TableName } from '@/domain/rows';

interface Tables {
  accounts: {
    id: string;
    /** Folded, so that one name cannot be taken twice in different spellings. */
    name: string;
    password_hash: string;
    /** Rises with each new password. Grants and sessions of an earlier one no longer count. */
    password_version: number;
    recovery_hash: string;
    last_stamp: number;
    row_count: number;
    /** Of the rows' JSON text. */
    byte_count: number;
    /** The latest, kept here so that the session check brings it along. */
    checkpoint: string;
    /** Those not yet moved to `checkpoints`, separated by spaces. */
    unfiled_checkpoints: string;
  };
  checkpoints: {
    user_id: string;
    position: number;
    checkpoint: string;
  };
  /** All that is left of a deleted account, so that its devices can be told. */
  deleted_tokens: {
    token_hash: string;
    expires_at: number;
  };
  /** One-time secrets on the way from a password to a session. */
  grants: {
    secret_hash: string;
    kind: 'ticket' | 'code';
    user_id: string;
    password_version: number;
    code_challenge: string;
    /** With the ticket itself, which is not stored, it gives the new recovery code. */
    recovery_salt: string | null;
    expires_at: number;
  };
  known_browsers: {
    secret_hash: string;
    user_id: string;
    signed_in_at: number;
  };
  sessions: {
    token_hash: string;
    user_id: string;
    password_version: number;
    expires_at: number;
  };
  synced_rows: {
    user_id: string;
    row_id: string;
    table_name: TableName;
    /** When the server last changed the row. No two rows of an account share one. */
    stamp: number;
    /** The row as a pull sends it. */
    json: string;
  };
}

export type Database = Kysely<Tables>;
