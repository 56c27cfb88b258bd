/** The sheets that act on a pitch or a card. One can lead to another without leaving the route. */
import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { NextFollowUpSheet } from '@/components/pitches/NextFollowUpSheet';
import { NoteSheet } from '@/components/pitches/NoteSheet';
import { PostponeSheet } from '@/components/pitches/PostponeSheet';
import { ResponseSheet } from '@/components/pitches/ResponseSheet';
import type { PitchAction } from '@/domain/sheetChoice';
import { useDraftState } from '@/hooks/drafts';
import { useSheetPitches } from '@/hooks/sheetPitches';

/** `card` has the ids of a card's pitches, separated by commas. */
type Params = { kind?: PitchAction; id?: string; card?: string };

function ActionSheet({ kind = 'response', id = '', card }: Params) {
  const pitches = useSheetPitches(kind, id, card?.split(','));
  const [note, setNote] = useDraftState('carried note', '');
  if (pitches === null) return <Redirect href={`/pitch/${id}`} />;
  if (!pitches) return null;

  function reopenWith(typedNote: string) {
    setNote(typedNote);
    router.setParams({ kind: 'reopen' });
  }

  switch (kind) {
    case 'postpone':
      return <PostponeSheet pitches={pitches} />;
    case 'note':
      return <NoteSheet pitches={pitches} />;
    case 'followedUp':
    case 'reopen':
      return <NextFollowUpSheet kind={kind} pitches={pitches} note={note} />;
    default:
      return <ResponseSheet pitches={pitches} onReopen={reopenWith} />;
  }
}

export default function PitchActionRoute() {
  const params = useLocalSearchParams<Params>();
  return <ActionSheet key={params.id} {...params} />;
}
