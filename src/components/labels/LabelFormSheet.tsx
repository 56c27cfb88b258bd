/** Adds or edits a label. */
import { router } from 'expo-router';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { LinkField } from '@/components/links/LinkField';
import { METHOD_CHOICES } from '@/components/pitches/MethodChip';
import { ChipWrap } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldFrame, FormField, FormSwitch } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { addLabel, editLabel } from '@/db/actions/labels';
import { labelForm } from '@/domain/forms';
import { nameTaken } from '@/domain/labels';
import { lookalikeKey } from '@/domain/lookalikes';
import type { Label } from '@/domain/rows';
import { nameKey } from '@/domain/text';
import { useSchemaForm } from '@/hooks/forms';
import { useLabelsAlike } from '@/hooks/labels';
import { useDefaultDays } from '@/hooks/profile';
import { say, t } from '@/i18n';

import { ClosedField } from './ClosedField';
import { Lookalike } from './Lookalike';

const PREFERENCES = [{ value: null, label: t('No preference') }, ...METHOD_CHOICES];

export function LabelFormSheet({ label }: { label?: Label }) {
  const defaultDays = useDefaultDays();
  const { form, editing } = useSchemaForm(labelForm, {
    name: label?.name ?? '',
    preferredMethod: label?.preferredMethod ?? null,
    contactNote: label?.contactNote ?? '',
    submissionUrl: label?.submissionUrl ?? '',
    followUpDays: String(label?.followUpDays ?? ''),
    favorite: label?.favorite ?? false,
    closedUntil: label?.closedUntil ?? null,
  });
  const { control } = form;
  const { field: method } = useController({ control, name: 'preferredMethod' });
  const name = useWatch({ control, name: 'name' });
  const { field: closedUntil } = useController({ control, name: 'closedUntil' });
  const { dirtyFields } = useFormState({ control });
  const alike = useLabelsAlike(name) ?? [];
  // By name and not by id, since a merge can give the label's name to another row meanwhile.
  const isOwn = (keyOf: (name: string) => string) => label && keyOf(label.name) === keyOf(name);
  const twin = isOwn(nameKey) ? undefined : alike.find((other) => other.nameKey === nameKey(name));
  const lookalike = twin || isOwn(lookalikeKey) ? undefined : alike[0];

  /** The name was only the way to that label, so leaving asks only if more was entered. */
  function openInstead(id: string) {
    if (Object.keys(dirtyFields).every((field) => field === 'name')) form.reset();
    router.replace(`/label/${id}`);
  }

  return (
    <FormSheet
      title={label ? t('Edit label') : t('Add label')}
      home={label ? `/label/${label.id}` : '/labels'}
      form={form}
      action={label ? editing((changed) => editLabel(label.id, changed)) : addLabel}
      undoMessage={label ? t('Label edited') : t('Label added')}
      blocked={!!twin}
    >
      <FormField
        control={control}
        field="name"
        label={t('Label name')}
        placeholder={t('Required')}
        problem={twin && say(nameTaken(twin.name))}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!label}
      />
      {lookalike && <Lookalike label={lookalike} isNew={!label} onOpen={openInstead} />}
      <FieldFrame label={t('Preferred method')}>
        <ChipWrap>
          <ChoiceChip
            name={t('Preferred method')}
            choices={PREFERENCES}
            value={method.value}
            onChange={method.onChange}
          />
        </ChipWrap>
      </FieldFrame>
      <FormField control={control} field="contactNote" label={t('Contact note')} multiline />
      <LinkField control={control} field="submissionUrl" label={t('Submission link')} />
      <FormField
        control={control}
        field="followUpDays"
        label={t('Follow-up days')}
        placeholder={t('{{days}}, as in Settings', { days: defaultDays })}
        inputMode="numeric"
      />
      <ChipWrap>
        <ClosedField value={closedUntil.value ?? null} onChange={closedUntil.onChange} />
      </ChipWrap>
      <FormSwitch control={control} field="favorite" label={t('Favourite')} />
    </FormSheet>
  );
}
