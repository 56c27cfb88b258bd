/** What happens to a pitch after it is sent: responses, notes, follow-ups and its closing. */
import { laterDay, plusDays, type Day } from './days';
import { FOLLOWED_UP, REPEATED, SAID } from './eventKinds';
import { phrase, refuseIf } from './phrase';
import { nextFollowUpProblem, replyDateProblem } from './pitchDates';
import { dueDateOf, exclusivityOf, hasOldLink, isOpen, type Pitch } from './pitchState';
import {
  changedValues,
  joinPlans,
  NO_CHANGE,
  setRow,
  type Edits,
  type NewEvent,
  type Plan,
} from './plan';
import type { CloseReason, ResponseStatus, Submission } from './rows';
import { fieldTime, stampAfter, STEP_MS } from './stamps';

export const POSTPONE_PRESETS = [3, 7, 14];

export interface Reply {
  status: ResponseStatus;
  note: string | null;
  /** Null for today. */
  onDate: Day | null;
}

const withEvents = (
  { id }: Submission,
  set: Edits<'submissions'>,
  ...events: Omit<NewEvent, 'submissionId'>[]
): Plan => ({
  rows: [{ table: 'submissions', id, set }],
  events: events.map((event) => ({ ...event, submissionId: id })),
});

/** Today is before the sent date for a pitch just logged in a zone further east. */
const dayFor = (pitch: Submission, today: Day) => laterDay(today, pitch.sentDate);

const endOfExclusivity = (pitch: Submission) =>
  pitch.exclusiveUntil ? { exclusiveUntil: null } : {};

function checkNextFollowUp(pitch: Submission, day: Day, today: Day) {
  refuseIf(isOpen(pitch) ? null : phrase('This pitch is closed. Reopen it to follow up.'));
  refuseIf(nextFollowUpProblem(day, pitch.sentDate, today));
}

/** The same response again is a response too. A running exclusivity outlasts only Interested. */
export function planResponse(pitch: Submission, { status, note, onDate }: Reply, today: Day): Plan {
  refuseIf(replyDateProblem(onDate, pitch.sentDate, today));
  const day = onDate ?? dayFor(pitch, today);
  const exclusive = status === 'interested' ? exclusivityOf(pitch, today) : null;
  return withEvents(
    pitch,
    {
      status,
      respondedAt: day,
      closeReason: null,
      followUpDate: exclusive,
      ...(!exclusive && endOfExclusivity(pitch)),
    },
    {
      type: 'status_changed',
      fromValue: pitch.status,
      toValue: status,
      note,
      onDate: day,
      field: status === pitch.status ? REPEATED : null,
    },
  );
}

/** No field changes, but the pitch is stamped, so that the note outlives an earlier delete. */
export function planNote(pitch: Submission, note: string, onDate: Day | null, today: Day): Plan {
  refuseIf(replyDateProblem(onDate, pitch.sentDate, today));
  const day = onDate ?? dayFor(pitch, today);
  return withEvents(pitch, { deleted: false }, { type: 'edited', field: SAID, note, onDate: day });
}

/** The producer ends it, not the label. So Interested keeps its status, and Pending had no response. */
export function planClosing(pitch: Submission, closeReason: CloseReason, today: Day): Plan {
  if (!isOpen(pitch)) return NO_CHANGE;
  const onDate = dayFor(pitch, today);
  const unanswered =
    pitch.status === 'pending' && ({ status: 'no_response', respondedAt: onDate } as const);
  const set = { status: pitch.status, ...unanswered, closeReason, followUpDate: null };
  return withEvents(
    pitch,
    { ...set, ...endOfExclusivity(pitch) },
    {
      type: 'status_changed',
      field: closeReason,
      fromValue: pitch.status,
      toValue: set.status,
      onDate,
    },
  );
}

export function planReopen(pitch: Submission, followUpDate: Day, note: string | null, today: Day) {
  // Another device may have reopened it while the note was typed.
  if (pitch.status === 'pending') return note ? planNote(pitch, note, null, today) : NO_CHANGE;
  refuseIf(nextFollowUpProblem(followUpDate, pitch.sentDate, today));
  return withEvents(
    pitch,
    {
      status: 'pending',
      respondedAt: null,
      closeReason: null,
      followUpDate,
      ...endOfExclusivity(pitch),
    },
    { type: 'status_changed', fromValue: pitch.status, toValue: 'pending', note, onDate: today },
  );
}

export const exclusivityProblem = (until: Day, today: Day) =>
  until < today ? phrase('An exclusivity cannot end in the past.') : null;

/** Its last day is the follow-up date, unless the pitch has an earlier one of its own. */
export function planExclusivity(pitch: Submission, until: Day | null, today: Day): Plan {
  const { exclusiveUntil, followUpDate: from } = pitch;
  if (until === exclusiveUntil) return NO_CHANGE;
  if (until) {
    const isLive = pitch.status === 'interested' && isOpen(pitch);
    refuseIf(isLive ? null : phrase('Only an Interested pitch can be exclusive.'));
    refuseIf(exclusivityProblem(until, today));
  }
  const own = from === exclusiveUntil ? null : from;
  const to = own && (!until || own < until) ? own : until;
  const edited = { type: 'edited', onDate: today } as const;
  return withEvents(
    pitch,
    changedValues(pitch, { exclusiveUntil: until, followUpDate: to }),
    { ...edited, field: 'exclusiveUntil', fromValue: exclusiveUntil, toValue: until },
    ...(to === from ? [] : [{ ...edited, field: 'followUpDate', fromValue: from, toValue: to }]),
  );
}

export const postponedBy = (pitch: Submission, days: number, defaultDays: number, today: Day) =>
  plusDays(laterDay(today, dueDateOf(pitch, defaultDays) ?? today), days);

export function planPostpone(pitch: Submission, to: Day, defaultDays: number, today: Day): Plan {
  checkNextFollowUp(pitch, to, today);
  const from = dueDateOf(pitch, defaultDays);
  if (to === from) return NO_CHANGE;
  const change = { fromValue: from, toValue: to, onDate: today };
  // A first date, or an earlier one, puts nothing off.
  if (from === null || to < from)
    return withEvents(
      pitch,
      { followUpDate: to },
      { type: 'edited', field: 'followUpDate', ...change },
    );
  const postponeCount = pitch.postponeCount + 1;
  return withEvents(pitch, { followUpDate: to, postponeCount }, { type: 'postponed', ...change });
}

export const nextFollowUp = (pitch: Submission, days: number, today: Day) =>
  plusDays(dayFor(pitch, today), days);

export function planFollowedUp(pitch: Submission, next: Day, note: string | null, today: Day) {
  checkNextFollowUp(pitch, next, today);
  return withEvents(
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
  const noted = withEvents(
    pitch,
    { deleted: false },
    {
      type: 'edited',
      field: 'sentUrl',
      fromValue: pitch.sentUrl,
      toValue: pitch.demoUrl,
      onDate: today,
    },
  );
  // The link shares its stamp with the version, so a correction of that elsewhere must stay ahead.
  const at = stampAfter(fieldTime('submissions', pitch, 'sentUrl'), STEP_MS.outliveUndo);
  return joinPlans([
    { rows: [{ ...setRow('submissions', pitch.id, { sentUrl: pitch.demoUrl }), at }] },
    noted,
  ]);
}
