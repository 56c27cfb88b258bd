/** The pitches of one track with one label, across its versions, as one story. */
import { laterDay, type Day } from './days';
import { historyOf, type HistoryEntry } from './history';
import type { Pitch } from './pitchState';
import type { SubmissionEvent } from './rows';

const SETS_STATUS: HistoryEntry['kind'][] = ['response', 'closed', 'reopened'];

/** A step stands at its day, but never before its sending or an earlier change of status. */
function placed(history: HistoryEntry[], sentDate: Day) {
  let statusDay = sentDate;
  return history.map((entry) => {
    if (!SETS_STATUS.includes(entry.kind))
      return { entry, place: laterDay(sentDate, entry.day ?? statusDay) };
    statusDay = laterDay(statusDay, entry.day ?? statusDay);
    return { entry, place: statusDay };
  });
}

const isReplacement = (entry: HistoryEntry) =>
  entry.kind === 'closed' && entry.reason === 'replaced';

/** A pitch that was replaced right beside another's sending is told once, in that sending. */
function withReplacementsJoined(entries: HistoryEntry[]): HistoryEntry[] {
  const isOther = (entry: HistoryEntry) => !isReplacement(entry);
  const successors = new Map(
    entries.filter(isReplacement).map((closing) => {
      const position = entries.indexOf(closing);
      const beside = [
        entries.slice(position).find(isOther),
        entries.slice(0, position).filter(isOther).at(-1),
      ];
      const isSuccessor = (entry?: HistoryEntry) =>
        entry?.kind === 'sent' && entry.pitchId !== closing.pitchId && entry.day === closing.day;
      return [closing, beside.find(isSuccessor)];
    }),
  );
  return entries
    .filter((entry) => !successors.get(entry))
    .map((entry) => {
      const replaces = [...successors.keys()].filter(
        (closing) => successors.get(closing) === entry,
      );
      return entry.kind === 'sent' ? { ...entry, replaces } : entry;
    });
}

/** Both lists are newest first. The steps tell the corrected story, and the edits how it was corrected. */
export function conversationOf(pitches: Pitch[], liveEvents: SubmissionEvent[]) {
  const entries = pitches
    .flatMap((pitch) => {
      const events = liveEvents.filter(({ submissionId }) => submissionId === pitch.id);
      return placed(historyOf(pitch, events), pitch.sentDate);
    })
    .map(({ entry, place }, index) => ({ entry, index, key: `${place} ${entry.at}` }))
    .sort((a, b) => (a.key === b.key ? b.index - a.index : a.key < b.key ? 1 : -1))
    .map(({ entry }) => entry);
  return {
    steps: withReplacementsJoined(entries.filter(({ kind }) => kind !== 'edited')),
    edits: entries.filter(({ kind }) => kind === 'edited'),
  };
}
