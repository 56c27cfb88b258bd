/** A message that comes while a sheet hides the usual bar. One with Undo waits for that bar. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNoticeStore } from '@/store/notices';
import { corner, palette, space } from '@/theme/tokens';

import { Words } from './Words';

export function SheetNotice() {
  const [earlier] = useState(() => useNoticeStore.getState().notice);
  const text = useNoticeStore(({ notice }) =>
    notice === earlier || notice?.action ? undefined : notice?.text,
  );
  if (!text) return null;
  return (
    <View aria-live="polite" style={styles.bar}>
      <Words maxFontSizeMultiplier={1.5}>{text}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: space.lg,
    left: space.sm,
    right: space.sm,
    paddingVertical: 14,
    paddingHorizontal: space.lg,
    borderRadius: corner.md,
    backgroundColor: palette.control,
    pointerEvents: 'none',
  },
});
