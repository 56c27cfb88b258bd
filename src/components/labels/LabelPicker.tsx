/** Picks a saved label. */
import { LabelCircle } from '@/components/ui/Artwork';
import { PickerSheet, type PickerProps } from '@/components/ui/PickerSheet';
import type { LabelChoice } from '@/domain/pitchDraft';
import { useLabelChoices } from '@/hooks/labels';

export function LabelPicker(props: PickerProps<LabelChoice>) {
  const labels = useLabelChoices();
  return (
    <PickerSheet
      {...props}
      items={labels}
      describe={({ name }) => ({ title: name, leading: <LabelCircle name={name} /> })}
    />
  );
}
