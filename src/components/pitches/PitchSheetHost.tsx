/** The one action sheet for pitches, mounted at the root and opened through its store. */
import { usePitchSheetStore } from '@/store/pitchSheet';

import { ChaseSheet } from './ChaseSheet';
import { NextFollowUpSheet } from './NextFollowUpSheet';
import { PostponeSheet } from './PostponeSheet';
import { ResponseSheet } from './ResponseSheet';

export function PitchSheetHost() {
  const open = usePitchSheetStore((state) => state.open);
  if (!open) return null;
  const { kind, pitch, note } = open;
  if (kind === 'response') return <ResponseSheet key={pitch.id} pitch={pitch} />;
  if (kind === 'postpone') return <PostponeSheet key={pitch.id} pitch={pitch} />;
  if (kind === 'chase') return <ChaseSheet key={pitch.id} pitch={pitch} />;
  return <NextFollowUpSheet key={pitch.id} kind={kind} pitch={pitch} note={note} />;
}
