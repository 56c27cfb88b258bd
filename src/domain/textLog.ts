/**
 * The edits of one typed field. The later of two texts wins a merge, and this log tells whether its
 * author had seen the other. A text that nobody saw being replaced is kept.
 */
import type { TextLog, Wording } from './rows';
import { fingerprintOf } from './text';

/** Two devices can edit at the same stamp, so the text is part of the key. */
const keyOf = ({ at, text }: Wording) => `${at} ${fingerprintOf(text)}`;

/** Whether `text` is `part`, or has it as whole lines. */
export const holdsLines = (text: string, part: string) => `\n${text}\n`.includes(`\n${part}\n`);

/** All that the logs know, in one order, so that equal logs have equal JSON. */
function joined(...logs: (Partial<TextLog> | undefined)[]): TextLog {
  const replaced = new Set(logs.flatMap((log) => log?.replaced ?? []));
  const standing = (keys: Iterable<string>) => [...keys].filter((key) => !replaced.has(key)).sort();
  const others = new Map(
    logs.flatMap((log) => log?.others ?? []).map((other) => [keyOf(other), other]),
  );
  return {
    written: standing(new Set(logs.flatMap((log) => log?.written ?? []))),
    replaced: [...replaced].sort(),
    others: standing(others.keys()).flatMap((key) => others.get(key) ?? []),
  };
}

export const withOthers = (log: TextLog | undefined, others: Wording[]) => joined(log, { others });

/** Marks wordings as dealt with, so that no merge brings them back. */
export const withReplaced = (log: TextLog | undefined, wordings: Wording[]) =>
  joined(log, { replaced: wordings.map(keyOf) });

export const isReplaced = (log: TextLog | undefined, wording: Wording) =>
  log?.replaced.includes(keyOf(wording)) ?? false;

/** The kept texts that say something which `current` does not. */
export const othersBeside = (log: TextLog | undefined, current: string) =>
  log?.others.filter(({ text }) => !holdsLines(current, text)) ?? [];

export function afterEdit(
  log: TextLog | undefined,
  { before, after, seen }: { before: Wording; after: Wording; seen: boolean },
): TextLog {
  if (!seen && before.text) return joined(log, { written: [keyOf(after)], others: [before] });
  const contained = log?.others.filter(({ text }) => holdsLines(before.text, text)) ?? [];
  return joined(log, { written: [keyOf(after)], replaced: [before, ...contained].map(keyOf) });
}

/**
 * The first release keeps no log, so between two of its edits the later is taken to have seen the
 * earlier. Pass no `loser` for the text that a row was created with, which every editor has seen.
 */
export function afterMerge(logs: (TextLog | undefined)[], winner: Wording, loser?: Wording) {
  const log = joined(...logs);
  if (!loser?.text || holdsLines(winner.text, loser.text)) return log;
  const logged = [winner, loser].some((wording) => log.written.includes(keyOf(wording)));
  return logged ? withOthers(log, [loser]) : log;
}
