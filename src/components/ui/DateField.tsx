/** Choosing a day: shortcuts, the system's picker, and the reason when a day will not do. */
import { useState } from 'react';

import type { Day } from '@/domain/days';
import { phrase, type Phrase } from '@/domain/phrase';
import { daySchema } from '@/domain/rows';
import { say, t } from '@/i18n';
import { MomentInput } from '@/lib/MomentInput';
import { useToday } from '@/store/today';

import { Column, Hint } from './blocks';
import { PillButton } from './buttons';
import { Chip, ChipWrap } from './Chip';
import { Sheet } from './Sheet';

/** A year typed as "26" arrives as the year 26. */
const EARLIEST = '1900-01-01';

interface DateChoice {
  title: string;
  value: Day | null;
  onChange: (day: Day) => void;
  check?: (day: Day) => Phrase | null;
  shortcuts?: { label: string; day: Day }[];
  /** Offers to leave the date empty. */
  onClear?: () => void;
}

export function DateSheet(props: DateChoice & { onClose: () => void }) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <DateChooser {...props} />
    </Sheet>
  );
}

function DateChooser(props: DateChoice & { onClose: () => void }) {
  const { title, value, onChange, check, shortcuts = [], onClear, onClose } = props;
  const today = useToday();
  const [day, setDay] = useState(value ?? today);

  const problemOf = (candidate: string) =>
    daySchema.safeParse(candidate).success && candidate >= EARLIEST
      ? check?.(candidate)
      : phrase('Enter a whole date, with four digits for the year.');

  function choose(candidate: Day) {
    setDay(candidate);
    if (problemOf(candidate)) return;
    onClose();
    onChange(candidate);
  }

  const problem = problemOf(day);
  return (
    <Column>
      <ChipWrap>
        {shortcuts.map((shortcut) => (
          <Chip key={shortcut.label} label={shortcut.label} onPress={() => choose(shortcut.day)} />
        ))}
        {onClear && (
          <Chip
            label={t('No date')}
            onPress={() => {
              onClose();
              onClear();
            }}
          />
        )}
      </ChipWrap>
      <MomentInput mode="date" name={title} value={day} onChange={setDay} onSubmit={choose} />
      <Hint text={problem && say(problem)} />
      <PillButton label={t('Done')} disabled={!!problem} onPress={() => choose(day)} />
    </Column>
  );
}

/** A chip that says the day, and opens the sheet to change it. A `plain` one has no icon. */
export function DateField({
  label,
  plain,
  ...choice
}: DateChoice & { label: string; plain?: boolean }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={plain ? undefined : 'calendar-outline'}
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && <DateSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
