/** A note cut down for one line of a list, so that the words which a search found are in sight. */
import { noteTerms, type FoundNote } from './search';
import { cleanLine, searchable, squeezed } from './text';

export interface Piece {
  text: string;
  found: boolean;
}

/** In characters. A narrow row has room for about twenty. */
const LEAD = 10;
const GAP = 24;
/** More than the widest row shows. */
const TAIL = 160;

const plain = (text: string): Piece => ({ text, found: false });

/** Each character of a word or a name, and whether it is part of something that was searched for. */
function charactersOf(word: string, words: string[]): Piece[] {
  const characters = word.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const marks = characters.map(searchable);
  const letters = marks.map((mark) => (/[\p{L}\p{N}&]/u.test(mark) ? squeezed(mark) : ''));
  const spans = words.flatMap((wanted) => {
    const forms = /[\p{L}\p{N}]/u.test(wanted) ? letters : marks;
    const owners = forms.flatMap((form, index) => Array<number>(form.length).fill(index));
    const start = forms.join('').indexOf(wanted);
    return start < 0
      ? []
      : { first: owners[start] ?? 0, last: owners[start + wanted.length - 1] ?? 0 };
  });
  return characters.map((text, index) => ({
    text,
    found: spans.some(({ first, last }) => first <= index && index <= last),
  }));
}

function joined(pieces: Piece[]): Piece[] {
  const runs: Piece[] = [];
  for (const { text, found } of pieces) {
    const last = runs.at(-1);
    if (last?.found === found) last.text += text;
    else runs.push({ text, found });
  }
  return runs;
}

/** The last characters of a text, from the start of a word where it has spaces. */
function leadIn(text: string): string {
  const characters = [...text];
  if (characters.length <= LEAD + 1) return text;
  return `…${characters
    .slice(-LEAD - 1)
    .join('')
    .replace(/^\S* /, '')}`;
}

function leadOut(text: string): string {
  const characters = [...text];
  return characters.length > TAIL ? `${characters.slice(0, TAIL).join('')}…` : text;
}

function excerptOf(note: string, words: string[]): Piece[] {
  const line = cleanLine(note);
  if (words.length === 0) return [plain(leadOut(line))];
  const pieces = joined(
    line.split(/( )/).flatMap((text) => {
      const terms = noteTerms(text);
      const inside = words.filter((word) => terms.includes(word));
      return inside.length > 0 ? charactersOf(text, inside) : plain(text);
    }),
  );
  return pieces.map((piece, index) => {
    const { text, found } = piece;
    if (found) return piece;
    if (index === pieces.length - 1) return plain(leadOut(text));
    if (index === 0) return plain(leadIn(text));
    const restOfWord = /^\S{0,10}/u.exec(text)?.[0];
    return text.length > GAP ? plain(`${restOfWord} ${leadIn(text)}`) : piece;
  });
}

/** A note's line. The name before it is never cut, and is found under any spacing. */
export function piecesOf({
  name = '',
  text,
  isQuote,
  words = [],
}: FoundNote & { words?: string[] }) {
  const excerpt = excerptOf(text ?? '', words);
  return [
    ...joined(charactersOf(name, words)),
    ...(name && text ? [plain(': ')] : []),
    ...(isQuote ? [plain('“'), ...excerpt, plain('”')] : excerpt),
  ];
}
