/** The pages' style sheet, from the app's tokens. */
import { corner, palette, space, TOUCH_SIZE, typeface, typeSize } from '@/theme/tokens';

const rem = (pixels: number) => `${pixels / 16}rem`;

const fontFace = (file: string, weight: number) =>
  `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(/auth/fonts/${file}.ttf); }`;

export const STYLE = `
${fontFace(typeface.regular, 400)}
${fontFace(typeface.strong, 600)}
${fontFace(typeface.heavy, 800)}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid ${palette.text}; outline-offset: 2px; }
html { color-scheme: dark; background: ${palette.page}; color: ${palette.text}; }
body {
  min-height: 100dvh; font: ${rem(typeSize.md)}/1.4 Inter, system-ui, sans-serif;
  background: linear-gradient(${palette.accent}33, transparent 240px) no-repeat;
  overflow-wrap: anywhere;
}
main, form, header, section, .field { display: grid; grid-template-columns: minmax(0, 1fr); }
main {
  gap: ${space.xl}px; max-width: 420px; margin: 0 auto;
  padding: clamp(${space.xl}px, 8vh, 96px) ${space.xl}px ${space.xl}px;
}
header, section, .field { gap: ${space.sm}px; }
form { gap: ${space.lg}px; }
h1 { font-size: ${rem(typeSize.xxl)}; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: ${rem(typeSize.lg)}; font-weight: 800; }
p { color: ${palette.textSoft}; }
.product { color: ${palette.text}; }
.product, label { font-size: ${rem(typeSize.sm)}; font-weight: 600; }
.hint, .problem { font-size: ${rem(typeSize.sm)}; }
.problem { color: ${palette.error}; }
header + .problem { padding: ${space.md}px; border-radius: ${corner.md}px; background: ${palette.control}; }
input, button, a { min-height: ${TOUCH_SIZE}px; font: inherit; color: inherit; }
input {
  padding: ${space.md}px; border: 1px solid ${palette.textFaint}; border-radius: ${corner.md}px;
  background: ${palette.control};
}
input:focus-visible { outline-color: ${palette.accent}; outline-offset: -1px; }
input[aria-invalid] { border-color: ${palette.error}; outline-color: ${palette.error}; }
.actions { display: grid; gap: ${space.md}px; margin-top: ${space.sm}px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; font-size: ${rem(typeSize.sm)}; }
button, a {
  display: grid; place-items: center; padding: ${space.md}px ${space.lg}px; border: 0;
  border-radius: ${corner.pill}px; font-weight: 600; text-align: center; cursor: pointer;
}
button { background: ${palette.control}; }
button.main { background: ${palette.accent}; color: ${palette.onAccent}; }
a { color: ${palette.textSoft}; text-underline-offset: ${space.xs}px; }
:is(button, a):hover { box-shadow: inset 0 0 0 100px ${palette.pressed}; }
:is(button, a):active, form[aria-busy] button { opacity: 0.7; }
code {
  padding: ${space.xl}px ${space.sm}px; border-radius: ${corner.lg}px; background: ${palette.card};
  border: 1px dashed ${palette.textFaint}; text-align: center; user-select: all; -webkit-user-select: all;
  font: 600 clamp(${rem(typeSize.md)}, 5vw, ${rem(typeSize.lg)})/1.4 ui-monospace, Menlo, Consolas, monospace;
}
`;
