/** A track's colours, chosen by its id: its artwork's gradient, and a tint dark enough for text. */

const COLOURS = [
  ['#5B2AA0', '#4E1547', '#3E2067'],
  ['#1E7C78', '#16304F', '#19524F'],
  ['#2A5C9E', '#241A52', '#203E66'],
  ['#9A4A24', '#4D4A17', '#64341D'],
  ['#A32B5B', '#3F1639', '#69213E'],
  ['#2F7433', '#123B3B', '#234D26'],
  ['#A3302B', '#45192E', '#692421'],
  ['#4745B8', '#153A56', '#323176'],
  ['#84621A', '#4A2114', '#564217'],
  ['#84309E', '#231B57', '#562466'],
] as const;

export const coloursOf = (id: string) =>
  COLOURS[parseInt(id.slice(-6), 16) % COLOURS.length] ?? COLOURS[0];
