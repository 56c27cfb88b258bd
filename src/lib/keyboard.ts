/** The height of the on-screen keyboard. In a browser it is always 0. */
import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

const keyboardHeight = () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0;

export const useKeyboardHeight = () => useSyncExternalStore(watchKeyboard, keyboardHeight);
