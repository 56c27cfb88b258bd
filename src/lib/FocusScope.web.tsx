/** Keeps the keyboard's focus inside a sheet, and closes it on Escape. */
import { Modal } from 'react-native';

import type { FocusScopeProps } from './FocusScope';

/** `aria-modal` already hides the screens from a screen reader. */
export const useCovered = () => false;

export const FocusScope = ({ name, onEscape, children }: FocusScopeProps) => (
  <Modal transparent aria-label={name} onRequestClose={onEscape}>
    {children}
  </Modal>
);
