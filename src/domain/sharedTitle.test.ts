import { readPastedLink } from './links/pastedLink';
import { holdsAddress, sharedTitle } from './sharedTitle';

const SHORT = 'https://on.soundcloud.com/Xy7KqA';

test.each([
  [`Listen to Night Drive by Avaline on #SoundCloud\n${SHORT}`, 'Night Drive'],
  [`Listen to Stand by Me by dj.ai on #SoundCloud ${SHORT}.`, 'Stand by Me'],
  [`Listen to Winter EP, a playlist by Avaline on #SoundCloud ${SHORT}`, 'Winter EP'],
  [`Escucha Luz de Luna de Avaline en #SoundCloud ${SHORT}`, 'Luz de Luna'],
  [`Night Drive by Avaline on #SoundCloud ${SHORT}`, 'Night Drive'],
  [`my new one, “Low Tide”: ${SHORT}`, 'Low Tide'],
  ['soundcloud.com/avaline/night-drive/s-8Pjr', 'Night Drive'],
  ['https://www.dropbox.com/scl/fi/k2/%C3%A9clair_dub.wav?rlkey=Ab3', 'Éclair Dub'],
  ['https://example.org/100%.wav', '100%'],
  [SHORT, ''],
])('the title in %s is “%s”', (pasted, title) => {
  expect(holdsAddress(pasted)).toBe(true);
  expect(sharedTitle(pasted, readPastedLink(pasted).url)).toBe(title);
});

test.each(['Mr.Fox', 'dj.ai', 'A/B test', 'Vol.2/3'])('%s is a search', (text) =>
  expect(holdsAddress(text)).toBe(false),
);
