/** Signing in, also through the server's pages for a new password or recovery code. */
import { createApi } from '@/api/client';
import { failedAs } from '@/api/errors';
import { explain } from '@/commands/writes';
import { phrase, Refusal } from '@/domain/phrase';
import { AUTH_PAGES } from '@/domain/session';
import { t } from '@/i18n';
import { serverUrl } from '@/lib/serverUrl';
import { openSignInPage, takeAttempt, type Attempt, type SignInResult } from '@/lib/signInPage';
import { useAccountStore } from '@/store/account';
import { showNotice } from '@/store/notices';

import { openAccount } from './open';

const signInFailure = (error: unknown) =>
  failedAs(error, 'unreachable')
    ? t('Could not reach the server. Check your connection and try again.')
    : explain(error, t('Could not sign in. Try again.'));

const EXPIRED = phrase('This sign-in has expired. Try again.');

const DONE: Record<string, string | undefined> = {
  [AUTH_PAGES.changePassword]: t('Password changed. Your other devices are signed out.'),
  [AUTH_PAGES.newRecoveryCode]: t('Your earlier recovery code no longer works.'),
};

/** Only signing in has a screen or a banner for its problem. The other pages end in a message. */
function report(path: string, outcome: 'done' | 'cancelled' | { error: unknown }) {
  const problem = typeof outcome === 'object' ? signInFailure(outcome.error) : null;
  if (path === AUTH_PAGES.signIn) {
    const signInProblem = outcome === 'cancelled' ? t('Sign-in was cancelled.') : problem;
    return useAccountStore.setState({ signingIn: false, signInProblem });
  }
  useAccountStore.setState({ signingIn: false, signInProblem: null });
  const message = outcome === 'done' ? DONE[path] : problem;
  if (message) showNotice(message);
}

/** The code goes to the server that gave it, and its session is used with no other. */
async function openSession(code: string, { codeVerifier, server }: Attempt) {
  const session = await createApi(server).createSession({ code, codeVerifier });
  if (server !== serverUrl()) throw new Refusal(EXPIRED);
  await openAccount(session);
}

async function exchangeResult(result: SignInResult) {
  useAccountStore.setState({ signingIn: true, signInProblem: null });
  let attempt: Attempt | null = null;
  try {
    attempt = await takeAttempt(result);
    // Android starts an app again with the link that once started it, which is no new attempt.
    if (!attempt && useAccountStore.getState().account) return report(AUTH_PAGES.signIn, 'done');
    if (!attempt) throw new Refusal(EXPIRED);
    if (result.code) await openSession(result.code, attempt);
    report(attempt.path, result.code ? 'done' : 'cancelled');
  } catch (error) {
    report(attempt?.path ?? AUTH_PAGES.signIn, { error });
  }
}

let exchange: { key: string; done: Promise<void> } | undefined;

/** On Android a result arrives twice, from the browser and as a deep link, and its code works once. */
export function finishSignIn(result: SignInResult): Promise<void> {
  const key = `${result.state} ${result.code}`;
  if (exchange?.key !== key) exchange = { key, done: exchangeResult(result) };
  return exchange.done;
}

async function signInAt(path: string, loginHint?: string) {
  if (useAccountStore.getState().signingIn) return;
  useAccountStore.setState({ signingIn: true, signInProblem: null });
  const before = exchange;
  try {
    const result = await openSignInPage({ path, loginHint });
    // Back may bring this very page to life again.
    if (result === 'left') useAccountStore.setState({ signingIn: false });
    else if (result) await finishSignIn(result);
    // Android can report a dismissed browser just after the deep link has brought the result.
    else if (exchange === before) report(path, 'cancelled');
  } catch (error) {
    report(path, { error });
  }
}

export const signIn = () => signInAt(AUTH_PAGES.signIn);
export const changePassword = (name?: string) => signInAt(AUTH_PAGES.changePassword, name);
export const renewRecoveryCode = (name?: string) => signInAt(AUTH_PAGES.newRecoveryCode, name);
