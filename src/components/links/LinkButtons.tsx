/** Copy and Open, which sit beside every link. */
import { useState } from 'react';

import { IconButton } from '@/components/ui/buttons';
import { describeLink } from '@/domain/links/services';
import { copyLink, openLink } from '@/hooks/links';
import { t } from '@/i18n';

export function linkTitle(url: string): string {
  const { name, isPrivate } = describeLink(url);
  return isPrivate ? t('{{name}}, private', { name }) : name;
}

/** `of` names whose link it is, for screen readers. */
export function LinkButtons({ url, of }: { url: string; of: string }) {
  // The button answers too, because a sheet can hide the message.
  const [copied, setCopied] = useState(false);
  async function copy() {
    setCopied(await copyLink(url));
    setTimeout(() => setCopied(false), 2000);
  }
  return (
    <>
      <IconButton
        icon={copied ? 'checkmark' : 'copy-outline'}
        label={t('Copy link of {{name}}', { name: of })}
        onPress={copy}
      />
      <IconButton
        icon="open-outline"
        label={t('Open link of {{name}}', { name: of })}
        onPress={() => openLink(url)}
      />
    </>
  );
}
