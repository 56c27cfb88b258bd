/** A screen's frame: clear of the system bars, with its message, and a footer or floating button. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWide } from '@/store/panes';
import { palette, space, TOUCH_SIZE } from '@/theme/tokens';

import { ScreenNotice } from './ScreenNotice';

/** Lets the end of a list scroll clear of a floating button and a message. */
export const END_ROOM = 2 * (TOUCH_SIZE + space.xl);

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
      <View style={styles.content}>{children}</View>
      {/* Over a list, which has room at its end, since giving way would lay out all its rows again. */}
      <View pointerEvents="box-none" style={(inTabs || bleeds) && styles.overList}>
        {floating && <View style={styles.floating}>{floating}</View>}
        <ScreenNotice above={footer ? 'footer' : aboveTabs ? 'tabs' : 'edge'} />
      </View>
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
  overList: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  floating: { alignSelf: 'flex-end', marginRight: space.lg, marginBottom: space.lg },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    backgroundColor: palette.card,
  },
});
