/** Copies what a chaser would link to: the send's one link, else each version's present one. */
import { copyLink } from '@/commands/links';
import { IconButton } from '@/components/ui/buttons';
import type { Pitch } from '@/domain/pitchState';
import { dotted, t } from '@/i18n';

export function CopySendLink({ pitches }: { pitches: Pitch[] }) {
  const linked = pitches.flatMap((pitch) => {
    const url = pitch.playlistUrl ?? pitch.demoUrl;
    return url ? { ...pitch, url } : [];
  });
  const [first] = linked;
  if (!first) return null;
  const isOne = linked.every(({ url }) => url === first.url);
  const lines = linked.map(
    (pitch) => `${dotted(pitch.trackTitle, pitch.versionLabel)}: ${pitch.url}`,
  );
  const name = first.playlistUrl ? t('the playlist') : first.versionLabel;
  return (
    <IconButton
      icon="copy-outline"
      label={isOne ? t('Copy link of {{name}}', { name }) : t('Copy links of all tracks')}
      onPress={() => copyLink(isOne ? first.url : lines.join('\n'))}
    />
  );
}
