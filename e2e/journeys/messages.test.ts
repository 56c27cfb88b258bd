/** A message belongs to the screen on which its action ended. */
import { expect, test } from '../support/driver';
import { fourPitches } from '../support/seeds';

test('a message stays on its screen, with Undo, while the user looks at others', async ({
  app,
}) => {
  await app.start(fourPitches);
  await app.tap('I followed up');
  await app.see('Follow-up recorded');
  await app.tab('Tracks');
  expect(await app.names('button', 'Undo', {})).toEqual([]);
  await app.tab('Today');
  await app.tap('Undo');
  await app.see('sent 19 days ago');
});

test('Back leaves a page’s message behind, and deleting the page brings it along', async ({
  app,
}) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  await app.tap(/^Salt Cellar/);
  await app.menu('Withdraw');
  await app.see('Withdrawn from Salt Cellar');
  await app.tap('Back');
  await app.seeControls('radio', /^All/, ['All 4']);
  expect(await app.names('button', 'Undo', {})).toEqual([]);
  await app.tap(/^Fourth Wall/);
  await app.menu('Delete pitch');
  await app.tap('Delete');
  await app.seeControls('radio', /^All/, ['All 3']);
  await app.see('Pitch deleted');
  await app.tap('Undo');
  await app.seeControls('radio', /^All/, ['All 4']);
});
