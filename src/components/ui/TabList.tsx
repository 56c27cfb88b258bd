/** A tab's list. Pulling it down syncs, and it is never called empty before the first sync ends. */
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import { syncNow } from '@/commands/sync';
import { t } from '@/i18n';
import { useSyncStatus } from '@/store/syncStatus';
import { palette } from '@/theme/tokens';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { MovingCell, RowMotion, useRowMotion } from './rowMotion';
import { ScrollList, type ScrollListProps } from './ScrollList';
import { SwipeArea } from './SwipeArea';

type Props<Item> = ScrollListProps<Item> & {
  empty: EmptyStateProps;
  /** The list returns to its top when this changes. */
  filterKey?: string;
};

export function EmptyOrSyncing(empty: EmptyStateProps) {
  const { lastSyncAt, state, pulled } = useSyncStatus();
  if (lastSyncAt) return <EmptyState {...empty} />;
  const stalled = state === 'offline' || state === 'expired';
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('Getting your pitches…')}
      body={
        stalled
          ? t('The rest arrives when the server can be reached.')
          : t('{{count}} records so far', { count: pulled })
      }
    />
  );
}

export function TabList<Item extends { id: string }>({ empty, filterKey, ...list }: Props<Item>) {
  const ref = useRef<FlashListRef<Item>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const motion = useRowMotion(list.data, filterKey);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  async function refresh() {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
  }

  return (
    <SwipeArea>
      <RowMotion value={motion}>
        <ScrollList
          ref={ref}
          CellRendererComponent={MovingCell}
          ListEmptyComponent={list.data && <EmptyOrSyncing {...empty} />}
          refreshControl={
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={palette.textSoft}
            />
          }
          {...list}
        />
      </RowMotion>
    </SwipeArea>
  );
}
