/** Picks one track or label from a long list, with search. */
import type { ReactNode } from 'react';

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
  /** Its owner goes on to another sheet after a pick. */
  staysOpen?: boolean;
}

interface Props<Item> extends PickerProps<Item> {
  rows: Item[] | undefined;
  loadMore: () => void;
  onSearch: (query: string) => void;
  describe: (item: Item) => { title: string; subtitle?: string | null; leading: ReactNode };
}

export function PickerSheet<Item extends { id: string }>(props: Props<Item>) {
  const { title, rows, loadMore, onSearch, describe, chosenIds, onPick, onClose } = props;
  // Drawing an empty sheet first would only hold up the read.
  if (!rows) return null;
  const header = (
    <>
      <CloseBar title={title} onClose={onClose} />
      <SearchBox name={t('Search')} onChange={onSearch} />
    </>
  );
  return (
    <Sheet title={title} header={header} onClose={onClose} holdsList>
      <ScrollList
        data={rows}
        onEndReached={loadMore}
        ListEmptyComponent={<EmptyState icon="search" title={t('Nothing matches')} />}
        renderItem={({ item }) => (
          <Row
            {...describe(item)}
            mark={chosenIds.includes(item.id) && <Icon name="checkmark" tone="accent" />}
            onPress={() => {
              if (!props.staysOpen) onClose();
              onPick(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}
