/** The sheets that act on a pitch. One can lead to another without leaving the route. */
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { PitchAction } from '@/commands/sheets';
import { ChaseSheet } from '@/components/pitches/ChaseSheet';
import { NextFollowUpSheet } from '@/components/pitches/NextFollowUpSheet';
import { PostponeSheet } from '@/components/pitches/PostponeSheet';
import { ResponseSheet } from '@/components/pitches/ResponseSheet';
import { useSheetPitches } from '@/hooks/sentTogether';

function ActionSheet({ kind, id }: { kind?: PitchAction; id: string }) {
  const pitches = useSheetPitches(id);
  const [note, setNote] = useState('');
  if (pitches === null) return <Redirect href={`/pitch/${id}`} />;
  if (!pitches) return null;

  function leadTo(next: PitchAction, typedNote = '') {
    setNote(typedNote);
    router.setParams({ kind: next });
  }

  switch (kind) {
    case 'postpone':
      return <PostponeSheet pitches={pitches} />;
    case 'chase':
      return <ChaseSheet pitch={pitches.pitch} onFollowedUp={() => leadTo('followedUp')} />;
    case 'followedUp':
    case 'reopen':
      return <NextFollowUpSheet kind={kind} pitches={pitches} note={note} />;
    default:
      return <ResponseSheet pitches={pitches} onReopen={(typed) => leadTo('reopen', typed)} />;
  }
}

export default function PitchActionRoute() {
  const { kind, id = '' } = useLocalSearchParams<{ kind?: PitchAction; id?: string }>();
  return <ActionSheet key={id} kind={kind} id={id} />;
}
