import { cleanLine, initialsOf, nameKey, shortened, shortenedAmong } from './text';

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

test.each([
  ['Low Tide', 'Low Tide'],
  ['Low Tide in the Harbour (Extended Dub Mix)', 'Low Tide…(Extended Dub Mix)'],
  ['Low Tide in the Harbour (Extended Club Mix)', 'Low Tide…Extended Club Mix)'],
  ['🔥'.repeat(29), `${'🔥'.repeat(9)}…${'🔥'.repeat(18)}`],
])('%s is shortened to %s', (name, short) => expect(shortened(name, 28)).toBe(short));

test('names that differ only in the part that would be cut stay whole', () => {
  const names = ['Low Tide (Dub) 2027 final master', 'Low Tide (Club) 2027 final master'];
  expect(names.map((name) => shortenedAmong(name, names, 20))).toEqual(names);
  expect(shortenedAmong(names[0], [names[0], 'v1'], 20)).toBe('Low Ti…final master');
});
