/** A track in Quick log's two-column grid. */
import { StyleSheet, View } from 'react-native';

import { TrackArtwork } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { useLargeText } from '@/components/ui/largeText';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import type { TrackChoice } from '@/db/reads/tracks';
import { dotted, t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';
import { corner, palette, space } from '@/theme/tokens';

interface Props {
  track: TrackChoice;
  /** The version that would be pitched, where it is not the current one. */
  versionLabel?: string;
  checked: boolean;
  onToggle: (id: string) => void;
}

export function TrackTile({ track, versionLabel, checked, onToggle }: Props) {
  // Beside a version, "Accepted" would read as that version's, and it may have been another.
  const subtitle = track.accepted
    ? STATUS_NAMES.accepted
    : (versionLabel ?? track.versionLabel ?? t('No version'));
  const large = useLargeText();
  return (
    <View style={[styles.cell, large && styles.wide]}>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        aria-label={dotted(track.title, subtitle)}
        onPress={() => onToggle(track.id)}
        style={[styles.tile, checked && styles.checked]}
      >
        <TrackArtwork id={track.id} title={track.title} size={48} />
        <View style={styles.names}>
          <Words kind="label" numberOfLines={1}>
            {track.title}
          </Words>
          <Words kind="caption" numberOfLines={1}>
            {subtitle}
          </Words>
        </View>
        {checked && (
          <View style={styles.tick}>
            <Icon name="checkmark" size={12} tone="onAccent" />
          </View>
        )}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', padding: space.xs },
  wide: { width: '100%' },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.control,
    borderRadius: corner.md,
    backgroundColor: palette.control,
  },
  checked: { borderColor: palette.accent },
  names: { flex: 1, paddingRight: space.xs },
  tick: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 1,
    borderBottomRightRadius: corner.sm,
    backgroundColor: palette.accent,
  },
});
