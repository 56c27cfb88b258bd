/** A pitch on Today, with what can be done about it. */
import { useWindowDimensions } from 'react-native';

import { showPitch } from '@/commands/navigation';
import { showPitchAction } from '@/commands/sheets';
import { Card } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { useLargeText } from '@/components/ui/largeText';
import { Row } from '@/components/ui/Row';
import { daysBetween } from '@/domain/days';
import type { Pitch } from '@/domain/pitchState';
import { dotted, t } from '@/i18n';
import { STATUS_NAMES, trackAndVersion } from '@/i18n/terms';
import { useToday } from '@/store/today';

import { PitchArtwork } from './PitchRow';
import { Badge } from './StatusPill';

/** The least width that holds the three chips on one line. */
const CHIPS_WIDTH = 360;

export function DueCard({ pitch, overdue }: { pitch: Pitch; overdue: boolean }) {
  const count = daysBetween(pitch.sentDate, useToday());
  const sent = count > 0 ? t('sent {{count}} days ago', { count }) : t('sent today');
  const interested = pitch.status === 'interested' && STATUS_NAMES.interested;
  const large = useLargeText();
  const narrow = useWindowDimensions().width < CHIPS_WIDTH && !large;
  const more = (
    <Chip
      icon="ellipsis-horizontal"
      label=""
      name={t('More actions')}
      onPress={() => showPitchAction('chase', pitch)}
    />
  );
  const badge = overdue && <Badge label={t('Overdue')} tone="warning" />;
  return (
    <Card>
      <Row
        leading={!large && <PitchArtwork pitch={pitch} size={48} />}
        title={pitch.labelName}
        subtitle={trackAndVersion(pitch.trackTitle, pitch.versionLabel)}
        detail={dotted(interested, sent)}
        mark={!large && !narrow && badge}
        controls={narrow && more}
        onPress={() => showPitch(pitch.id)}
      >
        {(large || narrow) && <ChipWrap>{badge}</ChipWrap>}
      </Row>
      <ChipWrap>
        <Chip label={t('Mark response')} onPress={() => showPitchAction('response', pitch)} />
        <Chip label={t('Postpone')} onPress={() => showPitchAction('postpone', pitch)} />
        {!narrow && more}
      </ChipWrap>
    </Card>
  );
}
