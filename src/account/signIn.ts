/** Signing in, also through the server's pages for a new password or recovery code. */
import { createApi } from '@/api/client';
import { failedAs } from '@/api/errors';
import { explain } from '@/commands/writes';
import { AUTH_PAGES } from '@/domain/session';
import { t } from '@/i18n';
import { serverUrl } from '@/lib/serverUrl';
import { openSignInPage, proofOf, type SignInResult } from '@/lib/signInPage';
import { useAccountStore } from '@/store/account';
import { showNotice } from '@/store/notices';

import { openAccount } from './open';

const signInFailure = (error: unknown) =>
  failedAs(error, 'unreachable')
    ? t('Could not reach the server. Check your connection and try again.')
    : explain(error, t('Could not sign in. Try again.'));

let exchange: { code?: string; done: Promise<void> } | undefined;

async function exchangeResult(result: SignInResult) {
  useAccountStore.setState({ signingIn: true, signInProblem: null });
  let isAwaited = false;
  try {
    const proof = await proofOf(result);
    isAwaited = true;
    await openAccount(await createApi(serverUrl()).createSession(proof));
    useAccountStore.setState({ signInProblem: null });
  } catch (error) {
    // Android starts an app again with the link that once started it, which is no new attempt.
    const replayed = !isAwaited && useAccountStore.getState().account;
    if (!replayed) useAccountStore.setState({ signInProblem: signInFailure(error) });
  }
  useAccountStore.setState({ signingIn: false });
}

/** On Android a result arrives twice, from the browser and as a deep link, and its code works once. */
export function finishSignIn(result: SignInResult): Promise<void> {
  if (!exchange || exchange.code !== result.code)
    exchange = { code: result.code, done: exchangeResult(result) };
  return exchange.done;
}

async function signInAt(page: Parameters<typeof openSignInPage>[0], ifCancelled: string | null) {
  if (useAccountStore.getState().signingIn) return;
  useAccountStore.setState({ signingIn: true, signInProblem: null });
  const before = exchange;
  let signInProblem = ifCancelled;
  try {
    const result = await openSignInPage(page);
    if (result) return await finishSignIn(result);
  } catch (error) {
    signInProblem = signInFailure(error);
  }
  // Android can report a dismissed browser just after the deep link has brought the result.
  if (exchange === before) useAccountStore.setState({ signingIn: false, signInProblem });
}

export const signIn = () => signInAt({ path: AUTH_PAGES.signIn }, t('Sign-in was cancelled.'));

/** The page ends in a new session. Its problem shows as a message, since no banner is up. */
async function manageAccount(path: string, loginHint: string | undefined, done: string) {
  const { account, signingIn } = useAccountStore.getState();
  if (signingIn) return;
  await signInAt({ path, loginHint }, null);
  const { account: after, signInProblem } = useAccountStore.getState();
  useAccountStore.setState({ signInProblem: null });
  if (signInProblem) showNotice(signInProblem);
  else if (after !== account) showNotice(done);
}

export const changePassword = (name?: string) =>
  manageAccount(
    AUTH_PAGES.changePassword,
    name,
    t('Password changed. Your other devices are signed out.'),
  );

export const renewRecoveryCode = (name?: string) =>
  manageAccount(AUTH_PAGES.newRecoveryCode, name, t('Your earlier recovery code no longer works.'));
