/** Tells the rest of a link, cut off by a space or a line break, from the words of a message. */
import { FILE_NAME, splitLink } from './linkParts';
import { secretsOf, serviceOf } from './services';

/** What producers write beside a link, where its spelling alone would pass for a code or a path. */
const SHOP_TALK = [
  /^(?:v|mk|pt|mp|mix|take)\d+[a-z]?$/i,
  /^\d+(?:bpm|bits?|k|khz|kbps|db|lufs|min|s|st|nd|rd|th|am|pm)$/i,
  /^(?:[A-G]b?(?:m|min|maj)|\d\d?[AB])$/,
  /^(?:[EL]Ps?|DJs?|DMs?|[DR]nB|B2B|UKG|VIP|WAVs?|BPM|FYI|PS|Mc[A-Z][a-z]+)$/,
  /^(?:and|or|ok|ft|vs|w|x+|thx|pls|btw|pw|bpm|wav|dj|ep|dnb|house|techno|trance|garage|disco|mix|master|edit)$/i,
];
const SHORTEST_SECRET = 4;
const MOST_WORDS_IN_FILE_NAME = 6;

const isShopTalk = (word: string) => SHOP_TALK.some((pattern) => pattern.test(word));

/** Whether case and digits change as in a random code, and not as in "McKenzie" or "deadmau5". */
function isScrambled(word: string): boolean {
  if (!/^[\w-]+$/.test(word)) return false;
  return word.split(/[-_]/).some((part) => {
    const runs = part.match(/[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+/g) ?? [];
    const hasWord = runs.some((run) => run.length >= 4 && /[aeiou]/i.test(run));
    return runs.length >= (hasWord ? 4 : 2) && !isShopTalk(part);
  });
}

/** Most runs of two or three letters can be pronounced, so those words are known by name. */
const SHORT_WORDS =
  `a i am an as at be by do hi if in is it me my no of on so to up us we yo all any are
  but can dub for get has hey how its let mix new not now off one our out see the two via was you
  y de el en es la lo mi por con que una`.split(/\s+/);

function isWord(word: string): boolean {
  if (!/^(?:[A-Z]?[a-z]+|[A-Z]+)$/.test(word)) return /^\d+$/.test(word);
  return word.length > 3 ? !/[^aeiouy]{4}/i.test(word) : SHORT_WORDS.includes(word.toLowerCase());
}

type Secret = ReturnType<typeof secretsOf>[number];

function continuesSecret({ code, lengths }: Secret, [next = '', ...others]: string[]): boolean {
  const [piece = ''] = next.split(/[/?]/);
  const longest = Math.max(0, ...lengths);
  if (!/^[\w-]+$/.test(piece) || (longest > 0 && code.length === longest)) return false;
  if (isScrambled(piece) || (longest > 0 && code.length < SHORTEST_SECRET)) return true;
  const joined = code.length + piece.length;
  if (isShopTalk(piece)) return piece.length === 1 && joined === longest;
  const isCut = !lengths.includes(code.length);
  if (!lengths.includes(joined)) return isCut && joined < longest && !/^\d+$|[aeiouy]/i.test(piece);
  // The piece is just what the secret lacks, so only a word inside a sentence is let pass.
  return !isWord(piece) || (isCut && piece === next && others.length === 0);
}

/** "burn/s-4Tg" is the end of a path, and "House/Techno" is not. */
function continuesPath(next: string, mayBeWhole: boolean): boolean {
  const pieces = next.split('/');
  if (pieces.length < 2 || !/^[\w.~%/-]+$/.test(next)) return false;
  if (/\/(?:s-\w+|view|preview)$/.test(next) || pieces.some(isScrambled)) return true;
  const isProse = pieces.some(isShopTalk) || pieces.every((piece) => /^[A-Z\d]/.test(piece));
  return !mayBeWhole && !isProse;
}

/** `after` holds the words that follow the link, without their punctuation. */
export function isBroken(url: string, after: string[]): boolean {
  const [next = ''] = after;
  const { host, path, query } = splitLink(url);
  const service = serviceOf(host);
  const secret = secretsOf(url).find(({ end }) => end === url.length);
  const endsWithFile = FILE_NAME.test(path);

  if (/^[/?&=%]\w/.test(next) || after.some((word) => /[?&]\w+=/.test(word))) return true;
  if (/^\w+=/.test(next) && !/=[^&]*$/.test(query) && (query || endsWithFile)) return true;
  const hasAllParts = !!secret || !!query || (!!service && /^\/[^/]+\/[^/]/.test(path));
  if (continuesPath(next, endsWithFile || hasAllParts)) return true;
  if (secret) return continuesSecret(secret, after);

  const lastPiece = url.split(/[/=#]/).at(-1) ?? '';
  if (/^s-\w{5,}$/.test(next) || (/(?:[-=&%]|\/s)$/.test(url) && /^[\w-]/.test(next))) return true;
  if (isScrambled(next) && (!lastPiece || isScrambled(lastPiece))) return true;
  const mayLackFileName = (service?.fileNamesInPath ?? true) && !!path && !query && !endsWithFile;
  return (
    mayLackFileName && after.slice(0, MOST_WORDS_IN_FILE_NAME).some((word) => FILE_NAME.test(word))
  );
}
