/** A track's tile. Once ticked, its end opens the track's versions. */
import { memo } from 'react';

import { TrackArtwork } from '@/components/ui/Artwork';
import type { TrackChoice } from '@/db/reads/tracks';
import { shortened } from '@/domain/text';
import { dotted, t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';

import { Tile, TILE_ARTWORK } from './Tile';

interface Props {
  track: TrackChoice;
  /** The title, as short as its neighbours allow. */
  shortTitle: string;
  /** The version that would be pitched, once it is read. */
  versionLabel?: string;
  checked: boolean;
  onToggle: (id: string) => void;
  onVersions: (id: string) => void;
}

export const TrackTile = memo(function TrackTile(props: Props) {
  const { track, shortTitle, versionLabel, checked, onToggle, onVersions } = props;
  const { id, title, accepted, archived } = track;
  const version = versionLabel ?? track.versionLabel ?? t('No version');
  const standing = dotted(!!accepted && STATUS_NAMES.accepted, !!archived && t('Archived'));
  // On a version's line, "Accepted" would read as that version's, and it may have been another.
  const lines = [checked || !standing ? version : '', standing].filter(Boolean);
  return (
    <Tile
      name={dotted(title, ...lines)}
      title={shortTitle}
      lines={lines.map((line) => shortened(line, 28))}
      artwork={<TrackArtwork id={id} title={title} size={TILE_ARTWORK} />}
      checked={checked}
      onToggle={() => onToggle(id)}
      opens={
        checked
          ? { name: t('Version of {{name}}', { name: title }), onPress: () => onVersions(id) }
          : undefined
      }
    />
  );
});
