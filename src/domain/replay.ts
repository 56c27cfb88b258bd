/** What a pitch's events add up to, whichever devices wrote them without seeing each other. */
import type { Day } from './days';
import { closeReasonIn, FOLLOWED_UP, REPEATED, statusIn } from './eventKinds';
import { daySchema, type CloseReason, type Status, type SubmissionEvent } from './rows';

export interface Replayed {
  status: Status;
  closeReason: CloseReason | null;
  /** The event whose day is the pitch's `respondedAt`. */
  dating?: SubmissionEvent;
  /** Undefined where the events do not tell. */
  followUpDate?: Day | null;
  exclusiveUntil?: Day | null;
}

const NO_DATES = { followUpDate: null, exclusiveUntil: null };

/** It applies to the pitch as it really stood, so an answer that the producer had not seen survives. */
function afterClosing(
  before: Replayed,
  event: SubmissionEvent,
  closeReason: CloseReason,
): Replayed {
  if (before.closeReason) return before;
  if (before.status === 'interested') return { ...before, closeReason, ...NO_DATES };
  if (before.status !== 'pending') return before;
  return { status: 'no_response', closeReason, dating: event, ...NO_DATES };
}

function afterStatusChange(before: Replayed, event: SubmissionEvent): Replayed {
  const [status, closeReason] = [statusIn(event), closeReasonIn(event)];
  if (closeReason) return afterClosing(before, event, closeReason);
  if (status === 'pending') return { status, closeReason, exclusiveUntil: null };
  const answered = { status, closeReason, dating: event, ...NO_DATES };
  if (status !== before.status) return answered;
  // The first release took a repeat for a note, and left the dates alone.
  if (event.fromValue === status && event.field !== REPEATED) return { ...before, closeReason };
  const { exclusiveUntil: until } = before;
  const isOver = until && until < (event.onDate ?? until);
  return isOver ? answered : { ...answered, followUpDate: until, exclusiveUntil: until };
}

export function afterEvent(before: Replayed, event: SubmissionEvent): Replayed {
  const { type, field, toValue } = event;
  if (type === 'status_changed') return afterStatusChange(before, event);
  const day = toValue === null ? null : daySchema.safeParse(toValue).data;
  if (field === 'exclusiveUntil') return { ...before, exclusiveUntil: day };
  if (type !== 'postponed' && field !== FOLLOWED_UP && field !== 'followUpDate') return before;
  // A lead that is given a date is open again.
  const isOpenAgain = day && before.status === 'interested';
  return { ...before, followUpDate: day, closeReason: isOpenAgain ? null : before.closeReason };
}

export const JUST_SENT: Replayed = { status: 'pending', closeReason: null };

/** Takes live events, oldest first. */
export const replay = (events: SubmissionEvent[], status = JUST_SENT.status) =>
  events.reduce(afterEvent, { ...JUST_SENT, status });
