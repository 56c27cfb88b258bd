/** Queries over the local copy. After a change, a screen reads again once it is in front. */
import {
  infiniteQueryOptions,
  keepPreviousData,
  QueryClient,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { FIRST_PAGE, type Page } from '@/db/reads/page';
import type { Db } from '@/db/tables';
import { currentAccount, useAccountStore } from '@/store/account';

import { useNextPage } from './nextPage';

export const localQueries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
  },
});

const isUnread = ({ state }: { state: { data: unknown } }) => state.data === undefined;

let beneathForm: Query[] = [];

/** Call it as a form's screen opens, for `leaving` to know where it returns to. */
export const noteScreenInFront = () =>
  (beneathForm = localQueries.getQueryCache().findAll({ type: 'active' }));

/** With `leaving`, the form in front is about to close, and the screen beneath reads in its place. */
export async function refreshReads(leaving: boolean) {
  // A first read that is still running may have started before the change.
  await localQueries.cancelQueries();
  // A screen that opens later must not show the old rows first.
  localQueries.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  await localQueries.invalidateQueries({ refetchType: 'none' });
  await Promise.allSettled([
    ...(leaving ? beneathForm.map((query) => query.fetch()) : []),
    localQueries.refetchQueries({ type: 'active', predicate: leaving ? isUnread : undefined }),
  ]);
}

const useDb = () => useAccountStore(({ account }) => account?.copy.db);

/** A screen out of sight makes its first read, so that it is ready, and no other. */
const useEnabled = () => useIsFocused() || isUnread;

type Read<T> = (db: Db) => Promise<T>;
type PagedRead<Filter, T> = (db: Db, filter: Filter, page: Page, after?: T) => Promise<T[]>;
type PageStart<Filter, T> = { filter: Filter; page: Page; after?: T };

/** Undefined until read. `keepPrevious` holds the last answer on screen while a new key is read. */
export function useRead<T>(queryKey: QueryKey, read: Read<T> | null, keepPrevious = false) {
  const db = useDb();
  return useQuery({
    queryKey,
    queryFn: db && read ? () => read(db) : skipToken,
    enabled: useEnabled(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

const pagedQuery = <Filter, T>(
  db: Db | undefined,
  name: string,
  filter: Filter,
  read: PagedRead<Filter, T>,
) =>
  infiniteQueryOptions({
    queryKey: [name, filter],
    queryFn: db ? ({ pageParam }) => read(db, filter, pageParam.page, pageParam.after) : skipToken,
    initialPageParam: { filter, page: FIRST_PAGE } as PageStart<Filter, T>,
    getNextPageParam: (rows: T[], _, { page: { limit, offset } }): PageStart<Filter, T> | null =>
      rows.length < limit
        ? null
        : { filter, page: { limit, offset: offset + limit }, after: rows.at(-1) },
  });

/** The last rows stay while a new filter is read, and `readFor` is the filter that they answer. */
export function usePagedRead<Filter, T>(name: string, filter: Filter, read: PagedRead<Filter, T>) {
  const query = useInfiniteQuery({
    ...pagedQuery(useDb(), name, filter, read),
    enabled: useEnabled(),
    placeholderData: keepPreviousData,
  });
  const { data } = query;
  const readFor = (data?.pageParams[0] as PageStart<Filter, T> | undefined)?.filter ?? filter;
  const loadMore = useNextPage(query);
  return { rows: data?.pages.flat(), readFor, loadMore };
}

/** For a screen that is about to open. It meets a failure again in its own read. */
export const readAhead = <T>(queryKey: QueryKey, read: Read<T>) =>
  localQueries.prefetchQuery({ queryKey, queryFn: () => read(currentAccount().copy.db) });

export const readPageAhead = <Filter, T>(
  name: string,
  filter: Filter,
  read: PagedRead<Filter, T>,
) => localQueries.prefetchInfiniteQuery(pagedQuery(currentAccount().copy.db, name, filter, read));
