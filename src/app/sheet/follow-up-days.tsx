/** The form for the days after which a pitch is due, where its label has none of its own. */
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { editProfile } from '@/db/actions/profile';
import { followUpDaysForm } from '@/domain/forms';
import { useSchemaForm } from '@/hooks/forms';
import { useDefaultDays } from '@/hooks/profile';
import { t } from '@/i18n';

export default function FollowUpDaysRoute() {
  const days = useDefaultDays();
  // It opens empty: iOS does not select a number that it focuses, so a typed 5 would make 75.
  const { form } = useSchemaForm(followUpDaysForm, { defaultFollowUpDays: '' });
  return (
    <FormSheet
      title={t('Default follow-up days')}
      home="/settings"
      form={form}
      action={editProfile}
    >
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
