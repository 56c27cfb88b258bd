/** The second phase of a sync: merges in the server's changes, page by page. */
import { mergeIncoming } from '@/db/incoming';
import { pitchIdsIn, repairCopy } from '@/db/repairs';
import type { SyncStates } from '@/db/syncState';
import { confirmRows, sendUnconfirmed } from '@/db/unconfirmed';

import type { Line, Pulled } from './line';
import { startRecheck } from './recheck';
import { nextTurn } from './timing';

const storePage = (line: Line, { body: page, statesAfter }: Pulled) =>
  line.save(async (transaction) => {
    const saved = line.states();
    const { changes, cursor, hasMore, skipped } = page;
    await mergeIncoming(transaction, changes);
    if (saved.rechecking) await confirmRows(transaction.db, changes);
    const next: SyncStates = {
      ...statesAfter(),
      cursor,
      midPull: hasMore ? 'yes' : '',
      skipped: skipped ? 'yes' : saved.skipped,
    };
    if (!hasMore) {
      if (saved.rechecking) await sendUnconfirmed(transaction);
      // A pull that brings anything ends on a page that moves the cursor, also when it was resumed.
      if (cursor !== saved.cursor)
        await repairCopy(transaction, saved.midPull ? undefined : pitchIdsIn(changes));
      Object.assign(next, { rechecking: '', lastSyncAt: line.copy.deviceTime().toISOString() });
    }
    return next;
  });

interface PullOptions {
  /** The first page, if a waiting request has brought it already. */
  first?: Pulled;
  onPage(received: number): void;
}

export async function pullChanges(line: Line, { first, onPage }: PullOptions): Promise<void> {
  let pulled = first ?? (await line.pull());
  for (;;) {
    if (pulled.standing.lost) {
      await startRecheck(line);
      pulled = await line.pull();
      continue;
    }
    const { changes, cursor, hasMore } = pulled.body;
    const next = hasMore ? line.pull(cursor) : null;
    if (next) {
      // It can fail while this page is stored. The await below reports that.
      next.catch(() => {});
      await nextTurn();
    }
    await storePage(line, pulled);
    onPage(changes.length);
    if (!next) return;
    pulled = await next;
  }
}
