/** Takes the keyboard from what a sheet covers. Paper's modal already takes the back button. */
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

export interface FocusScopeProps {
  name: string;
  onEscape: () => void;
  children: ReactNode;
}

export function FocusScope({ children }: FocusScopeProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return children;
}
