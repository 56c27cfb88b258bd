/** A form whose rules are a schema from the domain. */
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { changedValues } from '@/domain/plan';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/issues';
import { askToConfirm } from '@/store/confirm';

/** `initial` is read once, so a change from another device never resets what is being typed. */
export function useSchemaForm<Typed extends FieldValues, Values extends FieldValues>(
  schema: z.ZodType<Values, Typed>,
  initial: NoInfer<Typed>,
) {
  const [opened] = useState(() => schema.safeParse(initial).data);
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues: initial as DefaultValues<Typed>,
    mode: 'onChange',
  });
  return { form, onlyChanged: (values: Values) => changedValues(opened ?? {}, values) };
}

const confirmDiscard = () =>
  askToConfirm({
    title: t('Discard what you entered?'),
    yes: t('Discard'),
    no: t('Keep editing'),
    destructive: true,
  });

/** Asks before the screen is left with unsaved input. Answers a function that lifts the guard. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const [discarded, setDiscarded] = useState(false);
  return usePreventRemove(unsaved && !discarded, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setDiscarded(true);
    onDiscard?.();
    repeat();
  });
}

/** `onClose` for a sheet, behind the same question. */
export function useGuardedClose(unsaved: boolean, onClose: () => void) {
  useLeaveGuard(unsaved, onClose);
  return async () => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
}
