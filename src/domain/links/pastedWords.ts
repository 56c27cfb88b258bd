/** Cuts pasted text into the words that could be links. */

const OTHER_SCHEME =
  /^(?:[a-z][a-z\d+.-]*:\/\/|(?:javascript|vbscript|data|mailto|tel|sms|file|blob|spotify|magnet):\S)/i;
const OPENERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

export const hasWebScheme = (word: string) => /^https?:\/\//i.test(word);
export const hasOtherScheme = (word: string) =>
  OTHER_SCHEME.test(word) && !/https?:/i.test(word.split('/')[0] ?? '');

/** A scheme starts a new link, unless it is a value inside the link before it. */
function splitGluedLinks(word: string): string[] {
  if (hasOtherScheme(word)) return [word];
  const starts = [...word.matchAll(/https?:\/\//gi)]
    .map(({ index }) => index)
    .filter((index) => !/\.\S*[=/?#]$/.test(word.slice(0, index)));
  const cuts = [0, ...starts];
  return cuts.map((start, n) => word.slice(start, cuts[n + 1]));
}

/** These marks also occur inside links, so only a pair around whole words is emphasis. */
function withoutEmphasis(text: string): string {
  const pair = /(^|[^\w/=~|-])(_{1,3}|~{1,2}|\|\|)([^\s_].*?)\2(?=[^\w\s]*(?:\s|$)|[^ -~])/g;
  const plain = text.replace(pair, (whole, before: string, _mark, inside: string, at: number) =>
    /\.\w+\/\S*$/.test(text.slice(0, at + before.length)) ? whole : before + inside,
  );
  return plain === text ? text : withoutEmphasis(plain);
}

/** Splits at whatever cannot be part of a link, after mending schemes as people mistype them. */
export const splitWords = (text: string): string[] =>
  withoutEmphasis(text)
    .replace(/\\+(?=[_*~-])/g, '')
    .replace(/&(?:amp;)+/g, '&')
    .replace(/(^|[\s(<["'])(https?)(?::? ?\/\/ ?|:\/(?!\/))/gi, '$1$2://')
    .replace(/(^|\s)(?:https?:\/\/)+(https?:\/\/)/gi, '$1$2')
    .replace(/(^|\s)(?:\/\/|(?:link|url|demo|here):)(?=\w)/gi, '$1')
    .split(/[\s<>"“”«»「」『』（）【】。，、！]+|\]\(/)
    .flatMap(splitGluedLinks);

/** Drops what stands before a word, such as a bracket, a bullet or an emoji, unless it may be a code's. */
export const trimStart = (word: string) =>
  /^[-_][\w-]*\w(?:[/?]|$)/.test(word)
    ? word
    : word.replace(/^(?:.\uFE0F|[^\p{L}\p{N}/?&=%#])+/u, '');

/** Drops the sentence's punctuation and emoji, and brackets that the link itself did not open. */
export function trimEnd(word: string): string {
  const last = word.slice(-1);
  const opener = OPENERS[last];
  const shorter =
    opener && word.split(last).length > word.split(opener).length
      ? word.replace(/(?:[:;]-?)?.$/, '')
      : word.replace(/(?:.\uFE0F\u20E3?|[.,;:!?'`*|^\\([{]|[^ -~\p{L}\p{N}\p{M}])+$/u, '');
  return shorter === word ? word : trimEnd(shorter);
}
