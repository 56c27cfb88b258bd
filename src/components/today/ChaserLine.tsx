/** What a chaser needs: the way to the label, and the send's one link or else each version's present one. */
import { StyleSheet, View } from 'react-native';

import { copyLink } from '@/commands/links';
import { ContactLine } from '@/components/labels/ContactLine';
import { linkTitle } from '@/components/links/LinkButtons';
import { IconButton } from '@/components/ui/buttons';
import { Words } from '@/components/ui/Words';
import type { ListedSend } from '@/db/reads/due';
import { dotted, t } from '@/i18n';

export function ChaserLine({ pitches }: Pick<ListedSend, 'pitches'>) {
  const [contact] = pitches;
  const linked = pitches.flatMap((pitch) => {
    const url = pitch.playlistUrl ?? pitch.demoUrl;
    return url ? { ...pitch, url } : [];
  });
  const [first] = linked;
  const isOne = linked.every(({ url }) => url === first?.url);
  const lines = linked.map(
    (pitch) => `${dotted(pitch.trackTitle, pitch.versionLabel)}: ${pitch.url}`,
  );
  const name = first?.playlistUrl ? t('the playlist') : (first?.versionLabel ?? '');
  const copy = first && (
    <IconButton
      icon="copy-outline"
      label={isOne ? t('Copy link of {{name}}', { name }) : t('Copy links of all tracks')}
      onPress={() => copyLink(isOne ? first.url : lines.join('\n'))}
    />
  );

  if (contact.contactNote || contact.submissionUrl)
    return (
      <ContactLine name={contact.labelName} contact={contact}>
        {copy}
      </ContactLine>
    );
  if (!first) return null;
  return (
    <View style={styles.line}>
      <Words tone="textSoft" style={styles.services}>
        {dotted(...new Set(linked.map(({ url }) => linkTitle(url))))}
      </Words>
      {copy}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  services: { flex: 1 },
});
