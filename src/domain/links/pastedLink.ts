/**
 * Finds the one link in what a producer pasted. Its path and query are kept to the letter, since
 * private links carry their secret there; text that could be read two ways is refused.
 */
import { test as isLinkified } from 'linkifyjs';

import { phrase, type Phrase } from '../phrase';
import { MAX_LINK_LENGTH } from '../rows';
import { cleanNote } from '../text';
import { splitLink } from './linkParts';
import { hasOtherScheme, hasWebScheme, splitWords, trimPunctuation } from './pastedWords';
import { serviceOf } from './services';

type PastedLink = { url: string | null; problem?: never } | { url?: never; problem: Phrase };

const MAX_PASTE_LENGTH = 5000;

const HOST =
  /^(?:[\p{L}\p{N}][\p{L}\p{N}\p{M}_-]*\.)+(?:\p{L}[\p{L}\p{N}\p{M}-]+|\d{1,3})(?::\d{1,5})?$/u;
const FILE_NAME = /\.(?:wav|mp3|aiff?|flac|m4a|aac|ogg|mp4|mov|zip|rar)(?:$|[?#])/i;

const PROBLEMS = {
  noLink: phrase(
    'Invalid link: paste the whole address, such as https://soundcloud.com/you/track.',
  ),
  otherScheme: phrase('Invalid link: only http and https links can be saved.'),
  email: phrase('Invalid link: this is an email address.'),
  credentials: phrase('Invalid link: it has a name or password before the site.'),
  badHost: phrase('Invalid link: the site’s name is not complete.'),
  several: phrase('There is more than one link here. Keep one.'),
  space: phrase('This link has a space in it. Copy it again, or write %20 for the space.'),
  shortened: phrase('This link was cut short with “…”. Copy the whole link.'),
  tooLong: phrase('This link is longer than {{max}} characters.', { max: MAX_LINK_LENGTH }),
};

/** Among other words a bare name such as "dj.ai" is an artist; with a path it is a link. */
function isBareLink(word: string, alone: boolean): boolean {
  const [, host = '', rest] = /^([^/?#]*)(.*)$/.exec(word) ?? [];
  return HOST.test(host) && isLinkified(host, 'url') && (alone || !!rest || /^www\./i.test(host));
}

function normalise(word: string): string {
  const link = splitLink(hasWebScheme(word) ? word : `https://${word}`);
  return `${link.scheme}://${link.host}${link.path}${link.query}${link.fragment}`;
}

/** Whether the words after a link read as the rest of it, cut off by a space or a line break. */
function continuesAfterSpace(url: string, after: string[]): boolean {
  const [next = ''] = after;
  if (/^(?:[/?&=%]\w|s-\w{5,}|\w+=|[\w.~%-]{2,}\/[\w.~%-]{3,})/.test(next)) return true;
  if (after.some((word) => /[?&]\w+=/.test(word))) return true;
  const { host, path, query } = splitLink(url);
  const holdsFileNames = serviceOf(host)?.fileNamesInPath ?? true;
  return (
    holdsFileNames && !query && !FILE_NAME.test(path) && after.some((word) => FILE_NAME.test(word))
  );
}

function problemOf(url: string, asPasted: string, after: string[]): Phrase | null {
  const { host, path } = splitLink(url);
  if (host.includes('@')) return PROBLEMS.credentials;
  if (/(?:…|\.\.\.)$/.test(asPasted) || url.includes('…')) return PROBLEMS.shortened;
  // Only an unknown site, such as a redirector or an archive, has a link in its path by right.
  if (serviceOf(host) && /https?:\/\//i.test(path)) return PROBLEMS.several;
  if (continuesAfterSpace(url, after)) return PROBLEMS.space;
  if (!HOST.test(host)) return PROBLEMS.badHost;
  return url.length > MAX_LINK_LENGTH ? PROBLEMS.tooLong : null;
}

export function readPastedLink(pasted: string): PastedLink {
  if (pasted.length > MAX_PASTE_LENGTH) return { problem: PROBLEMS.tooLong };
  const text = cleanNote(pasted);
  if (!text) return { url: null };

  const rawWords = splitWords(text).filter(trimPunctuation);
  const words = rawWords.map(trimPunctuation);
  if (hasOtherScheme(words[0] ?? '')) return { problem: PROBLEMS.otherScheme };

  const isLink = (word: string) => hasWebScheme(word) || isBareLink(word, words.length === 1);
  const [url, ...others] = new Set(words.filter(isLink).map(normalise));
  if (others.length > 0) return { problem: PROBLEMS.several };
  if (!url) {
    if (words.some(hasOtherScheme)) return { problem: PROBLEMS.otherScheme };
    const isEmail = words.some((word) => isLinkified(word, 'email'));
    return { problem: isEmail ? PROBLEMS.email : PROBLEMS.noLink };
  }

  const position = words.findIndex(isLink);
  const after = words.slice(position).filter((word) => !isLink(word));
  const problem = problemOf(url, rawWords[position] ?? '', after);
  return problem ? { problem } : { url };
}
