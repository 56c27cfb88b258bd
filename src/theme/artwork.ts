/** A track's or label's colours, chosen by its id: its artwork's gradient, and a tint dark enough for text. */

const COLOURS = [
  ['#5B2AA0', '#4E1547', '#381E5C'],
  ['#1E7C78', '#16304F', '#184947'],
  ['#2A5C9E', '#241A52', '#1E385B'],
  ['#9A4A24', '#4D4A17', '#592F1B'],
  ['#A32B5B', '#3F1639', '#5D1F38'],
  ['#2F7433', '#123B3B', '#214523'],
  ['#A3302B', '#45192E', '#5D221F'],
  ['#4745B8', '#153A56', '#2E2D68'],
  ['#84621A', '#4A2114', '#4D3C16'],
  ['#84309E', '#231B57', '#4D225B'],
] as const;

export const coloursOf = (id: string) =>
  COLOURS[parseInt(id.slice(-6), 16) % COLOURS.length] ?? COLOURS[0];
