/** Installed on a phone, the page reaches under the notch and the home bar. Its controls must not. */
import { expect, test } from '../support/driver';
import { fourPitches } from '../support/seeds';

const PHONES = {
  upright: { width: 390, height: 844, insets: { top: 59, bottom: 34, left: 0, right: 0 } },
  sideways: { width: 932, height: 430, insets: { top: 0, bottom: 21, left: 59, right: 59 } },
};

/** What is in an inset, where scrolling cannot bring it out. Runs in the page. */
function findUnderInsets(insets) {
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const controls = front.querySelectorAll(
    'button, input, textarea, h1, [role=button], [role=tab], [role=checkbox], [role=radio], [role=status]',
  );
  return [...controls].flatMap((control) => {
    const box = control.getBoundingClientRect();
    // A sheet's backdrop covers the whole window.
    if (
      box.width < 2 ||
      control.ariaLabel === 'Dismiss' ||
      control.closest('[inert], [aria-hidden=true]')
    )
      return [];
    const room = {
      top: box.top,
      left: box.left,
      bottom: innerHeight - box.bottom,
      right: innerWidth - box.right,
    };
    for (let parent = control; (parent = parent.parentElement);) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowY === 'auto') room.bottom += parent.scrollHeight - parent.clientHeight;
      if (overflowX === 'auto') room.right += parent.scrollWidth - parent.clientWidth;
    }
    return Object.keys(room)
      .filter((side) => insets[side] > 0 && room[side] < insets[side] - 1)
      .map((side) => `${side}: ${control.ariaLabel ?? control.textContent}`);
  });
}

for (const [name, { insets, ...viewport }] of Object.entries(PHONES))
  test(`${name}, every screen keeps clear of the insets`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    async function check(text) {
      await app.see(text);
      await expect.soft
        .poll(() => page.evaluate(findUnderInsets, insets), {
          message: String(text),
          timeout: 3000,
        })
        .toEqual([]);
    }

    await app.start(fourPitches);
    await check(/to follow up$/);
    await app.tap('Mark response');
    await check('Save note only');
    await app.tap('Interested');
    await check('Undo');
    await app.tab('Pitches');
    await check('Fourth Wall');
    await app.tap('Log pitch');
    await check('Add note');
    await app.tap('Close');
    await app.tab('Tracks');
    await app.tap(/^Night Drive/);
    await check('Who has what');
    await app.tap('Add version');
    await check('Set as current');
    await app.tap('Close');
    await app.tap('Back');
    await app.tab('Settings');
    await app.setOffline(true);
    await check('Offline — changes will sync');
    await app.setOffline(false);
    await app.tap('Import a spreadsheet');
    await check('Choose a file');
    await app.tap('Close');
    await app.tap('Sign out');
    await check('Continue');
  });
