/** One pitch's events as its story, with every correction applied. */
import { dayOf, daysBetween, type Day } from './days';
import { closeReasonIn, FOLLOWED_UP, oldestFirst, SAID, statusIn } from './eventKinds';
import type { Pitch } from './pitchState';
import type { CloseReason, Method, ResponseStatus, Status, SubmissionEvent } from './rows';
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
  | { kind: 'closed'; reason: CloseReason; status: Status }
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
};

export type ResponseEntry = Extract<HistoryEntry, { kind: 'response' }>;

/** Edits of these change what the first step says. */
const SENT_FIELDS: (string | null)[] = ['versionId', 'labelId', 'method', 'sentDate'];

const dayTime = (event: SubmissionEvent) => fieldTime('events', event, 'onDate');

/** Other clients may date an event by its stamp alone. This app leaves only an unknown day empty. */
function storedDay(event: SubmissionEvent, pitch: Pitch): Day | null {
  const isUnknown = event.at === pitch.createdAt || dayTime(event) !== event.createdAt;
  return event.onDate ?? (isUnknown ? null : dayOf(new Date(event.at)));
}

/** An edit of the pitch's reply date corrects the response that had given it that date. */
function correctedDays(pitch: Pitch, events: SubmissionEvent[]) {
  const days = new Map(events.map((event) => [event, storedDay(event, pitch)]));
  let run: SubmissionEvent[] = [];
  for (const event of events) {
    if (event.type === 'status_changed') {
      const isRepeat = event.fromValue === event.toValue;
      // Closing an Interested pitch leaves its reply date as it was.
      if (!(isRepeat && closeReasonIn(event))) run = isRepeat ? [event, ...run] : [event];
    } else if (event.field === 'respondedAt') {
      const target = run.find((response) => days.get(response) === event.fromValue) ?? run[0];
      if (target && dayTime(target) <= event.at) days.set(target, event.toValue);
    }
  }
  return days;
}

function statusEntry(event: SubmissionEvent, day: Day | null, { sentDate }: Pitch): Entry {
  const [status, reason] = [statusIn(event), closeReasonIn(event)];
  if (reason) return { kind: 'closed', reason, status };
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
  const days = correctedDays(pitch, events);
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
  const later = events.map((event): HistoryEntry => {
    const day = days.get(event) ?? null;
    const entry =
      event.type === 'status_changed' ? statusEntry(event, day, pitch) : changeEntry(event, events);
    return { ...entry, ...own, id: event.id, at: event.at, day, note: event.note };
  });
  return [sent, ...later];
}

/** The label's own answers. No Response is the producer giving up. */
export const isReply = (entry: HistoryEntry): entry is ResponseEntry =>
  entry.kind === 'response' && entry.status !== 'no_response';

/** The entry that the pitch's `respondedAt` is the day of, if it has one. */
export function datingEntry(history: HistoryEntry[]) {
  const newestFirst = [...history].reverse();
  const status = newestFirst.find(({ kind }) => kind === 'response' || kind === 'reopened');
  return status?.kind === 'response' ? status : undefined;
}
