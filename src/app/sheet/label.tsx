/** The form that adds or edits a label. */
import { Redirect, useLocalSearchParams } from 'expo-router';

import { LabelFormSheet } from '@/components/labels/LabelFormSheet';
import { useReadOnce } from '@/hooks/reads';

export default function LabelFormRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const label = useReadOnce('label', id ? [id] : null);
  if (!id) return <LabelFormSheet />;
  if (label === null) return <Redirect href={`/label/${id}`} />;
  return label && <LabelFormSheet label={label} />;
}
