/**
 * A pitch's fields merge one by one, while its events all survive. An Undo or a corrected reply date
 * can therefore cover another device's answer. The history is then the truth.
 */
import { repair } from './edits';
import {
  closeReasonIn,
  CORRECTED,
  FOLLOWED_UP,
  oldestFirst,
  setsStatus,
  statusIn,
} from './eventKinds';
import type { Edits } from './plan';
import { daySchema, type Submission, type SubmissionEvent } from './rows';
import { fieldTime, latestOf, stampAfter, STEP_MS } from './stamps';

const setsFollowUp = ({ type, field }: SubmissionEvent) =>
  type === 'postponed' || field === FOLLOWED_UP || field === 'followUpDate';

/** The first release's withdrawals count too, since their pitches lack the reason. */
const leavesDoubt = (event: SubmissionEvent) =>
  event.field === 'respondedAt' ||
  event.field === CORRECTED.onDate ||
  (event.type === 'status_changed' && (event.deleted || closeReasonIn(event) !== null));

function statusByHistory(pitch: Submission, events: SubmissionEvent[]): Edits<'submissions'> {
  const newest = events.filter((event) => !event.deleted && setsStatus(event)).at(-1);
  if (!newest || !events.some(leavesDoubt)) return {};
  // A status well after the last event is one whose own event is still on its way.
  const lastEvent = events.reduce((last, { updatedAt }) => latestOf(last, updatedAt), '');
  if (fieldTime('submissions', pitch, 'status') > stampAfter(lastEvent, 2 * STEP_MS.edit))
    return {};
  const [status, closeReason] = [statusIn(newest), closeReasonIn(newest)];
  if (status === pitch.status) return { closeReason };
  return { status, closeReason, respondedAt: status === 'pending' ? null : newest.onDate };
}

function followUpByHistory(pitch: Submission, events: SubmissionEvent[]): Edits<'submissions'> {
  const setAt = fieldTime('submissions', pitch, 'followUpDate');
  if (!events.some(({ deleted, updatedAt }) => deleted && updatedAt === setAt)) return {};
  const newest = events
    .filter((event) => !event.deleted && (setsStatus(event) || setsFollowUp(event)))
    .at(-1);
  if (!newest || newest.at === pitch.createdAt) return {};
  if (setsFollowUp(newest)) return { followUpDate: daySchema.safeParse(newest.toValue).data };
  // What a repeat or a reopening did to the date cannot be told from its event.
  const isNewAnswer = statusIn(newest) !== 'pending' && newest.fromValue !== newest.toValue;
  return isNewAnswer || closeReasonIn(newest) ? { followUpDate: null } : {};
}

/** Takes all of the pitch's events, undone ones too. Answers the same pitch if it agrees with them. */
export function agreeWithHistory(pitch: Submission, allEvents: SubmissionEvent[]): Submission {
  const events = oldestFirst(allEvents);
  return repair('submissions', pitch, {
    ...statusByHistory(pitch, events),
    ...followUpByHistory(pitch, events),
  });
}
