/** The labels that Quick log has been asked about. Its list comes in pages, which may lack them. */
import { useState } from 'react';

import { isTyped, type LabelChoice } from '@/domain/pitchDraft';

import { useLabelChoicesById } from './labels';

/** One that `leads` stands above the list, where it can be seen. */
type Held = LabelChoice & { leads: boolean };

export function useHeldLabels(startId: string | undefined) {
  const [tapped, setTapped] = useState<Held[]>([]);
  const savedIds = tapped.filter((label) => !isTyped(label)).map(({ id }) => id);
  const read = useLabelChoicesById(startId ? [startId, ...savedIds] : savedIds);
  const asRead = (id: string | undefined, leads: boolean) =>
    read?.labels
      .filter((label) => label.id === id)
      .map((label) => ({ ...label, leads: leads || !!label.mergedInto })) ?? [];

  // A tap shows at once. From its first read on, a label follows what a sync does to it.
  const labels: Held[] = [
    ...tapped.flatMap((label) =>
      read?.ids.includes(label.id) ? asRead(label.id, label.leads) : label,
    ),
    ...asRead(startId, true),
  ];

  function hold(label: LabelChoice, leads: boolean) {
    setTapped((now) => {
      const before = now.find(({ id }) => id === label.id);
      if (label.id === startId || before?.leads || (before && !leads)) return now;
      return [{ ...label, leads }, ...now.filter((other) => other !== before)];
    });
  }

  return { labels, hold, release: () => setTapped([]) };
}
