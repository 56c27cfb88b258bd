/** A pitch's events as its timeline. */
import { dayOf, daysBetween, type Day } from './days';
import type { Pitch } from './pitchState';
import { FOLLOWED_UP } from './responses';
import { METHODS, RESPONSES, type Method, type ResponseStatus, type SubmissionEvent } from './rows';

type Entry =
  | { kind: 'sent'; versionLabel: string; method: Method }
  | { kind: 'response'; status: ResponseStatus; repeated: boolean; daysTaken: number | null }
  | { kind: 'reopened' }
  | { kind: 'postponed' | 'followedUp' | 'resent'; from: string | null; to: string | null }
  | { kind: 'edited'; field: string | null; from: string | null; to: string | null };

export type HistoryEntry = Entry & { id: string; day: Day; note: string | null };

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Events can share a stamp. Among responses the value then decides, as it does in a merge. */
const orderKey = ({ type, at, field, toValue, id }: SubmissionEvent) =>
  `${type === 'created' ? 0 : 1} ${at} ${field ?? ''} ${toValue ?? ''} ${id}`;

export const oldestFirst = (events: SubmissionEvent[]) =>
  [...events].sort((a, b) => compare(orderKey(a), orderKey(b)));

function entryOf(event: SubmissionEvent, day: Day, pitch: Pitch, all: SubmissionEvent[]): Entry {
  const change = { from: event.fromValue, to: event.toValue };
  switch (event.type) {
    case 'created': {
      // What was logged at first is what the earliest edit changed away from.
      const original = (field: string) => all.find((other) => other.field === field)?.fromValue;
      return {
        kind: 'sent',
        versionLabel: original('versionId') ?? pitch.versionLabel,
        method: METHODS.find((method) => method === original('method')) ?? pitch.method,
      };
    }
    case 'status_changed': {
      const status = RESPONSES.find((response) => response === event.toValue);
      if (!status) return { kind: 'reopened' };
      const days = daysBetween(pitch.sentDate, day);
      const repeated = event.fromValue === status;
      return { kind: 'response', status, repeated, daysTaken: days < 0 ? null : days };
    }
    case 'postponed':
      return { kind: 'postponed', ...change };
    case 'edited':
      if (event.field === FOLLOWED_UP) return { kind: 'followedUp', ...change };
      if (event.field === 'sentUrl') return { kind: 'resent', ...change };
      return { kind: 'edited', field: event.field, ...change };
  }
}

/** Newest first. */
export function historyOf(pitch: Pitch, liveEvents: SubmissionEvent[]): HistoryEntry[] {
  const events = oldestFirst(liveEvents);
  return events
    .map((event) => {
      const day = event.onDate ?? dayOf(new Date(event.at));
      return { ...entryOf(event, day, pitch, events), id: event.id, day, note: event.note };
    })
    .reverse();
}
