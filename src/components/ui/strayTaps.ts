/** A tap can put another control under the finger, which must not get a double tap's second touch. */
import type { GestureResponderEvent } from 'react-native';

import { TOUCH_SIZE } from '@/theme/tokens';

const DOUBLE_TAP_MS = 400;

let last: { control: unknown; x: number; y: number; at: number } | undefined;

function isStray({ currentTarget: control, nativeEvent, timeStamp: at }: GestureResponderEvent) {
  const { pageX: x, pageY: y } = nativeEvent;
  // A keyboard or a screen reader presses at no point.
  if (!x && !y) return false;
  const stray =
    !!last &&
    control !== last.control &&
    Math.abs(at - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < TOUCH_SIZE / 2;
  if (!stray) last = { control, x, y, at };
  return stray;
}

export const unlessStray = (onPress?: () => void) => (event?: GestureResponderEvent) => {
  // Android's back button brings no event, and a browser's Enter key a bare one.
  if (!event?.nativeEvent || !isStray(event)) onPress?.();
};
