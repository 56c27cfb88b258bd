/**
 * A pitch's fields merge one by one, while its events all survive. An Undo or a corrected reply date
 * can therefore cover another device's answer. The history is then the truth.
 */
import { repair } from './edits';
import { oldestFirst } from './history';
import type { Edits } from './plan';
import { FOLLOWED_UP } from './responses';
import { daySchema, RESPONSES, type Submission, type SubmissionEvent } from './rows';
import { fieldTime, latestOf, stampAfter, STEP_MS } from './stamps';

const responseIn = ({ type, toValue }: SubmissionEvent) =>
  type === 'status_changed' ? RESPONSES.find((status) => status === toValue) : undefined;

const setsStatus = ({ type }: SubmissionEvent) => type === 'created' || type === 'status_changed';

const setsFollowUp = ({ type, field }: SubmissionEvent) =>
  type === 'postponed' || field === FOLLOWED_UP || field === 'followUpDate';

const coversAnswers = ({ type, field, deleted }: SubmissionEvent) =>
  field === 'respondedAt' || (deleted && type === 'status_changed');

function statusByHistory(pitch: Submission, events: SubmissionEvent[]): Edits<'submissions'> {
  const newest = events.filter((event) => !event.deleted && setsStatus(event)).at(-1);
  if (!newest || !events.some(coversAnswers)) return {};
  // A status well after the last event is one whose own event is still on its way.
  const lastEvent = events.reduce((last, { updatedAt }) => latestOf(last, updatedAt), '');
  const settledUntil = stampAfter(lastEvent, 2 * STEP_MS.edit);
  const status = responseIn(newest) ?? 'pending';
  if (status === pitch.status || fieldTime('submissions', pitch, 'status') > settledUntil)
    return {};
  return { status, respondedAt: status === 'pending' ? null : newest.onDate };
}

function followUpByHistory(pitch: Submission, events: SubmissionEvent[]): Edits<'submissions'> {
  const setAt = fieldTime('submissions', pitch, 'followUpDate');
  if (!events.some(({ deleted, updatedAt }) => deleted && updatedAt === setAt)) return {};
  const newest = events
    .filter((event) => !event.deleted && (setsStatus(event) || setsFollowUp(event)))
    .at(-1);
  if (!newest) return {};
  if (setsFollowUp(newest)) return { followUpDate: daySchema.safeParse(newest.toValue).data };
  return responseIn(newest) && newest.fromValue !== newest.toValue ? { followUpDate: null } : {};
}

/** Takes all of the pitch's events, undone ones too. Answers the same pitch if it agrees with them. */
export function agreeWithHistory(pitch: Submission, allEvents: SubmissionEvent[]): Submission {
  const events = oldestFirst(allEvents);
  return repair('submissions', pitch, {
    ...statusByHistory(pitch, events),
    ...followUpByHistory(pitch, events),
  });
}
