/**
 * The bar of a message. It takes a band of the screen for itself. Where the build
 * has the native bar, that lies on this room until something moves.
 */
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCovered } from '@/lib/FocusScope';
import { useKeyboardHeight } from '@/lib/keyboard';
import { nativeSnackbar } from '@/lib/nativeSnackbar';
import { clearNotice, durationOf, type Notice } from '@/store/notices';
import { COLUMN_WIDTH, corner, palette, space, TOUCH_SIZE } from '@/theme/tokens';

import { TABS_HEIGHT } from './TabBar';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** What lies right below the bar. */
export type NoticePlace = 'tabs' | 'footer' | 'edge';

function takeAction({ action }: Notice) {
  clearNotice();
  action?.onPress();
}

/**
 * Answers whether the native bar shows the message. That bar spans the window, lies above sheets,
 * and can only be moved by showing it anew, which blinks. So it is shown once, on a screen at rest,
 * and at the first movement the drawn bar takes over for good.
 */
function useNativeBar(notice: Notice, above: NoticePlace) {
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [focused, covered, keyboard] = [useIsFocused(), useCovered(), useKeyboardHeight()];
  const atRest = focused && !covered && !keyboard && above !== 'footer' && width <= COLUMN_WIDTH;
  const [isNative, setIsNative] = useState(!!nativeSnackbar && atRest);
  if (isNative && !atRest) setIsNative(false);

  // Android's bar has its own margin, and keeps clear of the system's bar by itself.
  const lift = Platform.OS === 'ios' ? bottom + space.sm : 0;
  const [marginBottom] = useState(Math.round(lift + (above === 'tabs' ? TABS_HEIGHT : 0)));

  useEffect(() => {
    if (!isNative) return;
    const { text, action } = notice;
    nativeSnackbar?.show({
      text,
      numberOfLines: 4,
      // On iOS a bar that is dismissed while it waits for its turn still comes, so it ends by itself.
      duration: durationOf(notice),
      marginBottom,
      backgroundColor: palette.control,
      textColor: palette.text,
      action: action && {
        text: action.label,
        textColor: palette.accent,
        onPress: () => takeAction(notice),
      },
    });
    return () => nativeSnackbar?.dismiss();
  }, [isNative, notice, marginBottom]);
  return isNative;
}

export function NoticeBar({ notice, above }: { notice: Notice; above: NoticePlace }) {
  const { bottom } = useSafeAreaInsets();
  const isNative = useNativeBar(notice, above);
  const [fadesIn] = useState(!useReducedMotion() && !isNative);
  return (
    <Animated.View
      aria-hidden={isNative}
      style={[styles.room, above === 'edge' && { paddingBottom: bottom }, fadesIn && motion.fadeIn]}
    >
      <View aria-live="polite" style={[styles.bar, isNative && styles.unseen]}>
        <Words maxFontSizeMultiplier={1.5} style={styles.text}>
          {notice.text}
        </Words>
        {notice.action && (
          <Tappable onPress={() => takeAction(notice)} style={styles.action}>
            <Words kind="label" tone="accent" maxFontSizeMultiplier={1.5}>
              {notice.action.label}
            </Words>
          </Tappable>
        )}
      </View>
    </Animated.View>
  );
}

const motion = css.create({
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: 200 },
});

const styles = StyleSheet.create({
  room: { alignItems: 'center', paddingHorizontal: space.lg, backgroundColor: palette.page },
  unseen: { opacity: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    marginVertical: space.sm,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderRadius: corner.md,
    backgroundColor: palette.control,
  },
  text: { flex: 1, paddingVertical: space.md, paddingHorizontal: space.lg },
  action: { paddingHorizontal: space.lg },
});
