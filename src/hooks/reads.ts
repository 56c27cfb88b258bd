/** Queries over the local copy. Only the screen in front reads again after a change. */
import {
  keepPreviousData,
  QueryClient,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Db } from '@/db/tables';
import { useAccountStore } from '@/store/account';

const PAGE_SIZE = 40;

export const localQueries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
  },
});

/** With `leaving`, the screen in front is about to close and does not read again. */
export async function refreshReads(leaving: boolean) {
  // A first read that is still running may have started before the change.
  await localQueries.cancelQueries();
  await localQueries.invalidateQueries({ refetchType: leaving ? 'none' : 'active' });
}

const useDb = () => useAccountStore(({ account }) => account?.copy.db);

/** Undefined until read. `keepPrevious` holds the last answer on screen while a new key is read. */
export function useRead<T>(
  queryKey: unknown[],
  read: (db: Db) => Promise<T>,
  keepPrevious = false,
) {
  const db = useDb();
  return useQuery({
    queryKey,
    queryFn: db ? () => read(db) : skipToken,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/** Where the next page starts: after the row `last`, which is `offset` rows in. */
interface PageStart<T> {
  last?: T;
  offset: number;
}

export function usePagedRead<T>(
  queryKey: unknown[],
  read: (db: Db, limit: number, start: PageStart<T>) => Promise<T[]>,
) {
  const db = useDb();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: db ? ({ pageParam }) => read(db, PAGE_SIZE, pageParam as PageStart<T>) : skipToken,
    initialPageParam: { offset: 0 } as PageStart<T>,
    getNextPageParam: (page: T[], pages) =>
      page.length < PAGE_SIZE ? null : { last: page.at(-1), offset: pages.length * PAGE_SIZE },
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return {
    rows: data?.pages.flat(),
    // Cancelling a running refresh would leave the earlier pages stale.
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
