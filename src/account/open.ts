/** Opens and closes an account on this device: its token, its local copy and its sync loop. */
import { z } from 'zod';

import { createApi, type Api } from '@/api/client';
import { ensureProfile } from '@/db/incoming';
import type { LocalCopy } from '@/db/localCopy';
import type { CopyEntry } from '@/domain/copies';
import { sessionSchema, type Session } from '@/domain/session';
import { t } from '@/i18n';
import { askForLastingStorage, isSignInPopup } from '@/lib/appWindow';
import { removeCachedBackups } from '@/lib/backupFile';
import { forgetDrafts } from '@/lib/drafts';
import { forgetSecret, keepSecret, readSecret } from '@/lib/secrets';
import { serverUrl } from '@/lib/serverUrl';
import { useAccountStore } from '@/store/account';
import { withdrawQuestion } from '@/store/confirm';
import { clearNotice, showNotice } from '@/store/notices';
import { readCache, readOptions } from '@/store/readCache';
import { useSyncStatus } from '@/store/syncStatus';
import { useTappedPitches } from '@/store/tappedPitches';
import { startSync } from '@/sync/loop';
import type { SyncStatus } from '@/sync/status';

import {
  changeCopy,
  chooseCopy,
  entryOf,
  loadCopies,
  openCopy,
  removeCopy,
  saveCopy,
} from './copies';
import { keepReadsLive } from './liveReads';
import { surveyStranded } from './otherCopies';
import { claimWindow } from './window';

const SESSION = 'session';

/** A token is only ever sent to the server that issued it. */
const storedSession = sessionSchema.extend({
  server: z.string(),
  isListed: z.boolean().optional(),
});

async function remember(session: Session, entry: CopyEntry) {
  await saveCopy(entry);
  await keepSecret(SESSION, JSON.stringify({ ...session, server: entry.server, isListed: true }));
}

async function forgetDeletedAccount() {
  await closeAccount('remove');
  const signInProblem = t('This account was deleted, so its data was removed from this device.');
  useAccountStore.setState({ signInProblem });
}

function reportStatus(status: SyncStatus) {
  const before = useSyncStatus.getState();
  useSyncStatus.setState(status);
  if (!useAccountStore.getState().account) return;
  if (status.state === 'deleted') void forgetDeletedAccount().catch(console.warn);
  else if (status.failed.length > before.failed.length)
    showNotice(t('The server refused a change. Settings says why.'));
}

async function openForScreens(entry: CopyEntry, { profile }: Session): Promise<LocalCopy> {
  const copy = await openCopy(entry);
  try {
    await copy.transact((transaction) => ensureProfile(transaction, profile));
    // Due dates depend on it, so it is there before the first screen.
    await readCache.fetchQuery(readOptions(copy.read, 'profile', []));
  } catch (error) {
    // A phone counts each opening of a file, and deletes none that is still open.
    await copy.close();
    throw error;
  }
  keepReadsLive(copy);
  return copy;
}

/** Offline, or from the first release's server, the name stays unknown until the next start. */
const learnName = (api: Api, file: string) =>
  api.readAccount().then(
    ({ name }) => changeCopy(file, { name }),
    () => {},
  );

/** Signing in again as the same user keeps the open copy, and with it any open form. */
export async function openAccount(session: Session) {
  const server = serverUrl();
  const { file, userId, name } = await chooseCopy({ server, userId: session.userId });
  const entry = { file, userId, name, server };
  const previous = useAccountStore.getState().account;
  const kept = previous?.file === file ? previous : null;
  if (kept) await kept.sync.stop();
  else await closeAccount('strand');
  // Its token is forgotten here, so nobody could end that session later.
  previous?.api.endSession().catch(() => {});

  await remember(session, entry);
  // A copy that cannot be read now is asked about at the next start.
  await surveyStranded(file).catch(console.warn);
  const copy = kept?.copy ?? (await openForScreens(entry, session));
  const api = createApi(server, session.token);
  const sync = await startSync({ copy, api, onStatus: reportStatus });
  useAccountStore.setState({ account: { file, api, copy, sync } });
  if (!name) void learnName(api, file);
  askForLastingStorage();
}

/** What becomes of the copy: it goes, is kept for its account alone, or is left for the next one. */
export async function closeAccount(fate: 'remove' | 'keep' | 'strand') {
  const { account } = useAccountStore.getState();
  if (!account) return;
  useAccountStore.setState({ account: null });
  clearNotice();
  withdrawQuestion();
  forgetDrafts();
  useTappedPitches.setState({ pitches: [] });
  try {
    // Marked first, so that no crash leaves a signed-out copy for another account to take.
    if (fate !== 'strand') await changeCopy(account.file, { signedOut: true });
    await forgetSecret(SESSION);
  } finally {
    await account.sync.stop();
    await readCache.cancelQueries();
    readCache.clear();
    await account.copy.close();
  }
  if (fate === 'remove') await removeCopy(account.file);
  removeCachedBackups();
}

export async function startApp() {
  if (isSignInPopup()) return;
  useAccountStore.setState({ phase: 'starting', startError: null });
  try {
    if (!(await claimWindow())) return useAccountStore.setState({ phase: 'elsewhere' });
    await loadCopies();
    const session = storedSession.safeParse(JSON.parse((await readSecret(SESSION)) ?? 'null')).data;
    // The first release listed no copies, so its open one is known only by its session.
    if (session && !session.isListed) await remember(session, await entryOf(session));
    if (session?.server === serverUrl()) await openAccount(session);
    useAccountStore.setState({ phase: 'started' });
  } catch (startError) {
    useAccountStore.setState({ startError });
  }
}
