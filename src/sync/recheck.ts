/**
 * Compares the copy with the whole account: all of it is pulled again, and what the server turns out
 * to lack is sent. That follows a restore of the server, and an upgrade of either side.
 */
import { z } from 'zod';

import type { LocalCopy } from '@/db/localCopy';
import { readSyncStates, saveSyncStates, type SyncStates } from '@/db/syncState';
import { doubtAllRows } from '@/db/unconfirmed';
import { rowSchemas } from '@/domain/rows';
import { fingerprintOf } from '@/domain/text';

/** Differs in a release that can read more, which then fetches what this one skipped or left out. */
const SCHEMAS = fingerprintOf(JSON.stringify(z.toJSONSchema(z.object(rowSchemas))));

export const startRecheck = (copy: LocalCopy): Promise<SyncStates> =>
  copy.transact(async ({ db }) => {
    await doubtAllRows(db);
    const cleared = { cursor: '', checkpoints: '', skipped: '' };
    await saveSyncStates(db, { ...cleared, rechecking: 'yes', schemas: SCHEMAS });
    return readSyncStates(db);
  });

export async function recheckAfterUpgrade(copy: LocalCopy): Promise<SyncStates> {
  const states = await readSyncStates(copy.db);
  if (states.schemas === SCHEMAS) return states;
  if (states.cursor) return startRecheck(copy);
  // Nothing was pulled yet, so the first pull brings everything as it is.
  await saveSyncStates(copy.db, { schemas: SCHEMAS });
  return states;
}
