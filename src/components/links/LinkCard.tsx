/** A link with its service, its address, and a hint where it expires. */
import { openLink } from '@/commands/links';
import { Card, Hint } from '@/components/ui/blocks';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { describeLink } from '@/domain/links/services';
import { shortened } from '@/domain/text';
import { say } from '@/i18n';

import { LinkButtons, linkTitle } from './LinkButtons';

export function ExpiryHint({ url }: { url: string }) {
  const { expiry } = describeLink(url);
  return <Hint tone="warning" text={expiry && say(expiry)} />;
}

export const LinkCard = ({ url, of }: { url: string; of: string }) => (
  <Card>
    <Row
      role="link"
      leading={<Icon name="link" />}
      title={linkTitle(url)}
      subtitle={shortened(url.replace(/^https:\/\/(www\.)?/, ''), 80)}
      onPress={() => openLink(url)}
      controls={<LinkButtons url={url} of={of} />}
    />
    <ExpiryHint url={url} />
  </Card>
);
