/**
 * Decides which presses count. A press belongs to what it began on, and a double tap is one press,
 * though the screen may change under the finger in either case.
 */
import { createContext, use, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { TOUCH_SIZE } from '@/theme/tokens';

const DOUBLE_TAP_MS = 400;

/** The id of the list row around a control. A list reuses a row's controls for other rows. */
export const RowId = createContext('');

/** May answer a promise, and is not called again until that settles. */
export type OnPress = () => unknown;

// Shared by all controls, since a touch can begin on one and end on another.
let lastTap: { x: number; y: number; at: number } | undefined;
let touchedControl: string | undefined;
const busyControls = new Set<string>();

/** Null for a keyboard, a screen reader or Android's back button, which press at no point. */
function tapOf(event?: GestureResponderEvent) {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return event && (x || y) ? { x, y, at: event.timeStamp } : null;
}

/** Ignores the second touch of a double tap, whichever control the first one pressed. */
export const unlessStray = (onPress?: OnPress) => (event?: GestureResponderEvent) => {
  const tap = tapOf(event);
  if (tap) {
    const repeats =
      lastTap &&
      Math.abs(tap.at - lastTap.at) < DOUBLE_TAP_MS &&
      Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < TOUCH_SIZE / 2;
    if (repeats) return;
    lastTap = tap;
  }
  onPress?.();
};

function runUnlessBusy(control: string, onPress?: OnPress) {
  if (busyControls.has(control)) return;
  const work = onPress?.();
  if (!(work instanceof Promise)) return;
  busyControls.add(control);
  void work.finally(() => busyControls.delete(control));
}

const pressHandlers = (control: string, onPress?: OnPress) => ({
  onPressIn() {
    touchedControl = control;
  },
  onPress(event?: GestureResponderEvent) {
    const beganElsewhere = !!tapOf(event) && (touchedControl ?? control) !== control;
    touchedControl = undefined;
    if (!beganElsewhere) unlessStray(() => runUnlessBusy(control, onPress))(event);
  },
});

/** The handlers for a pressable. */
export const usePress = (onPress?: OnPress) => pressHandlers(`${useId()} ${use(RowId)}`, onPress);
