/** The privacy page, and what it says about the server. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { newSignInLink } from '../testing/accounts';
import { openPage } from '../testing/browser';
import { standInsOn } from '../testing/engines';
import { send } from '../testing/http';

const start = standInsOn();

test.each([
  ['en', 'Privacy', 'On this server'],
  ['es-MX', 'Privacidad', 'En este servidor'],
])('is served in %s to anyone, and sets no cookie', async (language, title, heading) => {
  const { url } = await start();
  const page = await send(`${url}/privacy`, { headers: { 'accept-language': language } });
  expect(page.status).toBe(200);
  expect(page.text).toContain(`<h1>${title}</h1>`);
  expect(page.text).toContain(`<h2>${heading}</h2>`);
  expect(page.headers['set-cookie']).toBeUndefined();
});

test('is linked from the sign-in page, whose cookies it describes', async () => {
  const signIn = await openPage(newSignInLink((await start()).url).url);
  const days = signIn.headers['set-cookie'].map((line) => /Max-Age=(\d+)/.exec(line)?.[1] / 86_400);
  expect(days).toEqual([400, NaN]);
  expect((await signIn.follow('Privacy')).text).toMatch(/set two cookies.+lasts 400 days/);
});

test('was written for these tables, so a new one needs a look at its text', () => {
  const tables = readFileSync(join(__dirname, '../db/tables.ts'), 'utf8').match(
    /(?<=^ {2})\w+(?=: {)/gm,
  );
  expect(tables).toEqual([
    'accounts',
    'checkpoints',
    'deleted_tokens',
    'grants',
    'known_browsers',
    'sessions',
    'synced_rows',
  ]);
});
