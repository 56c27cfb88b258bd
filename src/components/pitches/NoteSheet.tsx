/** Records what was said, and changes neither the status nor the follow-up. */
import { ChipWrap } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { addNote } from '@/db/actions/pitches';
import type { Day } from '@/domain/days';
import { saidForm } from '@/domain/forms';
import { useDraftState } from '@/hooks/drafts';
import { useSchemaForm } from '@/hooks/forms';
import { forEachPitch, withCount, type SheetPitches } from '@/hooks/sheetPitches';
import { t } from '@/i18n';
import { useToday } from '@/store/today';

import { ReplyDateField } from './dateFields';
import { TrackTicks } from './TrackTicks';

export function NoteSheet({ pitches }: { pitches: SheetPitches }) {
  const { first, chosen } = pitches;
  const today = useToday();
  const { form } = useSchemaForm(saidForm, { note: '' });
  const [onDate, setOnDate] = useDraftState<Day | null>('day', null);
  return (
    <FormSheet
      title={t('Add note')}
      home={`/pitch/${first.id}`}
      form={form}
      action={({ note }) => forEachPitch(chosen, (id) => addNote(id, note, onDate))}
      undoMessage={withCount(t('Note added'), chosen)}
    >
      <TrackTicks {...pitches} />
      <FormField control={form.control} field="note" label={t('Note')} multiline autoFocus />
      <ChipWrap>
        <ReplyDateField sentDate={first.sentDate} value={onDate ?? today} onChange={setOnDate} />
      </ChipWrap>
    </FormSheet>
  );
}
