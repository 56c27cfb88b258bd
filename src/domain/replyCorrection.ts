/** Keeping a pitch's replies in order, and correcting a past one's note or day. */
import type { Day } from './days';
import { CORRECTED } from './eventKinds';
import { isReply, type HistoryEntry } from './history';
import { phrase, Refusal, refuseIf, type Phrase } from './phrase';
import { replyDateProblem } from './pitchDates';
import { changedValues, NO_CHANGE, setRow, type Plan } from './plan';
import type { Submission } from './rows';

export interface ReplyValues {
  note: string | null;
  onDate: Day | null;
}

/** Whether `day` fits the entry `id` among the replies around it. With no `id`, it is for a new one. */
export function replyOrderProblem(
  history: HistoryEntry[],
  day: Day | null,
  id?: string,
): Phrase | null {
  const position = id ? history.findIndex((entry) => entry.id === id) : history.length;
  const entry = history[position];
  if (day === null || (id && entry?.kind !== 'response')) return null;
  const daysOf = (entries: HistoryEntry[]) =>
    entries.filter(isReply).flatMap((reply) => reply.day ?? []);
  if (daysOf(history.slice(0, position)).some((earlier) => earlier > day))
    return phrase(
      'This is before their previous reply. Choose a later day, or correct that reply first.',
    );
  return daysOf(history.slice(position + 1)).some((later) => later < day)
    ? phrase('This is after their next reply. Choose an earlier day, or correct that reply first.')
    : null;
}

/** What an edit of a pitch's dates does to its history: the reply date is one response's day. */
export function planRedating(
  history: HistoryEntry[],
  { sentDate, respondedAt }: Partial<Submission>,
): Plan {
  const dating = history.find(({ datesPitch }) => datesPitch);
  const others = history.filter((entry) => isReply(entry) && entry !== dating);
  if (sentDate && others.some(({ day }) => day !== null && day < sentDate))
    throw new Refusal(phrase('The reply cannot be before the sent date.'));
  if (!dating || respondedAt === undefined || respondedAt === dating.day) return NO_CHANGE;
  refuseIf(replyOrderProblem(history, respondedAt, dating.id));
  return { rows: [setRow('events', dating.id, { onDate: respondedAt })] };
}

/** The event itself is corrected, and one more event keeps what it said before. */
export function planReplyCorrection(
  pitch: Submission,
  history: HistoryEntry[],
  id: string,
  values: Partial<ReplyValues>,
  today: Day,
): Plan {
  const entry = history.find((each) => each.id === id);
  if (!entry) throw new Refusal(phrase('This was deleted, so it cannot be changed.'));
  const before: ReplyValues = { note: entry.note, onDate: entry.day };
  const changed = changedValues(before, values);
  const fields = Object.keys(changed) as (keyof ReplyValues)[];
  if (fields.length === 0) return NO_CHANGE;
  const { onDate } = changed;
  refuseIf(replyDateProblem(onDate ?? null, pitch.sentDate, today));
  refuseIf(replyOrderProblem(history, onDate ?? null, id));

  const set =
    entry.datesPitch && onDate !== undefined ? { respondedAt: onDate } : { deleted: false };
  return {
    rows: [setRow('events', id, changed), setRow('submissions', pitch.id, set)],
    events: fields.map((field) => ({
      submissionId: pitch.id,
      type: 'edited',
      field: CORRECTED[field],
      fromValue: before[field],
      toValue: changed[field],
      onDate: today,
    })),
  };
}
