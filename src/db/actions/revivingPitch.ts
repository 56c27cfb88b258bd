/** For a sheet whose pitch another device may delete while it is open. */
import { editRow } from '@/domain/plan';

import { inTurn } from './compose';
import { existingRow } from './existing';
import type { Action } from '../localCopy';

/** The later edit wins, so the pitch comes back rather than lose what was typed. */
export const revivingPitch = (id: string, action: Action) =>
  inTurn([
    async ({ db }) => ({ rows: editRow('submissions', await existingRow(db, 'submissions', id)) }),
    action,
  ]);
