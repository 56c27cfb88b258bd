/** The labels that were tapped in Quick log, kept because its list reads only its first rows. */
import { useState } from 'react';

import { isTyped, type LabelChoice } from '@/domain/pitchDraft';

import { useLabelChoicesById } from './labels';

/** A label that `leads` is shown above the list, since the list itself may not reach it. */
export type Held = LabelChoice & { leads: boolean };

export function useHeldLabels(startIds: string[], tappedBefore: Held[] = []) {
  const [tapped, setTapped] = useState(tappedBefore);
  const savedIds = tapped.filter((label) => !isTyped(label)).map(({ id }) => id);
  const read = useLabelChoicesById([...startIds, ...savedIds]);
  const asRead = (id: string, leads: boolean) =>
    read?.labels
      .filter((label) => label.id === id)
      .map((label) => ({ ...label, leads: leads || !!label.mergedInto })) ?? [];

  // The tapped copy is used until the label is read by id, which then follows other devices' edits.
  const labels: Held[] = [
    ...tapped.flatMap((label) =>
      read?.ids.includes(label.id) ? asRead(label.id, label.leads) : label,
    ),
    ...startIds.flatMap((id) => asRead(id, true)),
  ];

  function hold(label: LabelChoice, leads: boolean) {
    setTapped((now) => {
      const before = now.find(({ id }) => id === label.id);
      if (startIds.includes(label.id) || before?.leads || (before && !leads)) return now;
      return [{ ...label, leads }, ...now.filter((other) => other !== before)];
    });
  }

  return { labels, tapped, hold, release: () => setTapped([]) };
}
