/** The props of a text that is part of a picture. */
import type { TextProps } from 'react-native';

export const decorativeText = (text: string): TextProps => ({ children: text });
