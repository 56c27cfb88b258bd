/**
 * Finds the one link in what a producer pasted. Its path and query are kept to the letter, since
 * private links carry their secret there; text that could be read two ways is refused.
 */
import { test as isLinkified } from 'linkifyjs';

import { phrase, type Phrase } from '../phrase';
import { MAX_LINK_LENGTH } from '../rows';
import { cleanNote } from '../text';
import { isBroken } from './brokenLink';
import { cutLink } from './linkEnd';
import { FILE_NAME, splitLink } from './linkParts';
import { hasOtherScheme, hasWebScheme, splitWords, trimEnd, trimStart } from './pastedWords';
import { secretsOf, serviceOf } from './services';

type PastedLink = { url: string | null; problem?: never } | { url?: never; problem: Phrase };

const MAX_PASTE_LENGTH = 5000;

const HOST =
  /^(?:[\p{L}\p{N}][\p{L}\p{N}\p{M}_-]*\.)+(?:\p{L}[\p{L}\p{N}\p{M}-]+|\d{1,3})(?::\d{1,5})?$/u;

const PROBLEMS = {
  noLink: phrase(
    'Invalid link: paste the whole address, such as https://soundcloud.com/you/track.',
  ),
  otherScheme: phrase('Invalid link: only http and https links can be saved.'),
  email: phrase('Invalid link: this is an email address.'),
  fileName: phrase('Invalid link: this is a file’s name. Upload it, then paste the whole address.'),
  credentials: phrase('Invalid link: it has a name or password before the site.'),
  badHost: phrase('Invalid link: the site’s name is not complete.'),
  several: phrase('There is more than one link here. Keep one.'),
  space: phrase('This link has a space in it. Copy it again, or write %20 for the space.'),
  touched: phrase('Other text touches this link. Put a space after the link, or copy it again.'),
  noSecret: phrase('This link stops before its secret. Copy the whole link.'),
  shortened: phrase('This link was cut short with “…”. Copy the whole link.'),
  tooLong: phrase('This link is longer than {{max}} characters.', { max: MAX_LINK_LENGTH }),
};

/** Among other words a bare name such as "dj.ai" is an artist; with a path it is a link. */
function isBareLink(word: string, alone: boolean): boolean {
  const [, host = '', rest] = /^([^/?#]*)(.*)$/.exec(word) ?? [];
  if (!HOST.test(host) || !isLinkified(host, 'url')) return false;
  // Some endings of files, such as .zip and .mov, are endings of sites too.
  return /^www\./i.test(host) || (!FILE_NAME.test(host) && (alone || !!rest));
}

function linkIn(word: string) {
  const cut = cutLink(hasWebScheme(word) ? word : `https://${word}`);
  const { scheme, host, path, query, fragment } = splitLink(cut.url);
  return { ...cut, url: `${scheme}://${host}${path}${query}${fragment}` };
}

const plainWords = (words: string[]) => words.map(trimStart).map(trimEnd).filter(Boolean);

function problemOf({ url, rest, isDoubtful }: ReturnType<typeof linkIn>, after: string[]) {
  const { host, path } = splitLink(url);
  const isKnownSite = !!serviceOf(host);
  if (host.includes('@')) return PROBLEMS.credentials;
  const hasGap =
    url.includes('…') || (isKnownSite && /\.{3}[^.]/.test(path) && !FILE_NAME.test(path));
  if (hasGap || /^(?:…|\.{3})/.test(rest)) return PROBLEMS.shortened;
  // Only an unknown site, such as a redirector or an archive, has a link in its path by right.
  if (isKnownSite && /https?:\/\//i.test(path)) return PROBLEMS.several;
  if (isBroken(url, plainWords([rest.replace(/^(?:['’]s|[:;]-?[DP])$/, ''), ...after])))
    return PROBLEMS.space;
  if (secretsOf(url).some(({ code }) => !code)) return PROBLEMS.noSecret;
  if (isDoubtful) return PROBLEMS.touched;
  if (!HOST.test(host)) return PROBLEMS.badHost;
  if (FILE_NAME.test(host) && !isLinkified(host, 'url')) return PROBLEMS.fileName;
  return url.length > MAX_LINK_LENGTH ? PROBLEMS.tooLong : null;
}

function whyNoLink(words: string[]): Phrase {
  if (words.some(hasOtherScheme)) return PROBLEMS.otherScheme;
  if (words.some((word) => isLinkified(word, 'email'))) return PROBLEMS.email;
  return words.some((word) => FILE_NAME.test(word)) ? PROBLEMS.fileName : PROBLEMS.noLink;
}

export function readPastedLink(pasted: string): PastedLink {
  if (pasted.length > MAX_PASTE_LENGTH) return { problem: PROBLEMS.tooLong };
  const text = cleanNote(pasted);
  if (!text) return { url: null };

  const words = splitWords(text).map(trimStart).filter(trimEnd);
  if (hasOtherScheme(words[0] ?? '')) return { problem: PROBLEMS.otherScheme };

  const isLink = (word: string) =>
    hasWebScheme(word) || isBareLink(trimEnd(word), words.length === 1);
  const [link, ...others] = words.filter(isLink).map(linkIn);
  if (!link) return { problem: whyNoLink(plainWords(words)) };
  if (others.some(({ url }) => url !== link.url)) return { problem: PROBLEMS.several };

  const after = words.slice(words.findIndex(isLink)).filter((word) => !isLink(word));
  const problem = problemOf(link, after);
  return problem ? { problem } : { url: link.url };
}
