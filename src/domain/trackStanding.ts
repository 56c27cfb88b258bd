/** Where a track stands with the labels that it went to. */
import type { Day } from './days';
import { exclusivityOf, groupByLabel, isOpen, type Pitch } from './pitchState';
import type { CloseReason } from './rows';

export const STANDINGS = ['accepted', 'interested', 'pending', 'closed'] as const;
export type Standing = (typeof STANDINGS)[number];

const isAccepted = ({ status }: Pitch) => status === 'accepted';

function standingOf(conversation: Pitch[]): Standing {
  if (conversation.some(isAccepted)) return 'accepted';
  const open = conversation.filter(isOpen);
  if (open.some(({ status }) => status === 'interested')) return 'interested';
  return open.length > 0 ? 'pending' : 'closed';
}

/** Each label counts once, by the best that any version has reached. */
export function countStandings(pitches: Pitch[]) {
  const standings = [...groupByLabel(pitches).values()].map(standingOf);
  return STANDINGS.map((standing) => ({
    standing,
    count: standings.filter((each) => each === standing).length,
  })).filter(({ count }) => count > 0);
}

export const acceptancesIn = (pitches: Pitch[]) => pitches.filter(isAccepted);

export const exclusivesIn = (pitches: Pitch[], today: Day) =>
  pitches.filter((pitch) => exclusivityOf(pitch, today));

export const isFreeToPitch = (pitches: Pitch[], today: Day) =>
  !pitches.some((pitch) => isAccepted(pitch) || exclusivityOf(pitch, today));

/** Once a track is accepted: its open pitches, each with the reason that it would be closed for. */
export function leftOpen(pitches: Pitch[]): { pitch: Pitch; reason: CloseReason }[] {
  const signers = acceptancesIn(pitches).map(({ labelId }) => labelId);
  if (signers.length === 0) return [];
  return pitches.filter(isOpen).map((pitch) => ({
    pitch,
    reason: signers.includes(pitch.labelId) ? 'replaced' : 'withdrawn',
  }));
}

/** The open pitches at labels that have yet to be told of an acceptance. */
export const holdersIn = (pitches: Pitch[]) =>
  leftOpen(pitches).flatMap(({ pitch, reason }) => (reason === 'withdrawn' ? pitch : []));
