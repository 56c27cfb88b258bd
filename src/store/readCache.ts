/** The answers that screens have read from the local copy. Each is good until its tables change. */
import { QueryClient, queryOptions, skipToken, type Query } from '@tanstack/react-query';

import { READS, type ArgumentsOf, type ReadName } from '@/db/reads/catalogue';
import type { Db } from '@/db/tables';
import type { Changes } from '@/db/transaction';

export const readCache = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
    mutations: { networkMode: 'always' },
  },
});

/** Reads nothing without a database or arguments. */
export const readOptions = <Name extends ReadName>(
  db: Db | undefined,
  name: Name,
  args: ArgumentsOf<Name> | null,
) =>
  queryOptions({
    queryKey: [name, args],
    queryFn: db && args ? () => READS[name].read(db, ...args) : skipToken,
  });

export function readAgain(changes: Changes) {
  const predicate = ({ queryKey: [name] }: Query) =>
    !!READS[name as ReadName]?.tables.some((table) => changes.has(table));
  // Invalidating alone would let a first read finish that began before the change.
  void readCache.cancelQueries({ predicate });
  // A screen that opens later must not start with the old answer.
  readCache.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  void readCache.invalidateQueries({ predicate });
}
