/** A swipe is a shortcut for Mark response and Postpone. */
import { expect, test, withTouchScreen } from '../support/driver';
import { fourPitches, manyDue, respond } from '../support/seeds';
import { sentEp } from '../support/sentEp';

withTouchScreen();

const [LEFT, RIGHT] = [-120, 120];
const swipe = async (app, text, distance) => (await app.drag(text, distance)).lift();

test('a card is postponed to the left and answered to the right, with all its pitches', async ({
  app,
}) => {
  await app.start(sentEp);
  await swipe(app, 'Northbound Audio', LEFT);
  await app.tap(/^\+3 days/);
  await app.see('Follow up 9 Jan · 3 pitches');
  await app.tap('Undo');
  await app.see(/3 to follow up$/);
  await swipe(app, 'Glasshouse · v3 master', RIGHT);
  await app.tap('Rejected');
  await app.see('Nothing to follow up today');
});

test('a row is answered with a swipe, and postponed only while it is open', async ({ app }) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  await swipe(app, 'Fourth Wall', LEFT);
  await swipe(app, 'Salt Cellar', LEFT);
  await app.tap(/^\+7 days/);
  await app.see('Follow up 13 Jan');
  await swipe(app, 'Fourth Wall', RIGHT);
  await app.tap('Accepted');
  await app.see('Fourth Wall: Accepted');
});

test('a short or interrupted swipe does nothing, and a screen reader meets none', async ({
  app,
}) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  await swipe(app, 'Salt Cellar', 30);
  const finger = await app.drag('Deep Field', LEFT);
  expect(await app.texts('Postpone')).toEqual([]);
  expect(await app.names('button', /^Deep Field/, {})).toHaveLength(2);
  await finger.cancel();
  // A sheet would cover this.
  await app.tap(/^Fourth Wall/);
  await app.see('History');
});

test('a swipe whose card has gone acts on no other card', async ({ app }) => {
  const account = await app.start((device) => manyDue(device, 100));
  const finger = await app.drag('Label 10', RIGHT);
  await account.elsewhere((device) => respond(device, account.ids[0], 'rejected'));
  await app.reconnect();
  await app.see(/99 to follow up$/);
  await app.notSee('Label 10');
  await finger.lift();
  await swipe(app, 'Label 11', LEFT);
  await app.tap(/^\+3 days/);
  await app.notSee('Label 11');
  await app.see(/98 to follow up$/);
});

test('a swipe that begins on a heading does not act on the row touched before', async ({ app }) => {
  await app.start(fourPitches);
  await swipe(app, 'Deep Field', 30);
  await swipe(app, 'Due today', RIGHT);
  await app.tap('I followed up');
  await app.see('Follow-up recorded');
});
