/** A list row: artwork, a name with lines under it, and controls that stay apart from its own tap. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shortened } from '@/domain/text';
import { currentItem } from '@/lib/currentItem';
import { corner, palette, space } from '@/theme/tokens';

import { useLargeText } from './largeText';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

/** A title wraps up to this length, which holds a track and its version. */
const LONGEST_TITLE = 68;

interface Props extends Pick<
  TappableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'aria-expanded'
> {
  title?: string;
  /** After the title, such as a favourite's star. */
  badge?: ReactNode;
  subtitle?: string | null;
  /** A fainter line under the subtitle. */
  detail?: string | null;
  /** Further lines. */
  children?: ReactNode;
  leading?: ReactNode;
  /** At the end, inside the row's tap. */
  mark?: ReactNode;
  /** At the end, with taps of their own. Under large text they go below, and the artwork gives way. */
  controls?: ReactNode;
  /** Its item is open beside the list. */
  current?: boolean;
}

export function Row({
  title,
  badge,
  subtitle,
  detail,
  children,
  leading,
  mark,
  controls,
  current,
  ...tap
}: Props) {
  const Body = tap.onPress ? Tappable : View;
  const stacked = useLargeText() && !!controls;
  const name = !!title && (
    <Words kind="name" style={styles.title}>
      {shortened(title, LONGEST_TITLE)}
    </Words>
  );
  return (
    <View style={[stacked ? styles.stack : styles.row, current && styles.current]}>
      <Body style={[styles.body, !stacked && styles.fill]} {...tap} {...(current && currentItem)}>
        {!stacked && leading}
        <View style={styles.lines}>
          {badge ? (
            <View style={styles.titleLine}>
              {name}
              {badge}
            </View>
          ) : (
            name
          )}
          {!!subtitle && <Words kind="caption">{subtitle}</Words>}
          {!!detail && (
            <Words kind="caption" tone="textFaint">
              {detail}
            </Words>
          )}
          {children}
        </View>
        {mark}
      </Body>
      {stacked ? <View style={styles.row}>{controls}</View> : controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { marginBottom: space.sm, paddingRight: space.sm },
  current: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.md,
    backgroundColor: palette.chosen,
  },
  fill: { flex: 1 },
  body: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  lines: { flex: 1, gap: 1, paddingRight: space.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1 },
});
