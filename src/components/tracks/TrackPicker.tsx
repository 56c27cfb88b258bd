/** Picks a track that is not archived. */
import { TrackArtwork } from '@/components/ui/Artwork';
import { PickerSheet, type PickerProps } from '@/components/ui/PickerSheet';
import type { TrackChoice } from '@/db/reads/tracks';
import { useTrackChoices } from '@/hooks/tracks';

export function TrackPicker(props: PickerProps<TrackChoice>) {
  const tracks = useTrackChoices();
  return (
    <PickerSheet
      {...props}
      items={tracks?.filter(({ archived }) => !archived)}
      describe={({ id, title, versionLabel }) => ({
        title,
        subtitle: versionLabel,
        leading: <TrackArtwork id={id} title={title} size={44} />,
      })}
    />
  );
}
