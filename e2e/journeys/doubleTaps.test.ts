/** A double tap is one press, also when its second touch lands on a control that the first brought. */
import { test } from '../support/driver';
import { onePitch } from '../support/seeds';

/** A touch at one point, so many milliseconds into a time that no other touch shares. */
const after = (ms, y = 600) => ({ x: 200, y, at: 1e9 + ms });

test('a double tap neither answers the sheet that it opens, nor undoes what it saves', async ({
  app,
}) => {
  await app.start(onePitch);
  await app.touch('Mark response', after(0));
  await app.touch('Interested', after(200));
  await app.touch('Dismiss', after(350));
  await app.touch('Rejected', after(900));
  await app.see('Deep Field: Rejected');
  await app.touch('Undo', after(1100));
  await app.see('Nothing to follow up today');
  await app.touch('Undo', after(2000));
  await app.see(/1 to follow up$/);
});

test('a double tap does not save the next form, but a quick tap elsewhere counts', async ({
  app,
}) => {
  await app.start(onePitch);
  await app.tap(/^Deep Field/);
  await app.see('History');
  await app.touch('Postpone', after(10_000, 300));
  await app.touch('Close', after(10_100, 100));
  await app.touch('I followed up', after(10_200));
  await app.touch('Save', after(10_400));
  await app.fill('Note', 'By email');
  await app.touch('Save', after(12_000));
  await app.see('Follow-up recorded');
  await app.see(/By email/);
});

test('a double tap on a version’s Delete deletes it once, and Undo brings it back', async ({
  app,
}) => {
  await app.start(onePitch);
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await app.tap(/^v2.*Dropbox/);
  await app.doubleTap('Delete version');
  await app.see('v2 deleted');
  await app.notSee('v2');
  await app.tap('Undo');
  await app.see('v2');
});

test('a double tap on one control presses it once', async ({ app }) => {
  await app.start(onePitch);
  await app.tab('Tracks');
  await app.tap(/^Night Drive/);
  await app.touch(/^v2.*Dropbox/, after(20_000));
  await app.touch(/^v2.*Dropbox/, after(20_200));
  await app.seeControls('button', 'Delete version', ['Delete version']);
  await app.touch(/^v2.*Dropbox/, after(21_000));
  await app.seeControls('button', 'Delete version', []);
});
