/** The form that adds or edits a version. */
import { Redirect, useLocalSearchParams } from 'expo-router';

import type { VersionFormParams } from '@/commands/sheets';
import { VersionFormSheet } from '@/components/tracks/VersionFormSheet';
import { useReadOnce } from '@/hooks/reads';
import { useFormOpener } from '@/store/formOpener';

export default function VersionFormRoute() {
  const { trackId = '', id } = useLocalSearchParams<Partial<VersionFormParams>>();
  const demoUrl = useFormOpener((opener) => opener.demoUrl);
  const detail = useReadOnce('track', [trackId]);
  if (detail === undefined) return null;
  const version = detail?.versions.find((each) => each.id === id);
  if (!detail || (id && !version)) return <Redirect href={`/track/${trackId}`} />;
  return (
    <VersionFormSheet
      trackId={trackId}
      siblings={detail.versions}
      version={version}
      demoUrl={demoUrl}
    />
  );
}
