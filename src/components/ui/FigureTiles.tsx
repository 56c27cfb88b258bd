/** A few large figures side by side, each above its name. */
import { StyleSheet, View } from 'react-native';

import { corner, palette, space } from '@/theme/tokens';

import { useLargeText } from './largeText';
import { Words } from './Words';

export type Figure = readonly [figure: string | number, name: string];

export const FigureTiles = ({ figures }: { figures: Figure[] }) => (
  <View style={[styles.tiles, useLargeText() && styles.stacked]}>
    {figures.map(([figure, name]) => (
      <View key={name} accessible role="group" aria-label={`${figure} ${name}`} style={styles.tile}>
        <Words kind="heading">{figure}</Words>
        <Words kind="caption">{name}</Words>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginVertical: space.sm },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    padding: space.md,
    borderRadius: corner.lg,
    backgroundColor: palette.raised,
  },
});
