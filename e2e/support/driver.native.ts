/** Runs journeys on the app's real routes under jest-expo's iOS and Android presets. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { createElement } from 'react';
import { Linking, Platform } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { closeAccount } from '@/account/open';
import { noonOf } from '@/domain/days';
import { useAccountStore } from '@/store/account';
import { withdrawQuestion } from '@/store/confirm';
import { readCache } from '@/store/readCache';
import { useSorts } from '@/store/sorts';

import { NOW, seededAccount } from './account';
import { SYNCED_TODAY, withSteps } from './steps';
// The library's own entry would replace expo-linking with a mock that delivers no links.
import { getMockContext } from '../../node_modules/expo-router/build/testing-library/mock-config';
import { completeSignInPage } from '../../server/testing/accounts';
import { spawnServer } from '../../server/testing/process';

export const { expect, phone } = globalThis;

const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((name) => [
  `set${name}`,
  `clear${name}`,
]);
const FRAMES = ['AnimationFrame', 'IdleCallback'].flatMap((name) => [
  `request${name}`,
  `cancel${name}`,
]);
const doNotFake = [...TIMERS, ...FRAMES, 'hrtime', 'nextTick', 'performance', 'queueMicrotask'];
const setTime = (now) => jest.useFakeTimers({ now, doNotFake, advanceTimers: true });

let server;
beforeAll(async () => {
  server = await spawnServer(phone.serverSettings);
  phone.serverUrl = server.url;
});
afterAll(() => server.stop());

beforeEach(() => {
  // The app answers a real database and server in its own time, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone.reset();
  phone.folder = mkdtempSync(join(tmpdir(), 'phone-'));
});
afterEach(async () => {
  phone.failingSql = null;
  await act(async () => phone.setKeyboard(0));
  await act(() => closeAccount('remove'));
  await cleanup();
  await act(withdrawQuestion);
  readCache.clear();
  useSorts.setState(useSorts.getInitialState());
  jest.useRealTimers();
  rmSync(phone.folder, { recursive: true });
});

/** The top sheet while there is one, else the screen. */
function front({ within: group } = {}) {
  const sheet = screen.queryAllByTestId('modal').at(-1);
  const top = sheet ? within(sheet) : screen;
  return group
    ? within(top.getAllByLabelText(group).find(({ props }) => props.role === 'group'))
    : top;
}

const textOf = (node) =>
  typeof node === 'string'
    ? node
    : node.props['aria-hidden']
      ? ''
      : node.children.map(textOf).join('');
const nameOf = (node) => node.props['aria-label'] ?? node.props.accessibilityLabel ?? textOf(node);
const matches = (text, wanted) =>
  typeof wanted === 'string' ? text === wanted : wanted.test(text);

/** A virtualised list keeps its rows in any order, and says where each one stands. */
function inReadingOrder(nodes) {
  const rowOf = (node) => (node ? (node.props.index ?? rowOf(node.parent)) : -1);
  return [...nodes].sort((a, b) => rowOf(a) - rowOf(b));
}

const controls = (role, name, { within: group, ...state }) =>
  inReadingOrder(front({ within: group }).queryAllByRole(role, state)).filter((node) =>
    matches(nameOf(node), name),
  );

/** The gesture of the nearest detector. The library keeps it on the React element alone. */
export function gestureAround(node) {
  let fiber = node.unstable_fiber;
  while (!fiber.memoizedProps?.gesture) fiber = fiber.return;
  return fiber.memoizedProps.gesture;
}

function phoneApp() {
  const opened = [];
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => opened.push(url));
  const pause = () => new Promise((resolve) => setTimeout(resolve, 20));

  async function find(what, lookUp) {
    await app.until(() => [what, !!lookUp()], [what, true]);
    return lookUp();
  }
  const enabled = (role, name, { nth = 0, ...where } = {}) =>
    find(name, () => controls(role, name, { ...where, disabled: false })[nth]);
  const box = (label) =>
    find(label, () =>
      front()
        .queryAllByLabelText(label)
        .find(({ type }) => type === 'TextInput'),
    );

  const app = withSteps(
    {
      opened,
      pause,
      /** Starts the app as after a cold launch. */
      async open(now = NOW, location = undefined) {
        useAccountStore.setState(useAccountStore.getInitialState());
        setTime(now);
        // `renderRouter` would freeze the timers that the app starts with.
        await render(createElement(ExpoRoot, { context: getMockContext('src/app'), location }));
      },
      /** Ends the app as the system does. Its files and secrets stay. */
      async end() {
        const { account } = useAccountStore.getState();
        await screen.unmount();
        await account?.sync.stop();
        await account?.copy.close();
        readCache.clear();
        phone.latestLink = null;
      },
      async start(seed, now) {
        const account = await seededAccount(server.url, seed);
        await app.open(now);
        await app.signIn(account);
        return account;
      },
      async signIn(account, button = 'Continue') {
        phone.browser = async (url) => ({
          type: 'success',
          url: await completeSignInPage(url, account),
        });
        await app.press('button', button, {});
        await find(
          'the tabs',
          () => screen.queryByLabelText('Settings') && !useAccountStore.getState().signingIn,
        );
        await app.see(SYNCED_TODAY);
      },
      async tab(name) {
        await fireEvent.press(await find(name, () => screen.queryAllByLabelText(name).at(-1)));
        await pause();
      },
      async press(role, name, where) {
        await fireEvent.press(await enabled(role, name, where));
        await pause();
      },
      async touch(name, { x, y, at }) {
        const currentTarget = await enabled('button', name);
        const nativeEvent = { pageX: x, pageY: y };
        await fireEvent(currentTarget, 'press', { currentTarget, nativeEvent, timeStamp: at });
        await pause();
      },
      /** Puts a finger on a text and moves it sideways. Answers the ways to end that. */
      async drag(text, translationX) {
        const node = await find(text, () => inReadingOrder(front().queryAllByText(text))[0]);
        const gesture = createGestureController(gestureAround(node));
        const touch = { nativeEvent: {}, timeStamp: performance.now() };
        await fireEvent(node, 'touchStartCapture', touch);
        await fireEvent(node, 'touchStart', touch);
        await act(async () => {
          gesture.begin();
          gesture.activate();
          gesture.update({ translationX });
        });
        await pause();
        const ending = (how) => async () => {
          await act(async () => gesture[how]({ translationX, velocityX: 0 }));
          await pause();
        };
        return { lift: ending('end'), cancel: ending('cancel') };
      },
      async doubleTap(name) {
        const button = await enabled('button', name);
        await act(() => [1, 2].forEach(() => button.props.onClick({ nativeEvent: {} })));
      },
      async fill(label, text) {
        await fireEvent.changeText(await box(label), text);
        await pause();
      },
      valueOf: async (label) => (await box(label)).props.value,
      texts: (text) => inReadingOrder(front().queryAllByText(text)).map(textOf),
      names: (role, name, state) => controls(role, name, state).map(nameOf),
      async pickDate(title, day) {
        const date = day.includes(':') ? new Date(`2000-01-01T${day}Z`) : noonOf(day);
        if (Platform.OS === 'android') {
          await app.press('button', new RegExp(`^${title}, `), {});
          await act(() => phone.dialog.onValueChange({}, date));
        } else {
          await fireEvent(front().getByLabelText(title), 'valueChange', {}, date);
          await fireEvent.press(front().getByRole('button', { name: 'Done' }));
        }
        await pause();
      },
      isBehind: (text) => screen.queryAllByText(text, { includeHiddenElements: true }).length > 0,
      token: () => JSON.parse(phone.secrets.get('session')).token,
      clipboard: () => phone.clipboard,
      setClipboard: (text) => (phone.clipboard = text),
      stopServer: () => server.kill(),
      async setOffline(offline) {
        if (offline) await server.kill();
        else server = await spawnServer({ PORT: String(server.port), DATA_DIR: server.dataDir });
        await act(() => phone.onConnection({ isConnected: !offline }));
      },
      setTime,
      setKeyboard: (height) => act(async () => phone.setKeyboard(height)),
      async setInsets(top, bottom) {
        const [provider] = screen.container.queryAll(({ type }) => type === 'RNCSafeAreaProvider');
        const frame = { x: 0, y: 0, width: 390, height: 844 };
        const insets = { top, bottom, left: 0, right: 0 };
        await fireEvent(provider, 'insetsChange', { nativeEvent: { frame, insets } });
      },
      async exported(button = 'Export JSON backup') {
        await app.tap(button);
        const bytes = await find('the shared file', () => phone.files.get('shared'));
        phone.files.delete('shared');
        return bytes.toString();
      },
      async pickFile(button, name, content) {
        Object.assign(phone, { document: Buffer.from(content), documentName: name });
        await app.tap(button);
      },
    },
    expect,
  );
  return app;
}

/** A phone always has one. */
export const withTouchScreen = () => {};

export const test = (name, journey) =>
  globalThis.test(name, () => journey({ app: phoneApp(), server }));
