/** The on-screen keyboard of a phone. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';

/** Shrinks its content in step with the keyboard. Wrap the whole app in it, once. */
export const AboveKeyboard = ({ children }: { children: ReactNode }) => (
  <KeyboardProvider>
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  </KeyboardProvider>
);

/** The props for a scroll view. */
export const dragDismissesKeyboard = { keyboardDismissMode: 'on-drag' } as const;

export const useKeyboardHeight = () => useKeyboardState(({ height }) => height);

const styles = StyleSheet.create({ fill: { flex: 1 } });
