/** The way to the import, from Settings and the empty states. */
import { router } from 'expo-router';

import { t } from '@/i18n';

export const importAction = {
  label: t('Import a spreadsheet'),
  onPress: () => router.navigate('/import'),
};
