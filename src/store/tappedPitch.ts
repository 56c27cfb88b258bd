/** The action sheet that is open. It keeps its own pitch, whatever the list beneath it does. */
import { create } from 'zustand';

import type { Pitch } from '@/domain/pitchState';

export interface OpenSheet {
  kind: 'response' | 'postpone' | 'chase' | 'followedUp' | 'reopen';
  pitch: Pitch;
  /** What was typed in the sheet that this one replaces. */
  note: string;
}

interface SheetState {
  open: OpenSheet | null;
  /** Whether it acts on the pitches sent together too. This stays when one sheet leads to another. */
  included: boolean;
}

const CLOSED: SheetState = { open: null, included: false };

export const usePitchSheetStore = create(() => CLOSED);

export const openPitchSheet = (kind: OpenSheet['kind'], pitch: Pitch, note = '') =>
  usePitchSheetStore.setState({ open: { kind, pitch, note } });

export const includeOthers = (included: boolean) => usePitchSheetStore.setState({ included });

export const closePitchSheet = () => usePitchSheetStore.setState(CLOSED);
