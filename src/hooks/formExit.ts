/** Leaving a form's route. Every way out asks first while it holds unsaved input. */
import { useNavigation, usePreventRemove, type Href } from 'expo-router';
import { useState } from 'react';

import { goBackOr } from '@/commands/navigation';
import { t } from '@/i18n';
import { askToConfirm } from '@/store/confirm';

export const confirmDiscard = () =>
  askToConfirm({
    title: t('Discard what you entered?'),
    yes: t('Discard'),
    no: t('Keep editing'),
    destructive: true,
  });

/** `home` is where it leads when there is no screen beneath, as after a reload. */
export function useFormExit(home: Href, unsaved: boolean) {
  const navigation = useNavigation();
  const [guarded, setGuarded] = useState(true);
  const liftGuard = usePreventRemove(unsaved && guarded, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setGuarded(false);
    repeat();
  });

  // A slow save can end after its form was closed, and must not close the screen beneath.
  const close = () => void (navigation.isFocused() && goBackOr(home));

  function closeSaved() {
    setGuarded(false);
    liftGuard();
    close();
  }

  return { close, closeSaved };
}
