/** Marks a response with one tap, under an optional note and the reply date. */
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Hint } from '@/components/ui/blocks';
import { ChipWrap } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { markResponse } from '@/db/actions/pitches';
import type { Day } from '@/domain/days';
import { noteForm } from '@/domain/forms';
import { RESPONSES, type ResponseStatus } from '@/domain/rows';
import { useFormExit } from '@/hooks/formExit';
import { useSchemaForm } from '@/hooks/forms';
import { useSave } from '@/hooks/save';
import { sentTogether, type SheetPitches } from '@/hooks/sentTogether';
import { t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';
import { useToday } from '@/store/today';

import { ReplyDateField } from './dateFields';
import { PitchSheetHeader } from './PitchSheetHeader';
import { SentTogetherSwitch } from './SentTogetherSwitch';
import { STATUS_LOOKS } from './StatusPill';

interface Props {
  pitches: SheetPitches;
  onReopen: (note: string) => void;
}

export function ResponseSheet({ pitches, onReopen }: Props) {
  const { pitch } = pitches;
  const today = useToday();
  const { form } = useSchemaForm(noteForm, { note: '' });
  const { isDirty } = useFormState({ control: form.control });
  const [onDate, setOnDate] = useState<Day | null>(null);
  const { save, problem } = useSave();
  const together = sentTogether(pitches);
  const { close, closeSaved } = useFormExit(`/pitch/${pitch.id}`, isDirty);

  const mark = (status: ResponseStatus) =>
    form.handleSubmit(async ({ note }) => {
      const done =
        status === pitch.status
          ? t('Note added')
          : t('{{label}}: {{status}}', { label: pitch.labelName, status: STATUS_NAMES[status] });
      const action = together.action((id) => markResponse(id, { status, note, onDate }));
      if (await save(action, together.message(done))) closeSaved();
    })();

  return (
    <Sheet
      title={t('Mark response')}
      header={<PitchSheetHeader pitch={pitch} onClose={close} />}
      onClose={close}
    >
      <FormField
        control={form.control}
        field="note"
        label={t('Note')}
        placeholder={t('What did they say? (optional)')}
        multiline
      />
      <ChipWrap>
        <ReplyDateField sentDate={pitch.sentDate} value={onDate ?? today} onChange={setOnDate} />
      </ChipWrap>
      <SentTogetherSwitch {...together} />
      <Hint text={problem} />
      {RESPONSES.map((status) => (
        <MenuRow
          key={status}
          {...STATUS_LOOKS[status]}
          label={STATUS_NAMES[status]}
          current={status === pitch.status}
          onPress={() => mark(status)}
        />
      ))}
      {pitch.status !== 'pending' && (
        <MenuRow
          icon="refresh"
          label={t('Reopen')}
          onPress={() => onReopen(form.getValues('note'))}
        />
      )}
    </Sheet>
  );
}
