/** What can be done with a link. None is ever fetched. */
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { webLinkSchema } from '@/domain/rows';
import { t } from '@/i18n';
import { showNotice } from '@/store/notices';

export async function openLink(url: string) {
  try {
    await Linking.openURL(webLinkSchema.parse(url));
  } catch {
    showNotice(t('Could not open this link.'));
  }
}

export const writeTo = (address: string) =>
  Linking.openURL(`mailto:${encodeURIComponent(address).replace('%40', '@')}`).catch(() =>
    showNotice(t('Could not open a mail app.')),
  );

export async function copyLink(url: string) {
  const copied = await setStringAsync(url).catch(() => false);
  showNotice(copied ? t('Link copied') : t('Could not copy this link.'));
}
