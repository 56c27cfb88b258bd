/** The form that corrects a past response or note. */
import { Redirect, useLocalSearchParams } from 'expo-router';

import { ReplyFormSheet } from '@/components/pitches/ReplyFormSheet';
import { useReadOnce } from '@/hooks/reads';

export default function ReplyFormRoute() {
  const { pitchId = '', id } = useLocalSearchParams<{ pitchId?: string; id?: string }>();
  const found = useReadOnce('pitchToCorrect', [pitchId]);
  if (found === undefined) return null;
  const entry = found?.history.find((each) => each.id === id);
  if (!found || !entry) return <Redirect href={`/pitch/${pitchId}`} />;
  return <ReplyFormSheet pitch={found.pitch} entry={entry} />;
}
