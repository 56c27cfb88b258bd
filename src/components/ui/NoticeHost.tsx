/** Shows the message at the bottom: natively where the build can, else through Paper. */
import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { nativeSnackbar } from '@/lib/nativeSnackbar';
import { clearNotice, useNoticeStore, type Notice } from '@/store/notices';
import { corner, palette, TOUCH_SIZE, typeface } from '@/theme/tokens';

/** Long enough to reach Undo, or to read a reason. */
const durationOf = ({ text, action }: Notice) => (action || text.length > 40 ? 8000 : 3000);

export function NoticeHost() {
  const { notice, clearance } = useNoticeStore();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(clearNotice, durationOf(notice));
    return () => clearTimeout(timer);
  }, [notice]);

  // Shown again when the screen beneath changes, so that it never covers that screen's buttons.
  useEffect(() => {
    if (!nativeSnackbar) return;
    if (!notice) return void nativeSnackbar.dismiss();
    const { text, action } = notice;
    // The bar is pinned to the window, which the keyboard does not shrink.
    const keyboard = Keyboard.metrics()?.height ?? 0;
    nativeSnackbar.show({
      text,
      numberOfLines: 4,
      duration: nativeSnackbar.LENGTH_INDEFINITE,
      marginBottom: Math.round(clearance + bottom + keyboard),
      backgroundColor: palette.control,
      textColor: palette.text,
      action: action && {
        text: action.label,
        textColor: palette.accent,
        onPress() {
          clearNotice();
          action.onPress();
        },
      },
    });
  }, [notice, clearance, bottom]);

  if (!notice || nativeSnackbar) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={Infinity}
      onDismiss={() => useNoticeStore.getState().notice === notice && clearNotice()}
      action={
        notice.action && {
          ...notice.action,
          labelStyle: styles.action,
          contentStyle: styles.target,
        }
      }
      style={styles.bar}
      wrapperStyle={{ bottom: clearance }}
    >
      {notice.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: corner.md },
  action: { fontFamily: typeface.heavy },
  target: { minHeight: TOUCH_SIZE },
});
