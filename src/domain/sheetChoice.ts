/** Which of a send's pitches a sheet offers, and which it acts on. */
import { isOpen, type Pitch } from './pitchState';
import type { ResponseStatus } from './rows';

export type PitchAction = 'response' | 'postpone' | 'followedUp' | 'reopen' | 'note';

/** Beside the one pitch that a sheet was opened on: the others to which the same can be done. */
export function goesWith(action: PitchAction, own: Pitch, other: Pitch): boolean {
  if (action === 'note') return true;
  if (action === 'reopen') return other.status === own.status;
  return isOpen(other) || (action === 'response' && other.status === own.status);
}

/** The ids that are ticked, or `all`, which follows what is on offer. */
export type Ticks = 'all' | string[];

export function withTickToggled(ticks: Ticks, id: string, whenNone: Ticks): Ticks {
  if (ticks === 'all') return [id];
  const next = ticks.includes(id) ? ticks.filter((other) => other !== id) : [...ticks, id];
  return next.length > 0 ? next : whenNone;
}

/** Giving up on a whole send leaves a track that the label did like. */
export function sparingLeads(all: Pitch[], status: ResponseStatus): Pitch[] {
  const spares = status === 'no_response' && all.some((pitch) => pitch.status === 'pending');
  return spares ? all.filter((pitch) => pitch.status !== 'interested') : all;
}
