/** Picks a saved label. */
import { useState } from 'react';

import { LabelCircle } from '@/components/ui/Artwork';
import { PickerSheet, type PickerProps } from '@/components/ui/PickerSheet';
import type { LabelChoice } from '@/domain/pitchDraft';
import { useLabelChoices } from '@/hooks/labels';

export function LabelPicker(props: PickerProps<LabelChoice>) {
  const [search, setSearch] = useState('');
  const { rows, loadMore } = useLabelChoices(search);
  return (
    <PickerSheet
      {...props}
      rows={rows}
      loadMore={loadMore}
      onSearch={setSearch}
      describe={({ id, name }) => ({ title: name, leading: <LabelCircle id={id} name={name} /> })}
    />
  );
}
