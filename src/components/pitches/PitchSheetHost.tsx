/** The one action sheet for pitches, mounted at the root and opened through its store. */
import { usePitchGroup } from '@/hooks/pitches';
import { usePitchSheetStore, type OpenSheet } from '@/store/pitchSheet';

import { ChaseSheet } from './ChaseSheet';
import { NextFollowUpSheet } from './NextFollowUpSheet';
import { PostponeSheet } from './PostponeSheet';
import { ResponseSheet } from './ResponseSheet';

function PitchSheet({ kind, pitch: tapped, note }: OpenSheet) {
  // It shows at once, and from its first read on follows what a sync does to the pitch.
  const pitch = usePitchGroup(tapped.id)?.find(({ id }) => id === tapped.id) ?? tapped;
  if (kind === 'response') return <ResponseSheet pitch={pitch} />;
  if (kind === 'postpone') return <PostponeSheet pitch={pitch} />;
  if (kind === 'chase') return <ChaseSheet pitch={pitch} />;
  return <NextFollowUpSheet kind={kind} pitch={pitch} note={note} />;
}

export function PitchSheetHost() {
  const open = usePitchSheetStore((state) => state.open);
  return open && <PitchSheet key={open.pitch.id} {...open} />;
}
