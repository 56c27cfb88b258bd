/** Where a track stands: who accepted it or has it alone, and a bar of its labels. */
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import type { Pitch } from '@/domain/pitchState';
import { acceptancesIn, countStandings, exclusivesIn, type Standing } from '@/domain/trackStanding';
import { dotted, t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { useToday } from '@/store/today';
import { corner, palette, space } from '@/theme/tokens';

const LOOKS: Record<Standing, { colour: string; words: (count: number) => string }> = {
  accepted: { colour: palette.accent, words: (count) => t('{{count}} accepted', { count }) },
  interested: { colour: palette.info, words: (count) => t('{{count}} interested', { count }) },
  pending: { colour: palette.text, words: (count) => t('{{count}} pending', { count }) },
  closed: { colour: palette.textFaint, words: (count) => t('{{count}} closed', { count }) },
};

export function TrackStanding({ pitches, labelCount }: { pitches: Pitch[]; labelCount: number }) {
  const today = useToday();
  const counts = countStandings(pitches, labelCount);
  const signers = [...new Set(acceptancesIn(pitches).map(({ labelName }) => labelName))];
  if (counts.length === 0) return null;
  return (
    <View style={styles.standing}>
      {signers.length > 0 && (
        <View style={styles.line}>
          <Icon name="checkmark-circle" tone="accent" size={18} />
          <Words kind="label" tone="accent" style={styles.words}>
            {t('Accepted by {{names}}', { names: signers.join(', ') })}
          </Words>
        </View>
      )}
      {exclusivesIn(pitches, today).map(({ id, labelName, exclusiveUntil }) => (
        <Words key={id} kind="label" tone="warning">
          {t('Exclusive to {{label}} until {{day}}', {
            label: labelName,
            day: dayInSentence(exclusiveUntil ?? today, today),
          })}
        </Words>
      ))}
      <View aria-hidden style={styles.bar}>
        {counts.map(({ standing, count }) => (
          <View key={standing} style={{ flex: count, backgroundColor: LOOKS[standing].colour }} />
        ))}
      </View>
      <Words kind="caption">
        {dotted(...counts.map(({ standing, count }) => LOOKS[standing].words(count)))}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { gap: 6, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: space.sm,
    overflow: 'hidden',
    borderRadius: corner.pill,
  },
});
