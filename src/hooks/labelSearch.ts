/** Quick log's list of labels: what is typed in its box, and the rows that it then shows. */
import { useEffect, useState } from 'react';

import { FIRST_ROWS } from '@/db/reads/firstRows';
import { labelForm } from '@/domain/forms';
import { lookalikeKey } from '@/domain/lookalikes';
import { typedLabel, type LabelChoice } from '@/domain/pitchDraft';
import { nameTerms, searchWords } from '@/domain/search';
import { cleanLine, nameKey } from '@/domain/text';
import { describeIssue } from '@/i18n/issues';

import { useDraftState } from './drafts';
import { useLabelChoices } from './labels';
import type { QuickLog } from './quickLog';

/** Saved labels that match are suggested before the typed name is offered as a new one. */
const MATCHES_BEFORE_OFFER = 3;

export type LabelItem = LabelChoice | { id: 'offer'; offered: string; hasLookalike: boolean };
export type LabelSearch = ReturnType<typeof useLabelSearch>;

function lookingLike(name: string) {
  const key = name && lookalikeKey(name);
  return (label: LabelChoice) => label.lookalikeKey === key;
}

function withLeading(saved: LabelChoice[], leading: LabelChoice[], name: string) {
  const words = searchWords(name);
  const isAlike = lookingLike(name);
  const first = leading.filter(
    (label) => isAlike(label) || words.every((word) => nameTerms(label.name).includes(word)),
  );
  // By name, since a sync can bring the label that was typed.
  const keys = first.map((label) => label.nameKey);
  return [...first, ...saved.filter((label) => !keys.includes(label.nameKey))];
}

const named = (labels: LabelChoice[], name: string) =>
  labels.find((label) => label.nameKey === nameKey(name));

function withOffer(labels: LabelChoice[], name: string): LabelItem[] {
  if (named(labels, name) || !labelForm.shape.name.safeParse(name).success) return labels;
  const hasLookalike = labels.some(lookingLike(name));
  const offer: LabelItem = { id: 'offer', offered: name, hasLookalike };
  return [...labels.slice(0, MATCHES_BEFORE_OFFER), offer, ...labels.slice(MATCHES_BEFORE_OFFER)];
}

export function useLabelSearch({ draft, leading, tracks: { picks } }: QuickLog) {
  const [query, setQuery] = useDraftState('label box', '');
  const [onlyUnsent, setOnlyUnsent] = useState(false);
  const typed = cleanLine(query);
  const name = labelForm.shape.name.safeParse(typed, { error: describeIssue });
  const { rows, readFor, loadMore } = useLabelChoices(typed);

  // A search finds any label, or a hidden one would be offered as new.
  const hiding = onlyUnsent && !readFor;
  const served = new Set(picks.flatMap(({ pitches }) => pitches.map(({ labelId }) => labelId)));
  const labels = withLeading(rows ?? [], leading, readFor).filter(
    ({ id }) => !hiding || !served.has(id) || id in draft.labels,
  );

  // What is left of a page may be too short to scroll, and so never ask for the next.
  const runsShort = hiding && labels.length < FIRST_ROWS;
  useEffect(() => {
    if (runsShort) loadMore();
  }, [runsShort, loadMore]);

  const alike = labels.filter(lookingLike(typed)).find(({ id }) => !(id in draft.labels));
  const inBox = name.success ? (named(labels, typed) ?? alike ?? typedLabel(typed)) : null;
  return {
    items: rows && withOffer(labels, readFor),
    searched: !!readFor,
    hidesAll: hiding && !!rows?.length && labels.length === 0,
    problem: typed ? name.error?.issues[0]?.message : undefined,
    /** The label whose name, or one like it, stands in the box, unless it is ticked. */
    unticked: inBox && !(inBox.id in draft.labels) ? inBox : null,
    canHide: served.size > 0,
    onlyUnsent,
    setOnlyUnsent,
    query,
    setQuery,
    loadMore,
  };
}
