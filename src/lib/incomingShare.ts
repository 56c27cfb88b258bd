/** Where shared texts wait on a phone: in the keychain, since the app may be ended during sign-in. */
import { forgetSecret, keepSecret, readSecretNow } from './secrets';

const WAITING = 'shared-texts';

/** A phone has no address bar. Its links and shares arrive in `+native-intent.ts`. */
export const takeTextFromAddress = () => '';

export function readWaiting(): string | null {
  try {
    return readSecretNow(WAITING);
  } catch {
    // The keychain is locked, which the start of the app reports.
    return null;
  }
}

export const keepWaiting = (lines: string) =>
  void (lines ? keepSecret(WAITING, lines) : forgetSecret(WAITING)).catch(console.warn);
