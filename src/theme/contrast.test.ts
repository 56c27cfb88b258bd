import { coloursOf } from './artwork';
import { palette } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (light, dark) => luminance(light) / luminance(dark);

test.each(['text', 'textSoft', 'textFaint', 'accent', 'info', 'error', 'warning'])(
  '%s is readable on every surface',
  (tone) => {
    for (const surface of [palette.page, palette.card, palette.control])
      expect(contrast(palette[tone], surface)).toBeGreaterThanOrEqual(4.5);
  },
);

test('initials are readable on every artwork, and soft text on every tint', () => {
  for (let n = 0; n < 16; n++) {
    const [from, , tint] = coloursOf(`00000${n.toString(16)}`);
    expect(contrast(palette.text, from)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.textSoft, tint)).toBeGreaterThanOrEqual(4.5);
  }
});
