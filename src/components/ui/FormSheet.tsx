/** A form in a sheet. Save stays in sight, a failure keeps the input, and leaving asks first. */
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { Action } from '@/db/localCopy';
import type { Receipt } from '@/domain/applyPlan';
import { useGuardedClose } from '@/hooks/forms';
import { useSave } from '@/hooks/save';
import { t } from '@/i18n';

import { Column, Hint } from './blocks';
import { PillButton } from './buttons';
import { Sheet } from './Sheet';

interface Props<Typed extends FieldValues, Values> {
  title: string;
  form: UseFormReturn<Typed, unknown, Values>;
  action: (values: Values) => Action;
  /** The message that offers Undo. */
  undoMessage?: string;
  /** Disables Save for a reason outside the schema. */
  blocked?: boolean;
  /** Its first values were typed in another sheet, so leaving would lose them. */
  carriesInput?: boolean;
  onSaved?: (receipt: Receipt) => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Typed extends FieldValues, Values>(props: Props<Typed, Values>) {
  const { title, form, action, undoMessage, blocked, onSaved, onClose, children } = props;
  const { isDirty, isValid } = useFormState({ control: form.control });
  const { save, problem } = useSave();
  const leave = useGuardedClose(isDirty || !!props.carriesInput, onClose);

  const submit = form.handleSubmit(async (values) => {
    const receipt = await save(action(values), undoMessage);
    if (!receipt) return;
    onClose();
    onSaved?.(receipt);
  });

  const footer = (
    <>
      <Hint text={problem} />
      <PillButton label={t('Save')} disabled={!isValid || blocked} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={leave} footer={footer}>
      <Column>{children}</Column>
    </Sheet>
  );
}
