/** Where a link ends, when an emoji, a mark or a word follows it with no space between. */
import { FILE_NAME, splitLink } from './linkParts';
import { trimEnd } from './pastedWords';
import { secretsOf, serviceOf } from './services';

/** An emoji or a long dash. The first form covers those that are drawn from a digit or a letter. */
const SURE_END = /.\uFE0F|[—―\u200D\u2190-\u2BFF\u{1F000}-\u{1FAFF}]/u;
/** Browsers encode these when a link is copied, but a file's name may have them. */
const TYPOGRAPHY = /[^ -~\p{L}\p{N}\p{M}]/u;
/** The known services write none of these, outside a file's name. */
const PROSE_MARK = /[,;!'`*|~^\\()[\]{}]|[.:](?=[A-Z])|[^ -~\p{L}\p{N}\p{M}]/u;

function goesOnAsLink(word: string, place: number): boolean {
  const rest = word.slice(place);
  const holdsFileNames = serviceOf(splitLink(word).host)?.fileNamesInPath ?? true;
  return /[?&]\w+=|\/s-\w/.test(rest) || (holdsFileNames && FILE_NAME.test(rest));
}

function placeOf(mark: RegExp, text: string, from: number): number[] {
  const place = text.slice(from).search(mark);
  return place < 0 ? [] : [from + place];
}

/** Places where the link ends for certain, and others that could as well be inside it. */
function possibleEnds(word: string) {
  const { scheme, host, path } = splitLink(word);
  const hostStart = `${scheme}://`.length;
  const queryStart = hostStart + host.length + path.length;
  const service = serviceOf(host);
  const sure = [...placeOf(SURE_END, word, hostStart), ...placeOf(SURE_END, word, queryStart)];
  const doubtful = placeOf(TYPOGRAPHY, word, hostStart);
  if (!service) return { sure, doubtful };

  sure.push(...placeOf(PROSE_MARK, word, service.fileNamesInPath ? queryStart : hostStart));
  sure.push(...placeOf(/[^ -~]/, word, queryStart));
  const secrets = secretsOf(word);
  for (const { code, end, lengths } of secrets) {
    const rest = word.slice(end);
    // Some secrets have dashes of their own, so only their length tells where they stop.
    const excess = lengths.length > 0 ? code.slice(Math.max(...lengths)) : '';
    if (/^[-_]/.test(excess)) sure.push(end - excess.length);
    else if (/^[-_][A-Z]?[a-z]+$/.test(rest)) doubtful.push(end);
    else if (!/^(?:[/?#&%]|[-_][a-z\d]|$)/i.test(rest)) sure.push(end);
  }
  if (!secrets.some(({ end }) => end === word.length))
    sure.push(...placeOf(/--+[a-z]+$/i, word, hostStart));
  return { sure, doubtful };
}

/** Parts a word that starts with a link from whatever touches it. */
export function cutLink(word: string) {
  const whole = trimEnd(word);
  const { sure, doubtful } = possibleEnds(whole);
  const endsIt = (place: number) => !goesOnAsLink(whole, place);
  const end = Math.min(whole.length, ...sure.filter(endsIt));
  const url = trimEnd(whole.slice(0, end));
  const isDoubtful = doubtful.some((place) => place < url.length && endsIt(place));
  return { url, rest: word.slice(url.length), isDoubtful };
}
