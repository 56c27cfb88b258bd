/** Label names that may be one label. They are suggested, and never merged unasked. */
import { lettersOf, searchable } from './text';

const TRADE_WORDS =
  /\b(?:the|records?|recordings?|recs?|music|musica|musik|label|sello|discos|disques|ltd|inc|llc)\b/g;

/** Equal for names that differ only in case, accents, spacing, punctuation and such words. */
export function lookalikeKey(name: string): string {
  const core = searchable(name).replace(TRADE_WORDS, ' ');
  return lettersOf(/[\p{L}\p{N}]/u.test(core) ? core : name);
}
