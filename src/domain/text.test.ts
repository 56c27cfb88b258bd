import { cleanLine, initialsOf, nameKey } from './text';

test.each([
  ['Deep Field', '  deep\u00A0 FIELD\u200B '],
  ['Café', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
  ['Κόσμος', 'ΚΌΣΜΟΣ'],
  ['Волна', 'ВОЛНА'],
  ['ABC', 'ＡＢＣ'],
])('%s and %s are one label', (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

test.each([
  ['Café', 'Cafe'],
  ['東京', '京都'],
  ['ハス', 'バス'],
  ['!!!', '???'],
])('%s and %s are two labels', (a, b) => expect(nameKey(a)).not.toBe(nameKey(b)));

test('pasted text loses what cannot be seen or stored, and keeps its emoji', () => {
  expect(cleanLine('\uFEFFNight\u0000\r\n\tDrive \uD800👩‍🎤')).toBe('Night Drive 👩‍🎤');
});

test.each([
  ['Night Drive', 'ND'],
  ['glasshouse', 'G'],
  ['(don’t) stop now', 'DS'],
  ['東京', '東'],
  ['🔥', '🔥'],
])('the initials of %s are %s', (name, initials) => expect(initialsOf(name)).toBe(initials));
