/** The form that corrects a pitch. */
import { Redirect, useLocalSearchParams } from 'expo-router';

import { PitchFormSheet } from '@/components/pitches/PitchFormSheet';
import { useReadOnce } from '@/hooks/reads';

export default function PitchFormRoute() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const detail = useReadOnce('pitch', [id]);
  if (detail === null) return <Redirect href={`/pitch/${id}`} />;
  return detail && <PitchFormSheet {...detail} />;
}
