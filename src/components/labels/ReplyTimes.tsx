/** When a label's replies come, against the day on which the producer chases it. */
import { StyleSheet, View } from 'react-native';

import { commit } from '@/commands/writes';
import { Card } from '@/components/ui/blocks';
import { Chip } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';
import { editLabel } from '@/db/actions/labels';
import type { LabelDetail } from '@/db/reads/labels';
import { betterFollowUpDays, lateAmong } from '@/domain/labelRecord';
import { useDefaultDays } from '@/hooks/profile';
import { t } from '@/i18n';
import { space } from '@/theme/tokens';

import { ReplyPlot } from './ReplyPlot';

export function ReplyTimes({ label, usualWait }: { label: LabelDetail; usualWait: number }) {
  const { id, replies } = label;
  const defaultDays = useDefaultDays();
  const chaseDays = label.followUpDays ?? defaultDays;
  const better = betterFollowUpDays(replies, usualWait, chaseDays);
  const early = replies.length - lateAmong(replies, chaseDays);
  const wait = (count: number) =>
    commit(
      editLabel(id, { followUpDays: count }),
      t('New pitches here are followed up after {{count}} days', { count }),
    );
  return (
    <Card>
      <Words role="heading" aria-level={2} kind="label" style={styles.title}>
        {t('Days to their first reply')}
      </Words>
      <ReplyPlot replies={replies} chaseDays={chaseDays} />
      <View style={styles.advice}>
        <Words style={styles.words}>
          {better
            ? t('They answer after you chase')
            : t('{{early}} of {{all}} came by the day that you chase', {
                early,
                all: replies.length,
              })}
        </Words>
        {better && (
          <Chip label={t('Wait {{count}} days', { count: better })} onPress={() => wait(better)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.xs },
  advice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: space.xs },
});
