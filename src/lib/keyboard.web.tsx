/** A browser makes room for its keyboard by itself. */
import type { ReactNode } from 'react';

export const AboveKeyboard = ({ children }: { children: ReactNode }) => children;

/** React Native for Web would take the focus from a field at any scroll, even one that typing causes. */
export const dragDismissesKeyboard = {};

export const useKeyboardHeight = () => 0;
