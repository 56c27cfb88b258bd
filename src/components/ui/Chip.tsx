/** Pill chips. Paper's own is too low for a thumb, and cannot tell a browser that it is checked. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { shortened } from '@/domain/text';
import { COLUMN_WIDTH, corner, palette, space } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { useLargeText } from './largeText';
import { Tappable } from './Tappable';
import { Words, type Tone } from './Words';

/** A label wraps up to this length. Clipping it would hide the end, where names differ. */
const LONGEST_LABEL = 60;

interface Props {
  label: string;
  onPress: () => void;
  /** What a screen reader says, where the label alone would not do. */
  name?: string;
  icon?: IconName;
  /** Marks a chip that opens a list of choices. */
  opens?: boolean;
  filled?: boolean;
  /** Narrower, for a line of chips that would otherwise just wrap. */
  snug?: boolean;
  /** Makes it one of a set of choices. */
  checked?: boolean;
  role?: 'radio' | 'checkbox';
  tone?: Tone;
}

export function Chip({
  label,
  onPress,
  name,
  icon,
  opens,
  filled,
  snug,
  checked,
  role,
  tone,
}: Props) {
  const accented = filled || checked;
  const large = useLargeText();
  const ink = accented ? 'onAccent' : (tone ?? 'text');
  return (
    <Tappable
      role={checked === undefined ? 'button' : (role ?? 'radio')}
      aria-checked={checked}
      aria-label={name ?? label}
      onPress={onPress}
      style={[styles.target, large && styles.wide]}
    >
      <View style={[styles.chip, snug && styles.snug, accented && styles.accented]}>
        {icon && <Icon name={icon} size={16} tone={ink} />}
        {!!label && (
          <Words kind="label" tone={ink} style={styles.label}>
            {shortened(label, LONGEST_LABEL)}
          </Words>
        )}
        {opens && <Icon name="chevron-down" size={14} tone={ink} />}
      </View>
    </Tappable>
  );
}

export const ChipWrap = ({ children }: { children: ReactNode }) => (
  <View style={styles.wrap}>{children}</View>
);

/** One line that scrolls sideways, out to the screen's edges. A mouse cannot, so a wide window wraps. */
export function ChipStrip({ children }: { children: ReactNode }) {
  if (useWindowDimensions().width > COLUMN_WIDTH) return <ChipWrap>{children}</ChipWrap>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 260, flexShrink: 1 },
  wide: { maxWidth: '100%', paddingVertical: 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: corner.pill,
    backgroundColor: palette.control,
  },
  snug: { paddingHorizontal: 10 },
  accented: { backgroundColor: palette.accent },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg, alignItems: 'center' },
});
