/**
 * A sheet that rises from the bottom while it is mounted. Its handle drags it away.
 * In a wide window it is a dialog in the middle.
 */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import Animated, {
  css,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { useFocusedFieldInSight } from '@/lib/focusedField';
import { FocusScope } from '@/lib/FocusScope';
import { dragDismissesKeyboard } from '@/lib/keyboard';
import { PaneWidth, useWide } from '@/store/panes';
import { COLUMN_WIDTH, corner, palette, space } from '@/theme/tokens';

import { CloseBar } from './headers';
import { SheetNotice } from './SheetNotice';
import { unlessStray } from './strayTaps';

const RISE = 64;
const DRAG_TO_CLOSE = 80;
const SETTLE = { duration: 160, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Replaces the bar with the title. */
  header?: ReactNode;
  children?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to its child, a list. */
  holdsList?: boolean;
}

function SheetPanel({ title, onClose, header, children, footer, holdsList }: SheetProps) {
  const insets = useSafeAreaInsets();
  // On iOS, Paper's modal is two nested views, and `maxWidth` would reach only one of them.
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const wide = useWide();
  const reducedMotion = useReducedMotion();
  const followsFocus = useFocusedFieldInSight();
  const drop = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: space.md,
    onUpdate: ({ translationY }) => drop.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      drop.set(withTiming(0, SETTLE));
      if (!canceled && translationY > DRAG_TO_CLOSE) onClose();
    },
  });

  return (
    <Modal
      visible
      onDismiss={unlessStray(onClose)}
      overlayAccessibilityLabel={t('Dismiss')}
      style={[
        styles.modal,
        { marginTop: insets.top + space.xl },
        wide && { justifyContent: 'center', marginBottom: insets.bottom + space.xl },
      ]}
      contentContainerStyle={[
        styles.frame,
        { width },
        holdsList && styles.tall,
        holdsList && wide && styles.tallDialog,
      ]}
    >
      <Animated.View
        style={[
          styles.sheet,
          holdsList && styles.fill,
          { paddingBottom: insets.bottom + space.md },
          wide && styles.dialog,
          !reducedMotion && motion.rise,
          position,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View style={styles.margins} collapsable={false}>
            <View style={[styles.handle, wide && styles.unseen]} />
            {header ?? <CloseBar title={title} onClose={onClose} />}
          </View>
        </GestureDetector>
        {holdsList ? (
          children
        ) : (
          <ScrollView
            {...followsFocus}
            {...dragDismissesKeyboard}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.margins}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.margins, styles.footer]}>{footer}</View>}
        <SheetNotice />
      </Animated.View>
    </Modal>
  );
}

export const Sheet = (props: SheetProps) => (
  <FocusScope name={props.title} onEscape={props.onClose}>
    <PaneWidth value={undefined}>
      <SheetPanel {...props} />
    </PaneWidth>
  </FocusScope>
);

const motion = css.create({
  rise: {
    animationName: { from: { transform: [{ translateY: RISE }] } },
    animationDuration: SETTLE.duration,
    animationTimingFunction: 'ease-out',
  },
});

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', alignItems: 'center', marginBottom: 0 },
  frame: { maxHeight: '100%', shadowOpacity: 0 },
  tall: { height: '100%' },
  tallDialog: { maxHeight: 720 },
  dialog: { borderRadius: corner.lg, paddingBottom: space.lg },
  unseen: { opacity: 0 },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: palette.card,
  },
  margins: { paddingHorizontal: space.lg },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.textFaint,
  },
  footer: { gap: space.sm, paddingTop: space.md },
});
