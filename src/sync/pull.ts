/** The second phase of a sync: merges in the server's changes, page by page. */
import type { Api } from '@/api/client';
import { mergeIncoming } from '@/db/localCopy';
import { readSyncState, saveSyncState } from '@/db/syncState';
import type { Db } from '@/db/tables';
import { mergeTwinLabels } from '@/db/twinLabels';
import type { PullPage } from '@/domain/protocol';

import { nextTurn } from './timing';

interface PullOptions {
  db: Db;
  api: Api;
  signal: AbortSignal;
  clock(): Date;
  /** `finishedAt` is null until the last page. */
  onPage(page: { received: number; changed: boolean; finishedAt: string | null }): void;
}

const storePage = (db: Db, { changes, cursor }: PullPage, finishedAt: string | null) =>
  db.transaction().execute(async (trx) => {
    let written = 0;
    if (changes.length > 0) {
      written += await mergeIncoming(trx, changes);
      // A pull that brings anything ends on a page with rows, also when it was resumed.
      if (finishedAt) written += await mergeTwinLabels(trx);
      await saveSyncState(trx, 'cursor', cursor);
    }
    if (finishedAt) await saveSyncState(trx, 'lastSyncAt', finishedAt);
    return written > 0;
  });

export async function pullChanges({ db, api, signal, clock, onPage }: PullOptions): Promise<void> {
  let request: Promise<PullPage> | null = api.pull(await readSyncState(db, 'cursor'), signal);
  while (request) {
    const page: PullPage = await request;
    request = page.hasMore ? api.pull(page.cursor, signal) : null;
    if (request) {
      // It can fail while this page is stored. The next round's await reports that.
      request.catch(() => {});
      await nextTurn();
    }
    const finishedAt = request ? null : clock().toISOString();
    const changed = await storePage(db, page, finishedAt);
    onPage({ received: page.changes.length, changed, finishedAt });
  }
}
