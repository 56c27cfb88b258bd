import * as fc from 'fast-check';

import { webLinkSchema } from '../rows';
import { readPastedLink } from './pastedLink';

const PRIVATE = 'https://soundcloud.com/kiro/slow-burn/s-4TgHq9Lm';

test.each([
  PRIVATE,
  `${PRIVATE}?si=77aB&utm_source=clipboard`,
  'https://www.dropbox.com/scl/fi/r4/Slow%20Burn%20(v2).wav?rlkey=Zx_9-&dl=0',
  'https://files.example.org/a/../B%2f/%7Eü?q=a+b&x[]=1|2#Key_',
  'https://example.org/wiki/Burn_(edit)',
  'https://example.org/a)b',
  'https://l.example.org/?u=https://example.com/x&e=1',
  'https://web.example.org/2026/https://example.com/x',
  'http://192.168.1.20:8080/demo',
  'https://музыка.рф/трек',
  'https://example.org/key=',
])('%s is saved to the letter', (link) => {
  expect(readPastedLink(link)).toEqual({ url: link });
});

test.each([
  `Listen to Slow Burn by Kiro on #SoundCloud\n${PRIVATE}`,
  `Listen to Dr.Who by kiro.fm on #SoundCloud ${PRIVATE}.`,
  `${PRIVATE} #SoundCloud`,
  `${PRIVATE} w/ vocals, Slow Burn.wav`,
  `Here:${PRIVATE}, thanks! me@kiro.example.org`,
  `  ${PRIVATE}\u00A0\r\n`,
  `\u200B${PRIVATE}\u200E`,
  `(${PRIVATE})`,
  `[${PRIVATE}]`,
  `<${PRIVATE}>`,
  `“${PRIVATE}”`,
  `'${PRIVATE}'`,
  `「${PRIVATE}」を聴いて`,
  `${PRIVATE}🔥🔥`,
  `[Slow Burn](${PRIVATE})`,
  `[${PRIVATE}](${PRIVATE})`,
  `${PRIVATE}${PRIVATE}`,
  `https://${PRIVATE}`,
  PRIVATE.replace('https', 'Https'),
  PRIVATE.replace('https://soundcloud.com', 'HTTPS://SoundCloud.com'),
  PRIVATE.replace('https://', ''),
  PRIVATE.replace('https://s', 'S'),
  PRIVATE.replace('https://', 'new one by kiro.fm: '),
  PRIVATE.replace('https://', 'Link:'),
  PRIVATE.replace('https://', '//'),
  PRIVATE.replace('://', ':// '),
  PRIVATE.replace('://', '//'),
  PRIVATE.replace('://', ':/'),
])('%j gives the clean link', (pasted) => {
  expect(readPastedLink(pasted)).toEqual({ url: PRIVATE });
});

test('a bare site is a link when it stands alone, and an empty field is no link', () => {
  expect(readPastedLink('Deepfield.com')).toEqual({ url: 'https://deepfield.com' });
  expect(readPastedLink(' \n')).toEqual({ url: null });
});

test.each([
  ['soundcloud', /whole address/],
  ['Slow Burn.wav', /whole address/],
  ['Listen to Slow Burn by kiro.fm', /whole address/],
  ['https://', /whole address|not complete/],
  ['https://soundcloud', /not complete/],
  ['https://example.org\\@example.com/x', /name or password/],
  ['https://soundcloud.com@example.org/x', /name or password/],
  ['javascript:alert(1)', /only http and https/],
  ['javascript:open("https://example.org/x")', /only http and https/],
  ['ftp://example.org/a.wav', /only http and https/],
  ['file:///Users/kiro/a.wav', /only http and https/],
  ['demos@example.org', /email address/],
  [`${PRIVATE} or https://we.tl/t-abc`, /more than one/],
  [`${PRIVATE} or we.tl/t-abc`, /more than one/],
  [`${PRIVATE}https://we.tl/t-abc`, /more than one/],
  ['https://we.tl/t-abc/https://we.tl/t-def', /more than one/],
  ['https://www.dropbox.com/scl/fi/r4/Slow Burn v2.wav?rlkey=Zx&dl=0', /space/],
  ['https://example.org/demos/Slow Burn.wav', /space/],
  ['https://www.dropbox.com/scl/fi/r4/slow.wav?rlkey=Zx\n&dl=0', /space/],
  ['https://www.dropbox.com/scl/fi/r4/slow.wav? rlkey=Zx', /space/],
  [PRIVATE.replace('/s-', '/ s-'), /space/],
  [PRIVATE.replace('/s-', ' /s-'), /space/],
  [PRIVATE.replace('slow-burn', 'slow-\nburn'), /space/],
  ['https://soundcloud.com/kiro/slow-bu…', /cut short/],
  ['https://soundcloud.com/kiro/slow-bu...', /cut short/],
  [`https://example.org/${'a'.repeat(481)}`, /longer than/],
  ['x '.repeat(100_000), /longer than/],
])('case %# is refused with its cause', (pasted, cause) => {
  expect(readPastedLink(pasted).problem?.key).toMatch(cause);
});

test('no input throws; a saved link is http or https and a second pass leaves it unchanged', () => {
  const piece = fc.oneof(
    fc.constantFrom('https://', 'Http://', 'https:/', 'www.', 'we.tl', 'example.org', '.wav', '//'),
    fc.constantFrom(...' \n/?#&=%.,:;!@()[]<>"\'\\*…İ🔥'),
    fc.string({ maxLength: 4 }),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const start = fc.constantFrom('', 'https://example.org/', 'we.tl/');
  let saved = 0;
  fc.assert(
    fc.property(start, fc.array(piece, { maxLength: 10 }), (first, pieces) => {
      const { url } = readPastedLink(first + pieces.join(''));
      if (!url) return;
      saved += 1;
      expect(webLinkSchema.safeParse(url).success).toBe(true);
      expect(readPastedLink(url)).toEqual({ url });
    }),
    { seed: 3, numRuns: Number(process.env.RUNS ?? 5000) },
  );
  expect(saved).toBeGreaterThan(1000);
});
