/** Lifts a sheet above the screens, keeps the keyboard's focus inside it, and closes it on Escape. */
import { useLayoutEffect, useReducer } from 'react';
import { Modal } from 'react-native';

import type { FocusScopeProps } from './FocusScope';
import { useSheetPlace } from './openSheets';

/** `aria-modal` already hides the screens from a screen reader. */
export const useCovered = () => false;

export function FocusScope({ name, onEscape, children }: FocusScopeProps) {
  useSheetPlace();
  // The modal is invisible until its effects have run. A second draw runs them before the first paint.
  const [, drawAgain] = useReducer(() => true, false);
  useLayoutEffect(drawAgain, [drawAgain]);
  return (
    <Modal transparent aria-label={name} onRequestClose={onEscape}>
      {children}
    </Modal>
  );
}
