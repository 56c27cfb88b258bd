/** Reads a list's next page once it has been asked for, and the earlier ones are up to date. */
import { hashKey, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export function useNextPage(query: UseInfiniteQueryResult<InfiniteData<unknown>>) {
  const { data, hasNextPage, fetchNextPage } = query;
  // A list asks only once, so the wish has to outlast a refresh.
  const [reached, setReached] = useState<string>();
  const end = hashKey([data?.pageParams[0], data?.pages.length]);
  // A new page marks the whole list as fresh, which would leave stale pages as they are.
  const readyAt =
    reached === end &&
    hasNextPage &&
    query.isEnabled &&
    !query.isStale &&
    !query.isFetching &&
    query.dataUpdatedAt;

  useEffect(() => {
    if (readyAt) void fetchNextPage({ cancelRefetch: false });
  }, [readyAt, fetchNextPage]);

  return () => void (hasNextPage && setReached(end));
}
