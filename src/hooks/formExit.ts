/** Leaving a form's route. Every way out asks first while it holds unsaved input. */
import { router, useNavigation, usePreventRemove, type Href } from 'expo-router';
import { useState } from 'react';

import { t } from '@/i18n';
import { askToConfirm } from '@/store/confirm';

import { useForgetDrafts } from './drafts';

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
  const forgetDrafts = useForgetDrafts();
  const [guarded, setGuarded] = useState(true);
  const liftGuard = usePreventRemove(unsaved && guarded, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setGuarded(false);
    repeat();
  });

  function close() {
    // A slow save can end after its form was closed, and must not close the screen beneath.
    if (!navigation.isFocused()) return;
    // `router.back()` would wait in the router's queue, and the form would be drawn once more.
    if (router.canGoBack()) navigation.dispatchSync({ type: 'GO_BACK' });
    else router.replace(home);
  }

  function closeSaved() {
    forgetDrafts();
    setGuarded(false);
    liftGuard();
    close();
  }

  return { close, closeSaved };
}
