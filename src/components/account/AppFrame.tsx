/** What surrounds every screen: a centred column or a wide window, with room for the keyboard. */
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ThemedPaper } from '@/components/ui/ThemedPaper';
import { useCovered } from '@/lib/FocusScope';
import { AboveKeyboard } from '@/lib/keyboard';
import { HAS_PANES } from '@/lib/panes';
import { SafeAreas } from '@/lib/SafeAreas';
import { useAccountStore } from '@/store/account';
import { IsWide, useWide } from '@/store/panes';
import { readCache } from '@/store/readCache';
import { COLUMN_WIDTH, palette, WIDE_WINDOW } from '@/theme/tokens';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    card: palette.page,
    primary: palette.accent,
  },
};

/** Before sign-in there is nothing to put side by side. */
function WithWidth({ children }: { children: ReactNode }) {
  // A large phone held sideways is wide only with its insets, which a browser's frame leaves out.
  const { width } = useSafeAreaFrame();
  const signedIn = useAccountStore(({ account }) => account !== null);
  return <IsWide value={HAS_PANES && signedIn && width >= WIDE_WINDOW}>{children}</IsWide>;
}

const Main = ({ children }: { children: ReactNode }) => (
  <View
    role="main"
    aria-hidden={useCovered()}
    collapsable={false}
    style={useWide() ? styles.window : styles.column}
  >
    {children}
  </View>
);

export const AppFrame = ({ children }: { children: ReactNode }) => (
  <GestureHandlerRootView style={styles.window}>
    <StatusBar style="light" />
    <SafeAreas>
      <QueryClientProvider client={readCache}>
        <ThemeProvider value={navigationTheme}>
          <AboveKeyboard>
            <View style={styles.window}>
              <WithWidth>
                <ThemedPaper>
                  <Main>{children}</Main>
                </ThemedPaper>
              </WithWidth>
            </View>
          </AboveKeyboard>
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreas>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
