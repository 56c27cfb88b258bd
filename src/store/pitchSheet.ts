/** The action sheet that is open. It keeps its own pitch, whatever the list beneath it does. */
import { create } from 'zustand';

import type { Pitch } from '@/domain/pitchState';

interface OpenSheet {
  kind: 'response' | 'postpone' | 'chase' | 'followedUp' | 'reopen';
  pitch: Pitch;
  /** What was typed in the sheet that this one replaces. */
  note: string;
}

export const usePitchSheetStore = create<{ open: OpenSheet | null }>(() => ({ open: null }));

export const openPitchSheet = (kind: OpenSheet['kind'], pitch: Pitch, note = '') =>
  usePitchSheetStore.setState({ open: { kind, pitch, note } });

export const closePitchSheet = () => usePitchSheetStore.setState({ open: null });
