/** For a sheet whose pitch another device may delete while it is open. */
import { inTurn } from '@/db/actions/compose';
import { existingRow } from '@/db/actions/existing';
import type { Action } from '@/db/localCopy';
import { editRow } from '@/domain/plan';

/** The later edit wins, so the pitch comes back rather than lose what was typed. */
export const revivingPitch = (id: string, action: Action) =>
  inTurn([
    async ({ db }) => ({ rows: editRow('submissions', await existingRow(db, 'submissions', id)) }),
    action,
  ]);
