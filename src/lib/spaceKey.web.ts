/** react-native-web takes Space only for buttons, though checkboxes and radios need it too. */
import type { KeyboardEvent } from 'react';

export const spaceKeyPresses = (onPress?: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  },
});
