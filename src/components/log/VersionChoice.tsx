/** Under the tiles, for each ticked track: which version goes out, and its link. */
import { View } from 'react-native';

import { LinkButtons, linkTitle } from '@/components/links/LinkButtons';
import { ExpiryHint } from '@/components/links/LinkCard';
import { Hint } from '@/components/ui/blocks';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import type { TrackPick } from '@/hooks/quickLog';
import { dotted, t } from '@/i18n';

interface Props {
  pick: TrackPick;
  onPick: (versionId: string) => void;
  onAdd: () => void;
}

export function VersionChoice({
  pick: { track, versions, current, version, pitches },
  onPick,
  onAdd,
}: Props) {
  const name = track.title;
  const takers = new Set(
    pitches.filter(({ status }) => status === 'accepted').map(({ labelName }) => labelName),
  );
  const url = version?.demoUrl;
  // The current version leads, so that it is in sight however many are newer.
  const ordered = current ? [current, ...versions.filter((other) => other !== current)] : [];
  return (
    <View role="group" aria-label={t('Version of {{name}}', { name })}>
      {version ? (
        <Row
          subtitle={dotted(name, version.label, url ? linkTitle(url) : t('No link'))}
          controls={url && <LinkButtons url={url} of={dotted(name, version.label)} />}
        />
      ) : (
        <Hint
          tone="warning"
          text={t('{{name}} has no version yet. Add one to pitch it.', { name })}
        />
      )}
      <ChipStrip>
        {ordered.map((each) => (
          <Chip
            key={each.id}
            label={each.label}
            icon={each === current ? 'star' : undefined}
            checked={each === version}
            onPress={() => onPick(each.id)}
          />
        ))}
        <Chip icon="add" label={t('Add version')} filled={!version} onPress={onAdd} />
      </ChipStrip>
      {url && <ExpiryHint url={url} />}
      {takers.size > 0 && (
        <Hint
          tone="warning"
          text={t('{{name}} was already accepted by {{labels}}.', {
            name,
            labels: [...takers].join(', '),
          })}
        />
      )}
    </View>
  );
}
