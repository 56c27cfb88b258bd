/** The pitches that an action sheet was last opened on, so that the sheet shows before any read. */
import { create } from 'zustand';

import type { Pitch } from '@/domain/pitchState';

export const useTappedPitches = create<{ pitches: Pitch[] }>(() => ({ pitches: [] }));
