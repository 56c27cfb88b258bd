/** A form whose rules are a schema from the domain. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { editedFrom } from '@/db/actions/compose';
import type { Action } from '@/db/localCopy';
import { changedValues } from '@/domain/plan';
import { describeIssue } from '@/i18n/issues';

import { useDraft } from './drafts';

/** Only the changed fields are a draft, so the others follow what another device did meanwhile. */
function useFieldsDraft<Typed extends FieldValues, Values>(
  { reset, trigger, subscribe }: UseFormReturn<Typed, unknown, Values>,
  initial: Typed,
) {
  const [blank] = useState(initial);
  const { left, store } = useDraft<Partial<Typed>>(Object.keys(blank).join());
  useEffect(() => {
    function storeChanged({ values }: { values: Typed }) {
      const changed = Object.entries(values).filter(([field, value]) => value !== blank[field]);
      store(changed.length > 0 ? (Object.fromEntries(changed) as Partial<Typed>) : undefined);
    }
    return subscribe({ formState: { values: true }, callback: storeChanged });
  }, [subscribe, store, blank]);
  useEffect(() => {
    if (!left) return;
    reset({ ...blank, ...left }, { keepDefaultValues: true });
    void trigger(Object.keys(left) as Path<Typed>[]);
  }, [reset, trigger, blank, left]);
}

/** `initial` is read once, so a change from another device never resets what is being typed. */
export function useSchemaForm<Typed extends FieldValues, Values extends FieldValues>(
  schema: z.ZodType<Values, Typed>,
  initial: NoInfer<Typed>,
) {
  const [opened] = useState(() => schema.safeParse(initial).data ?? {});
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues: initial as DefaultValues<Typed>,
    mode: 'onChange',
  });
  useFieldsDraft(form, initial);

  /** The action of an edit form. It writes only the fields that differ from when the form opened. */
  const editing = (edit: (changed: Partial<Values>) => Action) => (values: Values) =>
    editedFrom(opened, edit(changedValues(opened, values)));

  return { form, editing };
}
