/** Copy and Open, which sit beside every link. */
import { copyLink, openLink } from '@/commands/links';
import { IconButton } from '@/components/ui/buttons';
import { describeLink } from '@/domain/links/services';
import { t } from '@/i18n';

export function linkTitle(url: string): string {
  const { name, isPrivate } = describeLink(url);
  return isPrivate ? t('{{name}}, private', { name }) : name;
}

/** `of` names whose link it is, for screen readers. */
export const LinkButtons = ({ url, of }: { url: string; of: string }) => (
  <>
    <IconButton
      icon="copy-outline"
      label={t('Copy link of {{name}}', { name: of })}
      onPress={() => copyLink(url)}
    />
    <IconButton
      icon="open-outline"
      label={t('Open link of {{name}}', { name: of })}
      onPress={() => openLink(url)}
    />
  </>
);
