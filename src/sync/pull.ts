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
  onPage(page: { received: number; finishedAt: string | null }): void;
  onChange(): void;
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

/**
 * Each change that is told makes the screens read again, so a long pull tells of one only when its
 * pages have doubled, and at its end.
 */
function pacedChanges(onChange: () => void) {
  let pages = 0;
  let told = 0;
  function tell() {
    if (pages > told) onChange();
    told = pages;
  }
  return { tell, add: () => ++pages >= 2 * told && tell() };
}

export async function pullChanges(options: PullOptions): Promise<void> {
  const { db, api, signal, clock, onPage } = options;
  const changes = pacedChanges(options.onChange);
  let request: Promise<PullPage> | null = api.pull(await readSyncState(db, 'cursor'), signal);
  try {
    while (request) {
      const page: PullPage = await request;
      request = page.hasMore ? api.pull(page.cursor, signal) : null;
      if (request) {
        // It can fail while this page is stored. The next round's await reports that.
        request.catch(() => {});
        await nextTurn();
      }
      const finishedAt = request ? null : clock().toISOString();
      if (await storePage(db, page, finishedAt)) changes.add();
      onPage({ received: page.changes.length, finishedAt });
    }
  } finally {
    changes.tell();
  }
}
