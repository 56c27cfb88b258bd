/** Picks a track that is not archived. */
import { useState } from 'react';

import { TrackArtwork } from '@/components/ui/Artwork';
import { PickerSheet, type PickerProps } from '@/components/ui/PickerSheet';
import type { TrackChoice } from '@/db/reads/tracks';
import { useTrackChoices } from '@/hooks/tracks';

export function TrackPicker(props: PickerProps<TrackChoice>) {
  const [search, setSearch] = useState('');
  const { rows, loadMore } = useTrackChoices(search);
  return (
    <PickerSheet
      {...props}
      rows={rows}
      loadMore={loadMore}
      onSearch={setSearch}
      describe={({ id, title, versionLabel }) => ({
        title,
        subtitle: versionLabel,
        leading: <TrackArtwork id={id} title={title} size={44} />,
      })}
    />
  );
}
