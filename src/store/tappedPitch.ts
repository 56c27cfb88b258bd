/** The pitch that an action sheet was last opened on, so that the sheet shows before any read. */
import { create } from 'zustand';

import type { Pitch } from '@/domain/pitchState';

export const useTappedPitch = create<{ pitch?: Pitch }>(() => ({}));
