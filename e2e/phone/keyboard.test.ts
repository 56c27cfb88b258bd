/** The keyboard, with the real Reanimated: what puts it away, and what moves in step with it. */
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { expect, phone, test } from '../support/driver';
import { onePitch } from '../support/seeds';

// Its compiled entry touches every native module of React Native, which the presets lack.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/src'));

// The native side calls these handlers on every frame of the keyboard's way.
jest.mock('react-native-keyboard-controller/lib/commonjs/internal', () => ({
  ...jest.requireActual('react-native-keyboard-controller/lib/commonjs/internal'),
  useEventHandlerRegistration: () => (handler) => {
    const handlers = (globalThis.phone.keyboardHandlers ??= new Set());
    handlers.add(handler.workletEventHandler);
    return () => handlers.delete(handler.workletEventHandler);
  },
}));

const around = (node, fits) => (fits(node) ? node : around(node.parent, fits));
const dismissMode = (node) =>
  around(node, ({ type }) => type === 'RCTScrollView').props.keyboardDismissMode;

test('dragging a tab’s list, Quick log or a sheet puts the keyboard away', async ({ app }) => {
  await app.start(onePitch);
  await app.see('sent 19 days ago');
  expect(dismissMode(screen.getByText('sent 19 days ago'))).toBe('on-drag');
  await app.tap('Mark response');
  expect(dismissMode(screen.getByText('Rejected'))).toBe('on-drag');
  await app.tap('Close');
  await app.tap('Log pitch');
  await app.see('Fourth Wall');
  expect(dismissMode(screen.getByText('Fourth Wall'))).toBe('on-drag');
});

test('a sheet rises and falls with the keyboard, frame by frame', async ({ app }) => {
  const layout = { x: 0, y: 0, width: 390, height: Dimensions.get('window').height };
  await app.start(onePitch);
  await app.tap('Mark response');
  const frame = around(
    screen.getByTestId('modal'),
    ({ parent }) => parent.type === 'KeyboardControllerView',
  );
  await act(async () => frame.props.onLayout({ nativeEvent: { layout } }));
  const report = (eventName, height) =>
    phone.keyboardHandlers.forEach(({ worklet }) =>
      worklet({ eventName, height, progress: height / 300 }),
    );
  const seeLift = (lift) => app.until(() => getAnimatedStyle(frame).paddingBottom, lift);

  report('onKeyboardMoveStart', 300);
  report('onKeyboardMove', 75);
  await seeLift(75);
  report('onKeyboardMoveEnd', 300);
  await seeLift(300);
  report('onKeyboardMoveStart', 0);
  report('onKeyboardMove', 150);
  await seeLift(150);
});
