/** Logging pitches: one for each pair of a chosen version and a chosen label. */
import type { Day } from './days';
import { phrase, refuseIf } from './phrase';
import { followUpProblem, replyDateProblem, sentDateProblem } from './pitchDates';
import { isOpen, type Pitch } from './pitchState';
import { joinPlans, type NewEvent, type Plan } from './plan';
import type { Method, ResponseStatus, Version } from './rows';

const MAX_PITCHES_AT_ONCE = 2000;

export interface Recipient {
  labelId: string;
  method: Method;
  followUpDate: Day;
}

export interface Sending {
  sentDate: Day;
  note: string | null;
  /** The one link that all of it went out with. */
  playlistUrl?: string | null;
  /** How an old pitch ended, when it is entered afterwards. The day may be unknown. */
  outcome: { status: ResponseStatus; respondedAt: Day | null } | null;
}

export const pitchCountProblem = (count: number) =>
  count > MAX_PITCHES_AT_ONCE
    ? phrase('Log at most {{max}} pitches at once.', { max: MAX_PITCHES_AT_ONCE })
    : null;

/** Of the ticked tracks' pitches, those that new ones can replace: open, and not sent later. */
export const replaceableAmong = (pitches: Pitch[], labelIds: string[], sentDate: Day) =>
  pitches.filter(
    (pitch) => labelIds.includes(pitch.labelId) && isOpen(pitch) && pitch.sentDate <= sentDate,
  );

function planOne(id: string, version: Version, to: Recipient, sending: Sending): Plan {
  const { sentDate, note, playlistUrl = null, outcome } = sending;
  const events: NewEvent[] = [
    { submissionId: id, type: 'created', toValue: 'pending', onDate: sentDate },
  ];
  if (outcome) {
    events.push({
      submissionId: id,
      type: 'status_changed',
      fromValue: 'pending',
      toValue: outcome.status,
      onDate: outcome.respondedAt,
    });
  }
  const create = {
    trackId: version.trackId,
    versionId: version.id,
    sentUrl: version.demoUrl,
    playlistUrl,
    labelId: to.labelId,
    method: to.method,
    sentDate,
    followUpDate: outcome ? null : to.followUpDate,
    status: outcome?.status ?? 'pending',
    respondedAt: outcome?.respondedAt ?? null,
    postponeCount: 0,
    note,
  } as const;
  return { rows: [{ table: 'submissions', id, create }], events };
}

export function planNewPitches(
  versions: Version[],
  recipients: Recipient[],
  sending: Sending,
  today: Day,
  newId: () => string,
): Plan {
  const { sentDate, outcome } = sending;
  refuseIf(pitchCountProblem(versions.length * recipients.length));
  refuseIf(sentDateProblem(sentDate, today));
  if (outcome) refuseIf(replyDateProblem(outcome.respondedAt, sentDate, today));
  else for (const { followUpDate } of recipients) refuseIf(followUpProblem(followUpDate, sentDate));

  const pairs = recipients.flatMap((to) => versions.map((version) => ({ to, version })));
  // Lists order the pitches of one save by id, and a label's should stand together.
  const ids = pairs.map(() => newId()).sort();
  return joinPlans(pairs.map(({ to, version }, at) => planOne(ids[at]!, version, to, sending)));
}
