/** One pitch's events as its story, with every correction applied. */
import { dayOf, daysBetween, type Day } from './days';
import { closeReasonIn, FOLLOWED_UP, oldestFirst, SAID, statusIn } from './eventKinds';
import type { Pitch } from './pitchState';
import { afterEvent, JUST_SENT, replay } from './replay';
import type { CloseReason, Method, ResponseStatus, Submission, SubmissionEvent } from './rows';
import { fieldTime } from './stamps';

type Change = { from: string | null; to: string | null };

type Entry =
  | {
      kind: 'sent';
      method: Method;
      corrected: boolean;
      replaces?: { pitchId: string; versionLabel: string }[];
    }
  | { kind: 'response'; status: ResponseStatus; repeated: boolean; daysTaken: number | null }
  | { kind: 'closed'; reason: CloseReason }
  | { kind: 'reopened' | 'said' }
  | ({ kind: 'postponed' | 'followedUp' | 'resent' | 'redated' | 'exclusive' } & Change)
  | ({ kind: 'edited'; field: string | null } & Change);

export type HistoryEntry = Entry & {
  id: string;
  pitchId: string;
  versionLabel: string;
  at: string;
  /** Null where nobody knows it, as for a reply that was entered long afterwards. */
  day: Day | null;
  note: string | null;
  /** Its day is the pitch's `respondedAt`. */
  datesPitch?: boolean;
};

export type ResponseEntry = Extract<HistoryEntry, { kind: 'response' }>;

/** Edits of these change what the first step says. */
const SENT_FIELDS: (string | null)[] = ['versionId', 'labelId', 'method', 'sentDate'];

export const dayTime = (event: SubmissionEvent) => fieldTime('events', event, 'onDate');

/** Other clients may date an event by its stamp alone. This app leaves only an unknown day empty. */
export function storedDay(event: SubmissionEvent, pitch: Submission): Day | null {
  const isUnknown = event.at === pitch.createdAt || dayTime(event) !== event.createdAt;
  return event.onDate ?? (isUnknown ? null : dayOf(new Date(event.at)));
}

function statusEntry(event: SubmissionEvent, day: Day | null, { sentDate }: Pitch): Entry {
  const [status, reason] = [statusIn(event), closeReasonIn(event)];
  if (reason) return { kind: 'closed', reason };
  if (status === 'pending') return { kind: 'reopened' };
  const daysTaken = day !== null && day >= sentDate ? daysBetween(sentDate, day) : null;
  return { kind: 'response', status, repeated: event.fromValue === status, daysTaken };
}

function changeEntry(event: SubmissionEvent, all: SubmissionEvent[]): Entry {
  const { type, field, at } = event;
  const change = { from: event.fromValue, to: event.toValue };
  if (type === 'postponed') return { kind: 'postponed', ...change };
  if (field === SAID) return { kind: 'said' };
  if (field === FOLLOWED_UP) return { kind: 'followedUp', ...change };
  if (field === 'sentUrl') return { kind: 'resent', ...change };
  if (field === 'exclusiveUntil') return { kind: 'exclusive', ...change };
  // A new follow-up date is a step of its own, unless it came along with other changes.
  const isAlone = !all.some((other) => other !== event && other.at === at);
  if (field === 'followUpDate' && isAlone) return { kind: 'redated', ...change };
  return { kind: 'edited', field, ...change };
}

/** In the order in which it was recorded, oldest first. */
export function historyOf(pitch: Pitch, liveEvents: SubmissionEvent[]): HistoryEntry[] {
  const events = oldestFirst(liveEvents).filter(({ type }) => type !== 'created');
  const own = { pitchId: pitch.id, versionLabel: pitch.versionLabel };
  const sent: HistoryEntry = {
    ...own,
    kind: 'sent',
    method: pitch.method,
    corrected: events.some(({ field }) => SENT_FIELDS.includes(field)),
    id: pitch.id,
    at: pitch.createdAt,
    day: pitch.sentDate,
    note: null,
  };
  const { dating } = replay(events);
  let standing = JUST_SENT;
  const later = events.flatMap((event): HistoryEntry | [] => {
    const before = standing;
    standing = afterEvent(before, event);
    // Another device had answered or closed the pitch already.
    if (standing === before && closeReasonIn(event)) return [];
    const day = storedDay(event, pitch);
    const entry =
      event.type === 'status_changed' ? statusEntry(event, day, pitch) : changeEntry(event, events);
    return {
      ...entry,
      ...own,
      id: event.id,
      at: event.at,
      day,
      note: event.note,
      datesPitch: event === dating,
    };
  });
  return [sent, ...later];
}

/** The label's own answers. No Response is the producer giving up. */
export const isReply = (entry: HistoryEntry): entry is ResponseEntry =>
  entry.kind === 'response' && entry.status !== 'no_response';
