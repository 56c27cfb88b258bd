/** Which version of a ticked track goes out: a strip for a lone track, and a sheet from any tile. */
import { StyleSheet, View } from 'react-native';

import { LinkButtons, linkTitle } from '@/components/links/LinkButtons';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { shortenedAmong } from '@/domain/text';
import type { TrackPick } from '@/hooks/trackPicks';
import { dotted, t } from '@/i18n';
import { space } from '@/theme/tokens';

interface Props {
  pick: TrackPick;
  onPick: (trackId: string, versionId: string) => void;
  onAdd: (trackId: string) => void;
}

/** The current version leads, so that it is in sight however many are newer. */
const inOrder = ({ versions, current }: TrackPick) =>
  current ? [current, ...versions.filter((other) => other !== current)] : [];

export function VersionStrip({ pick, onPick, onAdd }: Props) {
  const { track, versions, current, version } = pick;
  const labels = versions.map(({ label }) => label);
  return (
    <View
      role="group"
      aria-label={t('Version of {{name}}', { name: track.title })}
      style={styles.line}
    >
      <View style={styles.versions}>
        <ChipStrip>
          {inOrder(pick).map((each) => (
            <Chip
              key={each.id}
              label={shortenedAmong(each.label, labels, 24)}
              name={each.label}
              icon={each === current ? 'star' : undefined}
              checked={each === version}
              onPress={() => onPick(track.id, each.id)}
            />
          ))}
          <Chip
            icon="add"
            label={current ? t('Add') : t('Add version')}
            name={t('Add version')}
            filled={!current}
            onPress={() => onAdd(track.id)}
          />
        </ChipStrip>
      </View>
      {!!version?.demoUrl && (
        <LinkButtons url={version.demoUrl} of={dotted(track.title, version.label)} />
      )}
    </View>
  );
}

export function VersionSheet({ pick, onPick, onAdd, onClose }: Props & { onClose: () => void }) {
  const { track, current, version } = pick;
  return (
    <MenuSheet
      title={track.title}
      onClose={onClose}
      items={[
        ...inOrder(pick).map((each) => ({
          icon: each === current ? ('star' as const) : ('musical-note' as const),
          label: each.label,
          detail: each.demoUrl ? linkTitle(each.demoUrl) : t('No link'),
          checked: each === version,
          onPress: () => onPick(track.id, each.id),
        })),
        { icon: 'add', label: t('Add version'), onPress: () => onAdd(track.id) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', marginRight: -space.md },
  versions: { flex: 1, marginRight: space.lg },
});
