/** The three dates of a pitch, each with its own words and shortcuts. */
import { DateField } from '@/components/ui/DateField';
import { laterDay, plusDays, type Day } from '@/domain/days';
import type { Phrase } from '@/domain/phrase';
import { replyDateProblem, sentDateProblem } from '@/domain/pitchDates';
import { POSTPONE_PRESETS } from '@/domain/responses';
import { t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { useToday } from '@/store/today';

interface Props<Value = Day> {
  value: Value;
  onChange: (day: Day) => void;
}

const recentDays = (today: Day) => [
  { label: t('Today'), day: today },
  { label: t('Yesterday'), day: plusDays(today, -1) },
];

export function SentDateField(props: Props) {
  const today = useToday();
  return (
    <DateField
      {...props}
      title={t('Sent date')}
      label={t('Sent {{day}}', { day: dayInSentence(props.value, today) })}
      shortcuts={recentDays(today)}
      check={(day) => sentDateProblem(day, today)}
    />
  );
}

interface ReplyProps extends Props<Day | null> {
  sentDate: Day;
  onClear?: () => void;
  /** The label never replied, and this is the day that the producer gave up. */
  silent?: boolean;
}

export function ReplyDateField({ sentDate, silent, ...props }: ReplyProps) {
  const today = useToday();
  const when = props.value && { day: dayInSentence(props.value, today) };
  const unknown = silent ? t('Closing date unknown') : t('Reply date unknown');
  const known = when && (silent ? t('Closed {{day}}', when) : t('Replied {{day}}', when));
  return (
    <DateField
      {...props}
      title={silent ? t('Closing date') : t('Reply date')}
      label={known || unknown}
      shortcuts={recentDays(today).filter(({ day }) => day >= sentDate)}
      check={(day) => replyDateProblem(day, sentDate, today)}
    />
  );
}

interface FollowUpProps extends Props<Day | null> {
  sentDate: Day;
  check: (day: Day) => Phrase | null;
  onClear?: () => void;
}

export function FollowUpField({ sentDate, ...props }: FollowUpProps) {
  const today = useToday();
  const { value } = props;
  return (
    <DateField
      {...props}
      plain
      title={t('Follow-up date')}
      label={
        value ? t('Follow up {{day}}', { day: dayInSentence(value, today) }) : t('Set follow-up')
      }
      shortcuts={POSTPONE_PRESETS.map((count) => ({
        label: t('In {{count}} days', { count }),
        day: plusDays(laterDay(today, sentDate), count),
      }))}
    />
  );
}
