/**
 * Each answer names a checkpoint of the server's, and each call asks whether it still has the ones
 * named before. A server that was restored from a backup does not, whatever was pushed to it since.
 */
import type { Standing } from '@/api/client';
import type { SyncStates } from '@/db/syncState';

/** No server has this checkpoint, so holding it makes the next pull compare everything. */
const IN_DOUBT = 'in-doubt';

export const checkpointsIn = ({ checkpoints }: SyncStates) => checkpoints?.split(',') ?? [];

/** The answer's checkpoint covers those that its call named, but not those of a call beside it. */
export function checkpointsAfter(saved: SyncStates, named: string[], answer: Standing): string {
  const unnamed = checkpointsIn(saved).filter((checkpoint) => !named.includes(checkpoint));
  if (answer.lost || !answer.checkpoint || unnamed.includes(IN_DOUBT)) return IN_DOUBT;
  return [...new Set([...unnamed, answer.checkpoint])].join(',');
}

/** Whether the server's last answers vouched for all that this copy has pushed and pulled. */
export const isVouchedFor = (states: SyncStates) =>
  !states.rechecking && !!states.checkpoints && states.checkpoints !== IN_DOUBT;
