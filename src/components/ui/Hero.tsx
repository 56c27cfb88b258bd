/** The top of a track's or label's screen: its picture, its name, and the round "Log pitch". */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { space } from '@/theme/tokens';

import { RoundButton } from './buttons';
import { useLargeText } from './largeText';
import { Words } from './Words';

interface Props {
  picture: ReactNode;
  name: string;
  facts: string;
  onLogPitch: () => void;
}

export const HERO_PICTURE_SIZE = 80;

/** A long name is set smaller rather than cut. */
const sizeFor = ({ length }: string) => (length > 24 ? 'heading' : 'title');

export function Hero({ picture, name, facts, onLogPitch }: Props) {
  const names = (
    <>
      <Words role="heading" kind={sizeFor(name)} maxFontSizeMultiplier={1.4}>
        {name}
      </Words>
      <Words tone="textSoft">{facts}</Words>
    </>
  );
  // Between the picture and the button, a long name would break inside its words.
  const stacked = useLargeText() || name.length > 40;
  return (
    <View style={styles.hero}>
      <View style={styles.line}>
        {picture}
        <View style={styles.names}>{!stacked && names}</View>
        <RoundButton label={t('Log pitch')} onPress={onLogPitch} />
      </View>
      {stacked && <View>{names}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: 2 },
});
