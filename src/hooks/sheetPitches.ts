/** The pitches of an action sheet: those on offer, those ticked, and what follows a save. */
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { onEach } from '@/db/actions/compose';
import { revivingPitches } from '@/db/actions/revivingPitches';
import type { Action } from '@/db/localCopy';
import { isOpen, type Pitch } from '@/domain/pitchState';
import { goesWith, withTickToggled, type PitchAction, type Ticks } from '@/domain/sheetChoice';
import { dotted } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { useTappedPitches } from '@/store/tappedPitches';

import { useDraftState } from './drafts';
import { useFormExit } from './formExit';
import { useRead } from './reads';
import { useSave } from './save';

export type SheetPitches = NonNullable<ReturnType<typeof useSheetPitches>>;

/** A tapped pitch has more fields than a read one, so only those of the read are compared. */
function hasNews(read: Pitch[], known: Pitch[]) {
  const merged = read.map((pitch, position) => ({ ...known[position], ...pitch }));
  return replaceEqualDeep(known, merged) !== known;
}

/** The send follows what another device does to it, but pitch `id` stays if that deletes it. */
function useSend(id: string) {
  const tapped = useTappedPitches(({ pitches }) => pitches);
  const read = useRead('send', [id]);
  const known = tapped.some((pitch) => pitch.id === id) ? tapped : [];
  // A read that only confirms the tap would draw the sheet a second time.
  const send = read && hasNews(read, known) ? read : known;
  const [lastSeen, setLastSeen] = useState(() => tapped.find((pitch) => pitch.id === id));
  const own = send.find((pitch) => pitch.id === id) ?? lastSeen;
  if (own !== lastSeen) setLastSeen(own);
  if (!own) return read && null;
  return { own, send: send.includes(own) ? send : [own, ...send] };
}

/**
 * With `cardIds` it acts on all of a card's pitches unless some are ticked; without, on pitch `id`
 * unless others are. Undefined until read, and null if the pitch was never here.
 */
export function useSheetPitches(kind: PitchAction, id: string, cardIds?: string[]) {
  const found = useSend(id);
  const atFirst: Ticks = cardIds ? 'all' : [id];
  const [ticks, setTicks] = useDraftState('ticks', atFirst);
  const [dealtWith, setDealtWith] = useDraftState<string[]>('dealt with', []);
  if (!found) return found;

  const { own, send } = found;
  const waiting = send.filter((pitch) =>
    cardIds
      ? cardIds.includes(pitch.id) && isOpen(pitch) && !dealtWith.includes(pitch.id)
      : pitch === own || goesWith(kind, own, pitch),
  );
  const offered = waiting.length + dealtWith.length > 0 ? waiting : [own];
  const ticked = offered.filter((pitch) => ticks === 'all' || ticks.includes(pitch.id));
  // A ticked pitch that another device has closed meanwhile never gives way to the others.
  const chosen = ticked.length > 0 ? ticked : send.filter((pitch) => ticks.includes(pitch.id));
  return {
    first: chosen[0] ?? own,
    offered,
    chosen,
    isAll: ticks === 'all',
    /** How many the sheet stays open for. */
    comeNext: cardIds ? offered.length - ticked.length : 0,
    tickAll: () => setTicks(ticks === 'all' ? atFirst : 'all'),
    toggle: (pitchId: string) => setTicks(withTickToggled(ticks, pitchId, atFirst)),
    moveOn() {
      setDealtWith([...dealtWith, ...chosen.map((pitch) => pitch.id)]);
      setTicks('all');
    },
  };
}

/** One action for several pitches. One that was deleted elsewhere comes back rather than lose it. */
export function forEachPitch(pitches: Pitch[], forOne: (id: string) => Action) {
  const ids = pitches.map(({ id }) => id);
  return revivingPitches(ids, onEach(ids, forOne));
}

export const withCount = (message: string, { length }: Pitch[]) =>
  dotted(message, length > 1 && pitchCount(length));

/** For a sheet that saves with one tap. It closes then, unless some of a card's pitches come next. */
export function useSheetAnswer(pitches: SheetPitches, unsaved: boolean) {
  const { save, allowAnother, problem } = useSave();
  const { close, closeSaved } = useFormExit(`/pitch/${pitches.first.id}`, unsaved);

  // Another device has dealt with the rest.
  const isDone = pitches.offered.length === 0;
  useEffect(() => void (isDone && closeSaved()), [isDone, closeSaved]);

  async function answer(
    forOne: (id: string) => Action,
    message: string,
    { only, isFinal }: { only?: Pitch[]; isFinal?: boolean } = {},
  ) {
    const targets = only ?? pitches.chosen;
    if (!(await save(forEachPitch(targets, forOne), withCount(message, targets)))) return;
    if (isFinal || pitches.comeNext === 0) return closeSaved();
    pitches.moveOn();
    allowAnother();
  }

  return { answer, close, problem };
}
