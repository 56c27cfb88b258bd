/** Shows the message at the bottom: natively where the build can, else through Paper. */
import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import Animated, { css } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/lib/announcement';
import { useCovered } from '@/lib/FocusScope';
import { useKeyboardHeight } from '@/lib/keyboard';
import { nativeSnackbar } from '@/lib/nativeSnackbar';
import { clearNotice, useNoticeStore, type Notice } from '@/store/notices';
import { corner, palette, TOUCH_SIZE, typeface } from '@/theme/tokens';

import { unlessStray } from './strayTaps';

/** Long enough to reach Undo, or to read a reason. */
const durationOf = ({ text, action }: Notice) => (action || text.length > 40 ? 8000 : 3000);

/** Paper's own fade redraws the bar on every frame, just while the saved change is being read. */
const STILL = { animation: { scale: 0 } };

function takeAction({ action }: Notice) {
  clearNotice();
  action?.onPress();
}

function NativeNotice({ bar }: { bar: NonNullable<typeof nativeSnackbar> }) {
  const { notice, clearance } = useNoticeStore();
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  // Android's bar keeps clear of the system's bar and the keyboard by itself. On iOS it does not.
  const lift = Platform.OS === 'ios' ? bottom + keyboard : keyboard > 0 ? bottom : 0;
  const marginBottom = Math.round(clearance + lift);
  // The bar lies above every sheet, where it would take the taps meant for Save.
  const covered = useCovered();

  // Shown again when what lies beneath changes, so that it never covers a screen's buttons.
  useEffect(() => {
    if (!notice || covered) return void bar.dismiss();
    const { text, action } = notice;
    bar.show({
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
  }, [bar, notice, covered, marginBottom]);
  return null;
}

export function NoticeHost() {
  const { notice, clearance } = useNoticeStore();
  useAnnouncement(notice?.text);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(clearNotice, durationOf(notice));
    return () => clearTimeout(timer);
  }, [notice]);

  if (nativeSnackbar) return <NativeNotice bar={nativeSnackbar} />;
  if (!notice) return null;
  return (
    <Animated.View
      key={notice.id}
      // As a style, Reanimated would put this inline, where a browser ignores it.
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, { bottom: clearance }, motion.fadeIn]}
    >
      <Snackbar
        visible
        theme={STILL}
        duration={Infinity}
        maxFontSizeMultiplier={1.5}
        // Paper calls this after any press on the action, a stray one too.
        onDismiss={() => {}}
        action={
          notice.action && {
            label: notice.action.label,
            onPress: unlessStray(() => takeAction(notice)),
            maxFontSizeMultiplier: 1.5,
            labelStyle: styles.action,
            contentStyle: styles.target,
          }
        }
        style={styles.bar}
      >
        {notice.text}
      </Snackbar>
    </Animated.View>
  );
}

const motion = css.create({
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: 200 },
});

const styles = StyleSheet.create({
  bar: { borderRadius: corner.md },
  action: { fontFamily: typeface.heavy },
  target: { minHeight: TOUCH_SIZE },
});
