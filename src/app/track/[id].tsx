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
import { isFreeToPitch } from '@/domain/trackStanding';
import { useNextLabels } from '@/hooks/labels';
import { usePitchPages } from '@/hooks/pitchPages';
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
  const selected = detail?.versions.find((version) => version.id === selectedId);
  const { rows, loadMore, live } = usePitchPages({
    trackId: id,
    versionId: selected?.id,
    sort: 'byHolder',
  });
  if (!detail || !nextLabels || !rows)
    return <AbsentPage row={detail ? undefined : detail} title={t('This track is not here')} />;

  const { track, versions, livePitches } = detail;
  const facts = dotted(
    track.archived && t('Archived'),
    track.genre,
    track.bpm !== null && `${track.bpm} BPM`,
    track.musicalKey,
    pitchCount(track.pitchCount),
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
          onPress: () => confirmTrackDelete(track, versions.length, track.pitchCount),
        },
      ]}
      data={rows}
      onEndReached={loadMore}
      ListEmptyComponent={<Words tone="textSoft">{t('Not sent to any label yet.')}</Words>}
      renderItem={({ item, index }) =>
        live(
          item,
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
          ),
        )
      }
    >
      <Hero
        picture={<TrackArtwork id={id} title={track.title} size={HERO_PICTURE_SIZE} />}
        name={track.title}
        facts={facts}
        onLogPitch={() => showQuickLog({ trackId: id })}
      />
      <TrackStanding pitches={livePitches} labelCount={track.labelCount} />
      <Holders holders={detail.holders} />
      <Fact name={t('Notes')} value={track.notes} />
      <OtherTexts table="tracks" row={track} />
      {versions.map((version) => (
        <OtherTexts key={version.id} table="versions" row={version} of={version.label} />
      ))}
      <VersionList
        {...detail}
        pitches={livePitches}
        selectedId={selected?.id}
        onSelect={setSelectedId}
      />
      {!track.archived && isFreeToPitch(livePitches, today) && (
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
