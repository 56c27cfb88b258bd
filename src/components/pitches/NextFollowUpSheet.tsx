/** "I followed up" and "Reopen": each records a note and sets the next follow-up. */
import { ChipWrap } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Words } from '@/components/ui/Words';
import { markFollowedUp, reopenPitch } from '@/db/actions/pitches';
import type { Day } from '@/domain/days';
import { noteForm } from '@/domain/forms';
import { nextFollowUpProblem } from '@/domain/pitchDates';
import { nextFollowUp } from '@/domain/responses';
import { useDraftState } from '@/hooks/drafts';
import { useSchemaForm } from '@/hooks/forms';
import { useLabel } from '@/hooks/labels';
import { useDefaultDays } from '@/hooks/profile';
import { forEachPitch, withCount, type SheetPitches } from '@/hooks/sheetPitches';
import { dotted, t } from '@/i18n';
import { useToday } from '@/store/today';

import { FollowUpField } from './dateFields';
import { whatWasSent } from './sendLooks';
import { TrackTicks } from './TrackTicks';

const KINDS = {
  followedUp: { title: t('I followed up'), done: t('Follow-up recorded'), action: markFollowedUp },
  reopen: { title: t('Reopen'), done: t('Pitch reopened'), action: reopenPitch },
};

interface Props {
  kind: keyof typeof KINDS;
  pitches: SheetPitches;
  /** What was typed in the sheet that led here. */
  note: string;
}

export function NextFollowUpSheet({ kind, pitches, note }: Props) {
  const { first: pitch } = pitches;
  const { title, done, action } = KINDS[kind];
  const today = useToday();
  const defaultDays = useDefaultDays();
  const label = useLabel(pitch.labelId);
  const { form } = useSchemaForm(noteForm, { note });
  const [chosen, setChosen] = useDraftState<Day | null>('next', null);
  const next = chosen ?? nextFollowUp(pitch, label?.followUpDays ?? defaultDays, today);

  return (
    <FormSheet
      title={title}
      home={`/pitch/${pitch.id}`}
      form={form}
      action={(values) => forEachPitch(pitches.chosen, (id) => action(id, next, values.note))}
      undoMessage={withCount(done, pitches.chosen)}
      blocked={label === undefined}
      carriesInput={note !== ''}
    >
      <Words tone="textSoft">{dotted(pitch.labelName, whatWasSent(pitches.offered))}</Words>
      <TrackTicks {...pitches} />
      <FormField
        control={form.control}
        field="note"
        label={t('Note')}
        placeholder={t('Optional')}
        multiline
      />
      <ChipWrap>
        <FollowUpField
          sentDate={pitch.sentDate}
          value={next}
          check={(day) => nextFollowUpProblem(day, pitch.sentDate, today)}
          onChange={setChosen}
        />
      </ChipWrap>
    </FormSheet>
  );
}
