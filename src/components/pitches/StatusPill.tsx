/** A pitch's status, or why the producer closed it, always as word and icon. Tapping it marks a response. */
import { StyleSheet, View } from 'react-native';

import { showPitchAction } from '@/commands/sheets';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Words, type Tone } from '@/components/ui/Words';
import { closeReasonOf, type Pitch } from '@/domain/pitchState';
import type { CloseReason, Status } from '@/domain/rows';
import { t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';
import { corner, palette, space } from '@/theme/tokens';

export const STATUS_LOOKS: Record<Status | CloseReason, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time-outline', tone: 'textSoft' },
  interested: { icon: 'sparkles', tone: 'info' },
  accepted: { icon: 'checkmark-circle', tone: 'accent' },
  rejected: { icon: 'close-circle', tone: 'error' },
  no_response: { icon: 'remove-circle-outline', tone: 'textFaint' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'textFaint' },
  replaced: { icon: 'swap-horizontal', tone: 'textFaint' },
};

export const Badge = ({ label, icon, tone }: { label: string; icon?: IconName; tone: Tone }) => (
  <View style={styles.badge}>
    {icon && <Icon name={icon} tone={tone} size={14} />}
    <Words kind="tag" tone={tone}>
      {label}
    </Words>
  </View>
);

export function StatusPill({ pitch }: { pitch: Pitch }) {
  const standing = closeReasonOf(pitch) ?? pitch.status;
  const status = STATUS_NAMES[standing];
  return (
    <Tappable
      aria-label={t('{{status}}, mark response', { status })}
      onPress={() => showPitchAction('response', pitch)}
    >
      <Badge label={status} {...STATUS_LOOKS[standing]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: corner.pill,
    backgroundColor: palette.control,
  },
});
