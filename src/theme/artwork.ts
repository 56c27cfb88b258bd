/** A track's gradient, chosen by its id. White initials stay readable on each. */

const GRADIENTS = [
  ['#5B2AA0', '#4E1547'],
  ['#1E7C78', '#16304F'],
  ['#2A5C9E', '#241A52'],
  ['#9A4A24', '#4D4A17'],
  ['#A32B5B', '#3F1639'],
  ['#2F7433', '#123B3B'],
  ['#A3302B', '#45192E'],
  ['#4745B8', '#153A56'],
  ['#84621A', '#4A2114'],
  ['#84309E', '#231B57'],
] as const;

export const gradientOf = (id: string) =>
  GRADIENTS[parseInt(id.slice(-6), 16) % GRADIENTS.length] ?? GRADIENTS[0];
