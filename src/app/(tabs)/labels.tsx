/** Labels: the saved ones, favourites first. */
import { useState } from 'react';

import { showLabel } from '@/commands/navigation';
import { showLabelForm } from '@/commands/sheets';
import { FavouriteStar } from '@/components/labels/FavouriteStar';
import { LabelCircle } from '@/components/ui/Artwork';
import { PillButton } from '@/components/ui/buttons';
import { TabTitle } from '@/components/ui/headers';
import { SearchBox } from '@/components/ui/inputs';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TabList } from '@/components/ui/TabList';
import { useHasLabels, useLabels } from '@/hooks/labels';
import { dotted, t } from '@/i18n';
import { METHOD_NAMES, pitchCount } from '@/i18n/terms';

export default function LabelsRoute() {
  const [query, setQuery] = useState('');
  const { rows, readFor, loadMore } = useLabels(query);
  const any = useHasLabels();
  const add = { label: t('Add label'), onPress: () => showLabelForm({}) };

  const header = (
    <>
      <TabTitle title={t('Labels')} />
      {(any || !!query) && <SearchBox name={t('Search labels')} onChange={setQuery} />}
    </>
  );
  return (
    <Screen inTabs header={header} floating={any && <PillButton icon="add" {...add} />}>
      <TabList
        data={any === undefined ? undefined : rows}
        filterKey={readFor}
        onEndReached={loadMore}
        empty={
          any
            ? { icon: 'search', title: t('Nothing matches') }
            : {
                icon: 'albums-outline',
                title: t('No labels yet'),
                body: t('Save the labels that you pitch to, with how each likes its demos.'),
                action: add,
              }
        }
        renderItem={({ item }) => (
          <Row
            leading={<LabelCircle id={item.id} name={item.name} size={48} />}
            title={item.name}
            badge={item.favorite && <FavouriteStar />}
            subtitle={dotted(
              item.preferredMethod && METHOD_NAMES[item.preferredMethod],
              pitchCount(item.pitchCount),
            )}
            onPress={() => showLabel(item.id)}
          />
        )}
      />
    </Screen>
  );
}
