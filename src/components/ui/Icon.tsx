/** An Ionicon. It is decoration: the control around it carries the name. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';

import { palette } from '@/theme/tokens';

import type { Tone } from './Words';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** The library's own component is two more for each icon, to wait for a font that the start has loaded. */
export const Icon = ({ name, size = 22, tone = 'textSoft' }: Props) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    selectable={false}
    style={[styles.glyph, { fontSize: size, color: palette[tone] }]}
  >
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </Text>
);

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
