/** The days after which a pitch is due, where its label has none of its own. */
import { useState } from 'react';

import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { MenuRow } from '@/components/ui/MenuSheet';
import { editProfile } from '@/db/actions/profile';
import { followUpDaysForm } from '@/domain/forms';
import { useSchemaForm } from '@/hooks/forms';
import { t } from '@/i18n';

const TITLE = t('Default follow-up days');

function DaysSheet({ days, onClose }: { days: number; onClose: () => void }) {
  // It opens empty: iOS does not select a number that it focuses, so a typed 5 would make 75.
  const { form } = useSchemaForm(followUpDaysForm, { defaultFollowUpDays: '' });
  return (
    <FormSheet title={TITLE} form={form} action={editProfile} onClose={onClose}>
      <FormField
        control={form.control}
        field="defaultFollowUpDays"
        label={t('Days after sending')}
        placeholder={String(days)}
        inputMode="numeric"
        autoFocus
      />
    </FormSheet>
  );
}

export function FollowUpDaysRow({ days }: { days: number }) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <MenuRow
        icon="calendar-outline"
        label={TITLE}
        detail={t('{{count}} days', { count: days })}
        onPress={() => setEditing(true)}
      />
      {editing && <DaysSheet days={days} onClose={() => setEditing(false)} />}
    </>
  );
}
