/** Moves a follow-up on by a preset, or to a chosen date. */
import { useState } from 'react';

import { Hint } from '@/components/ui/blocks';
import { DateSheet } from '@/components/ui/DateField';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { postponePitch } from '@/db/actions/pitches';
import { laterDay, type Day } from '@/domain/days';
import { nextFollowUpProblem } from '@/domain/pitchDates';
import { POSTPONE_PRESETS, postponedBy } from '@/domain/responses';
import { useDefaultDays } from '@/hooks/profile';
import { useSheetAnswer, type SheetPitches } from '@/hooks/sheetPitches';
import { t } from '@/i18n';
import { dayInSentence, longDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

import { PitchSheetHeader } from './PitchSheetHeader';
import { TrackTicks, whatComesNext } from './TrackTicks';

export function PostponeSheet({ pitches }: { pitches: SheetPitches }) {
  const { first: pitch, chosen } = pitches;
  const today = useToday();
  const defaultDays = useDefaultDays();
  const [choosing, setChoosing] = useState(false);
  const { answer, close, problem } = useSheetAnswer(pitches, false);
  // From the latest of their dates, so that none is brought forward.
  const dayAfter = (days: number) =>
    chosen.map((each) => postponedBy(each, days, defaultDays, today)).reduce(laterDay, today);
  const postpone = (to: Day) =>
    answer(
      (id) => postponePitch(id, to),
      t('Follow up {{day}}', { day: dayInSentence(to, today) }),
    );

  return (
    <>
      <Sheet
        title={t('Postpone')}
        header={<PitchSheetHeader pitches={pitches.offered} onClose={close} />}
        onClose={close}
      >
        <TrackTicks {...pitches} />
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
        <Hint tone="textSoft" text={whatComesNext(pitches)} />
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
