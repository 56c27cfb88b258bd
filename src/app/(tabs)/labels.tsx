/** Labels: the saved ones, favourites first. */
import { useState } from 'react';

import { showLabelForm } from '@/commands/sheets';
import { importAction } from '@/components/import/importAction';
import { LabelRow } from '@/components/labels/LabelRow';
import { PillButton } from '@/components/ui/buttons';
import { SearchBox } from '@/components/ui/inputs';
import { Screen } from '@/components/ui/Screen';
import { SortedTitle } from '@/components/ui/SortedTitle';
import { TabList } from '@/components/ui/TabList';
import { useHasLabels, useLabels } from '@/hooks/labels';
import { t } from '@/i18n';

export default function LabelsRoute() {
  const [query, setQuery] = useState('');
  const { rows, readFor, loadMore } = useLabels(query);
  const any = useHasLabels();
  const add = { label: t('Add label'), onPress: () => showLabelForm({}) };

  const header = (
    <>
      <SortedTitle title={t('Labels')} list={any ? 'labels' : undefined} />
      {(any || !!query) && (
        <SearchBox
          name={t('Search labels')}
          placeholder={t('Name or contact note')}
          onChange={setQuery}
        />
      )}
    </>
  );
  return (
    <Screen inTabs header={header} floating={any && <PillButton icon="add" {...add} />}>
      <TabList
        data={any === undefined ? undefined : rows}
        filterKey={JSON.stringify(readFor)}
        onEndReached={loadMore}
        empty={
          any
            ? { icon: 'search', title: t('Nothing matches') }
            : {
                icon: 'albums-outline',
                title: t('No labels yet'),
                body: t('Save the labels that you pitch to, with how each likes its demos.'),
                action: add,
                otherAction: importAction,
              }
        }
        renderItem={({ item }) => <LabelRow label={item} {...readFor} />}
      />
    </Screen>
  );
}
