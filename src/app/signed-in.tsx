/** Where the sign-in page returns to, also when the app was ended in the meantime. */
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect } from 'react';

import { finishSignIn } from '@/account/signIn';
import { Interruption } from '@/components/account/Interruption';
import { t } from '@/i18n';
import { takeAddressLeft } from '@/lib/signInBrowser';
import { useAccountStore } from '@/store/account';

function goOn() {
  const left = takeAddressLeft();
  if (!useAccountStore.getState().account) router.dismissTo('/sign-in');
  else router.dismissTo(left && left !== '/sign-in' ? (left as Href) : '/');
}

export default function SignedInRoute() {
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  useEffect(() => {
    void finishSignIn({ code, state }).then(goOn);
  }, [code, state]);
  return <Interruption icon="key-outline" title={t('Signing in…')} />;
}
