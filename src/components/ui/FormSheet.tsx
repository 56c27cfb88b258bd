/** A form's route, as a sheet. Save stays in sight, a failure keeps the input, and leaving asks first. */
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { Action } from '@/db/localCopy';
import type { TableName } from '@/domain/rows';
import { useFormExit } from '@/hooks/formExit';
import { useSave } from '@/hooks/save';
import { t } from '@/i18n';
import { useFormOpener } from '@/store/formOpener';

import { Column, Hint } from './blocks';
import { PillButton } from './buttons';
import { Sheet } from './Sheet';

interface Props<Typed extends FieldValues, Values> {
  title: string;
  /** The screen that it belongs to. */
  home: Href;
  form: UseFormReturn<Typed, unknown, Values>;
  action: (values: Values) => Action;
  undoMessage?: string;
  /** Disables Save for a reason outside the schema. */
  blocked?: boolean;
  /** Its first values were typed in another sheet, so leaving would lose them. */
  carriesInput?: boolean;
  /** The screen that opened the form is told the id of the row that it adds to this table. */
  addsTo?: TableName;
  children: ReactNode;
}

export function FormSheet<Typed extends FieldValues, Values>(props: Props<Typed, Values>) {
  const { title, home, form, action, undoMessage, blocked, carriesInput, addsTo, children } = props;
  const { isDirty, isValid } = useFormState({ control: form.control });
  const { save, problem } = useSave();
  const { close, closeSaved } = useFormExit(home, isDirty || !!carriesInput);
  const { onAdded } = useFormOpener();

  const submit = form.handleSubmit(async (values) => {
    const receipt = await save(action(values), undoMessage);
    if (!receipt) return;
    closeSaved();
    const added = receipt.find(({ table }) => table === addsTo);
    if (added) onAdded?.(added.id);
  });

  const footer = (
    <>
      <Hint text={problem} />
      <PillButton label={t('Save')} disabled={!isValid || blocked} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      <Column>{children}</Column>
    </Sheet>
  );
}
