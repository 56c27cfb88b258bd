/**
 * The one gesture that swipes all the rows of a list. A gesture for each row would cost more to
 * mount than the row itself, so a row only says that it was touched.
 */
import { createContext, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hasTouchScreen } from '@/lib/touchScreen';
import { space } from '@/theme/tokens';

/** A finger that goes this far sideways swipes, unless it has gone `SCROLL_SLOP` up or down first. */
const SWIPE_SLOP = 16;
const SCROLL_SLOP = 10;
/** A drag from the screen's edge is the system's Back. */
const CLEAR_OF_EDGES = { horizontal: -space.xl };

export interface Release {
  distance: number;
  /** In points a second. */
  speed: number;
  canceled: boolean;
}

/** Called when the swipe begins, and again with its release. */
type Follower = (release?: Release) => void;

export interface SwipeGesture {
  /** How far the finger is to the right of where the swipe began. */
  distance: SharedValue<number>;
  /** Names the row that gets the swipe, should the present touch become one. */
  offer: (follower: Follower) => void;
  leftwardsOnly: boolean;
}

export const ListSwipe = createContext<SwipeGesture | null>(null);

function useFollowers() {
  const touched = useRef<Follower>(undefined);
  const swiped = useRef<Follower>(undefined);
  return {
    offer(follower?: Follower) {
      touched.current = follower;
    },
    begin() {
      swiped.current = touched.current;
      touched.current = undefined;
      swiped.current?.();
    },
    end: (release: Release) => swiped.current?.(release),
  };
}

interface Props {
  children: ReactNode;
  /** On a page that iOS leaves with a swipe to the right, from anywhere on it. */
  pushed?: boolean;
}

export function SwipeArea({ children, pushed = false }: Props) {
  const leftwardsOnly = pushed && Platform.OS === 'ios';
  const distance = useSharedValue(0);
  const { offer, begin, end } = useFollowers();
  const pan = usePanGesture({
    enabled: hasTouchScreen,
    maxPointers: 1,
    hitSlop: CLEAR_OF_EDGES,
    activeOffsetX: leftwardsOnly ? -SWIPE_SLOP : [-SWIPE_SLOP, SWIPE_SLOP],
    failOffsetX: leftwardsOnly ? space.xs : undefined,
    failOffsetY: [-SCROLL_SLOP, SCROLL_SLOP],
    onActivate: () => {
      distance.set(0);
      scheduleOnRN(begin);
    },
    onUpdate: ({ translationX }) => distance.set(translationX),
    onDeactivate: ({ translationX, velocityX, canceled }) =>
      scheduleOnRN(end, { distance: translationX, speed: velocityX, canceled }),
  });

  return (
    <ListSwipe value={{ distance, offer, leftwardsOnly }}>
      <GestureDetector gesture={pan} touchAction="auto" userSelect="auto">
        <View collapsable={false} onTouchStartCapture={() => offer()} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </ListSwipe>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
