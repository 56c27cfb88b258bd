/** Takes the keyboard and the screen reader from what a sheet covers. Paper takes the back button. */
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export interface FocusScopeProps {
  name: string;
  onEscape: () => void;
  children: ReactNode;
}

const useOpenScopes = create<string[]>(() => []);

/** Whether the screens lie under a sheet. */
export const useCovered = () => useOpenScopes((open) => open.length > 0);

export function FocusScope({ children }: FocusScopeProps) {
  const id = useId();
  const covered = useOpenScopes((open) => open.includes(id) && open.at(-1) !== id);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    useOpenScopes.setState((open) => [...open, id], true);
    return () => useOpenScopes.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  return (
    <View aria-hidden={covered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
