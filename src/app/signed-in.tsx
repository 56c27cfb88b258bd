/** Where the sign-in page returns to, also when the app was ended in the meantime. */
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { finishSignIn } from '@/account/signIn';
import { Interruption } from '@/components/account/Interruption';
import { t } from '@/i18n';
import { useAccountStore } from '@/store/account';

export default function SignedInRoute() {
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  useEffect(() => {
    void finishSignIn({ code, state }).then(() =>
      router.dismissTo(useAccountStore.getState().account ? '/' : '/sign-in'),
    );
  }, [code, state]);
  return <Interruption icon="key-outline" title={t('Signing in…')} />;
}
