/** Runs journeys in Chromium. Jest takes `driver.native.ts` instead, for the phone presets. */
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { test as base, expect } from '@playwright/test';

import { NOW, seededAccount } from './account';
import { SYNCED_TODAY, withSteps } from './steps';
import { createSession } from '../../server/testing/accounts';
import { spawnServer } from '../../server/testing/process';

export { expect };

let lastClick = { x: 0, y: 0, at: 0 };

/** A person takes a moment before tapping what has just come under their finger. */
async function click(control) {
  await control.hover();
  const box = await control.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  // A sheet may still be rising, so heights are only roughly known.
  if (Math.abs(x - lastClick.x) < 48 && Math.abs(y - lastClick.y) < 160)
    await setTimeout(Math.max(0, lastClick.at + 450 - performance.now()));
  await control.click();
  lastClick = { x, y, at: performance.now() };
}

export async function fillSignInPage(page, { name, password, create }, button = 'Continue') {
  const opened = page.waitForEvent('popup');
  await click(page.getByRole('button', { name: button, exact: true }));
  const popup = await opened;
  await popup.getByLabel('Email or username').fill(name);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  await popup
    .getByRole('button', { name: create ? 'Create account' : 'Sign in', exact: true })
    .click();
  if (create) await popup.getByRole('button', { name: 'Continue' }).click();
}

export function browserApp(page, serverUrl) {
  const opened = [];
  const shown = page.locator(':not([inert] *, [aria-hidden="true"], [aria-hidden="true"] *)');

  /** Looked up afresh on each try: the top sheet while there is one, else the screen. */
  const front = ({ within } = {}) => {
    const top = page
      .locator('body:not(:has([aria-modal]))')
      .or(page.locator('[aria-modal]'))
      .last();
    return within ? top.getByRole('group', { name: within, exact: true }) : top;
  };
  const box = (label) => front().getByRole('textbox', { name: label, exact: true }).and(shown);
  const readingOrder = (locator, attribute) =>
    locator.evaluateAll(
      (nodes, name) =>
        nodes
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((node) => (name && node.getAttribute(name)) || node.textContent),
      attribute,
    );

  const app = withSteps(
    {
      opened,
      /** With a `session`, the app starts as it does after an earlier sign-in. */
      async open(now = NOW, session = null) {
        await page.clock.setSystemTime(now);
        // A link opens a new window, which must never reach the real site.
        await page.exposeFunction('recordOpened', (url) => opened.push(url));
        await page.addInitScript(() => {
          const open = window.open;
          window.open = (url, ...rest) =>
            url.startsWith(location.origin) ? open(url, ...rest) : window.recordOpened(url);
        });
        if (!session) return page.goto(serverUrl);
        await page.goto(`${serverUrl}/privacy`);
        await page.evaluate((kept) => {
          localStorage.session = JSON.stringify({ ...kept, server: location.origin });
          location.replace('/');
        }, session);
        await page.waitForURL(serverUrl);
      },
      /** The popup loads the whole app again, so only the tests of signing in go through it. */
      async start(seed, now) {
        const account = await seededAccount(serverUrl, seed);
        await app.open(now, await createSession(serverUrl, account));
        await app.see(SYNCED_TODAY);
        return account;
      },
      async signIn(account, button) {
        await fillSignInPage(page, account, button);
        await app.see(SYNCED_TODAY);
      },
      pause: () => page.waitForTimeout(50),
      async tab(name) {
        await click(page.getByRole('tab', { name }));
        await page.getByRole('tab', { name, selected: true }).waitFor();
      },
      press: (role, name, { nth = 0, ...where }) =>
        click(front(where).getByRole(role, { name, exact: true }).and(shown).nth(nth)),
      touch: (name, point) =>
        front()
          .getByRole('button', { name, exact: true })
          .evaluate((button, { x, y, at }) => {
            const event = new MouseEvent('click', { bubbles: true, clientX: x, clientY: y });
            button.dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: at }));
          }, point),
      /** Puts a finger on a text and moves it. Answers the ways to end that. Needs `withTouchScreen`. */
      async drag(text, right, down = 0) {
        const target = front().getByText(text, { exact: true }).and(shown).first();
        await target.click({ trial: true });
        const box = await target.boundingBox();
        const [x, y] = [page.viewportSize().width / 2, box.y + box.height / 2];
        const browser = await page.context().newCDPSession(page);
        const touch = (type, ...touchPoints) =>
          browser.send('Input.dispatchTouchEvent', { type, touchPoints });
        // A swipe is measured from where it was recognised.
        const reach = right + 20 * Math.sign(right);
        const steps = Math.ceil(Math.hypot(reach, down) / 10);
        await touch('touchStart', { x, y });
        for (let step = 1; step <= steps; step++)
          await touch('touchMove', { x: x + (reach * step) / steps, y: y + (down * step) / steps });
        return { lift: () => touch('touchEnd'), cancel: () => touch('touchCancel') };
      },
      doubleTap: (name) =>
        front()
          .getByRole('button', { name, exact: true })
          .evaluate((button) => [button.click(), button.click()]),
      fill: (label, text) => box(label).fill(text),
      valueOf: (label) => box(label).inputValue(),
      texts: (text) =>
        readingOrder(front().getByText(text, { exact: true }).and(shown).filter({ visible: true })),
      names: (role, name, state) =>
        readingOrder(
          front()
            .getByRole(role, { name, exact: true, ...state })
            .and(shown),
          'aria-label',
        ),
      async pickDate(title, day) {
        const input = front().locator(`input[aria-label="${title}"]`);
        await input.fill(day);
        await input.press('Enter');
      },
      isBehind: async (text) => (await page.getByText(text, { exact: true }).count()) > 0,
      token: () => page.evaluate(() => JSON.parse(localStorage.session).token),
      clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
      setClipboard: (text) => page.evaluate((value) => navigator.clipboard.writeText(value), text),
      setOffline: (offline) => page.context().setOffline(offline),
      setTime: (time) => page.clock.setSystemTime(time),
      async exported(button = 'Export JSON backup') {
        const download = page.waitForEvent('download');
        await app.tap(button);
        return readFileSync(await (await download).path(), 'utf8');
      },
      async pickFile(button, name, content) {
        const chooser = page.waitForEvent('filechooser');
        await app.tap(button);
        await (
          await chooser
        ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
      },
    },
    expect,
  );
  return app;
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await spawnServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, server }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(browserApp(page, server.url));
    expect(errors).toEqual([]);
  },
});

/** For all the tests of a file. */
export const withTouchScreen = () => test.use({ hasTouch: true });
