/** The last day on which a label takes no demos. */
import { DateField } from '@/components/ui/DateField';
import { plusDays, type Day } from '@/domain/days';
import { closureOf, closureProblem } from '@/domain/labelRecord';
import { t } from '@/i18n';
import { useToday } from '@/store/today';

import { closedWords } from './recordWords';

const USUAL_WEEKS = [2, 4, 8, 12];

export function ClosedField({
  value,
  onChange,
}: {
  value: Day | null;
  onChange: (day: Day | null) => void;
}) {
  const today = useToday();
  const until = closureOf({ closedUntil: value }, today);
  return (
    <DateField
      title={t('Demos closed until')}
      label={closedWords({ closedUntil: until }, today) ?? t('Demos closed until…')}
      value={until}
      shortcuts={USUAL_WEEKS.map((count) => ({
        label: t('{{count}} weeks', { count }),
        day: plusDays(today, 7 * count),
      }))}
      check={(day) => closureProblem(day, today)}
      onChange={onChange}
      onClear={until ? () => onChange(null) : undefined}
    />
  );
}
