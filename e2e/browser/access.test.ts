/** Every screen passes axe, and the main job needs no pointer. */
import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';

import { PRIVACY_PAGE } from '@/domain/serverAddress';

import { PAGE_PATHS } from '../../server/pages/fields';
import { newAccount, newSignInLink } from '../../server/testing/accounts';
import { callApi } from '../../server/testing/http';
import { seededAccount } from '../support/account';
import { expect, test as base } from '../support/driver';
import { catalogue, fourPitches, respond } from '../support/seeds';
import { LAPTOP, PHONE } from '../support/windows';

/** The usual mode opens a second page for each check, which only frames need. */
async function checkWithAxe(page, where) {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const found = (await axe.analyze()).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, String(where)).toEqual([]);
}

const test = base.extend({
  /** Checks the screen once it shows the words. */
  check: ({ app, page }, provide) =>
    provide(async (words) => {
      await app.see(words);
      await checkWithAxe(page, words);
    }),
  checkSheet: ({ app, page, check }, provide) =>
    provide(async (button, words) => {
      await app.tap(button);
      await check(words);
      await page.keyboard.press('Escape');
    }),
});

/** Runs in the page, and spoils every statement while `sessionStorage.failingSql` is set. */
function withFailingSql() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function spoil(message, ...rest) {
    if (sessionStorage.failingSql && message.data?.source) message.data.source = 'not SQL';
    postMessage.call(this, message, ...rest);
  };
}

for (const [size, viewport, leave] of [
  ['narrow', PHONE, 'Back'],
  ['wide', LAPTOP, 'Close'],
]) {
  test.describe(`in a ${size} window`, () => {
    test.use({ viewport });

    test('axe finds no violation on the sign-in pages, or in an empty account', async ({
      app,
      page,
    }) => {
      await app.open();
      await app.see('Continue');
      await checkWithAxe(page, 'sign-in');
      const opened = page.waitForEvent('popup');
      await app.tap('Continue');
      const popup = await opened;
      await popup.setViewportSize(viewport);
      async function check(words) {
        await popup.getByText(words).first().waitFor();
        await checkWithAxe(popup, words);
      }
      const { name, password } = newAccount();
      async function submit(button) {
        await popup.getByLabel('Email or username').fill(name);
        await popup.getByLabel('Password', { exact: true }).fill(password);
        await popup.getByRole('button', { name: button, exact: true }).click();
      }

      await check('New here?');
      await popup.getByRole('link', { name: 'Forgot password' }).click();
      await check('Set new password');
      await popup.getByRole('link', { name: 'Back to sign in' }).click();
      await submit('Sign in');
      await popup.getByRole('alert').waitFor();
      await check('Create account');
      await submit('Create account');
      await check('Save your recovery code');
      await popup.getByRole('button', { name: 'Continue' }).click();
      for (const [tab, words] of [
        ['Today', 'Nothing to follow up today'],
        ['Pitches', 'No pitches yet'],
        ['Tracks', 'No tracks yet'],
        ['Labels', 'No labels yet'],
      ]) {
        await app.tab(tab);
        await app.see(words);
        await checkWithAxe(page, words);
      }
    });

    test('axe finds no violation on Today, Pitches or a pitch', async ({
      app,
      check,
      checkSheet,
    }) => {
      await app.start(fourPitches);
      await check('Due today');
      await checkSheet('Mark response', 'Replied today');
      await checkSheet('Postpone', 'Choose a date');
      await app.tab('Pitches');
      await check('All 4');
      await checkSheet('Label', 'Fourth Wall');
      await app.tap(/^Fourth Wall/);
      await check('History');
      await checkSheet('Add note', 'Save');
      await checkSheet(/^Correct: Rejected/, 'Correct this step');
      await checkSheet('Reopen', 'Save');
      await app.tap('More actions');
      await checkSheet('Edit pitch', 'Dates');
    });

    test('axe finds no violation in Quick log', async ({ app, check, checkSheet }) => {
      await app.start(fourPitches);
      await app.tap('Log pitch');
      await app.tick('Night Drive');
      await app.tick('Fourth Wall');
      await check('Follow up 13 Jan');
      await checkSheet('Sent today', 'Yesterday');
      await app.tick('Low Tide');
      await app.tick('Deep Field');
      await check('Replace 2 earlier pitches');
      await checkSheet('Version of Night Drive', 'Add version');
      await checkSheet(/^One link for all/, 'Playlist link');
      await app.tap('Close');
      await check('Keep editing');
    });

    test('axe finds no violation on Tracks, Labels or their pages', async ({
      app,
      check,
      checkSheet,
    }) => {
      await app.start(fourPitches);
      await app.tab('Tracks');
      await check('Night Drive · v2');
      await checkSheet('Add track', 'Genre');
      await app.tap(/^Night Drive/);
      await check('Who has what');
      await checkSheet('Add version', 'Set as current');
      await app.tap(leave);
      await app.tab('Labels');
      await checkSheet('Add label', 'Contact note');
      await check('Web form · 1 pitch');
      await app.tap(/^Fourth Wall/);
      await check('Use the form, never DM');
    });

    test('axe finds no violation in Settings or an import', async ({ app, check, checkSheet }) => {
      await app.start(fourPitches);
      await app.tab('Settings');
      await check('Sync now');
      await checkSheet(/^Default follow-up days/, 'Save');
      await app.tap('Import a spreadsheet');
      await check('Choose a file');
      await app.pickFile(
        'Choose a file',
        'old.csv',
        'Track,Label,Sent\nRust,Kiln,2026-01-05\nFern,,3/4/26',
      );
      await check('Questions');
      await checkSheet('Type it', 'Done');
      await app.tap('Import 1 pitch');
      await check('1 pitch imported');
    });

    test('axe finds no violation on a label’s figures, a merge or a sort', async ({
      app,
      check,
    }) => {
      await app.start(async (device) => {
        const { v1, deep } = await catalogue(device);
        for (const month of ['2026-03', '2026-04', '2026-05']) {
          const pitch = await device.logPitch(v1, deep, { sentDate: `${month}-01` });
          await respond(device, pitch, 'rejected', `${month}-20`);
        }
      });
      await app.tab('Labels');
      await app.tap('Sort: Name');
      await check('Fastest');
      await app.choose('Fastest');
      await app.tap('Add label');
      await app.fill('Label name', 'Deep Field Music');
      await check('Open Deep Field');
      await app.tap('Open Deep Field');
      await check('They answer after you chase');
      await app.menu('Merge with another label');
      await check('Merge with');
      await app.tap(/^Salt Cellar/);
      await check('The name that remains');
    });

    test('axe finds no violation where something has gone wrong', async ({
      app,
      page,
      server,
      check,
    }) => {
      await page.addInitScript(withFailingSql);
      const account = await seededAccount(server.url, fourPitches);
      await app.open();
      const popup = page.waitForEvent('popup');
      await app.tap('Continue');
      await (await popup).close();
      await check('Sign-in was cancelled.');
      await app.signIn(account);
      await app.setOffline(true);
      await check('Offline — changes will sync');
      await app.setOffline(false);

      await page.goto(`${server.url}/no-such-page`);
      await check('There is no such page');
      for (const kind of ['pitch', 'track', 'label']) {
        await page.goto(`${server.url}/${kind}/${randomUUID()}`);
        await check(`This ${kind} is not here`);
      }

      // A screen's read fails, which the error boundary shows. Then the start itself does.
      await page.evaluate(() => (sessionStorage.failingSql = 'yes'));
      await page.keyboard.press('n');
      await check('Something went wrong');
      await page.reload();
      await check('Something went wrong');
      await page.evaluate(() => delete sessionStorage.failingSql);
      await page.goto(server.url);

      await callApi('DELETE', `${server.url}/auth/session`, await app.token());
      await app.reconnect();
      await check(/^Your session has ended/);
      await (await page.context().newPage()).goto(server.url);
      await check('The app is open in another tab');
    });

    test('axe finds no violation on the server’s other pages', async ({ page, server }) => {
      const forms = Object.values(PAGE_PATHS).map(
        (path) => newSignInLink(server.url, {}, path).url,
      );
      // Without its query, a sign-in link is refused on a page of its own.
      for (const url of [...forms, server.url + PRIVACY_PAGE, server.url + PAGE_PATHS.signIn]) {
        await page.goto(url);
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await checkWithAxe(page, url);
      }
    });
  });
}

test('a pitch is logged and answered from the keyboard', async ({ app, page }) => {
  async function reach(name, key = 'Enter') {
    const focused = () =>
      page.evaluate(() => {
        const { ariaLabel, textContent, tagName } = document.activeElement;
        return tagName === 'BODY' ? '' : (ariaLabel ?? textContent);
      });
    await app.until(async () => {
      await page.keyboard.press('Tab');
      return [name, name.test(await focused())];
    }, [name, true]);
    await page.keyboard.press(key);
  }
  await app.start(catalogue);
  await reach(/^Pitches$/);
  await reach(/^Log pitch$/);
  await reach(/^Night Drive/, 'Space');
  await reach(/^Deep Field/, 'Space');
  await reach(/^Save$/);
  await reach(/^Pending, mark response$/);
  await reach(/Accepted$/);
  await app.seeControls('button', /mark response/, ['Accepted, mark response']);
});
