import { globSync, readFileSync } from 'node:fs';

import en from './locales/en.json';
import es from './locales/es.json';

const keys = new Set(
  globSync('src/**/*.{ts,tsx}', { exclude: ['**/*.test.*', '**/testing/**'] }).flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\b(?:t|phrase)\(\s*(['"])(.+?)\1\s*[,)]/g)].map(
      (match) => match[2],
    ),
  ),
);
const baseOf = (key) => key.replace(/_one$/, '');
const placeholders = (text) =>
  (text.match(/{{\w+}}/g) ?? []).filter((name) => name !== '{{count}}').sort();

test('every English text has a Spanish one', () => {
  expect(keys.size).toBeGreaterThan(100);
  expect([...keys, ...Object.keys(en)].filter((key) => !(key in es))).toEqual([]);
});

test('no translation is left over', () => {
  expect([...Object.keys(en), ...Object.keys(es)].filter((key) => !keys.has(baseOf(key)))).toEqual(
    [],
  );
});

test('a translation keeps the placeholders of its key', () => {
  for (const [key, text] of [...Object.entries(en), ...Object.entries(es)])
    expect([key, placeholders(text)]).toEqual([key, placeholders(key)]);
});
