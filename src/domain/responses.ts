/** What happens to a pitch after it is sent: responses, follow-ups and a re-sent link. */
import { laterDay, plusDays, type Day } from './days';
import { phrase, refuseIf } from './phrase';
import { nextFollowUpProblem, replyDateProblem } from './pitchDates';
import { dueDateOf, hasOldLink, isOpen, type Pitch } from './pitchState';
import { NO_CHANGE, type Edits, type NewEvent, type Plan } from './plan';
import type { ResponseStatus, Submission } from './rows';

export const POSTPONE_PRESETS = [3, 7, 14];

/** The `field` of the `edited` event that says the producer really chased. */
export const FOLLOWED_UP = 'followedUp';

export interface Reply {
  status: ResponseStatus;
  note: string | null;
  /** Null for today. */
  onDate: Day | null;
}

const withEvent = (
  { id }: Submission,
  set: Edits<'submissions'>,
  event: Omit<NewEvent, 'submissionId'>,
): Plan => ({
  rows: [{ table: 'submissions', id, set }],
  events: [{ ...event, submissionId: id }],
});

function checkNextFollowUp(pitch: Submission, day: Day, today: Day) {
  refuseIf(isOpen(pitch) ? null : phrase('This pitch is closed. Reopen it to follow up.'));
  refuseIf(nextFollowUpProblem(day, pitch.sentDate, today));
}

export function planResponse(pitch: Submission, { status, note, onDate }: Reply, today: Day): Plan {
  refuseIf(replyDateProblem(onDate, pitch.sentDate, today));
  const repeated = status === pitch.status;
  if (repeated && !note) return NO_CHANGE;
  // Today is before the sent date for a pitch just logged in a zone further east.
  const day = onDate ?? laterDay(today, pitch.sentDate);
  return withEvent(
    pitch,
    // A repeat stamps the status too, so that after a merge it agrees with the newest event.
    repeated ? { status } : { status, respondedAt: day, followUpDate: null },
    { type: 'status_changed', fromValue: pitch.status, toValue: status, note, onDate: day },
  );
}

export function planReopen(pitch: Submission, followUpDate: Day, note: string | null, today: Day) {
  if (pitch.status === 'pending') return NO_CHANGE;
  refuseIf(nextFollowUpProblem(followUpDate, pitch.sentDate, today));
  return withEvent(
    pitch,
    { status: 'pending', respondedAt: null, followUpDate },
    { type: 'status_changed', fromValue: pitch.status, toValue: 'pending', note, onDate: today },
  );
}

export const postponedBy = (pitch: Submission, days: number, defaultDays: number, today: Day) =>
  plusDays(laterDay(today, dueDateOf(pitch, defaultDays) ?? today), days);

export function planPostpone(pitch: Submission, to: Day, defaultDays: number, today: Day): Plan {
  checkNextFollowUp(pitch, to, today);
  const from = dueDateOf(pitch, defaultDays);
  if (to === from) return NO_CHANGE;
  // An Interested pitch that gets its first date has not been put off.
  if (from === null) {
    return withEvent(
      pitch,
      { followUpDate: to },
      { type: 'edited', field: 'followUpDate', toValue: to, onDate: today },
    );
  }
  return withEvent(
    pitch,
    { followUpDate: to, postponeCount: pitch.postponeCount + 1 },
    { type: 'postponed', fromValue: from, toValue: to, onDate: today },
  );
}

export function planFollowedUp(pitch: Submission, next: Day, note: string | null, today: Day) {
  checkNextFollowUp(pitch, next, today);
  return withEvent(
    pitch,
    { followUpDate: next },
    {
      type: 'edited',
      field: FOLLOWED_UP,
      fromValue: pitch.followUpDate,
      toValue: next,
      note,
      onDate: today,
    },
  );
}

export function planResent(pitch: Pitch, today: Day): Plan {
  if (!hasOldLink(pitch)) return NO_CHANGE;
  return withEvent(
    pitch,
    { sentUrl: pitch.demoUrl },
    {
      type: 'edited',
      field: 'sentUrl',
      fromValue: pitch.sentUrl,
      toValue: pitch.demoUrl,
      onDate: today,
    },
  );
}
