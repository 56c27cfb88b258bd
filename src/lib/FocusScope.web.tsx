/** Keeps the keyboard's focus inside a sheet, and closes it on Escape. */
import { Modal } from 'react-native';

import type { FocusScopeProps } from './FocusScope';
import { useSheetPlace } from './openSheets';

/** `aria-modal` already hides the screens from a screen reader. */
export const useCovered = () => false;

export function FocusScope({ name, onEscape, children }: FocusScopeProps) {
  useSheetPlace();
  return (
    <Modal transparent aria-label={name} onRequestClose={onEscape}>
      {children}
    </Modal>
  );
}
