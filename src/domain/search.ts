/**
 * The one matcher. A search is a list of words, a text is stored as its terms, and it matches when
 * its terms contain every word. Both are without case, accents and punctuation.
 */
import { searchable, squeezed } from './text';

/** A hyphen or an apostrophe joins the halves of a word. These part two words. */
const BETWEEN_WORDS = /[ –—·]+/;
const MARKS = /[^\p{L}\p{N}\p{M} ]+/gu;
const NOT_LETTERS = /[^\p{L}\p{N}\p{M} ]/gu;
const ONLY_PUNCTUATION = /^[\p{P}|+~]+$/u;

/** A lone dash between words is left out, but "!!!" alone can be a name. */
export function searchWords(query: string): string[] {
  const plain = searchable(query);
  const words = plain.split(BETWEEN_WORDS).filter(Boolean).map(squeezed);
  const telling = words.filter((word) => !ONLY_PUNCTUATION.test(word));
  return telling.length > 0 ? telling : plain.split(' ').filter(Boolean);
}

/** The marks follow the letters, so that "%" or an emoji can still be searched for. */
function termsOf(text: string, gap: string): string {
  const plain = searchable(text);
  const words = plain.replace(/&/g, 'and').split(BETWEEN_WORDS).join(gap).replace(NOT_LETTERS, '');
  return [words, ...new Set(plain.match(MARKS))].join(' ').trim();
}

/** A name is found under any spacing: "saltcellar" finds Salt Cellar. */
export const nameTerms = (name: string) => termsOf(name, '');

/** A note keeps its words apart, or "tide" would be found in "great idea". */
export const noteTerms = (note: string) => termsOf(note, ' ');

/** A note that a row can show. */
export interface FoundNote {
  text: string | null;
  /** Whose note it is, such as a version's. */
  name?: string;
  /** Whether it holds what a label said. */
  isQuote?: boolean;
}

/** One or two letters are in nearly every note. */
const SHORTEST_TELLING_WORD = 3;

/**
 * Why a row is in the results: the first note with the most words that its `names` do not show,
 * or with any longer word where they show them all.
 */
export function matchIn(notes: FoundNote[], names: (string | null)[], search: string) {
  const all = searchWords(search);
  if (all.length === 0) return null;
  const shown = names.map((name) => nameTerms(name ?? '')).join(' ');
  const unseen = all.filter((word) => !shown.includes(word));
  const words =
    unseen.length > 0 ? unseen : all.filter((word) => word.length >= SHORTEST_TELLING_WORD);
  const scores = notes.map(({ name, text }) => {
    const terms = `${noteTerms(text ?? '')} ${nameTerms(name ?? '')}`;
    return words.filter((word) => terms.includes(word)).length;
  });
  const note = notes[scores.indexOf(Math.max(1, ...scores))];
  return note ? { ...note, words } : null;
}
