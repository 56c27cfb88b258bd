/** A version on its track's screen. The star makes it current; a tap selects it. */
import { StyleSheet, View } from 'react-native';

import { showQuickLog } from '@/commands/navigation';
import { showVersionForm } from '@/commands/sheets';
import { commit } from '@/commands/writes';
import { LinkButtons, linkTitle } from '@/components/links/LinkButtons';
import { ExpiryHint } from '@/components/links/LinkCard';
import { Fact } from '@/components/ui/blocks';
import { IconButton } from '@/components/ui/buttons';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { editVersion } from '@/db/actions/tracks';
import type { CountedVersion } from '@/db/reads/tracks';
import type { Track } from '@/domain/rows';
import { dotted, t } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { corner, palette, space, TOUCH_SIZE } from '@/theme/tokens';

import { deleteOrOfferArchive } from './trackActions';

interface Props {
  track: Track;
  version: CountedVersion;
  current: boolean;
  selected: boolean;
  onSelect: () => void;
}

export function VersionRow({ track, version, current, selected, onSelect }: Props) {
  const { id, label: name, demoUrl } = version;
  return (
    <View style={[styles.version, selected && styles.selected]}>
      <IconButton
        icon={current ? 'star' : 'star-outline'}
        tone={current ? 'accent' : 'textSoft'}
        label={current ? t('{{name}} is current', { name }) : t('Make {{name}} current', { name })}
        onPress={() =>
          commit(editVersion(id, { makeCurrent: true }), t('{{name}} is current', { name }))
        }
      />
      <View style={styles.about}>
        <Row
          title={name}
          subtitle={dotted(
            demoUrl ? linkTitle(demoUrl) : t('No link'),
            pitchCount(version.pitchCount),
          )}
          aria-expanded={selected}
          onPress={onSelect}
          controls={demoUrl && <LinkButtons url={demoUrl} of={name} />}
        />
        {demoUrl && (current || selected) && <ExpiryHint url={demoUrl} />}
        {selected && (
          <View style={styles.more}>
            <Fact name={t('Demo link')} value={demoUrl} />
            <Fact name={t('Notes')} value={version.notes} />
            <ChipWrap>
              <Chip
                label={t('Edit')}
                name={t('Edit version')}
                onPress={() => showVersionForm({ trackId: track.id, id })}
              />
              <Chip
                label={t('Delete')}
                name={t('Delete version')}
                onPress={() => deleteOrOfferArchive(track, version)}
              />
              <Chip
                label={t('Pitch it')}
                onPress={() => showQuickLog({ trackId: track.id, versionId: id })}
              />
            </ChipWrap>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: -space.md,
    borderRadius: corner.lg,
  },
  selected: { backgroundColor: palette.card },
  about: { flex: 1, minHeight: TOUCH_SIZE },
  more: { paddingRight: space.sm, paddingBottom: space.xs },
});
