/** Swipes and moving rows, with the real Reanimated. */
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { expect, gestureAround, phone, test } from '../support/driver';
import { fourPitches, manyDue, respond } from '../support/seeds';

// Its compiled entry touches every native module of React Native, which the presets lack.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/src'));

/** How far each row that is being swiped has slid. */
const offsets = () =>
  screen.container
    .queryAll(({ parent }) => parent?.props['aria-hidden'])
    .flatMap((node) => getAnimatedStyle(node).transform?.[0].translateX ?? []);

test('a row follows the finger, ticks once it would act, and glides back', async ({ app }) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  const short = await app.drag('Salt Cellar', -60);
  await app.until(offsets, [-60]);
  await short.lift();
  await app.until(offsets, []);
  expect(phone.haptics).toBe(0);

  // A rejected pitch cannot be postponed, so its row only gives a little.
  const refused = await app.drag('Fourth Wall', -200);
  await app.until(offsets, [-30]);
  await refused.lift();
  await app.until(offsets, []);

  await app.drag('Salt Cellar', -104);
  await app.until(() => [offsets(), phone.haptics], [[-104], 1]);
});

test('a cell that is given to another row in mid-swipe keeps no offset', async ({ app }) => {
  const account = await app.start((device) => manyDue(device, 100));
  await app.drag('Label 10', 80);
  await app.until(offsets, [80]);
  await account.elsewhere((device) => respond(device, account.ids[0], 'rejected'));
  await app.reconnect();
  await app.notSee('Label 10');
  expect(offsets()).toEqual([]);
});

test('on a page that iOS leaves by a swipe to the right, rows swipe only left', async ({ app }) => {
  await app.start(fourPitches);
  await app.tab('Labels');
  await app.tap(/^Salt Cellar/);
  await app.see('Low Tide');
  const { config } = gestureAround(screen.getByText('Low Tide'));
  expect(config.hitSlop).toEqual({ horizontal: -24 });
  expect([config.activeOffsetXEnd, config.failOffsetXEnd]).toEqual(
    Platform.OS === 'ios' ? [undefined, 4] : [16, undefined],
  );
  await (await app.drag('Low Tide', -120)).lift();
  await app.tap(/^\+7 days/);
  await app.see('Follow up 13 Jan');
});
