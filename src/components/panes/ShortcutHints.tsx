/** The keyboard's shortcuts, as a quiet legend. */
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui/Words';
import { t } from '@/i18n';
import { PASTE_KEYS } from '@/lib/shortcuts';
import { useLetterShortcuts } from '@/store/letterShortcuts';
import { corner, palette, space } from '@/theme/tokens';

const LETTERS = [
  ['N', t('Log pitch')],
  ['/', t('Search')],
] as const;
const OTHERS = [
  [PASTE_KEYS, t('Log a copied link')],
  ['Esc', t('Close the open item')],
] as const;

export const ShortcutHints = () => (
  <View role="list" aria-label={t('Keyboard shortcuts')} style={styles.hints}>
    {[...(useLetterShortcuts() ? LETTERS : []), ...OTHERS].map(([keys, does]) => (
      <View key={keys} role="listitem" style={styles.hint}>
        <Words tone="textFaint">{does}</Words>
        <Words kind="tag" tone="textSoft" style={styles.keys}>
          {keys}
        </Words>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  hints: { alignSelf: 'center', minWidth: 240, gap: space.md, paddingBottom: space.xxl * 2 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xl,
  },
  keys: {
    minWidth: 26,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corner.sm,
    backgroundColor: palette.control,
    textAlign: 'center',
  },
});
