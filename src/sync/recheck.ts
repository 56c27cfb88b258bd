/**
 * Compares the copy with the whole account: all of it is pulled again, and what the server turns out
 * to lack is sent. That follows a restore of the server, and an upgrade of either side.
 */
import { z } from 'zod';

import { doubtAllRows } from '@/db/unconfirmed';
import { rowSchemas } from '@/domain/rows';
import { fingerprintOf } from '@/domain/text';

import type { Line } from './line';

/** Differs in a release that can read more, which then fetches what this one skipped or left out. */
const SCHEMAS = fingerprintOf(JSON.stringify(z.toJSONSchema(z.object(rowSchemas))));

export const startRecheck = (line: Line) =>
  line.save(async ({ db }) => {
    await doubtAllRows(db);
    return { cursor: '', checkpoints: '', skipped: '', rechecking: 'yes', schemas: SCHEMAS };
  });

export async function recheckAfterUpgrade(line: Line): Promise<void> {
  const { schemas, cursor } = line.states();
  if (schemas === SCHEMAS) return;
  // If nothing was pulled yet, the first pull brings everything as it is.
  await (cursor ? startRecheck(line) : line.save(async () => ({ schemas: SCHEMAS })));
}
