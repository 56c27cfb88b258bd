/** Opens and closes an account on this device: its token, its local copy and its sync loop. */
import { z } from 'zod';

import { createApi } from '@/api/client';
import { ensureProfile } from '@/db/incoming';
import { openLocalCopy, type LocalCopy } from '@/db/localCopy';
import { countUnsent } from '@/db/outbox';
import { sessionSchema, type Session } from '@/domain/session';
import { t } from '@/i18n';
import { claimDatabase, isSignInPopup } from '@/lib/appWindow';
import { removeCachedBackups } from '@/lib/backupFile';
import { deleteDatabaseFile, openDatabaseFile } from '@/lib/databaseFile';
import { newRowId } from '@/lib/rowId';
import { forgetSecret, keepSecret, readSecret } from '@/lib/secrets';
import { serverUrl } from '@/lib/serverUrl';
import { useAccountStore } from '@/store/account';
import { clearNotice, showNotice } from '@/store/notices';
import { readCache, readOptions } from '@/store/readCache';
import { useSyncStatus } from '@/store/syncStatus';
import { useTappedPitch } from '@/store/tappedPitch';
import { startSync } from '@/sync/loop';
import type { SyncStatus } from '@/sync/status';

import { keepReadsLive } from './liveReads';

const SESSION = 'session';

/** A token is only ever sent to the server that issued it. */
const storedSession = sessionSchema.extend({ server: z.string() });

function reportStatus(status: SyncStatus) {
  const before = useSyncStatus.getState();
  useSyncStatus.setState(status);
  if (useAccountStore.getState().account && status.failed.length > before.failed.length)
    showNotice(t('The server refused a change. Settings says why.'));
}

async function openCopy({ userId, profile }: Session): Promise<LocalCopy> {
  const file = await openDatabaseFile(userId);
  const copy = await openLocalCopy({ file, userId, clock: () => new Date(), newId: newRowId });
  try {
    await copy.transact((transaction) =>
      ensureProfile(transaction, profile),
    );
    // Due dates depend on it, so it is there before the first screen.
    await readCache.fetchQuery(readOptions(copy.db, 'profile', []));
  } catch (error) {
    // A phone counts each opening of a file, and deletes none that is still open.
    await copy.close();
    throw error;
  }
  keepReadsLive(copy);
  return copy;
}

/** Signing in again as the same user keeps the open copy, and with it any open form. */
export async function openAccount(session: Session) {
  const previous = useAccountStore.getState().account;
  const kept = previous?.copy.userId === session.userId ? previous : null;
  if (kept) await kept.sync.stop();
  else if (previous) await closeAccount({ keepUnsent: true });

  const { token } = session;
  await keepSecret(SESSION, JSON.stringify({ ...session, server: serverUrl() }));
  const copy = kept?.copy ?? (await openCopy(session));
  const api = createApi(serverUrl(), token);
  const sync = await startSync({ copy, api, onStatus: reportStatus });
  useAccountStore.setState({ account: { token, copy, sync } });
}

/** With `keepUnsent`, a copy that holds unsent changes stays for that account's next sign-in. */
export async function closeAccount({ keepUnsent }: { keepUnsent: boolean }) {
  const { account } = useAccountStore.getState();
  if (!account) return;
  await forgetSecret(SESSION);
  useAccountStore.setState({ account: null });
  clearNotice();
  useTappedPitch.setState({ pitch: undefined });
  await account.sync.stop();
  await readCache.cancelQueries();
  readCache.clear();
  const keep = keepUnsent && (await countUnsent(account.copy.db)) > 0;
  await account.copy.close();
  if (!keep) await deleteDatabaseFile(account.copy.userId);
  removeCachedBackups();
}

export async function startApp() {
  if (isSignInPopup()) return;
  useAccountStore.setState({ phase: 'starting', startError: null });
  try {
    await claimDatabase(() => useAccountStore.setState({ phase: 'elsewhere' }));
    const session = storedSession.safeParse(JSON.parse((await readSecret(SESSION)) ?? 'null')).data;
    if (session?.server === serverUrl()) await openAccount(session);
    useAccountStore.setState({ phase: 'started' });
  } catch (startError) {
    useAccountStore.setState({ startError });
  }
}
