/** Paper in our colours, typeface and icons. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { palette, typeface } from '@/theme/tokens';

import type { IconName } from './Icon';

const { page, card, control, text, textSoft, textFaint, accent, onAccent } = palette;

const theme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: typeface.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: accent,
    onPrimary: onAccent,
    primaryContainer: accent,
    onPrimaryContainer: onAccent,
    secondary: text,
    secondaryContainer: control,
    onSecondaryContainer: text,
    background: page,
    surface: card,
    onSurface: text,
    surfaceVariant: control,
    onSurfaceVariant: textSoft,
    surfaceDisabled: control,
    onSurfaceDisabled: textFaint,
    outline: textFaint,
    outlineVariant: control,
    error: palette.error,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  },
};

const settings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Ionicons name={name as IconName} size={size} color={color} aria-hidden />
  ),
};

/** Sheets open over the view that this is placed in. */
export const ThemedPaper = ({ children }: { children: ReactNode }) => (
  <PaperProvider theme={theme} settings={settings}>
    {children}
  </PaperProvider>
);
