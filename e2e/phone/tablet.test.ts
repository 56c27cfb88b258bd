/** A tablet: two panes on its side, and one screen at a time when it stands upright. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { expect, test } from '../support/driver';
import { fourPitches } from '../support/seeds';

function setSize(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}
setSize(1180, 820);

async function turnTo(width, height) {
  await act(async () => setSize(width, height));
  const [provider] = screen.container.queryAll(({ type }) => type === 'RNCSafeAreaProvider');
  const frame = { x: 0, y: 0, width, height };
  const insets = { top: 24, bottom: 20, left: 0, right: 0 };
  await fireEvent(provider, 'insetsChange', { nativeEvent: { frame, insets } });
}

test('a list stays live beside its item, and turning the tablet loses nothing', async ({ app }) => {
  await app.start(fourPitches);
  await turnTo(1180, 820);
  await app.tab('Pitches');
  await app.see('Choose a pitch');
  expect(screen.queryByLabelText('Keyboard shortcuts')).toBeNull();
  await app.fill('Search pitches', 'i');
  await app.tap(/^Fourth Wall/);
  await app.see('History');
  await app.tap(/^Salt Cellar/);
  await app.see('100% mixed');
  await app.seeControls('button', /·/, [expect.stringMatching(/^Salt Cellar/)], { selected: true });
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.see('Accepted 1');

  await turnTo(820, 1180);
  await app.notSee('Accepted 1');
  await app.see('100% mixed');
  await app.tap('Back');
  await app.seeValue('Search pitches', 'i');

  await turnTo(1180, 820);
  await app.see('Choose a pitch');
  await app.tap('Log pitch');
  await app.tick('Low Tide');
  await app.tick('Fourth Wall');
  await app.tap('Save');
  await app.see('All 5');
});
