/**
 * A list row that a swipe acts on. The row itself never moves: a copy of it slides in its place
 * while the swipe lasts, so a cell that the list reuses has no offset to keep.
 */
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { takesSidewaysDrags } from '@/lib/touchScreen';

import { SlidingRow, type SwipeActions } from './SlidingRow';
import { RowId } from './strayTaps';
import { ListSwipe, type Release } from './SwipeArea';

interface Swipe {
  row: string;
  touchedAt: number;
  release?: Release;
}

export function SwipeRow({ children, ...actions }: SwipeActions & { children: ReactNode }) {
  const gesture = use(ListSwipe);
  const row = use(RowId);
  const [swipe, setSwipe] = useState<Swipe>();
  // The list has given this cell to another row, which the finger never chose.
  if (swipe && swipe.row !== row) setSwipe(undefined);
  if (!gesture || !row) return children;

  const onTouchStart = ({ timeStamp: touchedAt }: GestureResponderEvent) =>
    gesture.offer((release) => setSwipe({ row, touchedAt, release }));

  return (
    <View onTouchStart={onTouchStart} style={styles.row}>
      <View collapsable={false} style={swipe && styles.unseen}>
        {children}
      </View>
      {swipe && (
        <SlidingRow
          key={swipe.touchedAt}
          {...actions}
          gesture={gesture}
          release={swipe.release}
          onRest={() => setSwipe((now) => (now?.touchedAt === swipe.touchedAt ? undefined : now))}
        >
          {children}
        </SlidingRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: takesSidewaysDrags, unseen: { opacity: 0 } });
