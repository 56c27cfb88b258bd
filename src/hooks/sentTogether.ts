/** A label answers an EP at once, so a sheet can also act on the pitches sent with its own. */
import { useState } from 'react';

import { revivingPitch } from '@/commands/revivingPitch';
import { onEach } from '@/db/actions/compose';
import type { Action } from '@/db/localCopy';
import { isOpen, type Pitch } from '@/domain/pitchState';
import { dotted } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { useTappedPitch } from '@/store/tappedPitch';

import { usePitchGroup } from './pitches';

export type SheetPitches = NonNullable<ReturnType<typeof useSheetPitches>>;
export type SentTogether = ReturnType<typeof sentTogether>;

/**
 * The pitch of a sheet, which follows what another device does to it but stays if that deletes it.
 * Undefined until read, and null if it was never here.
 */
export function useSheetPitches(id: string) {
  const tapped = useTappedPitch(({ pitch }) => (pitch?.id === id ? pitch : undefined));
  const group = usePitchGroup(id);
  const [lastSeen, setLastSeen] = useState(tapped);
  const [included, include] = useState(false);
  const pitch = group?.find((each) => each.id === id) ?? lastSeen;
  if (pitch !== lastSeen) setLastSeen(pitch);
  if (!pitch) return group && null;
  const others = group?.filter((other) => other !== pitch && isOpen(other)) ?? [];
  return { pitch, others, included, include };
}

/** What a sheet saves and says, for its own pitch and, once included, the others that fit. */
export function sentTogether(pitches: SheetPitches, fits: (other: Pitch) => boolean = () => true) {
  const others = pitches.others.filter(fits);
  const ids = [pitches.pitch, ...(pitches.included ? others : [])].map(({ id }) => id);
  return {
    ...pitches,
    others,
    action: (forOne: (id: string) => Action) =>
      revivingPitch(pitches.pitch.id, onEach(ids, forOne)),
    message: (forOne: string) => dotted(forOne, ids.length > 1 && pitchCount(ids.length)),
  };
}
