/** A track: its versions with their links, and which label has which. */
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { showQuickLog } from '@/commands/navigation';
import { showTrackForm } from '@/commands/sheets';
import { Holders } from '@/components/pitches/Holders';
import { PitchRow } from '@/components/pitches/PitchRow';
import { OtherTexts } from '@/components/sync/OtherTexts';
import { NextLabels } from '@/components/tracks/NextLabels';
import { confirmTrackDelete, setArchived } from '@/components/tracks/trackActions';
import { TrackStanding } from '@/components/tracks/TrackStanding';
import { VersionList } from '@/components/tracks/VersionList';
import { LABEL_CIRCLE_SIZE, LabelCircle, TrackArtwork } from '@/components/ui/Artwork';
import { Fact, SectionTitle } from '@/components/ui/blocks';
import { TextButton } from '@/components/ui/buttons';
import { Hero, HERO_PICTURE_SIZE } from '@/components/ui/Hero';
import { AbsentPage, HeroPage } from '@/components/ui/HeroPage';
import { Words } from '@/components/ui/Words';
import { groupByLabel } from '@/domain/pitchState';
import { isFreeToPitch } from '@/domain/trackStanding';
import { useNextLabels } from '@/hooks/labels';
import { useTrackDetail } from '@/hooks/tracks';
import { dotted, t } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { useToday } from '@/store/today';

export default function TrackRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useTrackDetail(id);
  const nextLabels = useNextLabels(id);
  const today = useToday();
  const [selectedId, setSelectedId] = useState<string>();
  if (!detail || !nextLabels)
    return <AbsentPage row={detail ? undefined : detail} title={t('This track is not here')} />;

  const { track, versions, pitches } = detail;
  const selected = versions.find((version) => version.id === selectedId);
  const narrowed = pitches.filter(({ versionId }) => !selected || versionId === selected.id);
  const rows = [...groupByLabel(narrowed).values()].flat();
  const facts = dotted(
    track.archived && t('Archived'),
    track.genre,
    track.bpm !== null && `${track.bpm} BPM`,
    track.musicalKey,
    pitchCount(pitches.length),
  );

  return (
    <HeroPage
      title={track.title}
      colourId={id}
      collapseAt={70}
      menu={[
        { icon: 'create-outline', label: t('Edit track'), onPress: () => showTrackForm({ id }) },
        {
          icon: 'archive-outline',
          label: track.archived ? t('Unarchive track') : t('Archive track'),
          onPress: () => setArchived(track, !track.archived),
        },
        {
          icon: 'trash-outline',
          tone: 'error',
          label: t('Delete track'),
          onPress: () => confirmTrackDelete(track, versions.length, pitches.length),
        },
      ]}
      data={rows}
      ListEmptyComponent={<Words tone="textSoft">{t('Not sent to any label yet.')}</Words>}
      renderItem={({ item, index }) =>
        // A label is named once, above every version that it got.
        rows[index - 1]?.labelId === item.labelId ? (
          <PitchRow
            pitch={item}
            title=""
            subtitle={item.versionLabel}
            leading={<View style={{ width: LABEL_CIRCLE_SIZE }} />}
          />
        ) : (
          <PitchRow
            pitch={item}
            subtitle={item.versionLabel}
            leading={<LabelCircle id={item.labelId} name={item.labelName} />}
          />
        )
      }
    >
      <Hero
        picture={<TrackArtwork id={id} title={track.title} size={HERO_PICTURE_SIZE} />}
        name={track.title}
        facts={facts}
        onLogPitch={() => showQuickLog({ trackId: id })}
      />
      <TrackStanding pitches={pitches} />
      <Holders {...detail} />
      <Fact name={t('Notes')} value={track.notes} />
      <OtherTexts table="tracks" row={track} />
      {versions.map((version) => (
        <OtherTexts key={version.id} table="versions" row={version} of={version.label} />
      ))}
      <VersionList {...detail} selectedId={selected?.id} onSelect={setSelectedId} />
      {!track.archived && isFreeToPitch(pitches, today) && (
        <NextLabels trackId={id} labels={nextLabels} />
      )}
      <SectionTitle
        title={selected ? t('Who has {{version}}', { version: selected.label }) : t('Who has what')}
        action={
          selected && (
            <TextButton label={t('All versions')} onPress={() => setSelectedId(undefined)} />
          )
        }
      />
    </HeroPage>
  );
}
