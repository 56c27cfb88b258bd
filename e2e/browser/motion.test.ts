/** What moves and what stays still, under a real finger and a real mouse. */
import { expect, test, withTouchScreen } from '../support/driver';
import { fourPitches, manyDue, onePitch } from '../support/seeds';

withTouchScreen();

/** Answers a function that tells what has been animated since it was last asked. */
async function watchMotion(page) {
  await page.addInitScript(() => {
    window.moved = new Set();
    const inList = ({ target }) => target.hasAttribute('data-place');
    addEventListener('transitionstart', (event) => inList(event) && moved.add('rows glide'));
    addEventListener('animationstart', (event) => moved.add(inList(event) ? 'row fades' : 'other'));
  });
  return async () => {
    // Outlasts any motion that has begun.
    await page.waitForTimeout(700);
    return page.evaluate(() => [[...moved].sort(), moved.clear()][0]);
  };
}

const topOf = async (locator) => (await locator.boundingBox()).y;

test('rows glide when one leaves or returns, and not on a first draw, scroll or filter', async ({
  app,
  page,
}) => {
  const moved = await watchMotion(page);
  await app.start((device) => manyDue(device, 45));
  await app.see('Label 10');
  expect(await moved()).not.toContain('rows glide');
  await app.tap('I followed up');
  await app.notSee('Label 10');
  expect(await moved()).toContain('rows glide');
  await app.tap('Undo');
  await app.see('Label 10');
  expect(await moved()).toEqual(['row fades', 'rows glide']);

  await app.tab('Pitches');
  await page.mouse.move(200, 500);
  for (let turn = 0; turn < 8; turn++) await page.mouse.wheel(0, 500);
  await app.notSee('Label 54');
  await app.fill('Search pitches', 'Label 2');
  await app.see('Label 29');
  await app.fill('Search pitches', 'Label 21');
  await app.notSee('Label 29');
  expect(await moved()).toEqual([]);
});

test('under reduced motion no row, sheet or message is animated', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const moved = await watchMotion(page);
  await app.start(manyDue);
  await moved();
  await (await app.drag('Label 10', 120)).lift();
  await app.tap('Rejected');
  await app.notSee('Label 10');
  await app.tap('Undo');
  await app.see('Label 10');
  expect(await moved()).toEqual([]);
});

test('a card follows a sideways finger, and one that drifts while scrolling moves none', async ({
  app,
  page,
}) => {
  await app.start(manyDue);
  const name = page.locator('[aria-label="Label 12"][role=group]');
  const { x, y } = await name.boundingBox();
  const sideways = await app.drag('Label 12', -60, 15);
  await expect.poll(async () => (await name.last().boundingBox()).x).toBeLessThan(x - 40);
  expect(await topOf(name.last())).toBe(y);
  await sideways.cancel();
  await expect(name).toHaveCount(1);

  const upwards = await app.drag('Label 12', 110, -220);
  await expect.poll(() => topOf(name)).toBeLessThan(y - 100);
  await upwards.lift();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a finger still taps a card, and a mouse selects its text and swipes nothing', async ({
  app,
  page,
}) => {
  await app.start(async (device) => {
    const { v1, fourth } = await onePitch(device);
    await device.logPitch(v1, fourth, { sentDate: '2026-12-01' });
  });
  const { x, y, width, height } = await page.getByText('Use the form, never DM').boundingBox();
  await page.mouse.move(x, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 4, y + height / 2, { steps: 10 });
  await page.mouse.up();
  expect(await page.evaluate(() => getSelection().toString())).toBe('Use the form, never DM');
  await page.getByRole('button', { name: 'Postpone' }).first().tap();
  await app.see('+3 days');
});

test('the message lies between the floating button and the tabs, and the list scrolls clear of both', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start(fourPitches);
  await app.tap('I followed up');
  const bar = page.locator('[aria-live]', { hasText: 'Follow-up recorded' });
  await expect(bar).toHaveCSS('background-color', 'rgb(40, 40, 40)');
  const { y, height } = await bar.boundingBox();
  const button = await page.getByRole('button', { name: 'Log pitch' }).boundingBox();
  expect(button.y + button.height).toBeLessThan(y);
  expect(y + height).toBeLessThan(await topOf(page.getByRole('tablist')));
  const last = page.getByRole('button', { name: /^Deep Field/ }).last();
  await last.evaluate((node) => {
    while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
    node.scrollTop = node.scrollHeight;
  });
  const row = await last.boundingBox();
  expect(row.y + row.height).toBeLessThan(button.y);
});
