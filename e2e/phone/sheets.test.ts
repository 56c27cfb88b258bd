/** Sheets on a phone: the drag, the keyboard, the system's bars and their text boxes. */
import { act, screen } from '@testing-library/react-native';
import { Keyboard, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { expect, test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const around = (node, fits) => (fits(node) ? node : around(node.parent, fits));
const layOut = (node, height) =>
  act(async () =>
    node.props.onLayout?.({
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    }),
  );

afterEach(() => jest.restoreAllMocks());

test('a long drag closes a sheet, and a short or interrupted one does not', async ({ app }) => {
  async function drag(translationY, state) {
    const [{ props }] = screen.getByTestId('modal').queryAll((node) => node.props.handlerTags);
    const event = { handlerTag: props.handlerTags[0], oldState: State.ACTIVE, state };
    await act(async () =>
      props.onGestureHandlerStateChange({
        nativeEvent: { ...event, handlerData: { translationY } },
      }),
    );
  }
  await app.start(onePitch);
  await app.tap('Postpone');
  await drag(40, State.END);
  await drag(200, State.CANCELLED);
  expect(app.texts('+3 days')).toHaveLength(1);
  await drag(200, State.END);
  await app.see('sent 19 days ago');
});

test('a sheet keeps clear of the status bar, the home bar and the keyboard', async ({ app }) => {
  await app.start(onePitch);
  await app.setInsets(47, 34);
  await app.tap('Mark response');
  expect(styleOf(screen.getByTestId('modal-wrapper')).marginTop).toBeGreaterThan(47);
  const panel = around(screen.getByText('Rejected'), (node) => styleOf(node).borderTopLeftRadius);
  expect(styleOf(panel).paddingBottom).toBeGreaterThan(34);

  // The keyboard's library pads this frame on the native side, where no test can follow it.
  const frame = around(screen.getByTestId('modal'), (node) => 'paddingBottom' in styleOf(node));
  expect(frame.parent.type).toBe('KeyboardControllerView');
});

test('the tab bar keeps clear of the home bar, and makes way for the keyboard', async ({ app }) => {
  await app.start();
  await app.setInsets(47, 34);
  const bar = around(screen.getByLabelText('Settings'), (node) => node.props.role === 'tablist');
  expect(styleOf(bar)).toMatchObject({ paddingBottom: 34 });
  await app.setKeyboard(300);
  expect(screen.queryByLabelText('Settings')).toBeNull();
  await app.setKeyboard(0);
  // VoiceOver has no role for a tab.
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await app.seeControls(role, /./, ['Today'], { selected: true });
});

test('a sheet takes the keyboard from the field that it covers', async ({ app }) => {
  await app.start(catalogue);
  await app.tap('Log pitch');
  await app.tap('Add note');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await app.tap(/^Sent/);
  await app.see('Done');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('on iOS a form scrolls to a field that the keyboard has pushed out of sight', async ({
  app,
}) => {
  await app.start();
  await app.tab('Tracks');
  await app.tap('Add track');
  const { scrollTo, getInnerViewRef } = ScrollView.prototype;
  getInnerViewRef.mockReturnValue({});
  const form = around(screen.getByLabelText('Notes'), ({ type }) => type === 'RCTScrollView');
  async function focusFieldAt(top) {
    const measureLayout = (_, answer) => answer(0, top, 358, 72);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
    scrollTo.mockClear();
    await layOut(form, 300);
    // A tab that is drawn meanwhile scrolls its own list to the top.
    return scrollTo.mock.calls.flat().filter(({ y }) => y !== 0);
  }
  expect(await focusFieldAt(20)).toEqual([]);
  expect(await focusFieldAt(400)).toEqual(
    Platform.OS === 'ios' ? [{ y: 184, animated: false }] : [],
  );
});

test('Paper hands the native box its name, its keypad and a height for a thumb', async ({
  app,
}) => {
  await app.start();
  await app.tab('Tracks');
  await app.tap('Add track');
  const box = screen.getByLabelText('BPM');
  expect(box.type).toBe('TextInput');
  expect(box.props).toMatchObject({ inputMode: 'numeric', keyboardAppearance: 'dark' });
  expect(styleOf(box).minHeight).toBe(48);
  expect(styleOf(screen.getByLabelText('Notes')).height).toBeUndefined();
});

test('a screen reader reaches only the top sheet, and the screen again once it closes', async ({
  app,
}) => {
  const reachable = () =>
    ['sent 19 days ago', '+3 days', 'Done'].filter((text) => screen.queryByText(text));
  await app.start(onePitch);
  await app.tap('Postpone');
  await app.tap('Choose a date');
  await app.until(reachable, ['Done']);
  await app.tap('Close');
  await app.until(reachable, ['+3 days']);
  await app.tap('Close');
  await app.until(reachable, ['sent 19 days ago']);
});
