/** Starts reads before their screen is drawn. Nothing waits for them, and a screen meets a failure again. */
import type { ArgumentsOf, ReadName } from '@/db/reads/catalogue';
import { FIRST_ROWS, RECENT_SETS, RECENT_TRACKS } from '@/db/reads/firstRows';
import { useAccountStore } from '@/store/account';
import { readCache, readOptions } from '@/store/readCache';

const openReader = () => useAccountStore.getState().account?.copy.read;

export const readAhead = <Name extends ReadName>(name: Name, args: ArgumentsOf<Name>) =>
  void readCache.prefetchQuery(readOptions(openReader(), name, args));

/** An answer stays until it is outdated. So does a failure, which would otherwise repeat without end. */
function keepRead<Name extends ReadName>(name: Name, args: ArgumentsOf<Name>) {
  const options = readOptions(openReader(), name, args);
  if (openReader() && !readCache.getQueryState(options.queryKey))
    void readCache.prefetchQuery({ ...options, gcTime: Infinity });
}

export function readQuickLogAhead() {
  keepRead('trackChoices', ['', RECENT_TRACKS + 1]);
  keepRead('recentSets', [RECENT_SETS]);
  keepRead('labelChoices', ['', FIRST_ROWS]);
}
