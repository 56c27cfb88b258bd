/** Tracks: the catalogue. */
import { useState } from 'react';

import { showTrack } from '@/commands/navigation';
import { showTrackForm } from '@/commands/sheets';
import { TrackArtwork } from '@/components/ui/Artwork';
import { PillButton } from '@/components/ui/buttons';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { TabTitle } from '@/components/ui/headers';
import { SearchBox } from '@/components/ui/inputs';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TabList } from '@/components/ui/TabList';
import { useTrackKinds, useTracks } from '@/hooks/tracks';
import { dotted, t } from '@/i18n';
import { pitchCount, trackAndVersion } from '@/i18n/terms';

export default function TracksRoute() {
  const kinds = useTrackKinds();
  const [query, setQuery] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const anyArchived = !!kinds?.anyArchived;
  const any = anyArchived || !!kinds?.anyActive;
  const showArchived = wantsArchived && anyArchived;
  const { rows, readFor, loadMore } = useTracks(query, showArchived);
  const add = { label: t('Add track'), onPress: () => showTrackForm({}, showTrack) };

  const header = (
    <>
      <TabTitle title={t('Tracks')} />
      {(any || !!query) && <SearchBox name={t('Search tracks')} onChange={setQuery} />}
      {anyArchived && (
        <ChipWrap>
          <Chip
            role="checkbox"
            icon="archive-outline"
            label={t('Archived')}
            checked={showArchived}
            onPress={() => setWantsArchived(!showArchived)}
          />
        </ChipWrap>
      )}
    </>
  );
  return (
    <Screen inTabs header={header} floating={any && <PillButton icon="add" {...add} />}>
      <TabList
        data={kinds && rows}
        filterKey={JSON.stringify(readFor)}
        onEndReached={loadMore}
        empty={
          any
            ? {
                icon: 'search',
                title: readFor.search ? t('Nothing matches') : t('Every track is archived'),
              }
            : {
                icon: 'musical-notes-outline',
                title: t('No tracks yet'),
                body: t('Add a track, then a version with its demo link.'),
                action: add,
              }
        }
        renderItem={({ item }) => (
          <Row
            leading={<TrackArtwork id={item.id} title={item.title} />}
            title={trackAndVersion(item.title, item.versionLabel)}
            titleLines={4}
            subtitle={dotted(
              item.genre,
              item.versionLabel ? pitchCount(item.pitchCount) : t('No version'),
            )}
            onPress={() => showTrack(item.id)}
          />
        )}
      />
    </Screen>
  );
}
