/** Has the screens read again what the local copy says has changed. */
import type { Feed } from '@/db/transaction';
import type { TableName } from '@/domain/rows';
import { readAgain } from '@/store/readCache';
import { useSyncStatus } from '@/store/syncStatus';

/**
 * Reading after every page would slow a long pull, so its pages are shown each time that the rows
 * received have doubled, and at its end. The user's own changes, which fill the outbox, never wait.
 */
export function keepReadsLive(feed: Feed) {
  const unshown = new Set<TableName | 'outbox'>();
  let pulledWhenShown = 0;
  let stopWaiting = () => {};

  function showWhenDue() {
    const { pulled } = useSyncStatus.getState();
    const isSamePull = pulled >= pulledWhenShown;
    if (isSamePull && pulled < 2 * pulledWhenShown && !unshown.has('outbox')) {
      stopWaiting = useSyncStatus.subscribe(showWhenDue);
      return;
    }
    stopWaiting();
    readAgain(unshown);
    unshown.clear();
    pulledWhenShown = pulled;
  }

  feed.subscribe((changes) => {
    for (const table of changes) unshown.add(table);
    showWhenDue();
  });
}
