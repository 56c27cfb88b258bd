/** Starts the reads of a screen as it opens, so that they run while the router draws. */
import type { ArgumentsOf, ReadName } from '@/db/reads/catalogue';
import { currentAccount } from '@/store/account';
import { readCache, readOptions } from '@/store/readCache';

/** Nothing waits for it, and the screen meets a failure again in its own read. */
export const readAhead = <Name extends ReadName>(name: Name, args: ArgumentsOf<Name>) =>
  void readCache.prefetchQuery(readOptions(currentAccount().copy.db, name, args));
