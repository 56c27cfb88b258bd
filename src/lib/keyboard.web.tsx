/** A browser makes room for its keyboard by itself. */
import type { ReactNode } from 'react';

export const AboveKeyboard = ({ children }: { children: ReactNode }) => children;

export const useKeyboardHeight = () => 0;
