/** A checkbox in Quick log's two-column grid: artwork, a name, and what it stands for. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useLargeText } from '@/components/ui/largeText';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { corner, palette, space } from '@/theme/tokens';

export const TILE_ARTWORK = 44;

const CHEVRON = 16;

interface Props {
  /** What a screen reader says. */
  name: string;
  title: string;
  lines: string[];
  artwork: ReactNode;
  checked: boolean;
  onToggle: () => void;
  /** A second button over the tile's end, which opens its choices. */
  opens?: { name: string; onPress: () => void };
}

export function Tile({ name, title, lines, artwork, checked, onToggle, opens }: Props) {
  const large = useLargeText();
  return (
    <View style={[styles.cell, large && styles.wide]}>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        aria-label={name}
        onPress={onToggle}
        style={[styles.tile, checked && styles.checked]}
      >
        {artwork}
        <View style={styles.names}>
          <Words kind="label">{title}</Words>
          {lines.map((line, position) => (
            <Words key={position} kind="caption" style={opens && styles.besideChevron}>
              {line}
            </Words>
          ))}
        </View>
        {checked && (
          <View style={styles.tick}>
            <Icon name="checkmark" size={12} tone="onAccent" />
          </View>
        )}
      </Tappable>
      {opens && (
        <Tappable aria-label={opens.name} onPress={opens.onPress} style={styles.opener}>
          <Icon name="chevron-down" size={CHEVRON} tone="text" />
        </Tappable>
      )}
    </View>
  );
}

export const TileGrid = ({ children }: { children: ReactNode }) => (
  <View style={styles.grid}>{children}</View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '50%', padding: space.xs },
  wide: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 2,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.control,
    borderRadius: corner.md,
    backgroundColor: palette.control,
  },
  checked: { borderColor: palette.accent },
  names: { flex: 1 },
  besideChevron: { paddingRight: CHEVRON + space.xs },
  tick: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 1,
    borderBottomRightRadius: corner.sm,
    backgroundColor: palette.accent,
  },
  opener: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    bottom: space.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm,
  },
});
