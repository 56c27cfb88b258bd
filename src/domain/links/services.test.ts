import { describeLink, linkKey } from './services';

test.each([
  ['https://soundcloud.com/kiro/slow-burn', 'SoundCloud', false],
  ['https://soundcloud.com/kiro/s-bahn', 'SoundCloud', false],
  ['https://soundcloud.com/kiro/sets/s-bahn', 'SoundCloud', false],
  ['https://soundcloud.com/kiro/slow-burn/s-4TgH', 'SoundCloud', true],
  ['https://m.soundcloud.com/kiro/sets/ep/s-4TgH?si=1', 'SoundCloud', true],
  ['https://api.soundcloud.com/tracks/12?secret_token=s-4TgH', 'SoundCloud', true],
  ['https://on.soundcloud.com/Qq1', 'SoundCloud', false],
  ['https://www.dropbox.com/scl/fi/a/s-1', 'Dropbox', false],
  ['https://drive.google.com/file/d/1/view', 'Google Drive', false],
  ['https://we.tl/t-1', 'WeTransfer', false],
  ['https://s.disco.ac/a', 'DISCO', false],
  ['https://untitled.stream/library/track/a', 'untitled', false],
  ['https://samply.app/p/a', 'Samply', false],
  ['https://kiro.bandcamp.com/track/a', 'Bandcamp', false],
  ['https://music.youtube.com/watch?v=a', 'YouTube', false],
  ['https://audiomack.com/kiro/song/a', 'Audiomack', false],
  ['https://www.example.org/a', 'example.org', false],
  ['https://notsoundcloud.com/a/b/s-1', 'notsoundcloud.com', false],
  ['https://soundcloud.com.example.org/a', 'soundcloud.com.example.org', false],
])('%s is %s', (url, name, isPrivate) => {
  expect(describeLink(url)).toMatchObject({ name, isPrivate });
});

test('only links that expire carry a hint', () => {
  expect(describeLink('https://wetransfer.com/downloads/a').expiry?.key).toMatch(/expire/);
  expect(describeLink('https://www.dropbox.com/t/a').expiry?.key).toMatch(/expire/);
  expect(describeLink('https://www.dropbox.com/scl/fi/a').expiry).toBeNull();
});

test.each([
  [
    'https://soundcloud.com/k/a/s-1',
    'http://m.soundcloud.com/k/a/s-1/?si=9&utm_medium=text#t=0:30',
  ],
  ['https://dropbox.com/s/a?rlkey=K&dl=0', 'https://www.dropbox.com/s/a?st=x&dl=1&rlkey=K'],
  ['https://example.org/a?x=1&y=2', 'https://example.org/a?y=2&fbclid=z&x=1'],
])('%s is the same link as %s', (a, b) => expect(linkKey(a)).toBe(linkKey(b)));

test.each([
  ['https://soundcloud.com/k/a/s-1', 'https://soundcloud.com/k/a/s-2'],
  ['https://dropbox.com/s/a?rlkey=K', 'https://dropbox.com/s/a?rlkey=k'],
  ['https://example.org/?p=1', 'https://example.org/?p=2'],
  ['https://example.org/f#key1', 'https://example.org/f#key2'],
])('%s is another link than %s', (a, b) => expect(linkKey(a)).not.toBe(linkKey(b)));
