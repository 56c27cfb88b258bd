/**
 * Lifts a sheet above the screens, and takes the keyboard and the screen reader from what it covers.
 * Paper takes the back button.
 */
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOpenSheets, useSheetPlace } from './openSheets';

export interface FocusScopeProps {
  name: string;
  onEscape: () => void;
  children: ReactNode;
}

/** Whether the screens lie under a sheet. */
export const useCovered = () => useOpenSheets((open) => open.length > 0);

function Scope({ children }: { children: ReactNode }) {
  const id = useSheetPlace();
  const covered = useOpenSheets((open) => open.includes(id) && open.at(-1) !== id);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <View aria-hidden={covered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

export const FocusScope = ({ children }: FocusScopeProps) => (
  <Portal>
    <Scope>{children}</Scope>
  </Portal>
);
