/** On phones, Paper's modal already takes the back button and the screen reader's focus. */
import type { ReactNode } from 'react';

export interface FocusScopeProps {
  name: string;
  onEscape: () => void;
  children: ReactNode;
}

export const FocusScope = ({ children }: FocusScopeProps) => children;
