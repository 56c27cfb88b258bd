/** Only one tab can hold the database, until its page unloads. The newest asks the holder for it. */
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { phrase, Refusal } from '@/domain/phrase';

import type { Claim } from './appWindow';
import { allowReloadWhileFrozen, reloadHolderIfFrozen } from './frozenTab.web';

const DATABASE_LOCK = 'local-copy';
/** Held by a page that is finishing its work before it reloads. */
const LEAVING_LOCK = 'leaving';
/** The latest claim: in local storage that of any tab, and in session storage that of this one. */
const CLAIM = 'claim';
/** How long a busy tab may take to show that it is leaving. */
const PATIENCE_MS = 5000;

/** Hands the sign-in result to the tab that asked for it, which then closes this window. */
export const isSignInPopup = () =>
  window.opener !== null && maybeCompleteAuthSession().type === 'success';

/** Answers whether this page has the lock, which it then keeps until it unloads. */
const hold = (name: string, options: LockOptions = {}) =>
  new Promise<boolean>((resolve) => {
    void navigator.locks.request(name, options, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });

function announceClaim(onAsked: () => void) {
  const own = crypto.randomUUID();
  sessionStorage.setItem(CLAIM, own);
  localStorage.setItem(CLAIM, own);
  window.addEventListener('storage', ({ key }) => {
    // Of two tabs that claim at once, each hears of the other, and only one has lost.
    if (key === CLAIM && localStorage.getItem(CLAIM) !== own) onAsked();
  });
}

/** True once, on the page that a tab shows after it has given way. */
function hasGivenWay() {
  const own = sessionStorage.getItem(CLAIM);
  sessionStorage.removeItem(CLAIM);
  return own !== null && own !== localStorage.getItem(CLAIM);
}

const untilShown = () =>
  new Promise((resolve) => document.addEventListener('visibilitychange', resolve, { once: true }));

async function waitForHolder() {
  reloadHolderIfFrozen({ isSilent: false });
  const timer = setInterval(async () => {
    const { held = [] } = await navigator.locks.query();
    reloadHolderIfFrozen({ isSilent: !held.some(({ name }) => name === LEAVING_LOCK) });
  }, PATIENCE_MS);
  await hold(DATABASE_LOCK);
  clearInterval(timer);
}

/** False when this tab has given way to another, which still has the database. */
export async function claimDatabase({ onWait, onAsked }: Claim): Promise<boolean> {
  if (!window.isSecureContext)
    throw new Refusal(phrase('Open this app over HTTPS, or at localhost.'));
  const isFree = await hold(DATABASE_LOCK, { ifAvailable: true });
  if (!isFree && hasGivenWay()) return false;
  // A tab that opens in the background must not take the app from under the user's hands.
  if (!isFree && document.hidden) await untilShown();
  announceClaim(onAsked);
  if (!isFree) {
    onWait();
    await waitForHolder();
  }
  allowReloadWhileFrozen();
  return true;
}

/** The page takes no more input meanwhile. */
export async function reloadAfter(work: Promise<unknown>) {
  document.body.inert = true;
  void hold(LEAVING_LOCK, { mode: 'shared' });
  await work.catch(console.warn);
  location.reload();
}

/** Otherwise a browser that is short of space may clear the database, unsent changes and all. */
export const askForLastingStorage = () => void navigator.storage.persist().catch(console.warn);
