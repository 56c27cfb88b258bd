/** A screen's frame: clear of the system bars, with its message, and a footer or floating button. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWide } from '@/store/panes';
import { palette, space, TOUCH_SIZE } from '@/theme/tokens';

import { ScreenNotice } from './ScreenNotice';

export const FLOATING_HEIGHT = TOUCH_SIZE + space.lg;

interface Props {
  header?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  floating?: ReactNode;
  inTabs?: boolean;
  /** Lets the content reach under the status bar. */
  bleeds?: boolean;
}

export function Screen({ header, children, footer, floating, inTabs, bleeds }: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabs = !useWide() && inTabs;
  return (
    <View style={[styles.screen, !bleeds && { paddingTop: insets.top }]}>
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.content}>
        {children}
        {floating && <View style={styles.floating}>{floating}</View>}
      </View>
      <ScreenNotice above={footer ? 'footer' : aboveTabs ? 'tabs' : 'edge'} />
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { paddingHorizontal: space.lg },
  content: { flex: 1 },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    backgroundColor: palette.card,
  },
});
