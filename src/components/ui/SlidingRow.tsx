/** A row during its swipe: it follows the finger, uncovers an action, and glides back. */
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { tickLightly } from '@/lib/haptics';
import { corner, palette, space } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import type { Release, SwipeGesture } from './SwipeArea';
import { Words } from './Words';

/** A swipe acts once it has uncovered this much, which is all of the action's words. */
const ACTION_WIDTH = 104;
/** A flick at this speed acts from half as far. */
const FLICK_SPEED = 800;
/** The share of the finger's way that the row follows beyond its action, or where it has none. */
const GIVE = 0.15;
const GLIDE_BACK = { duration: 180 };

interface SwipeAction {
  icon: IconName;
  label: string;
  onSwipe: () => void;
}

export interface SwipeActions {
  leftwards?: SwipeAction;
  rightwards?: SwipeAction;
  /** For a card: its actions are cards beside it, and do not run to the screen's edge. */
  rounded?: boolean;
}

function isFarEnough({ distance, speed, canceled }: Release) {
  const isFlick = speed * Math.sign(distance) > FLICK_SPEED;
  return !canceled && Math.abs(distance) >= (isFlick ? ACTION_WIDTH / 2 : ACTION_WIDTH);
}

const Action = ({ icon, label }: SwipeAction) => (
  <View style={styles.action}>
    <Icon name={icon} tone="onAccent" size={20} />
    <Words kind="tag" tone="onAccent" maxFontSizeMultiplier={1.25} style={styles.label}>
      {label}
    </Words>
  </View>
);

interface Props extends SwipeActions {
  gesture: SwipeGesture;
  release?: Release;
  onRest: () => void;
  children: ReactNode;
}

export function SlidingRow({ gesture, release, onRest, children, rounded, ...actions }: Props) {
  const { distance, leftwardsOnly } = gesture;
  const { leftwards } = actions;
  const rightwards = leftwardsOnly ? undefined : actions.rightwards;
  const [least, most] = [leftwards ? -ACTION_WIDTH : 0, rightwards ? ACTION_WIDTH : 0];
  const releasedAt = release?.distance;
  const wayBack = useSharedValue(1);

  const position = useAnimatedStyle(() => {
    const finger = releasedAt ?? distance.get();
    const followed = Math.min(most, Math.max(least, finger));
    return { transform: [{ translateX: (followed + (finger - followed) * GIVE) * wayBack.get() }] };
  });

  useAnimatedReaction(
    () => (least < 0 && distance.get() <= least) || (most > 0 && distance.get() >= most),
    (wouldAct, before) => {
      if (wouldAct && !before && releasedAt === undefined) scheduleOnRN(tickLightly);
    },
  );

  const finish = useEffectEvent((how: Release) => {
    if (isFarEnough(how)) (how.distance < 0 ? leftwards : rightwards)?.onSwipe();
    wayBack.set(withTiming(0, GLIDE_BACK, () => scheduleOnRN(onRest)));
  });
  useEffect(() => release && finish(release), [release]);

  const panel = [styles.panel, rounded && styles.rounded];
  return (
    <View aria-hidden style={styles.copy}>
      <Animated.View style={position}>
        {children}
        {rightwards && (
          <View style={[panel, styles.onTheLeft]}>
            <Action {...rightwards} />
          </View>
        )}
        {leftwards && (
          <View style={[panel, styles.onTheRight]}>
            <Action {...leftwards} />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // An action waits just beyond the list's margin, and slides in with the row.
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
  rounded: { top: space.xs, bottom: space.xs, borderRadius: corner.lg },
  onTheLeft: { right: '100%', marginRight: space.lg, alignItems: 'flex-end' },
  onTheRight: { left: '100%', marginLeft: space.lg },
  action: { width: ACTION_WIDTH, alignItems: 'center', gap: 2, paddingHorizontal: 6 },
  label: { textAlign: 'center' },
});
