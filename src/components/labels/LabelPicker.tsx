/** Picks a saved label. */
import { useState } from 'react';

import { LabelCircle } from '@/components/ui/Artwork';
import { PickerSheet, type PickerProps } from '@/components/ui/PickerSheet';
import type { LabelChoice } from '@/domain/pitchDraft';
import { useLabelChoices, useLabelsAlike } from '@/hooks/labels';

interface Props extends PickerProps<LabelChoice> {
  /** Is left out, and the labels that look like it come first. */
  otherThan?: Pick<LabelChoice, 'id' | 'name'>;
}

export function LabelPicker({ otherThan, ...props }: Props) {
  const [search, setSearch] = useState('');
  const { rows, loadMore } = useLabelChoices(search);
  const alike = useLabelsAlike(search ? undefined : otherThan?.name) ?? [];
  const others = rows && [
    ...alike,
    ...rows.filter(({ id }) => !alike.some((first) => first.id === id)),
  ];
  return (
    <PickerSheet
      {...props}
      rows={others?.filter(({ id }) => id !== otherThan?.id)}
      loadMore={loadMore}
      onSearch={setSearch}
      describe={({ id, name }) => ({ title: name, leading: <LabelCircle id={id} name={name} /> })}
    />
  );
}
