/** Where a track stands with the labels that it went to. */
import type { Day } from './days';
import { exclusivityOf, isOpen, type Pitch } from './pitchState';
import type { CloseReason } from './rows';

export const STANDINGS = ['accepted', 'interested', 'pending', 'closed'] as const;
export type Standing = (typeof STANDINGS)[number];

const isAccepted = ({ status }: Pitch) => status === 'accepted';

/** Each label counts once, by the best that any version has reached. The others of `labelCount` are closed. */
export function countStandings(livePitches: Pitch[], labelCount: number) {
  const counted = new Set<string>();
  return STANDINGS.map((standing) => {
    const before = counted.size;
    for (const { status, labelId } of livePitches) if (status === standing) counted.add(labelId);
    return { standing, count: (standing === 'closed' ? labelCount : counted.size) - before };
  }).filter(({ count }) => count > 0);
}

export const acceptancesIn = (pitches: Pitch[]) => pitches.filter(isAccepted);

export const exclusivesIn = (pitches: Pitch[], today: Day) =>
  pitches.filter((pitch) => exclusivityOf(pitch, today));

export const isFreeToPitch = (pitches: Pitch[], today: Day) =>
  !pitches.some((pitch) => isAccepted(pitch) || exclusivityOf(pitch, today));

/** Once a track is accepted: its open pitches, each with the reason that it would be closed for. */
export function leftOpen<Held extends Pitch>(
  pitches: Held[],
): { pitch: Held; reason: CloseReason }[] {
  const signers = acceptancesIn(pitches).map(({ labelId }) => labelId);
  if (signers.length === 0) return [];
  return pitches.filter(isOpen).map((pitch) => ({
    pitch,
    reason: signers.includes(pitch.labelId) ? 'replaced' : 'withdrawn',
  }));
}

/** The open pitches at labels that have yet to be told of an acceptance. */
export const holdersIn = <Held extends Pitch>(pitches: Held[]) =>
  leftOpen(pitches).flatMap(({ pitch, reason }) => (reason === 'withdrawn' ? pitch : []));
