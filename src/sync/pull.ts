/** The second phase of a sync: merges in the server's changes, page by page. */
import { mergeIncoming } from '@/db/incoming';
import type { LocalCopy } from '@/db/localCopy';
import { pitchIdsIn, repairCopy } from '@/db/repairs';
import { readSyncStates, saveSyncStates, type SyncStates } from '@/db/syncState';
import { confirmRows, sendUnconfirmed } from '@/db/unconfirmed';

import type { Line, Pulled } from './line';
import { startRecheck } from './recheck';
import { nextTurn } from './timing';

const storePage = (copy: LocalCopy, { body: page, statesAfter }: Pulled) =>
  copy.transact(async (transaction): Promise<SyncStates> => {
    const { db } = transaction;
    const saved = await readSyncStates(db);
    const { changes, cursor, hasMore, skipped } = page;
    await mergeIncoming(transaction, changes);
    if (saved.rechecking) await confirmRows(db, changes);
    const next: SyncStates = {
      ...statesAfter(saved),
      cursor,
      midPull: hasMore ? 'yes' : '',
      skipped: skipped ? 'yes' : saved.skipped,
    };
    if (!hasMore) {
      if (saved.rechecking) await sendUnconfirmed(transaction);
      // A pull that brings anything ends on a page that moves the cursor, also when it was resumed.
      if (cursor !== saved.cursor)
        await repairCopy(transaction, saved.midPull ? undefined : pitchIdsIn(changes));
      Object.assign(next, { rechecking: '', lastSyncAt: copy.deviceTime().toISOString() });
    }
    await saveSyncStates(db, next);
    return { ...saved, ...next };
  });

interface PullOptions {
  /** The first page, if a waiting request has brought it already. */
  first?: Pulled;
  onPage(received: number, states: SyncStates): void;
}

export async function pullChanges(line: Line, { first, onPage }: PullOptions): Promise<void> {
  const { copy } = line;
  let pulled = first ?? (await line.pull(await readSyncStates(copy.db)));
  for (;;) {
    if (pulled.standing.lost) {
      pulled = await line.pull(await startRecheck(copy));
      continue;
    }
    const { changes, cursor, hasMore } = pulled.body;
    const next = hasMore ? line.pull(await readSyncStates(copy.db), cursor) : null;
    if (next) {
      // It can fail while this page is stored. The await below reports that.
      next.catch(() => {});
      await nextTurn();
    }
    onPage(changes.length, await storePage(copy, pulled));
    if (!next) return;
    pulled = await next;
  }
}
