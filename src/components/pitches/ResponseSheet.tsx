/** Marks a response with one tap, under an optional note and the reply date. */
import { useFormState } from 'react-hook-form';

import { Hint } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { addNote, markResponse } from '@/db/actions/pitches';
import type { Day } from '@/domain/days';
import { noteForm } from '@/domain/forms';
import { RESPONSES, type ResponseStatus } from '@/domain/rows';
import { sparingLeads } from '@/domain/sheetChoice';
import { useDraftState } from '@/hooks/drafts';
import { useSchemaForm } from '@/hooks/forms';
import { useSheetAnswer, type SheetPitches } from '@/hooks/sheetPitches';
import { t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';
import { useToday } from '@/store/today';

import { ReplyDateField } from './dateFields';
import { PitchSheetHeader } from './PitchSheetHeader';
import { STATUS_LOOKS } from './StatusPill';
import { TrackTicks, whatComesNext } from './TrackTicks';

interface Props {
  pitches: SheetPitches;
  onReopen: (note: string) => void;
}

export function ResponseSheet({ pitches, onReopen }: Props) {
  const { first, chosen, isAll } = pitches;
  const today = useToday();
  // The form's parts stay the same when the form does not, so the sheet is drawn once as it opens.
  const { control, handleSubmit, setError, getValues } = useSchemaForm(noteForm, { note: '' }).form;
  const { isDirty } = useFormState({ control });
  const [onDate, setOnDate] = useDraftState<Day | null>('day', null);
  const { answer, close, problem } = useSheetAnswer(pitches, isDirty);

  const mark = (status: ResponseStatus) =>
    handleSubmit(({ note }) =>
      answer(
        (id) => markResponse(id, { status, note, onDate }),
        t('{{label}}: {{status}}', { label: first.labelName, status: STATUS_NAMES[status] }),
        { only: isAll ? sparingLeads(chosen, status) : chosen },
      ),
    )();

  const saveNote = () =>
    handleSubmit(({ note }) =>
      note
        ? answer((id) => addNote(id, note, onDate), t('Note added'), { isFinal: true })
        : setError('note', { message: t('Write the note first.') }),
    )();

  return (
    <Sheet
      title={t('Mark response')}
      header={<PitchSheetHeader pitches={pitches.offered} onClose={close} />}
      onClose={close}
    >
      <TrackTicks {...pitches} />
      <FormField
        control={control}
        field="note"
        label={t('Note')}
        placeholder={t('What did they say? (optional)')}
        multiline
      />
      <ChipWrap>
        <ReplyDateField sentDate={first.sentDate} value={onDate ?? today} onChange={setOnDate} />
        <Chip label={t('Save note only')} onPress={saveNote} />
      </ChipWrap>
      <Hint text={problem} />
      {RESPONSES.map((status) => (
        <MenuRow
          key={status}
          {...STATUS_LOOKS[status]}
          label={STATUS_NAMES[status]}
          current={chosen.every((pitch) => pitch.status === status)}
          onPress={() => mark(status)}
        />
      ))}
      {chosen.every(({ status }) => status !== 'pending') && (
        <MenuRow icon="refresh" label={t('Reopen')} onPress={() => onReopen(getValues('note'))} />
      )}
      <Hint tone="textSoft" text={whatComesNext(pitches)} />
    </Sheet>
  );
}
