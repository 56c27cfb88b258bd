/** The state of Quick log, and what follows from it: the versions, recipients and problems. */
import { useState } from 'react';

import type { LogStart } from '@/commands/navigation';
import type { PitchesToLog } from '@/db/actions/logPitches';
import { noteInput } from '@/domain/forms';
import { pitchCountProblem } from '@/domain/newPitches';
import { followUpProblem, replyDateProblem, sentDateProblem } from '@/domain/pitchDates';
import {
  EMPTY_DRAFT,
  nextDraft,
  outcomeOf,
  termsFor,
  toggled,
  type LabelChoice,
  type LabelTerms,
  type PitchDraft,
} from '@/domain/pitchDraft';
import { say } from '@/i18n';
import { describeIssue } from '@/i18n/issues';
import { useToday } from '@/store/today';

import { useHeldLabels } from './heldLabels';
import { useDefaultDays } from './profile';
import { useTrackPicks } from './trackPicks';

export type QuickLog = ReturnType<typeof useQuickLog>;

const startingDraft = ({ trackId, versionId, labelId }: LogStart): PitchDraft => ({
  ...EMPTY_DRAFT,
  tracks: trackId ? { [trackId]: versionId ?? null } : {},
  labels: labelId ? { [labelId]: {} } : {},
});

export function useQuickLog(start: LogStart) {
  const today = useToday();
  const defaultDays = useDefaultDays();
  const [untouched, setUntouched] = useState(() => startingDraft(start));
  const [draft, setDraft] = useState(untouched);
  const { labels, hold, release } = useHeldLabels(start.labelId);
  const { picks, allRead } = useTrackPicks(draft.tracks);

  const sentDate = draft.sentDate ?? today;
  const outcome = outcomeOf(draft, today);
  const note = noteInput.safeParse(draft.note, { error: describeIssue });

  const recipients = labels.flatMap((label) => {
    const set = draft.labels[label.id];
    if (!set) return [];
    const terms = termsFor(label, set, sentDate, defaultDays);
    const problem = outcome ? null : followUpProblem(terms.followUpDate, sentDate);
    return [{ labelId: label.id, name: label.name, ...terms, problem }];
  });

  const versionIds = picks.flatMap(({ version }) => (version ? [version.id] : []));
  const count = picks.length * recipients.length;
  const broken =
    pitchCountProblem(count) ??
    sentDateProblem(sentDate, today) ??
    replyDateProblem(outcome?.respondedAt ?? null, sentDate, today);
  const misdated = recipients.find(({ problem }) => problem);
  const problem =
    (broken && say(broken)) ??
    (misdated?.problem && `${misdated.name}: ${say(misdated.problem)}`) ??
    note.error?.issues[0]?.message;

  const toLog: PitchesToLog | null =
    count > 0 && allRead && versionIds.length === picks.length && !problem
      ? { versionIds, labels: recipients, sentDate, outcome, note: note.data ?? null }
      : null;

  const change = (part: Partial<PitchDraft>) => setDraft((now) => ({ ...now, ...part }));
  const setTerms = (id: string, terms: LabelTerms) =>
    setDraft((now) => ({
      ...now,
      labels: { ...now.labels, [id]: { ...now.labels[id], ...terms } },
    }));
  const toggleTrack = (id: string) =>
    setDraft((now) => ({ ...now, tracks: toggled(now.tracks, id, null) }));
  const pickVersion = (trackId: string, versionId: string | null) =>
    setDraft((now) => ({ ...now, tracks: { ...now.tracks, [trackId]: versionId } }));
  /** One that was typed, or found by a search, `leads` the list from then on. */
  const toggleLabel = (label: LabelChoice, { leads }: { leads: boolean }) => {
    hold(label, leads);
    setDraft((now) => ({ ...now, labels: toggled(now.labels, label.id, {}) }));
  };

  return {
    draft,
    leading: labels.filter(({ leads }) => leads),
    picks,
    recipients,
    sentDate,
    outcome,
    count,
    problem,
    /** Null until the form can be saved. */
    toLog,
    unsaved: JSON.stringify(draft) !== JSON.stringify(untouched),
    change,
    setTerms,
    toggleTrack,
    toggleLabel,
    pickVersion,
    startAnother() {
      const next = nextDraft(draft);
      setDraft(next);
      setUntouched(next);
      release();
    },
  };
}
