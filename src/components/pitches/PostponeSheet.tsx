/** Moves a follow-up on by a preset, or to a chosen date. */
import { useState } from 'react';

import { Hint } from '@/components/ui/blocks';
import { DateSheet } from '@/components/ui/DateField';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { postponePitch } from '@/db/actions/pitches';
import type { Day } from '@/domain/days';
import { nextFollowUpProblem } from '@/domain/pitchDates';
import { POSTPONE_PRESETS, postponedBy } from '@/domain/responses';
import { useFormExit } from '@/hooks/formExit';
import { useDefaultDays } from '@/hooks/profile';
import { useSave } from '@/hooks/save';
import { sentTogether, type SheetPitches } from '@/hooks/sentTogether';
import { t } from '@/i18n';
import { dayInSentence, longDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

import { PitchSheetHeader } from './PitchSheetHeader';
import { SentTogetherSwitch } from './SentTogetherSwitch';

export function PostponeSheet({ pitches }: { pitches: SheetPitches }) {
  const { pitch } = pitches;
  const today = useToday();
  const defaultDays = useDefaultDays();
  const [choosing, setChoosing] = useState(false);
  const { save, problem } = useSave();
  const { close } = useFormExit(`/pitch/${pitch.id}`, false);
  // One with a later date of its own would be brought forward.
  const together = sentTogether(pitches, (other) => other.followUpDate === pitch.followUpDate);
  const dayAfter = (days: number) => postponedBy(pitch, days, defaultDays, today);

  async function postpone(to: Day) {
    const done = t('Follow up {{day}}', { day: dayInSentence(to, today) });
    const action = together.action((id) => postponePitch(id, to));
    if (await save(action, together.message(done))) close();
  }

  return (
    <>
      <Sheet
        title={t('Postpone')}
        header={<PitchSheetHeader pitch={pitch} onClose={close} />}
        onClose={close}
      >
        <SentTogetherSwitch {...together} />
        <Hint text={problem} />
        {POSTPONE_PRESETS.map((count) => (
          <MenuRow
            key={count}
            icon="time-outline"
            label={t('+{{count}} days', { count })}
            detail={longDay(dayAfter(count))}
            onPress={() => postpone(dayAfter(count))}
          />
        ))}
        <MenuRow
          icon="calendar-outline"
          label={t('Choose a date')}
          onPress={() => setChoosing(true)}
        />
      </Sheet>
      {choosing && (
        <DateSheet
          title={t('Follow-up date')}
          value={dayAfter(1)}
          check={(day) => nextFollowUpProblem(day, pitch.sentDate, today)}
          onChange={postpone}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
