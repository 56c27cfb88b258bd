/** The app's buttons. */
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import { corner, palette, space, TOUCH_SIZE, typeface, typeSize } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { usePress } from './strayTaps';
import { Tappable } from './Tappable';
import { Words, type Tone } from './Words';

interface ButtonProps {
  label: string;
  onPress: () => void;
}

interface PillProps extends ButtonProps {
  icon?: IconName;
  look?: 'accent' | 'quiet' | 'danger';
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const FILLS = { accent: palette.accent, quiet: palette.control, danger: palette.error };

export function PillButton({ label, onPress, look = 'accent', busy, style, ...rest }: PillProps) {
  const press = usePress(onPress);
  return (
    <Button
      mode="contained"
      buttonColor={FILLS[look]}
      textColor={look === 'quiet' ? palette.text : palette.onAccent}
      accessibilityLabel={label}
      loading={busy}
      {...press}
      maxFontSizeMultiplier={1.5}
      style={[styles.pill, style]}
      contentStyle={styles.pillContent}
      labelStyle={styles.pillLabel}
      {...rest}
    >
      {label}
    </Button>
  );
}

export const TextButton = ({ label, onPress }: ButtonProps) => (
  <Tappable onPress={onPress} style={styles.centred}>
    <Words kind="label" tone="accent" style={styles.text}>
      {label}
    </Words>
  </Tappable>
);

interface IconProps extends ButtonProps {
  icon: IconName;
  tone?: Tone;
}

export const IconButton = ({ label, onPress, icon, tone }: IconProps) => (
  <Tappable aria-label={label} onPress={onPress} style={styles.centred}>
    <Icon name={icon} tone={tone} size={tone === 'text' ? 26 : 22} />
  </Tappable>
);

export const RoundButton = ({ label, onPress }: ButtonProps) => (
  <Tappable aria-label={label} onPress={onPress} style={[styles.centred, styles.round]}>
    <Icon name="add" tone="onAccent" size={30} />
  </Tappable>
);

const styles = StyleSheet.create({
  pill: { borderRadius: corner.pill },
  pillContent: { minHeight: TOUCH_SIZE },
  pillLabel: { fontFamily: typeface.strong, fontSize: typeSize.md },
  text: { textAlign: 'center' },
  centred: { alignItems: 'center' },
  round: {
    width: TOUCH_SIZE + space.sm,
    height: TOUCH_SIZE + space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
});
