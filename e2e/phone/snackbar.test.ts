/** A build that has react-native-snackbar's native module shows its messages there. */
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { expect, phone, test } from '../support/driver';
import { fourPitches, onePitch } from '../support/seeds';

jest.mock('@/lib/nativeSnackbar', () => ({
  nativeSnackbar: {
    show: (options) => (globalThis.phone.snackbar = options),
    dismiss: () => (globalThis.phone.snackbar = null),
  },
}));

test('the native bar offers Undo above the tabs, and never lies over a sheet', async ({ app }) => {
  await app.start(fourPitches);
  async function rejectFirst() {
    await app.tap('Mark response');
    await app.tap('Rejected');
    await app.until(() => phone.snackbar?.text, 'Deep Field: Rejected');
    await app.notSee('Night Drive · v1');
  }
  await rejectFirst();
  expect(phone.snackbar.marginBottom).toBeGreaterThan(60);
  await app.notSee('Undo');
  await act(() => phone.snackbar.action.onPress());
  await app.see('Night Drive · v1');

  await rejectFirst();
  await app.tap('Mark response');
  await app.until(() => phone.snackbar, null);
  await app.tap('Close');
  await app.until(() => [phone.snackbar?.action.text, phone.snackbar?.duration], ['Undo', 8000]);
});

test('a message from inside a sheet shows in the sheet, not over its Save', async ({ app }) => {
  await app.start();
  await app.tab('Labels');
  await app.tap('Add label');
  await app.fill('Submission link', 'example.org/demos');
  await app.tap(/^Copy link/);
  await app.see('Link copied');
  expect(phone.snackbar).toBeNull();
});

test('the native bar follows the keyboard, and adds no inset that Android adds', async ({
  app,
}) => {
  const ios = Platform.OS === 'ios';
  const tabs = 60;
  await app.start(onePitch);
  await app.setInsets(47, 34);
  await app.tap('Mark response');
  await app.setKeyboard(300);
  await app.tap('Rejected');
  await app.until(() => phone.snackbar?.marginBottom, tabs + (ios ? 334 : 34));
  await app.setKeyboard(0);
  await app.until(() => phone.snackbar?.marginBottom, tabs + (ios ? 34 : 0));
});
