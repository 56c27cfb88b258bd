/** A sync can put another card under a finger that is still down, and the browser clicks that one. */
import { expect, test } from '../support/driver';
import { manyDue, respond } from '../support/seeds';

test.use({ hasTouch: true });

test('a finger that is lifted after its card has gone presses nothing', async ({ app, page }) => {
  const account = await app.start(manyDue);
  await app.see(/20 to follow up$/);
  const button = page.getByRole('button', { name: 'Mark response' }).first();
  const { x, y } = await button.boundingBox();
  const browser = await page.context().newCDPSession(page);
  // Both ends of the touch carry one time, so that it counts as a tap however long the sync takes.
  const timestamp = Date.now() / 1000;
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });

  await touch('touchStart', [{ x: x + 20, y: y + 20 }]);
  await expect(button).not.toHaveCSS('opacity', '1');
  await account.elsewhere((device) => respond(device, account.ids[0], 'rejected'));
  await app.notSee('Label 10');
  await touch('touchEnd', []);

  // The next card's response sheet would cover this button.
  await app.tap('Postpone');
  await app.tap(/^\+3 days/);
  await app.notSee('Label 11');
  await app.see(/18 to follow up$/);
});
