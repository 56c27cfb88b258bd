/** Swipes and moving rows, with the real Reanimated. */
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { expect, phone, test } from '../support/driver';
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
