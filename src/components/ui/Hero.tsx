/** The top of a track's or label's screen: its picture, its name, and the round "Log pitch". */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { space } from '@/theme/tokens';

import { RoundButton } from './buttons';
import { Words } from './Words';

interface Props {
  picture: ReactNode;
  name: string;
  facts: string;
  onLogPitch: () => void;
}

/** A long name is set smaller rather than cut. */
function sizeFor({ length }: string) {
  if (length > 60) return 'heading';
  return length > 24 ? 'title' : 'display';
}

export const Hero = ({ picture, name, facts, onLogPitch }: Props) => (
  <View style={styles.hero}>
    <View style={styles.picture}>{picture}</View>
    <View style={styles.line}>
      <View style={styles.names}>
        <Words role="heading" kind={sizeFor(name)} maxFontSizeMultiplier={1.4}>
          {name}
        </Words>
        <Words tone="textSoft">{facts}</Words>
      </View>
      <RoundButton label={t('Log pitch')} onPress={onLogPitch} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  hero: { gap: space.lg },
  picture: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: 2 },
});
