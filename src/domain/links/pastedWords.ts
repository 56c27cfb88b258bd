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

/** Splits at whatever cannot be part of a link, after mending schemes as people mistype them. */
export const splitWords = (text: string): string[] =>
  text
    .replace(/(^|[\s(<["'])(https?)(?::? ?\/\/ ?|:\/(?!\/))/gi, '$1$2://')
    .replace(/(^|\s)(?:https?:\/\/)+(https?:\/\/)/gi, '$1$2')
    .replace(/(^|\s)(?:\/\/|(?:link|url|demo|here):)(?=\w)/gi, '$1')
    .split(/[\s<>"“”«»「」『』（）【】。，、！]+|\]\(/)
    .flatMap(splitGluedLinks);

/** Drops the sentence's punctuation and emoji, and brackets that the link itself did not open. */
export function trimPunctuation(word: string): string {
  let link = word.replace(/^[([{'‘`*]+/, '');
  for (;;) {
    const last = link.slice(-1);
    const opener = OPENERS[last];
    const stray = opener
      ? link.split(last).length > link.split(opener).length
      : /[.,;:!?'’`*…\uFE0F\u2600-\u27BF]/.test(last);
    const emoji = /[\uD83C-\uD83E][\uDC00-\uDFFF]$/.test(link);
    if (!stray && !emoji) return link;
    link = link.slice(0, emoji ? -2 : -1);
  }
}
