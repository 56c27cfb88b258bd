/** A cell's text: what stands for nothing, and how text is kept from being taken for a formula. */
import { cleanNote, searchable } from '../text';

const NOTHING = /^(?:[-–—]+|#?n\/[ad]|n\.a\.|null|\\N|#(?:ref|value)!)$/i;
const FORMULA = /^[=+\-@]/;
/** Excel would turn these into a date or another number: 3/4, 007, 1.10, 1e5. */
const CHANGED_BY_EXCEL = /^(?:\d+(?:[-/.,:e]\d+)+|0\d+|\d{12,})$/i;

function needsGuard(text: string) {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || NOTHING.test(bare) || CHANGED_BY_EXCEL.test(bare);
}

/** An apostrophe keeps it text in a spreadsheet, and `cellText` takes that off again. */
export const guarded = (text: string) => (needsGuard(text) ? `'${text}` : text);

export function cellText(cell: string): string {
  const text = cell && cleanNote(cell);
  if (text.startsWith("'") && needsGuard(text)) return text.slice(1);
  return NOTHING.test(text) ? '' : text;
}

/** These could be a title or a name, so they mean nothing only in other columns. */
export const isNoValue = (text: string) =>
  /^(?:none|na|nan|nil|tb[acd]|ningun[oa]|\?+)$/i.test(text);

export const isUnticked = (text: string) => /^(?:false|falso|☐)$/i.test(text);

export const isTicked = (text: string) =>
  /^(?:true|verdadero|yes|y|s[ií]|x|1|[✓✔☑✅]\uFE0F?)$/i.test(text);

/** Its words alone, with no case, accents, punctuation or emoji. */
export const wordsOf = (text: string) =>
  searchable(text)
    .replace(/'/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const looksLikeLink = (text: string) =>
  /https?:\/\/|^www\.|^[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?:\/\S*)?$/i.test(text.slice(0, 600));

export const looksLikeEmail = (text: string) => /\S@[\w-]+\.\w/.test(text);

/** The address and the words of a `HYPERLINK` formula. */
export function hyperlinkIn(formula: string) {
  const [, link, words] =
    /^=?(?:HYPERLINK|HIPERVINCULO)\(\s*"([^"]+)"\s*(?:[,;]\s*"([^"]*)")?/i.exec(formula) ?? [];
  return link ? { link, words: words || link } : null;
}

/** Notion writes a relation as its name, then its page in brackets. */
const NOTION_PAGE = / \((?:https:\/\/(?:[\w-]+\.)?notion\.(?:so|com)\/\S+|\S+\.(?:md|csv|html))\)/g;

export const relationCount = (text: string) => text.match(NOTION_PAGE)?.length ?? 0;

export const withoutPagePath = (text: string) => text.replace(NOTION_PAGE, '');

/** A sheet repeats its values, so each is worked out once. */
export function onceEach<Result>(work: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as Result;
  };
}
