/** Whether single keys act as shortcuts in this browser. Dictation can press them by accident. */
import { create } from 'zustand';

import { keepLettersOn, readLettersOn } from '@/lib/shortcuts';

export const useLetterShortcuts = create<boolean>(readLettersOn);

export function setLetterShortcuts(on: boolean) {
  useLetterShortcuts.setState(on, true);
  keepLettersOn(on);
}
