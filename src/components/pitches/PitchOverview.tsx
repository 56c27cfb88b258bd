/** The top of a pitch's screen: who has what, how it stands, and what can be done next. */
import { StyleSheet, View } from 'react-native';

import { showLabel, showTrack } from '@/commands/navigation';
import { showPitchAction } from '@/commands/sheets';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { useLargeText } from '@/components/ui/largeText';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import type { PitchDetail } from '@/db/reads/pitchDetail';
import { dueDateOf, exclusivityOf, isOpen } from '@/domain/pitchState';
import { useDefaultDays } from '@/hooks/profile';
import { dotted, t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { BY_METHOD } from '@/i18n/terms';
import { useToday } from '@/store/today';
import { space } from '@/theme/tokens';

import { ExclusivityChip } from './ExclusivityChip';
import { NewVersionChip } from './NewVersionChip';
import { PitchArtwork } from './PitchRow';
import { StatusPill } from './StatusPill';

export function PitchOverview({ pitch, versions }: Pick<PitchDetail, 'pitch' | 'versions'>) {
  const today = useToday();
  const large = useLargeText();
  const due = dueDateOf(pitch, useDefaultDays());
  const exclusive = exclusivityOf(pitch, today);
  const on = (day: string) => dayInSentence(day, today);
  const standing = dotted(
    t('Sent {{day}} {{how}}', { day: on(pitch.sentDate), how: BY_METHOD[pitch.method] }),
    pitch.respondedAt && t('marked {{day}}', { day: on(pitch.respondedAt) }),
    due && t('follow up {{day}}', { day: on(due) }),
    due !== null && due < today && t('overdue'),
    pitch.postponeCount > 0 && t('postponed {{count}} times', { count: pitch.postponeCount }),
  );

  return (
    <View style={styles.overview}>
      <View style={styles.line}>
        <Tappable
          aria-label={t('Open track {{name}}', { name: pitch.trackTitle })}
          onPress={() => showTrack(pitch.trackId)}
        >
          <PitchArtwork pitch={pitch} size={76} />
        </Tappable>
        <Tappable style={styles.fill} onPress={() => showLabel(pitch.labelId)}>
          <Words kind={pitch.labelName.length > 40 ? 'name' : 'title'} maxFontSizeMultiplier={1.4}>
            {pitch.labelName}
          </Words>
          <Words>{dotted(pitch.trackTitle, pitch.versionLabel)}</Words>
        </Tappable>
      </View>
      <View style={large ? styles.stack : styles.line}>
        <StatusPill pitch={pitch} />
        <Words kind="caption" style={!large && styles.fill}>
          {standing}
        </Words>
      </View>
      {exclusive && (
        <Words kind="label" tone="warning">
          {t('Exclusive until {{day}}', { day: on(exclusive) })}
        </Words>
      )}
      <ChipWrap>
        <Chip
          filled
          snug
          label={t('Mark response')}
          onPress={() => showPitchAction('response', pitch)}
        />
        {isOpen(pitch) ? (
          <>
            <Chip
              snug
              label={due ? t('Postpone') : t('Set follow-up')}
              onPress={() => showPitchAction('postpone', pitch)}
            />
            <Chip
              snug
              label={t('I followed up')}
              onPress={() => showPitchAction('followedUp', pitch)}
            />
          </>
        ) : (
          <Chip snug label={t('Reopen')} onPress={() => showPitchAction('reopen', pitch)} />
        )}
        {pitch.status === 'interested' && isOpen(pitch) && (
          <>
            <NewVersionChip pitch={pitch} versions={versions} />
            <ExclusivityChip pitch={pitch} />
          </>
        )}
      </ChipWrap>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
