/** The big title of a tab, and the bar of a form or sheet. */
import { StyleSheet, View } from 'react-native';

import { shortened } from '@/domain/text';
import { t } from '@/i18n';
import { space, TOUCH_SIZE } from '@/theme/tokens';

import { IconButton } from './buttons';
import { Words } from './Words';

export const TabTitle = ({ title, subtitle }: { title: string; subtitle?: string }) => (
  <View style={styles.tab}>
    <Words role="heading" kind="display" maxFontSizeMultiplier={1.4}>
      {title}
    </Words>
    {!!subtitle && <Words tone="textSoft">{subtitle}</Words>}
  </View>
);

export const CloseBar = ({ title, onClose }: { title: string; onClose: () => void }) => (
  <View style={styles.bar}>
    <IconButton icon="close" tone="text" label={t('Close')} onPress={onClose} />
    <Words role="heading" kind="heading" maxFontSizeMultiplier={1.4} style={styles.barTitle}>
      {shortened(title, 48)}
    </Words>
  </View>
);

const styles = StyleSheet.create({
  tab: { gap: space.xs, paddingTop: space.xl, paddingBottom: space.md },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.md,
    paddingVertical: space.xs,
  },
  barTitle: { flex: 1, textAlign: 'center', marginRight: TOUCH_SIZE },
});
