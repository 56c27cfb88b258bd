import { describeLink, linkKey } from './services';

const PLAYER = 'https://w.soundcloud.com/player/?url=https%3A%2F%2F';
const DRIVE = 'https://drive.google.com';

test.each([
  ['https://soundcloud.com/kiro/slow-burn', 'SoundCloud', false],
  ['https://soundcloud.com/kiro/s-bahn', 'SoundCloud', false],
  ['https://soundcloud.com/kiro/sets/s-bahn', 'SoundCloud', false],
  ['https://soundcloud.com/kiro/slow-burn/s-4TgH', 'SoundCloud', true],
  ['https://m.soundcloud.com/kiro/sets/ep/s-4TgH?si=1', 'SoundCloud', true],
  ['https://api.soundcloud.com/tracks/12?secret_token=s-4TgH', 'SoundCloud', true],
  [
    `${PLAYER}api.soundcloud.com%2Fplaylists%2F7%3Fsecret_token%3Ds-4TgH&color=f`,
    'SoundCloud',
    true,
  ],
  [`${PLAYER}soundcloud.com%2Fkiro%2Fslow-burn%2Fs-4TgH`, 'SoundCloud', true],
  [`${PLAYER}api.soundcloud.com%2Ftracks%2F7&secret_token=s-4TgH&x=100%`, 'SoundCloud', true],
  [`${PLAYER}soundcloud.com%2Fkiro%2Fs-bahn`, 'SoundCloud', false],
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
  ['https://example.org/é%20a', 'https://example.org/%C3%A9%20a'],
  [`${DRIVE}/file/d/1Kq_z/view?usp=sharing`, `${DRIVE}/open?id=1Kq_z&usp=drive_fs`],
  [`${DRIVE}/file/u/1/d/1Kq_z/preview`, `${DRIVE}/uc?export=download&id=1Kq_z`],
  [`${DRIVE}/file/d/1Kq_z`, 'https://drive.usercontent.google.com/download?id=1Kq_z'],
  [`${DRIVE}/drive/u/0/folders/1Kq_z`, `${DRIVE}/open?id=1Kq_z`],
  ['https://youtu.be/Zk3?t=40', 'https://music.youtube.com/watch?v=Zk3&list=RD'],
  ['https://www.youtube.com/shorts/Zk3', 'https://www.youtube.com/embed/Zk3'],
  [
    'https://dropbox.com/scl/fi/r4/a.wav?rlkey=K',
    'https://dl.dropboxusercontent.com/scl/fi/r4/b.wav?rlkey=K',
  ],
  ['https://soundcloud.com/k/a/s-1', 'https://soundcloud.com/k/a?secret_token=s-1'],
  ['https://soundcloud.com/k/a/s-1', `${PLAYER}soundcloud.com/k/a/s-1&auto_play=false`],
])('%s is the same link as %s', (a, b) => expect(linkKey(a)).toBe(linkKey(b)));

test.each([
  ['https://soundcloud.com/k/a/s-1', 'https://soundcloud.com/k/a/s-2'],
  ['https://dropbox.com/s/a?rlkey=K', 'https://dropbox.com/s/a?rlkey=k'],
  ['https://example.org/?p=1', 'https://example.org/?p=2'],
  ['https://example.org/f#key1', 'https://example.org/f#key2'],
  [`${DRIVE}/file/d/1Kq_z/view`, `${DRIVE}/open?id=1Kq_Z`],
  [`${DRIVE}/open?id=1Kq_z&resourcekey=0-a`, `${DRIVE}/open?id=1Kq_z&resourcekey=0-b`],
  [
    'https://dropbox.com/scl/fo/r4/h/a.wav?rlkey=K',
    'https://dropbox.com/scl/fo/r4/h/b.wav?rlkey=K',
  ],
  ['https://youtu.be/Zk3', 'https://youtu.be/Zk4'],
  ['https://on.soundcloud.com/kiro', 'https://soundcloud.com/kiro'],
  [`${PLAYER}soundcloud.com/k/a/s-1`, `${PLAYER}soundcloud.com/k/a/s-2`],
])('%s is another link than %s', (a, b) => expect(linkKey(a)).not.toBe(linkKey(b)));
