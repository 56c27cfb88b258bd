/** The top of a track's or label's screen: its picture, its name, and the round "Log pitch". */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { space, typeSize } from '@/theme/tokens';

import { RoundButton } from './buttons';
import { useColumnWidth } from './columnWidth';
import { useLargeText } from './largeText';
import { Words } from './Words';

interface Props {
  picture: ReactNode;
  name: string;
  facts: string;
  onLogPitch: () => void;
}

export const HERO_PICTURE_SIZE = 80;

/** What stands beside the name: the margins, the picture and the button. */
const BESIDE_NAME = 192;
const LETTER_WIDTH = 0.62;

/** A long name is set smaller rather than cut, and goes below the picture rather than break a word. */
function useSetting(name: string) {
  const room = useColumnWidth() - BESIDE_NAME;
  const longestWord = Math.max(...name.split(' ').map(({ length }) => length));
  const fits = (size: number, lines: number) =>
    Math.max(longestWord, name.length / lines) * size * LETTER_WIDTH <= room;
  const kind = fits(typeSize.xl, 2) ? 'title' : 'heading';
  return { kind, stacked: useLargeText() || !fits(typeSize.lg, 3) } as const;
}

export function Hero({ picture, name, facts, onLogPitch }: Props) {
  const { kind, stacked } = useSetting(name);
  const names = (
    <>
      <Words role="heading" kind={kind} maxFontSizeMultiplier={1.4}>
        {name}
      </Words>
      <Words tone="textSoft">{facts}</Words>
    </>
  );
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
