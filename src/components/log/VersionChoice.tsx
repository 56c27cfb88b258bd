/** Under the tiles, for each ticked track: which version goes out, and its link. */
import { StyleSheet, View } from 'react-native';

import { LinkButtons, linkTitle } from '@/components/links/LinkButtons';
import { ExpiryHint } from '@/components/links/LinkCard';
import { Hint } from '@/components/ui/blocks';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Words } from '@/components/ui/Words';
import { shortened } from '@/domain/text';
import type { TrackPick } from '@/hooks/trackPicks';
import { dotted, t } from '@/i18n';
import { space } from '@/theme/tokens';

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
      {!version && (
        <Hint
          tone="warning"
          text={
            current
              ? t('Choose a version of {{name}}.', { name })
              : t('{{name}} has no version yet. Add one to pitch it.', { name })
          }
        />
      )}
      {version && (
        <Words kind="caption" numberOfLines={1} style={styles.caption}>
          {dotted(shortened(name, 28), url ? linkTitle(url) : t('No link'))}
        </Words>
      )}
      <View style={styles.line}>
        <View style={styles.versions}>
          <ChipStrip>
            {ordered.map((each) => (
              <Chip
                key={each.id}
                label={shortened(each.label, 18)}
                name={each.label}
                icon={each === current ? 'star' : undefined}
                checked={each === version}
                onPress={() => onPick(each.id)}
              />
            ))}
            <Chip
              icon="add"
              label={current ? t('Add') : t('Add version')}
              name={t('Add version')}
              filled={!current}
              onPress={onAdd}
            />
          </ChipStrip>
        </View>
        {url && <LinkButtons url={url} of={dotted(name, version.label)} />}
      </View>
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

const styles = StyleSheet.create({
  caption: { marginTop: space.xs },
  line: { flexDirection: 'row', marginRight: -space.md },
  versions: { flex: 1, marginRight: space.lg },
});
