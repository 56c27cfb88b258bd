/** For a sheet whose pitches another device may delete while it is open. */
import { sql } from 'kysely';

import { editRow } from '@/domain/plan';

import { inTurn } from './compose';
import type { Action } from '../localCopy';
import { listOf, loadRows } from '../storedRows';

const revive =
  (ids: string[]): Action =>
  async ({ db }) => {
    const deleted = await loadRows(db, 'submissions', sql`+deleted and id in ${listOf(ids)}`);
    return { rows: deleted.flatMap((pitch) => editRow('submissions', pitch)) };
  };

/** The later edit wins, so a pitch comes back rather than lose what was typed. */
export const revivingPitches = (ids: string[], action: Action) => inTurn([revive(ids), action]);
