/** What a label's past sends say about the next one. `db/reads/labelRecord.ts` counts them. */
import type { Day } from './days';
import { phrase } from './phrase';
import { MAX_FOLLOW_UP_DAYS, type Label, type ResponseStatus } from './rows';

export interface LabelRecord {
  /** Sends that had a reply. */
  answered: number;
  /** Those, and the sends that were given up on. */
  settled: number;
  /** In whole days. Null while no reply has a date. */
  usualWait: number | null;
  /** The latest track that it is interested in, or has accepted. */
  liked: string | null;
  owesAnswer: boolean;
}

/** The first dated reply to one send. */
export interface FirstReply {
  days: number;
  status: ResponseStatus;
}

/** Fewer replies than this show no habit. */
export const REPLIES_TO_PLOT = 3;

export const lateAmong = (replies: FirstReply[], chaseDays: number) =>
  replies.filter(({ days }) => days > chaseDays).length;

/** The day after their usual reply, if most replies come once the producer has chased. */
export function betterFollowUpDays(replies: FirstReply[], usualWait: number, chaseDays: number) {
  const better = Math.min(usualWait + 1, MAX_FOLLOW_UP_DAYS);
  return 2 * lateAmong(replies, chaseDays) > replies.length && better > chaseDays ? better : null;
}

/** The last day on which the label takes no demos, while that lasts. */
export const closureOf = ({ closedUntil }: Pick<Label, 'closedUntil'>, today: Day) =>
  closedUntil && closedUntil >= today ? closedUntil : null;

export const closureProblem = (until: Day, today: Day) =>
  until < today ? phrase('Choose today or a later day.') : null;
