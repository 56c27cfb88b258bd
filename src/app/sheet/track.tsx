/** The form that adds or edits a track. */
import { Redirect, useLocalSearchParams } from 'expo-router';

import type { TrackFormParams } from '@/commands/sheets';
import { TrackFormSheet } from '@/components/tracks/TrackFormSheet';
import { useReadOnce } from '@/hooks/reads';

export default function TrackFormRoute() {
  const { id, title } = useLocalSearchParams<TrackFormParams>();
  const detail = useReadOnce('track', id ? [id] : null);
  if (!id) return <TrackFormSheet title={title} />;
  if (detail === null) return <Redirect href={`/track/${id}`} />;
  return detail && <TrackFormSheet track={detail.track} />;
}
