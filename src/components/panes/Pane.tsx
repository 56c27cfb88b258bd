/** The box that one route stands in: the whole of a narrow window, or a panel of a wide one. */
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUT_OF_REACH, useFocusOnOpen } from '@/lib/panes';
import { PaneWidth } from '@/store/panes';
import { corner, palette } from '@/theme/tokens';

export interface Panel {
  side: 'left' | 'right';
  width: number;
  /** Its content stops growing here, and stands in the middle. */
  longestLine?: number;
  /** What a screen reader calls it. */
  name?: string;
  takesFocus?: boolean;
}

interface Props extends Partial<Panel> {
  standing?: keyof typeof OUT_OF_REACH;
  children: ReactNode;
}

export function Pane({ side, width, longestLine, name, takesFocus, children, ...props }: Props) {
  // Hiding a screen restyles all of it, so the one that covers it is drawn first.
  const settled = useDeferredValue(props.standing);
  const standing = props.standing === 'covered' ? settled : props.standing;
  const focus = useFocusOnOpen(!!takesFocus);
  return (
    <View
      {...focus}
      aria-hidden={props.standing === 'covered' || undefined}
      {...(standing && OUT_OF_REACH[standing])}
      // As a region it would become another element in a browser, and its route would mount again.
      role={name ? 'group' : undefined}
      aria-label={name}
      collapsable={false}
      style={[
        styles.pane,
        side ? [styles.panel, { [side]: 0, width }] : styles.whole,
        standing === 'covered' && styles.covered,
      ]}
    >
      <View style={[styles.content, { maxWidth: longestLine }]}>
        <PaneWidth value={width && Math.min(width, longestLine ?? width)}>{children}</PaneWidth>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.page },
  whole: { left: 0, right: 0 },
  panel: { overflow: 'hidden', borderRadius: corner.lg, outlineWidth: 0, outlineStyle: 'solid' },
  covered: { opacity: 0 },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
});
