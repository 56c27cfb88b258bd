/** A screen's frame: clear of the system bars, with an optional footer or floating button. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNoticeStore } from '@/store/notices';
import { palette, space, TOUCH_SIZE } from '@/theme/tokens';

import { TABS_HEIGHT } from './TabBar';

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
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance =
    Math.max(0, footerHeight - insets.bottom) +
    (inTabs ? TABS_HEIGHT : 0) +
    (floating ? FLOATING_HEIGHT : 0);
  useFocusEffect(useCallback(() => useNoticeStore.setState({ clearance }), [clearance]));

  return (
    <View style={[styles.screen, !bleeds && { paddingTop: insets.top }]}>
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.content}>{children}</View>
      {floating && <View style={styles.floating}>{floating}</View>}
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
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
