/** A label's contact note, with a button for the address and the page that it names. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openLink, writeTo } from '@/commands/links';
import { IconButton } from '@/components/ui/buttons';
import { Words } from '@/components/ui/Words';
import { waysToReach, type Contact } from '@/domain/contact';
import { describeLink } from '@/domain/links/services';
import { t } from '@/i18n';

interface Props {
  name: string;
  contact: Contact;
  /** Shows a long note to its end. */
  whole?: boolean;
  /** More buttons, at the end of the line. */
  children?: ReactNode;
}

export function ContactLine({ name, contact, whole, children }: Props) {
  const { address, page } = waysToReach(contact);
  return (
    <View style={styles.line}>
      <Words selectable tone="textSoft" numberOfLines={whole ? undefined : 4} style={styles.note}>
        {contact.contactNote || (page && describeLink(page).name)}
      </Words>
      {address && (
        <IconButton
          icon="mail-outline"
          label={t('Write to {{address}}', { address })}
          onPress={() => writeTo(address)}
        />
      )}
      {page && (
        <IconButton
          icon="open-outline"
          label={t('Open the page of {{name}}', { name })}
          onPress={() => openLink(page)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  note: { flex: 1 },
});
