/** An address that is no screen. */
import { router } from 'expo-router';

import { Interruption } from '@/components/account/Interruption';
import { t } from '@/i18n';

export default function NotFoundRoute() {
  return (
    <Interruption
      icon="help-outline"
      title={t('There is no such page')}
      action={{ label: t('Go to Today'), onPress: () => router.replace('/') }}
    />
  );
}
