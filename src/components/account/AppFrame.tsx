/** What surrounds every screen: one centred column that makes room for the keyboard. */
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemedPaper } from '@/components/ui/ThemedPaper';
import { useCovered } from '@/lib/FocusScope';
import { AboveKeyboard } from '@/lib/keyboard';
import { readCache } from '@/store/readCache';
import { COLUMN_WIDTH, palette } from '@/theme/tokens';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    card: palette.page,
    primary: palette.accent,
  },
};

const Main = ({ children }: { children: ReactNode }) => (
  <View role="main" aria-hidden={useCovered()} collapsable={false} style={styles.column}>
    {children}
  </View>
);

export const AppFrame = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView style={styles.window}>
    <StatusBar style="light" />
    <QueryClientProvider client={readCache}>
      <ThemeProvider value={navigationTheme}>
        <AboveKeyboard>
          <View style={styles.window}>
            <ThemedPaper>
              <Main>{children}</Main>
            </ThemedPaper>
          </View>
        </AboveKeyboard>
      </ThemeProvider>
    </QueryClientProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
