/** Sets or ends the time for which an Interested label has the track alone. */
import { commit } from '@/commands/writes';
import { DateField } from '@/components/ui/DateField';
import { setExclusivity } from '@/db/actions/pitches';
import { plusDays, type Day } from '@/domain/days';
import { exclusivityOf, type Pitch } from '@/domain/pitchState';
import { exclusivityProblem } from '@/domain/responses';
import { t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { useToday } from '@/store/today';

const USUAL_WEEKS = [1, 2, 3, 4];

export function ExclusivityChip({ pitch }: { pitch: Pitch }) {
  const today = useToday();
  const until = exclusivityOf(pitch, today);
  const wordsFor = (day: Day) => t('Exclusive until {{day}}', { day: dayInSentence(day, today) });
  return (
    <DateField
      plain
      title={t('Exclusive until')}
      label={until ? t('Change exclusivity') : t('Give exclusivity')}
      value={until}
      shortcuts={USUAL_WEEKS.map((count) => ({
        label: t('{{count}} weeks', { count }),
        day: plusDays(today, 7 * count),
      }))}
      check={(day) => exclusivityProblem(day, today)}
      onChange={(day) => commit(setExclusivity(pitch.id, day), wordsFor(day))}
      onClear={
        until ? () => commit(setExclusivity(pitch.id, null), t('Exclusivity ended')) : undefined
      }
    />
  );
}
