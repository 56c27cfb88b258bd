/** A sync can make a list reuse a card for another pitch while a finger is down on it. */
import { act, screen } from '@testing-library/react-native';

import { expect, test } from '../support/driver';
import { manyDue, respond } from '../support/seeds';

function touch(button, phase) {
  const nativeEvent = { pageX: 60, pageY: 240, touches: [], changedTouches: [] };
  const event = { currentTarget: { measure() {} }, nativeEvent, timeStamp: 1e6, persist() {} };
  return act(async () => button.props[phase](event));
}

test('a finger that is lifted after its card has gone presses nothing', async ({ app }) => {
  const account = await app.start((device) => manyDue(device, 100));
  await app.see('Label 10');
  const buttons = () => screen.getAllByRole('button', { name: 'Mark response' });
  const [button] = buttons();
  await touch(button, 'onResponderGrant');
  await account.elsewhere((device) => respond(device, account.ids[0], 'rejected'));
  await app.reconnect();
  await app.notSee('Label 10');
  // The same native view now stands for another pitch.
  expect(buttons().includes(button)).toBe(true);
  await touch(button, 'onResponderRelease');
  expect(app.texts('Rejected')).toEqual([]);

  await touch(button, 'onResponderGrant');
  await touch(button, 'onResponderRelease');
  await app.see('Rejected');
});
