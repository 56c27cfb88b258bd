import { readPastedLink } from './pastedLink';

const PRIVATE = 'https://soundcloud.com/kiro/slow-burn/s-4TgHq9LmW2c';
const SHARED = [
  PRIVATE,
  'https://soundcloud.com/kiro/slow-burn/s-4TgHq9Lm',
  `${PRIVATE}?si=77aB&utm_source=clipboard`,
  'https://on.soundcloud.com/Rk82mQ',
  'https://we.tl/t-9QmZr4TkLp',
  'https://youtu.be/Zk3_r9Qm-Lp',
  'https://www.dropbox.com/scl/fi/r4/slow.wav?rlkey=zx81k&dl=0',
  'https://drive.google.com/file/d/1Kq_z7Rw/view?usp=sharing',
  'https://kiro.bandcamp.com/track/slow-burn',
];
const ANY = [...SHARED, 'https://example.org/demos/slow-burn'];

const savedFrom = (pasted) => readPastedLink(pasted).url ?? readPastedLink(pasted).problem.key;

test.each([
  ...['@⭐', '@↩️ here', '@👍🏽thanks', '@1️⃣', '@🇪🇸', '@❤️‍🔥', '@ℹ️', '@™', '👉@👈', '@→ new mix'],
  ...['@—tell me', '@– tell me', '@•', '@？', '¿@?', '@:)', '@;-)', '„@“', '‹@›', '@|'],
  ...['_@_', '__@__', '**@**', '~~@~~', '~@~', '||@||', '`@`', '**_@_**', '(_@_).', '_hear @_'],
])('nothing of %j ends up in a link', (frame) => {
  for (const link of ANY) {
    expect(savedFrom(frame.replace('@', link))).toBe(link);
    expect(savedFrom(frame.replace('@', link.replace('https://', '')))).toBe(link);
  }
});

test.each([
  ',thanks',
  '!Tell me',
  '.Tell me',
  '(final)',
  '’s the one',
  '–tell me',
  '--tell me',
  '|Demo',
  ':D',
])('a known service’s link ends before %j', (text) => {
  for (const link of SHARED) expect(savedFrom(link + text)).toBe(link);
});

test.each(['_', '-', '.tell me', 'を聴いて', '=', '+', '—mix.wav'])(
  'a secret ends before %j',
  (text) => {
    expect(savedFrom(PRIVATE + text)).toBe(PRIVATE);
  },
);

test.each([
  'https://youtu.be/Zk3_r9Qm-L_',
  'https://www.youtube.com/@dj.kiro',
  'https://drive.google.com/drive/folders/1Kq--zr',
  'https://www.dropbox.com/scl/fi/r4/Don’t—Stop🔥(v2),final.wav?rlkey=zx81k&dl=0',
  'https://example.org/~kiro/_demos_/a_',
  'https://example.org/Slow–Burn.wav',
  `${PRIVATE}#t=1:30`,
])('the marks inside %s are its own', (link) => {
  expect(savedFrom(link)).toBe(link);
  expect(savedFrom(`_${link}_ 🔥`)).toBe(link);
});

test('the escapes of Markdown and HTML are undone', () => {
  expect(savedFrom('https://example.org/a\\_b?c=1&amp;d=2')).toBe(
    'https://example.org/a_b?c=1&d=2',
  );
});

test.each([`${PRIVATE}-tell me`, 'https://example.org/slow–tell me'])(
  '%j could end in two places, and is refused',
  (pasted) => expect(savedFrom(pasted)).toMatch(/touches/),
);

test.each([
  ...['Dub/Techno, 128 BPM', 'house/garage', 'and/or the edit', '24bit/48kHz', '12/01/2027'],
  ...[
    'BPM=128',
    'key=Am',
    '128bpm',
    '128 BPM',
    'v2',
    'F#m',
    'DnB',
    'EP',
    'thanks',
    'is the new one',
  ],
  ...[
    'McKenzie on vocals',
    'deadmau5 style',
    '- A&R copy',
    'password: x7Yq2',
    'w/ vocals',
    'R&B/Soul',
    'McCoy mix',
  ],
])('a whole link is saved before %j', (words) => {
  for (const link of ANY) for (const gap of ' \n') expect(savedFrom(link + gap + words)).toBe(link);
});

test.each([
  ['https://soundcloud.com/kiro/slow-burn/s-', '4TgHq9LmW2c', ''],
  ['https://soundcloud.com/kiro/slow-burn/s-', '4TgHq9Lm', ''],
  ['https://soundcloud.com/kiro/sets/ep/s-', 'hqzrTabouse', '?si=77aB'],
  ['https://we.tl/t-', '9QmZr4Tkap', ''],
  ['https://youtu.be/', 'Zk3_r9Qm-Lp', ''],
  ['https://s.disco.ac/', 'mkaeirtplosd', ''],
  ['https://www.dropbox.com/scl/fi/r4/a.wav?dl=0&rlkey=', 'zx81kq0ab3mmd7e2ru5t9wyco', ''],
  ['https://drive.google.com/file/d/', '1Kq_z7Rw', '/view'],
])('%s%s%s is refused wherever its secret is broken', (start, secret, end) => {
  for (let place = 0; place < secret.length; place += 1) {
    const pasted = `${start}${secret.slice(0, place)}\n${secret.slice(place)}${end}`;
    expect([pasted, savedFrom(pasted)]).toEqual([pasted, expect.stringMatching(/space/)]);
  }
});

test.each([
  ['https://example.org/share/Rk82 mQ7x thanks', /space/],
  ['https://we.tl/t-9QmZr4Tk ap tell me', /space/],
  ['https://example.org/dem os/slow-burn', /space/],
  ['https://soundcloud.com/ki ro/slow-burn', /space/],
  ['https://soundcloud.com/kiro/slow-burn/s -4TgHq9LmW2c', /space/],
  ['https://soundcloud.com/kiro/slow-burn/s-', /before its secret/],
  ['https://soundcloud.com/kiro/slo...urn', /cut short/],
  ...['bounce.mov', 'Slow.Burn.ZIP', 'parts.zip/kick.wav', 'https://slow-burn.wav'].map((name) => [
    name,
    /file’s name/,
  ]),
])('%j is refused with its cause', (pasted, cause) => expect(savedFrom(pasted)).toMatch(cause));

test('a site that ends like a file is a link once it is written as one', () => {
  expect(savedFrom('https://kiro.zip/demo')).toBe('https://kiro.zip/demo');
  expect(savedFrom(`${PRIVATE} parts.zip/kick`)).toBe(PRIVATE);
});
