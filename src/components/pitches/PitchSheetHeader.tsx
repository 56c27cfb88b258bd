/** Says which pitch a sheet acts on. */
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons';
import { useLargeText } from '@/components/ui/largeText';
import { Row } from '@/components/ui/Row';
import type { Pitch } from '@/domain/pitchState';
import { dotted, t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { trackAndVersion } from '@/i18n/terms';
import { useToday } from '@/store/today';
import { palette, space } from '@/theme/tokens';

import { PitchArtwork } from './PitchRow';

export function PitchSheetHeader({ pitch, onClose }: { pitch: Pitch; onClose: () => void }) {
  const sent = t('sent {{day}}', { day: dayInSentence(pitch.sentDate, useToday()) });
  const large = useLargeText();
  return (
    <View style={styles.header}>
      <View style={styles.about}>
        <Row
          leading={!large && <PitchArtwork pitch={pitch} size={48} />}
          title={pitch.labelName}
          subtitle={dotted(trackAndVersion(pitch.trackTitle, pitch.versionLabel), sent)}
        />
      </View>
      <IconButton icon="close" label={t('Close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  about: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    marginBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.control,
  },
});
