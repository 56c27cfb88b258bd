/** Every phrase on the pages has its Spanish. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import spanish from '@/i18n/locales/server.es.json';

import { newSignInLink } from '../testing/accounts';
import { standInsOn } from '../testing/engines';
import { send } from '../testing/http';

const start = standInsOn();

test('the Spanish file holds exactly the phrases in use', () => {
  const phrases = readdirSync(__dirname)
    .filter((file) => !file.endsWith('.test.ts'))
    .flatMap((file) => [
      ...readFileSync(join(__dirname, file), 'utf8').matchAll(/\bt\(\s*'(.+?)'/g),
    ])
    .map((match) => match[1]);
  expect(Object.keys(spanish).sort()).toEqual([...new Set(phrases)].sort());
});

test('a translation keeps its placeholders', () => {
  const placeholders = (text) => text.match(/{{\w+}}/g)?.sort();
  for (const [english, translated] of Object.entries(spanish)) {
    expect(placeholders(translated)).toEqual(placeholders(english));
  }
});

test.each([
  [undefined, 'en'],
  ['*', 'en'],
  ['ES-419', 'es'],
  ['en-GB,es;q=0.9', 'en'],
  ['fr, en;q=0.5, es ; q=0.8', 'es'],
  ['es;q=0', 'en'],
  ['fr', 'en'],
])('Accept-Language %s gets %s', async (header, language) => {
  const headers = header ? { 'accept-language': header } : {};
  const { text } = await send(newSignInLink((await start()).url).url, { headers });
  expect(text).toContain(`<html lang="${language}">`);
});
