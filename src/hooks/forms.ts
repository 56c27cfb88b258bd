/** A form whose rules are a schema from the domain. */
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { changedValues } from '@/domain/plan';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/issues';
import { askToConfirm, withdrawQuestion } from '@/store/confirm';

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

/** The question is withdrawn when a save that was under way leaves nothing to discard. */
function useDiscardQuestion(unsaved: boolean) {
  const asking = useRef(false);
  useEffect(() => () => void (asking.current && withdrawQuestion()), [unsaved]);
  return async () => {
    asking.current = true;
    const confirmed = await askToConfirm({
      title: t('Discard what you entered?'),
      yes: t('Discard'),
      no: t('Keep editing'),
      destructive: true,
    });
    asking.current = false;
    return confirmed;
  };
}

/** Asks before the screen is left with unsaved input. Answers a function that lifts the guard. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const [discarded, setDiscarded] = useState(false);
  const confirmDiscard = useDiscardQuestion(unsaved);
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
  const confirmDiscard = useDiscardQuestion(unsaved);
  return async () => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
}
