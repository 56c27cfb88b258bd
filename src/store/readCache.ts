/** The answers that screens have read from the local copy. Each is good until its tables change. */
import { QueryClient, queryOptions, skipToken, type Query } from '@tanstack/react-query';

import { READS, type AnswerOf, type ArgumentsOf, type ReadName } from '@/db/reads/catalogue';
import type { Reader } from '@/db/readTurns';
import type { Changes } from '@/db/transaction';

export const readCache = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
    mutations: { networkMode: 'always' },
  },
});

// An outdated answer that no screen holds is dropped, or the next screen would open with it.
readCache.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'removed' && query.state.isInvalidated && query.getObserversCount() === 0)
    readCache.getQueryCache().remove(query);
});

/** Reads nothing without a reader or arguments. */
export const readOptions = <Name extends ReadName>(
  reader: Reader | undefined,
  name: Name,
  args: ArgumentsOf<Name> | null,
) =>
  queryOptions({
    queryKey: [name, args],
    queryFn:
      reader && args
        ? ({ signal }) =>
            reader<AnswerOf<Name>>((db) => {
              if (signal.aborted) throw new Error('The read was cancelled while it waited');
              return READS[name].read(db, ...args);
            })
        : skipToken,
  });

export function readAgain(changes: Changes) {
  const predicate = ({ queryKey: [name] }: Query) =>
    !!READS[name as ReadName]?.tables.some((table) => changes.has(table));
  // Invalidating alone would let a first read finish that began before the change.
  void readCache.cancelQueries({ predicate });
  void readCache.invalidateQueries({ predicate });
}
