/** Only one tab can hold the database, so the others wait their turn. */
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { phrase, Refusal } from '@/domain/phrase';

const LOCK = 'local-copy';

/** Hands the sign-in result to the tab that asked for it, which then closes this window. */
export const isSignInPopup = () =>
  window.opener !== null && maybeCompleteAuthSession().type === 'success';

let claim: Promise<void> | undefined;

/** The lock is held until the tab closes, as the database's files are. */
export async function claimDatabase(onWait: () => void): Promise<void> {
  if (!window.isSecureContext)
    throw new Refusal(phrase('Open this app over HTTPS, or at localhost.'));
  claim ??= new Promise((claimed) => {
    const hold = () => new Promise(() => claimed());
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWait();
      return navigator.locks.request(LOCK, hold);
    });
  });
  return claim;
}

/** Otherwise a browser that is short of space may clear the database, unsent changes and all. */
export const askForLastingStorage = () => void navigator.storage.persist().catch(console.warn);
