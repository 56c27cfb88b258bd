/** Corrects the note or day of a past response, or of a note on its own. */
import { useController } from 'react-hook-form';

import { ChipWrap } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { correctReply } from '@/db/actions/pitches';
import { revivingPitches } from '@/db/actions/revivingPitches';
import { replyForm } from '@/domain/forms';
import type { HistoryEntry } from '@/domain/history';
import type { Pitch } from '@/domain/pitchState';
import { useSchemaForm } from '@/hooks/forms';
import { t } from '@/i18n';

import { ReplyDateField } from './dateFields';

export function ReplyFormSheet({ pitch, entry }: { pitch: Pitch; entry: HistoryEntry }) {
  const { form, editing } = useSchemaForm(replyForm, { note: entry.note ?? '', onDate: entry.day });
  const { field: day } = useController({ control: form.control, name: 'onDate' });
  return (
    <FormSheet
      title={t('Correct this step')}
      home={`/pitch/${pitch.id}`}
      form={form}
      action={editing((changed) =>
        revivingPitches([pitch.id], correctReply(pitch.id, entry.id, changed)),
      )}
      undoMessage={t('History corrected')}
    >
      <FormField control={form.control} field="note" label={t('Note')} multiline />
      <ChipWrap>
        <ReplyDateField
          sentDate={pitch.sentDate}
          silent={entry.kind === 'response' && entry.status === 'no_response'}
          value={day.value}
          onChange={day.onChange}
          onClear={() => day.onChange(null)}
        />
      </ChipWrap>
    </FormSheet>
  );
}
