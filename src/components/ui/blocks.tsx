/** The pieces that a page is laid out with. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shortened } from '@/domain/text';
import { useAnnouncement } from '@/lib/announcement';
import { corner, palette, space, TOUCH_SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Words, type Tone } from './Words';

interface SectionProps {
  title: string;
  action?: ReactNode;
  /** The quiet heading of a form's part. */
  small?: boolean;
}

export const SectionTitle = ({ title, action, small }: SectionProps) => (
  <View style={[styles.section, !small && styles.spaced]}>
    <Words
      role="heading"
      aria-level={2}
      kind={small ? 'caption' : 'heading'}
      maxFontSizeMultiplier={small ? undefined : 1.5}
      style={[styles.title, small && styles.capitals]}
    >
      {shortened(title, 56)}
    </Words>
    {action}
  </View>
);

/** It is `current` while its item is open beside it. */
export const Card = ({ children, current }: { children: ReactNode; current?: boolean }) => (
  <View style={[styles.card, current && styles.current]}>{children}</View>
);

export const Column = ({ children }: { children: ReactNode }) => (
  <View style={styles.column}>{children}</View>
);

const HINT_ICONS = {
  error: 'alert-circle',
  warning: 'warning-outline',
  textSoft: 'information-circle-outline',
} satisfies Partial<Record<Tone, IconName>>;

/** A line that explains, warns or refuses. Draws nothing without a text. */
export function Hint({
  text,
  tone = 'error',
}: {
  text?: string | null;
  tone?: keyof typeof HINT_ICONS;
}) {
  useAnnouncement(tone === 'error' ? text : null);
  if (!text) return null;
  return (
    <View aria-live="polite" collapsable={false} style={styles.hint}>
      <Icon name={HINT_ICONS[tone]} size={16} tone={tone} />
      <Words
        kind="caption"
        tone={tone}
        role={tone === 'error' ? 'alert' : undefined}
        style={styles.fill}
      >
        {text}
      </Words>
    </View>
  );
}

/** A saved value under its name. Draws nothing without a value. */
export function Fact({ name, value }: { name: string; value?: string | null }) {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <Words kind="caption">{name}</Words>
      <Words selectable>{value}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: TOUCH_SIZE - space.sm,
  },
  spaced: { marginTop: space.md, minHeight: TOUCH_SIZE },
  title: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  capitals: { textTransform: 'uppercase', letterSpacing: 1 },
  card: {
    marginVertical: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.lg,
    backgroundColor: palette.raised,
  },
  current: { backgroundColor: palette.chosen },
  column: { gap: space.md },
  hint: { flexDirection: 'row', gap: 6, paddingVertical: space.xs },
  fact: { gap: 2, paddingVertical: 6 },
});
