/** "I followed up" and "Reopen": each records a note and sets the next follow-up. */
import { useState } from 'react';

import { ChipWrap } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Words } from '@/components/ui/Words';
import { markFollowedUp, reopenPitch } from '@/db/actions/pitches';
import { laterDay, plusDays, type Day } from '@/domain/days';
import { noteForm } from '@/domain/forms';
import { nextFollowUpProblem } from '@/domain/pitchDates';
import { shortened } from '@/domain/text';
import { useSchemaForm } from '@/hooks/forms';
import { useLabel } from '@/hooks/labels';
import { useDefaultDays } from '@/hooks/profile';
import { sentTogether, type SheetPitches } from '@/hooks/sentTogether';
import { dotted, t } from '@/i18n';
import { trackAndVersion } from '@/i18n/terms';
import { useToday } from '@/store/today';

import { FollowUpField } from './dateFields';
import { SentTogetherSwitch } from './SentTogetherSwitch';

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
  const { pitch } = pitches;
  const { title, done, action } = KINDS[kind];
  const today = useToday();
  const defaultDays = useDefaultDays();
  const label = useLabel(pitch.labelId);
  const together = sentTogether(pitches);
  const { form } = useSchemaForm(noteForm, { note });
  const [chosen, setChosen] = useState<Day | null>(null);
  const next =
    chosen ?? plusDays(laterDay(today, pitch.sentDate), label?.followUpDays ?? defaultDays);

  return (
    <FormSheet
      title={title}
      home={`/pitch/${pitch.id}`}
      form={form}
      action={(values) => together.action((id) => action(id, next, values.note))}
      undoMessage={together.message(done)}
      blocked={label === undefined}
      carriesInput={note !== ''}
    >
      <Words tone="textSoft">
        {dotted(
          shortened(pitch.labelName, 40),
          trackAndVersion(pitch.trackTitle, pitch.versionLabel),
        )}
      </Words>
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
      <SentTogetherSwitch {...together} />
    </FormSheet>
  );
}
