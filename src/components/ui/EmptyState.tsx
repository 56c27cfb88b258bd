/** What a screen says when it has nothing to show, and what to do next. */
import { StyleSheet, View } from 'react-native';

import { corner, palette, space } from '@/theme/tokens';

import { PillButton, TextButton } from './buttons';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
  /** A quieter way on, under the action. */
  otherAction?: EmptyStateProps['action'];
  /** Its title is the screen's own, with none above it. */
  alone?: boolean;
}

export const EmptyState = ({ icon, title, body, action, otherAction, alone }: EmptyStateProps) => (
  <View style={styles.root}>
    <View style={styles.badge}>
      <Icon name={icon} size={32} />
    </View>
    <Words role="heading" aria-level={alone ? 1 : 2} kind="heading" style={styles.centred}>
      {title}
    </Words>
    {!!body && (
      <Words tone="textSoft" style={styles.centred}>
        {body}
      </Words>
    )}
    {action && <PillButton {...action} style={styles.action} />}
    {otherAction && <TextButton {...otherAction} />}
  </View>
);

const styles = StyleSheet.create({
  root: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl * 2,
    paddingHorizontal: space.lg,
  },
  badge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.control,
  },
  centred: { textAlign: 'center' },
  action: { marginTop: space.lg },
});
