/** Warns that labels hold a link which the version no longer has. */
import { copyLink } from '@/commands/links';
import { commit } from '@/commands/writes';
import { Card, Hint } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';
import { markResent } from '@/db/actions/pitches';
import { hasOldLink, type Pitch } from '@/domain/pitchState';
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
  if (!first?.demoUrl) return null;
  const { demoUrl, versionLabel } = first;
  const names = [...new Set(targets.map(({ labelName }) => labelName))].join(', ');
  return (
    <Card>
      <Hint
        tone="warning"
        text={t('{{count}} open pitches have the old link of {{version}}', {
          count: stale.length,
          version: versionLabel,
        })}
      />
      <Words kind="caption" numberOfLines={3}>
        {t('Send the new link to {{names}}.', { names })}
      </Words>
      <ChipWrap>
        <Chip icon="copy-outline" label={t('Copy new link')} onPress={() => copyLink(demoUrl)} />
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
