/** Signing in, signing out and deleting the account. */
import { createApi } from '@/api/client';
import { failedAs } from '@/api/errors';
import { explain } from '@/commands/writes';
import { countUnsent } from '@/db/outbox';
import { Refusal } from '@/domain/phrase';
import { t } from '@/i18n';
import { serverUrl } from '@/lib/serverUrl';
import { openSignInPage, proofOf, type SignInResult } from '@/lib/signInPage';
import { currentAccount, useAccountStore } from '@/store/account';
import { askToConfirm } from '@/store/confirm';
import { showNotice } from '@/store/notices';

import { closeAccount, openAccount } from './open';

const signInFailure = (error: unknown) =>
  failedAs(error, 'unreachable')
    ? t('Could not reach the server. Check your connection and try again.')
    : explain(error, t('Could not sign in. Try again.'));

let exchange: { code?: string; done: Promise<void> } | undefined;

async function exchangeResult(result: SignInResult) {
  useAccountStore.setState({ signingIn: true, signInProblem: null });
  try {
    await openAccount(await createApi(serverUrl()).createSession(await proofOf(result)));
    useAccountStore.setState({ signInProblem: null });
  } catch (error) {
    // Android starts an app again with the link that once started it, which is no new attempt.
    const replayed = error instanceof Refusal && useAccountStore.getState().account;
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

export async function signIn() {
  if (useAccountStore.getState().signingIn) return;
  useAccountStore.setState({ signingIn: true, signInProblem: null });
  const before = exchange;
  let signInProblem = t('Sign-in was cancelled.');
  try {
    const result = await openSignInPage();
    if (result) return await finishSignIn(result);
  } catch (error) {
    signInProblem = signInFailure(error);
  }
  // Android can report a dismissed browser just after the deep link has brought the result.
  if (exchange === before) useAccountStore.setState({ signingIn: false, signInProblem });
}

export async function signOut() {
  const { copy, sync, token } = currentAccount();
  await sync.syncNow();
  const count = await countUnsent(copy.db);
  const question = {
    title: t('{{count}} changes have not synced', { count }),
    body: t('They stay on this device, and are sent when you next sign in to this account here.'),
    yes: t('Sign out'),
  };
  if (count > 0 && !(await askToConfirm(question))) return;
  // Offline the session cannot be ended, but its token is forgotten all the same.
  createApi(serverUrl(), token)
    .endSession()
    .catch(() => {});
  await closeAccount({ keepUnsent: true });
}

export async function deleteAccount() {
  const confirmed = await askToConfirm({
    title: t('Delete your account and data?'),
    body: t(
      'Every track, label and pitch is removed from the server and this device. This cannot be undone.',
    ),
    yes: t('Delete everything'),
    destructive: true,
  });
  if (!confirmed) return;
  try {
    await createApi(serverUrl(), currentAccount().token).deleteAccount();
  } catch (error) {
    return showNotice(
      failedAs(error, 'unauthorized')
        ? t('Sign in again to delete your account. Nothing was deleted.')
        : t('Deleting your account needs a connection. Nothing was deleted.'),
    );
  }
  await closeAccount({ keepUnsent: false });
}
