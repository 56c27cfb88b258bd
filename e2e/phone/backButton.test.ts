/** Android's back button. Under the iOS preset too, the handlers are asked from last to first. */
import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { expect, test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';

const handlers = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  handlers.push(handler);
  return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
});

/** Answers false when the system would leave the app. */
const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));

test('it closes the top sheet only, and leaves the app from Today', async ({ app }) => {
  await app.start(onePitch);
  await app.tap('Postpone');
  await app.tap('Choose a date');
  await pressBack();
  await app.see('+3 days');
  await pressBack();
  await app.see('sent 19 days ago');
  expect(await pressBack()).toBe(false);
});

test('it asks before closing a sheet that holds text', async ({ app }) => {
  await app.start(onePitch);
  await app.tap('Mark response');
  await app.fill('Note', 'Half a thought');
  await pressBack();
  await app.see('Discard what you entered?');
  await pressBack();
  await app.seeValue('Note', 'Half a thought');
  await app.fill('Note', '');
  await pressBack();
  await app.see('sent 19 days ago');
});

test('it discards a form and keeps the screen beneath', async ({ app }) => {
  await app.start(catalogue);
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await app.tap('Add version');
  await app.fill('Version label', 'v3 master');
  await pressBack();
  await app.tap('Discard');
  await app.seeControls('button', 'Add version', ['Add version']);
  await pressBack();
  await app.see('Night Drive · v2');
});

test('it leaves an untouched Quick log, and asks first once it is filled', async ({ app }) => {
  await app.start(catalogue);
  await app.tap('Log pitch');
  await app.seeDisabled('Save');
  await pressBack();
  await app.notSee('Save');

  await app.tap('Log pitch');
  await app.tick('Night Drive');
  await app.tick('Deep Field');
  await pressBack();
  await app.tap('Keep editing');
  await app.seeControls('checkbox', /^Deep Field/, [expect.any(String)], { checked: true });
  await pressBack();
  await app.tap('Discard');
  await app.see('Nothing to follow up today');
  await app.notSee('Save');
});
