/** The app in a browser's tab: it reloads to give way to another tab, or to a new build. */
import { claimDatabase, reloadAfter } from '@/lib/appWindow';
import { forgetExpiredDrafts } from '@/lib/drafts';
import { watchForUpgrades } from '@/lib/upgrades';
import { useAccountStore } from '@/store/account';
import { useNoticeStore } from '@/store/notices';
import { readCache } from '@/store/readCache';

async function finishWrites() {
  const { account } = useAccountStore.getState();
  await account?.sync.stop();
  // An empty transaction waits for those before it. Closing the copy would fail the open form's reads.
  await account?.copy.transact(async () => {});
}

export const reloadApp = () => void reloadAfter(finishWrites());

/** A message counts, since it may offer Undo. */
const isBusy = () =>
  useAccountStore.getState().signingIn ||
  useNoticeStore.getState().notice !== null ||
  readCache.isMutating() > 0;

async function claim() {
  const onWait = () => useAccountStore.setState({ phase: 'waiting' });
  const isOurs = await claimDatabase({ onWait, onAsked: reloadApp });
  if (!isOurs) return false;
  forgetExpiredDrafts();
  watchForUpgrades({ isBusy, reload: reloadApp });
  return true;
}

let claimed: Promise<boolean> | undefined;

/** Answers whether the app may run here. A start that failed and is tried again keeps its claim. */
export const claimWindow = () => (claimed ??= claim());
