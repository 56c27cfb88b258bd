/** A build that has react-native-snackbar's native module shows its messages there. */
import { act } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { expect, phone, test } from '../support/driver';
import { catalogue, fourPitches, onePitch } from '../support/seeds';

jest.mock('@/lib/nativeSnackbar', () => ({
  nativeSnackbar: {
    show(options) {
      globalThis.phone.snackbar = options;
      globalThis.phone.snackbarCalls.push('show');
    },
    dismiss: () => globalThis.phone.snackbarCalls.push('dismiss'),
  },
}));

beforeEach(() => {
  Object.assign(phone, { snackbar: null, snackbarCalls: [] });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

async function rejectFirst(app) {
  await app.tap('Mark response');
  await app.tap('Rejected');
  await app.notSee('Night Drive · v1');
}

test('the native bar offers Undo above the tabs, and adds no inset that Android adds', async ({
  app,
}) => {
  await app.start(fourPitches);
  await app.setInsets(47, 34);
  await rejectFirst(app);
  await app.until(() => phone.snackbarCalls, ['show']);
  expect(phone.snackbar).toMatchObject({
    text: 'Deep Field: Rejected',
    backgroundColor: '#282828',
    duration: 8000,
    marginBottom: 60 + (Platform.OS === 'ios' ? 34 + 8 : 0),
  });
  expect(app.texts('Undo')).toEqual([]);
  await act(() => phone.snackbar.action.onPress());
  await app.see('Night Drive · v1');
  expect(phone.snackbarCalls).toEqual(['show', 'dismiss']);
});

for (const [what, comeAndGo] of Object.entries({
  async 'a sheet'(app) {
    await app.tap('Mark response');
    await app.until(() => phone.snackbarCalls, ['show', 'dismiss']);
    await app.tap('Close');
  },
  async 'the keyboard'(app) {
    await app.setKeyboard(300);
    await app.setKeyboard(0);
  },
  async 'another tab'(app) {
    await app.tab('Labels');
    await app.until(() => phone.snackbarCalls, ['show', 'dismiss']);
    await app.tab('Today');
  },
})) {
  test(`after ${what} the native bar is not shown anew, and Undo is still there`, async ({
    app,
  }) => {
    await app.start(fourPitches);
    await rejectFirst(app);
    await app.until(() => phone.snackbarCalls, ['show']);
    await comeAndGo(app);
    await app.tap('Undo');
    await app.see('Night Drive · v1');
    expect(phone.snackbarCalls).toEqual(['show', 'dismiss']);
  });
}

test('a message that comes while the keyboard is leaving moves with it', async ({ app }) => {
  await app.start(onePitch);
  await app.tap('Mark response');
  await app.setKeyboard(300);
  await app.tap('Rejected');
  await app.see('Deep Field: Rejected');
  await app.setKeyboard(0);
  await app.see('Deep Field: Rejected');
  expect(phone.snackbarCalls).toEqual([]);
});

test('saving Quick log shows the native bar once, on the screen beneath', async ({ app }) => {
  await app.start(catalogue);
  await app.tap('Log pitch');
  await app.tick('Low Tide');
  await app.tick('Deep Field');
  await app.tap('Save');
  await app.until(() => phone.snackbar?.text, 'Pitch logged');
  expect(phone.snackbarCalls).toEqual(['show']);
});

test('a message from inside a sheet shows in the sheet, not over its Save', async ({ app }) => {
  await app.start();
  await app.tab('Labels');
  await app.tap('Add label');
  await app.fill('Submission link', 'example.org/demos');
  await app.tap(/^Copy link/);
  await app.see('Link copied');
  expect(phone.snackbarCalls).toEqual([]);
});
