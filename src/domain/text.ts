/** How names are cleaned, compared and searched, in every script. */

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const CONTROL = /[\u0000-\u0008\u000B-\u001F\u007F]/g;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Letters that people search for without their stroke, though Unicode does not decompose them. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
};

export const cleanNote = (typed: string) =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE, '')
    .replace(CONTROL, '')
    .replace(LONE_SURROGATE, '')
    .trim();

export const cleanLine = (typed: string) => cleanNote(typed).replace(/\s+/g, ' ').normalize('NFC');

/** Two label names are the same label when their keys are equal. Going through capitals folds ß. */
export const nameKey = (name: string) =>
  cleanLine(name).normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

/** Text without case or accents. Most is plain ASCII, which needs no Unicode tables. */
export const searchable = (text: string) =>
  /^[ -~]*$/.test(text)
    ? text.trim().replace(/ {2,}/g, ' ').toLowerCase()
    : nameKey(text)
        .normalize('NFD')
        .replace(/[\u0300-\u036F]|\uFE0F/g, '')
        .replace(/[øłđðħæœþς’‘ʼ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .normalize('NFC');

/** Searchable text without spaces or punctuation, unless it has nothing else. */
export const squeezed = (searchText: string) =>
  searchText.replace(/&/g, 'and').replace(/[^\p{L}\p{N}\p{M}]/gu, '') || searchText;

export const lettersOf = (name: string) => squeezed(searchable(name));

/** Cuts out the middle and keeps more of the end, where titles differ: "(Extended Dub Mix)". */
export function shortened(text: string, max: number): string {
  const characters = [...text];
  if (characters.length <= max) return text;
  const startLength = Math.floor(max / 3);
  const start = characters.slice(0, startLength).join('');
  const end = characters.slice(startLength + 1 - max).join('');
  return `${start.trimEnd()}…${end.trimStart()}`;
}

/** Leaves a name whole where, shortened, it would read like one of those beside it. */
export function shortenedAmong(name: string, neighbours: string[], max: number): string {
  const short = shortened(name, max);
  return neighbours.some((other) => other !== name && shortened(other, max) === short)
    ? name
    : short;
}

export function initialsOf(name: string): string {
  const starts = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [name];
  return starts
    .slice(0, 2)
    .map((word) => [...word.toUpperCase()][0] ?? '')
    .join('');
}

/** A few characters that tell texts apart: their 32-bit FNV-1a hash. It keeps no secret. */
export function fingerprintOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}
