/** Picks one track or label from a long list, with search. */
import { useState, type ReactNode } from 'react';

import { searchByName } from '@/domain/nameSearch';
import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { CloseBar } from './headers';
import { Icon } from './Icon';
import { SearchBox } from './inputs';
import { Row } from './Row';
import { ScrollList } from './ScrollList';
import { Sheet } from './Sheet';

export interface PickerProps<Item> {
  title: string;
  chosenIds: (string | undefined)[];
  onPick: (item: Item) => void;
  onClose: () => void;
}

interface Props<Item> extends PickerProps<Item> {
  items: Item[] | undefined;
  describe: (item: Item) => { title: string; subtitle?: string | null; leading: ReactNode };
}

export function PickerSheet<Item extends { id: string; searchText: string }>(props: Props<Item>) {
  const { title, items, describe, chosenIds, onPick, onClose } = props;
  const [query, setQuery] = useState('');
  const header = (
    <>
      <CloseBar title={title} onClose={onClose} />
      <SearchBox name={t('Search')} onChange={setQuery} />
    </>
  );
  return (
    <Sheet title={title} header={header} onClose={onClose} holdsList>
      <ScrollList
        data={items && searchByName(items, query)}
        ListEmptyComponent={items && <EmptyState icon="search" title={t('Nothing matches')} />}
        renderItem={({ item }) => (
          <Row
            {...describe(item)}
            mark={chosenIds.includes(item.id) && <Icon name="checkmark" tone="accent" />}
            onPress={() => {
              onClose();
              onPick(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}
