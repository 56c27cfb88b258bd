/** Tracks: the catalogue. */
import { use, useState } from 'react';

import { showTrack } from '@/commands/navigation';
import { showTrackForm } from '@/commands/sheets';
import { importAction } from '@/components/import/importAction';
import { CatalogueRow } from '@/components/tracks/CatalogueRow';
import { PillButton } from '@/components/ui/buttons';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { SearchBox } from '@/components/ui/inputs';
import { Screen } from '@/components/ui/Screen';
import { SortedTitle } from '@/components/ui/SortedTitle';
import { TabList } from '@/components/ui/TabList';
import { useTrackKinds, useTracks } from '@/hooks/tracks';
import { t } from '@/i18n';
import { InListPane } from '@/store/panes';

export default function TracksRoute() {
  const kinds = useTrackKinds();
  const [query, setQuery] = useState('');
  const [showArchived, setShowArchived] = useState(false);
  const anyArchived = !!kinds?.anyArchived;
  const any = anyArchived || !!kinds?.anyActive;
  // The chip leaves with the last archived track, and its tick with it.
  if (showArchived && !anyArchived) setShowArchived(false);
  const { rows, readFor, loadMore } = useTracks(query, showArchived);
  const pane = use(InListPane);
  const add = {
    label: t('Add track'),
    onPress: () => showTrackForm({}, (id) => showTrack(id, pane?.choose)),
  };

  const header = (
    <>
      <SortedTitle title={t('Tracks')} list={any ? 'tracks' : undefined} />
      {(any || !!query) && (
        <SearchBox
          name={t('Search tracks')}
          placeholder={t('Title, genre, version or note')}
          onChange={setQuery}
        />
      )}
      {anyArchived && (
        <ChipWrap>
          <Chip
            role="checkbox"
            icon="archive-outline"
            label={t('Archived')}
            checked={showArchived}
            onPress={() => setShowArchived(!showArchived)}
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
                otherAction: importAction,
              }
        }
        renderItem={({ item }) => <CatalogueRow track={item} search={readFor.search} />}
      />
    </Screen>
  );
}
