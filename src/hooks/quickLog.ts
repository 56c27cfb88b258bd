/** The state of Quick log, and what follows from it: the versions, recipients and problems. */
import { useEffect, useLayoutEffect, useState } from 'react';

import type { LogStart } from '@/commands/navigation';
import type { PitchesToLog } from '@/db/actions/logPitches';
import { noteInput } from '@/domain/forms';
import { pitchCountProblem, replaceableAmong } from '@/domain/newPitches';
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
import { say, t } from '@/i18n';
import { describeIssue } from '@/i18n/issues';
import { showNotice } from '@/store/notices';
import { useToday } from '@/store/today';

import { useDraft } from './drafts';
import { useHeldLabels, type Held } from './heldLabels';
import { useDefaultDays } from './profile';
import { useTrackPicks, type TrackPicks } from './trackPicks';

export type QuickLog = ReturnType<typeof useQuickLog>;

const startingDraft = (
  { trackId, versionId, replaces }: LogStart,
  labelIds: string[],
): PitchDraft => ({
  ...EMPTY_DRAFT,
  tracks: trackId ? { [trackId]: versionId ?? null } : {},
  labels: Object.fromEntries(labelIds.map((id) => [id, {}])),
  replaces: replaces === 'yes',
});

function useTrackBoxDraft(box: TrackPicks['box']) {
  const { left, store } = useDraft<string[]>('track box');
  useLayoutEffect(
    () => box.subscribe(({ texts }) => store(texts.some(Boolean) ? texts : undefined)),
    [box, store],
  );
  // Before a shared text arrives, which goes on top of these.
  useLayoutEffect(() => {
    if (left) box.setState(({ fills }) => ({ texts: left, fills: fills + 1 }));
  }, [box, left]);
}

export function useQuickLog(start: LogStart) {
  const today = useToday();
  const defaultDays = useDefaultDays();
  const [startIds] = useState(() => start.labelIds?.split(',') ?? []);
  const [untouched, setUntouched] = useState(() => startingDraft(start, startIds));
  const { left, store } = useDraft<{ draft: PitchDraft; tapped: Held[] }>('pitches');
  const [draft, setDraft] = useState({ ...untouched, ...left?.draft });
  const { labels, tapped, hold, release } = useHeldLabels(startIds, left?.tapped);
  const unsaved = JSON.stringify(draft) !== JSON.stringify(untouched);
  useEffect(() => store(unsaved ? { draft, tapped } : undefined), [store, unsaved, draft, tapped]);
  // Its ticks may be out of sight, and a share would add to them.
  useEffect(() => {
    if (left) showNotice(t('What you had entered is back.'));
  }, [left]);
  const tracks = useTrackPicks(draft, setDraft);
  const { picks, versionIds, playlistUrl } = tracks;
  useTrackBoxDraft(tracks.box);

  const sentDate = draft.sentDate ?? today;
  const outcome = outcomeOf(draft, today);
  const note = noteInput.safeParse(draft.note, { error: describeIssue });

  function recipientOf(label: LabelChoice, set: LabelTerms) {
    const terms = termsFor(label, set, sentDate, defaultDays);
    const problem = outcome ? null : followUpProblem(terms.followUpDate, sentDate);
    return { labelId: label.id, name: label.name, ...terms, problem };
  }
  const recipients = labels.flatMap((label) => {
    const set = draft.labels[label.id];
    return set ? recipientOf(label, set) : [];
  });

  const earlier = replaceableAmong(
    picks.flatMap(({ pitches }) => pitches),
    recipients.map(({ labelId }) => labelId),
    sentDate,
  );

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

  const ready = count > 0 && !!versionIds && !problem;

  /** What Save stores, for the ticked labels and one that was only typed. */
  function toLogWith(typed: LabelChoice | null): PitchesToLog | null {
    if (!ready) return null;
    const all = typed ? [...recipients, recipientOf(typed, {})] : recipients;
    const replacedIds = draft.replaces ? earlier.map(({ id }) => id) : [];
    const sending = { sentDate, outcome, playlistUrl, note: note.data ?? null };
    return { versionIds, labels: all, replacedIds, ...sending };
  }

  const change = (part: Partial<PitchDraft>) => setDraft((now) => ({ ...now, ...part }));
  const setTerms = (id: string, terms: LabelTerms) =>
    setDraft((now) => ({
      ...now,
      labels: { ...now.labels, [id]: { ...now.labels[id], ...terms } },
    }));
  /** One that was typed, or found by a search, `leads` the list from then on. */
  const toggleLabel = (label: LabelChoice, { leads }: { leads: boolean }) => {
    hold(label, leads);
    setDraft((now) => ({ ...now, labels: toggled(now.labels, label.id, {}) }));
  };

  return {
    draft,
    leading: labels.filter(({ leads }) => leads),
    tracks,
    recipients,
    earlier,
    sentDate,
    outcome,
    count,
    problem,
    ready,
    toLogWith,
    unsaved,
    change,
    setTerms,
    toggleLabel,
    startAnother() {
      const next = nextDraft(draft);
      setDraft(next);
      setUntouched(next);
      release();
    },
  };
}
