/** The second phase of a sync: merges in the server's changes, page by page. */
import type { Api } from '@/api/client';
import { mergeIncoming, type LocalCopy } from '@/db/localCopy';
import { readSyncState, saveSyncState } from '@/db/syncState';
import { mergeTwinLabels } from '@/db/twinLabels';
import type { PullPage } from '@/domain/protocol';

import { nextTurn } from './timing';

interface PullOptions {
  copy: LocalCopy;
  api: Api;
  signal: AbortSignal;
  clock(): Date;
  /** `finishedAt` is null until the last page. */
  onPage(page: { received: number; finishedAt: string | null }): void;
  onChange(): void;
}

const storePage = (copy: LocalCopy, { changes, cursor }: PullPage, finishedAt: string | null) =>
  copy.transact(async (transaction) => {
    const trx = transaction.db;
    let written = 0;
    if (changes.length > 0) {
      written += await mergeIncoming(transaction, changes);
      // A pull that brings anything ends on a page with rows, also when it was resumed.
      if (finishedAt) written += await mergeTwinLabels(transaction);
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
  const { copy, api, signal, clock, onPage } = options;
  const changes = pacedChanges(options.onChange);
  let request: Promise<PullPage> | null = api.pull(await readSyncState(copy.db, 'cursor'), signal);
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
      if (await storePage(copy, page, finishedAt)) changes.add();
      onPage({ received: page.changes.length, finishedAt });
    }
  } finally {
    changes.tell();
  }
}
