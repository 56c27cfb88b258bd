/** Says which pitches a sheet is about. */
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons';
import { useLargeText } from '@/components/ui/largeText';
import { Row } from '@/components/ui/Row';
import type { Pitch } from '@/domain/pitchState';
import { dotted, t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { useToday } from '@/store/today';
import { palette, space } from '@/theme/tokens';

import { PitchesArtwork, whatWasSent } from './sendLooks';

export function PitchSheetHeader({ pitches, onClose }: { pitches: Pitch[]; onClose: () => void }) {
  const today = useToday();
  const large = useLargeText();
  const [pitch] = pitches;
  if (!pitch) return null;
  const sent = t('sent {{day}}', { day: dayInSentence(pitch.sentDate, today) });
  return (
    <View style={styles.header}>
      <View style={styles.about}>
        <Row
          leading={!large && <PitchesArtwork pitches={pitches} />}
          title={pitch.labelName}
          subtitle={dotted(whatWasSent(pitches), sent)}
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
