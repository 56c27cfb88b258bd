/** A track's versions, newest first. A long list folds, so that its pitches stay in reach. */
import { useState } from 'react';
import { View } from 'react-native';

import { showVersionForm } from '@/commands/sheets';
import { OldLinkNotice } from '@/components/pitches/OldLinkNotice';
import { SectionTitle } from '@/components/ui/blocks';
import { TextButton } from '@/components/ui/buttons';
import { Words } from '@/components/ui/Words';
import type { CountedVersion } from '@/db/reads/tracks';
import type { Pitch } from '@/domain/pitchState';
import type { Track } from '@/domain/rows';
import { currentVersionOf } from '@/domain/tracks';
import { acceptancesIn } from '@/domain/trackStanding';
import { t } from '@/i18n';

import { VersionRow } from './VersionRow';

const FOLDED_COUNT = 4;

interface Props {
  track: Track;
  versions: CountedVersion[];
  pitches: Pitch[];
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

export function VersionList({ track, versions, pitches, selectedId, onSelect }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  const currentId = currentVersionOf(track, versions)?.id;
  const acceptedIds = acceptancesIn(pitches).map(({ versionId }) => versionId);
  // Once a track is accepted, its other versions are history.
  const newest = acceptedIds.length > 0 ? 0 : FOLDED_COUNT;
  const shown = versions.filter(
    ({ id }, position) =>
      unfolded || position < newest || [currentId, selectedId, ...acceptedIds].includes(id),
  );

  return (
    <View>
      <SectionTitle
        title={t('Versions')}
        action={
          <TextButton
            label={t('Add version')}
            onPress={() => showVersionForm({ trackId: track.id })}
          />
        }
      />
      {versions.length === 0 && (
        <Words tone="textSoft">{t('Add a version with its demo link to start pitching.')}</Words>
      )}
      {shown.map((version) => (
        <VersionRow
          key={version.id}
          track={track}
          version={version}
          current={version.id === currentId}
          selected={version.id === selectedId}
          onSelect={() => onSelect(version.id === selectedId ? undefined : version.id)}
        />
      ))}
      {(unfolded || shown.length < versions.length) && (
        <TextButton
          label={
            unfolded
              ? t('Show fewer versions')
              : t('Show all {{count}} versions', { count: versions.length })
          }
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {versions.map(({ id }) => (
        <OldLinkNotice key={id} pitches={pitches.filter(({ versionId }) => versionId === id)} />
      ))}
    </View>
  );
}
