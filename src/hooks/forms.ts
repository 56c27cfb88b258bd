/** A form whose rules are a schema from the domain. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { editedFrom } from '@/db/actions/compose';
import type { Action } from '@/db/localCopy';
import { changedValues } from '@/domain/plan';
import { describeIssue } from '@/i18n/issues';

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

  /** The action of an edit form. It writes only the fields that differ from when the form opened. */
  const editing = (edit: (changed: Partial<Values>) => Action) => (values: Values) =>
    editedFrom(opened, edit(changedValues(opened, values)));

  return { form, editing };
}
