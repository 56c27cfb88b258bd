/** What an import adds, in three tiles, and what becomes of its other rows. */
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/blocks';
import { useLargeText } from '@/components/ui/largeText';
import { Words } from '@/components/ui/Words';
import type { Review } from '@/domain/sheets/review';
import { dotted, say, t } from '@/i18n';
import { corner, palette, space } from '@/theme/tokens';

const REMARKS_SHOWN = 5;

export function Figures({ review, saved }: { review: Review; saved?: boolean }) {
  const { pitches, tracks, versions, labels, already, waiting, skipped, filledIn, remarks } =
    review;
  const leftOut = skipped + (saved ? waiting : 0);
  const tiles = [
    [pitches.length, t('pitches', { count: pitches.length })],
    [tracks, t('new tracks', { count: tracks })],
    [labels, t('new labels', { count: labels })],
  ] as const;
  const rest = dotted(
    versions > 0 && t('{{count}} new versions', { count: versions }),
    already > 0 && t('{{count}} are already here', { count: already }),
    filledIn > 0 && t('details added to {{count}} that you had', { count: filledIn }),
    !saved && waiting > 0 && t('{{count}} need an answer', { count: waiting }),
    leftOut > 0 && t('{{count}} rows left out', { count: leftOut }),
  );
  const moreRemarks = remarks.length - REMARKS_SHOWN;
  return (
    <>
      <View style={[styles.tiles, useLargeText() && styles.stacked]}>
        {tiles.map(([count, name]) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${count} ${name}`}
            style={styles.tile}
          >
            <Words kind="title">{count}</Words>
            <Words kind="caption">{name}</Words>
          </View>
        ))}
      </View>
      <Words kind="caption" aria-live="polite">
        {rest}
      </Words>
      {remarks.slice(0, REMARKS_SHOWN).map((remark, at) => (
        <Hint key={at} tone="textSoft" text={say(remark)} />
      ))}
      {moreRemarks > 0 && (
        <Words kind="caption">{t('And {{count}} more.', { count: moreRemarks })}</Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm, marginVertical: space.sm },
  stacked: { flexDirection: 'column' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    padding: space.md,
    borderRadius: corner.lg,
    backgroundColor: palette.raised,
  },
});
