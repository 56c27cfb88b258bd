/** A label answers an EP at once, so a sheet can also act on the pitches sent with its own. */
import { useState } from 'react';

import { onEach } from '@/db/actions/pitches';
import type { Action } from '@/db/localCopy';
import { readSentTogether } from '@/db/reads/pitches';
import { isOpen, type Pitch } from '@/domain/pitchState';
import { dotted } from '@/i18n';
import { pitchCount } from '@/i18n/terms';

import { useRead } from './reads';

export type SentTogether = ReturnType<typeof useSentTogether>;

export function useSentTogether(pitch: Pitch, fits?: (other: Pitch) => boolean) {
  const [included, include] = useState(false);
  const read = useRead(
    ['sent together', pitch.id, pitch.labelId, pitch.sentDate, pitch.status],
    isOpen(pitch) ? (db) => readSentTogether(db, pitch) : null,
  );
  const others = read?.filter((other) => !fits || fits(other)) ?? [];
  const ids = [pitch, ...(included ? others : [])].map(({ id }) => id);
  return {
    others,
    included,
    include,
    action: (forOne: (id: string) => Action) => onEach(ids, forOne),
    message: (forOne: string) => dotted(forOne, ids.length > 1 && pitchCount(ids.length)),
  };
}
