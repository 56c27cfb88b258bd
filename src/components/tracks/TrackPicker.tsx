/** Picks a track. */
import { useState } from 'react';

import { TrackArtwork } from '@/components/ui/Artwork';
import { PickerSheet, type PickerProps } from '@/components/ui/PickerSheet';
import type { TrackChoice } from '@/db/reads/tracks';
import { useTrackChoices } from '@/hooks/tracks';
import { dotted, t } from '@/i18n';

interface Props extends PickerProps<TrackChoice> {
  withArchived?: boolean;
}

export function TrackPicker({ withArchived, ...props }: Props) {
  const [search, setSearch] = useState('');
  const { rows, loadMore } = useTrackChoices(search, withArchived);
  return (
    <PickerSheet
      {...props}
      rows={rows}
      loadMore={loadMore}
      onSearch={setSearch}
      describe={({ id, title, versionLabel, archived }) => ({
        title,
        subtitle: dotted(versionLabel, archived && t('Archived')),
        leading: <TrackArtwork id={id} title={title} size={44} />,
      })}
    />
  );
}
