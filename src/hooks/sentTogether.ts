/** A label answers an EP at once, so a sheet can also act on the pitches sent with its own. */
import { onEach } from '@/db/actions/compose';
import type { Action } from '@/db/localCopy';
import { isOpen, type Pitch } from '@/domain/pitchState';
import { dotted } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { includeOthers, usePitchSheetStore } from '@/store/pitchSheet';

import { usePitchGroup } from './pitches';

export type SentTogether = ReturnType<typeof useSentTogether>;

export function useSentTogether(pitch: Pitch, fits?: (other: Pitch) => boolean) {
  const included = usePitchSheetStore((state) => state.included);
  const group = usePitchGroup(pitch.id) ?? [];
  const others = group.filter(
    (other) => other.id !== pitch.id && isOpen(other) && (!fits || fits(other)),
  );
  const ids = [pitch, ...(included ? others : [])].map(({ id }) => id);
  return {
    others,
    included,
    include: includeOthers,
    action: (forOne: (id: string) => Action) => onEach(ids, forOne),
    message: (forOne: string) => dotted(forOne, ids.length > 1 && pitchCount(ids.length)),
  };
}
