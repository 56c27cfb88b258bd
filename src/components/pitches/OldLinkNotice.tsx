/** Warns that labels were never sent the link that the version has now. */
import { copyLink } from '@/commands/links';
import { commit } from '@/commands/writes';
import { Card, Hint } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';
import { markResent } from '@/db/actions/pitches';
import { hasOldLink, isOpen, type Pitch } from '@/domain/pitchState';
import { t } from '@/i18n';

interface Props {
  /** Of one version. */
  pitches: Pitch[];
  /** On a pitch's own screen, "Re-sent" is for that pitch alone. */
  only?: Pitch;
}

export function OldLinkNotice({ pitches, only }: Props) {
  const stale = pitches.filter(hasOldLink);
  const targets = only ? [only].filter(hasOldLink) : stale;
  const [first] = targets;
  if (!first) return null;
  const { demoUrl, versionLabel } = first;
  const about = { count: stale.length, version: versionLabel };
  const names = [...new Set(targets.map(({ labelName }) => labelName))].join(', ');
  return (
    <Card>
      <Hint
        tone="warning"
        text={
          stale.every(isOpen)
            ? t('{{count}} open pitches have the old link of {{version}}', about)
            : t('{{count}} pitches have the old link of {{version}}', about)
        }
      />
      <Words kind="caption" numberOfLines={3}>
        {demoUrl
          ? t('Send the new link to {{names}}.', { names })
          : t('{{version}} has no link now. Add one, and send it to {{names}}.', {
              version: versionLabel,
              names,
            })}
      </Words>
      <ChipWrap>
        {demoUrl && (
          <Chip icon="copy-outline" label={t('Copy new link')} onPress={() => copyLink(demoUrl)} />
        )}
        <Chip
          icon="checkmark"
          label={t('Re-sent')}
          onPress={() =>
            commit(
              markResent(targets.map(({ id }) => id)),
              t('{{count}} pitches marked as re-sent', { count: targets.length }),
            )
          }
        />
      </ChipWrap>
    </Card>
  );
}
