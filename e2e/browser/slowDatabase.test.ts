/** What a tap does while the database is busy, as it is during a large sync. */
import { expect, test } from '../support/driver';
import { catalogue } from '../support/seeds';
import { whileBusy } from '../support/slowDatabase';

test('Close during a save leaves no question behind', async ({ app, page }) => {
  await app.start(catalogue);
  await app.tab('Tracks');
  await app.tap(/^Low Tide/);
  const saveAndClose = () =>
    whileBusy(page, async () => {
      await app.tap('Save');
      await app.tap('Close');
      await app.see('Keep editing');
    });

  await app.tap('Log pitch');
  await app.tick('Salt Cellar');
  await app.see('Save and add another');
  await saveAndClose();
  await app.see('Who has what');
  await app.see('Salt Cellar');

  await app.menu('Edit track');
  await app.fill('Title', 'High Tide');
  await saveAndClose();
  await app.see('High Tide');
});

async function openLongList(app, page) {
  await app.start(async (device) => {
    const version = await device.addVersion(await device.addTrack('Low Tide'), 'v1');
    for (let n = 100; n < 190; n++)
      await device.logPitch(version, await device.addLabel(`Label ${n}`));
  });
  await app.tab('Pitches');
  await app.see('Label 189');
  return page.getByRole('button', { name: /^Label 189/ }).evaluateHandle((row) => {
    let list = row;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list;
  });
}

test('a list that is scrolled to its end while it reads again goes on', async ({ app, page }) => {
  const list = await openLongList(app, page);
  // A change to its own rows would make the list ask again.
  await app.tab('Labels');
  await app.tap('Add label');
  await app.fill('Label name', 'Afterglow');
  await app.tap('Save');
  await app.see('Afterglow');
  await whileBusy(page, async () => {
    await app.tab('Pitches');
    await list.evaluate((node) => (node.scrollTop = node.scrollHeight));
    await app.see('Label 150');
  });
  await app.see('Label 149');
});

test('a covered list that comes to its end still shows what changed meanwhile', async ({
  app,
  page,
}) => {
  const list = await openLongList(app, page);
  // Just short of where the next page is asked for.
  await list.evaluate(
    (node) => (node.scrollTop = node.scrollHeight - node.clientHeight * 1.5 - 110),
  );
  await app.tap(/^Label 160/);
  await app.tap('Mark response');
  await app.tap('Accepted');
  await app.see('Label 160: Accepted');
  await page.setViewportSize({ width: 390, height: 1200 });
  await expect.poll(() => list.evaluate((node) => node.textContent)).toContain('Label 150');
  await app.tap('Back');
  await app.seeControls('button', /^Accepted, mark/, ['Accepted, mark response']);
});
