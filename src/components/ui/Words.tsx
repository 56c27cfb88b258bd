/** Text in the theme's sizes and tones. */
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, typeface, typeSize } from '@/theme/tokens';

export type Tone =
  'text' | 'textSoft' | 'textFaint' | 'accent' | 'onAccent' | 'info' | 'error' | 'warning';

interface Props extends TextProps {
  kind?: keyof typeof styles;
  tone?: Tone;
}

export const Words = ({ kind = 'body', tone, style, ...rest }: Props) => (
  <Text
    aria-level={rest.role === 'heading' ? 1 : undefined}
    style={[styles[kind], tone && { color: palette[tone] }, style]}
    {...rest}
  />
);

const font = (size: number, face: keyof typeof typeface, color: string = palette.text) => ({
  color,
  // In a browser's row, a long word would otherwise run off the screen.
  minWidth: 0,
  fontFamily: typeface[face],
  fontSize: size,
  lineHeight: Math.round(size * (size > typeSize.lg ? 1.2 : 1.35)),
});

const styles = StyleSheet.create({
  display: font(typeSize.xxl, 'heavy'),
  title: font(typeSize.xl, 'heavy'),
  heading: font(typeSize.lg, 'heavy'),
  name: font(typeSize.md, 'strong'),
  option: font(typeSize.md, 'regular'),
  label: font(typeSize.sm, 'strong'),
  body: font(typeSize.sm, 'regular'),
  tag: font(typeSize.xs, 'strong'),
  caption: font(typeSize.xs, 'regular', palette.textSoft),
});
