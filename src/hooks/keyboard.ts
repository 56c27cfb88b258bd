/** Whether the on-screen keyboard is up. */
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

export const useKeyboardUp = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
