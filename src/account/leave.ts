/** Signing out, and deleting the account. */
import { failedAs } from '@/api/errors';
import { countUnsent } from '@/db/outbox';
import { t } from '@/i18n';
import { currentAccount, useAccountStore, type Account } from '@/store/account';
import { askToConfirm, withdrawQuestion } from '@/store/confirm';
import { showNotice } from '@/store/notices';

import { closeAccount } from './open';

async function confirmKeeping({ copy }: Account) {
  const count = await countUnsent(copy.db);
  return askToConfirm({
    ...(count > 0
      ? {
          title: t('{{count}} changes have not synced', { count }),
          body: t(
            'They stay on this device, and are sent when you next sign in to this account here.',
          ),
        }
      : {
          title: t('The server has not confirmed your data'),
          body: t(
            'A copy stays on this device, for this account only. You can remove it afterwards.',
          ),
        }),
    yes: t('Sign out'),
  });
}

/** Null when the user cancels. The question shows while the server is asked, however long it takes. */
async function decideFate(account: Account) {
  const asked = askToConfirm({
    title: t('Signing out…'),
    body: t(
      'Checking that the server has everything. If you do not wait, a copy stays on this device.',
    ),
    yes: t('Sign out without waiting'),
    busy: true,
  });
  const outcome = await Promise.race([
    asked.then((atOnce) => (atOnce ? 'keep' : null)),
    account.sync.serverHasAll().then((hasAll) => (hasAll ? 'remove' : 'unconfirmed')),
  ]).finally(withdrawQuestion);
  if (outcome !== 'unconfirmed') return outcome;
  return (await confirmKeeping(account)) ? 'keep' : null;
}

export async function signOut() {
  const account = currentAccount();
  const fate = await decideFate(account);
  if (!fate) return;
  // Offline the session cannot be ended, but its token is forgotten all the same.
  account.api.endSession().catch(() => {});
  await closeAccount(fate);
}

/** Answers what to tell the user, or null when the account is gone. */
async function requestDeletion({ api }: Account): Promise<string | null> {
  // A deletion that gets no answer may have happened, so none is sent to a server that is silent.
  if (!(await api.isReachable()))
    return t('Deleting your account needs a connection. Nothing was deleted.');
  try {
    await api.deleteAccount();
    return null;
  } catch (error) {
    if (failedAs(error, 'accountDeleted')) return null;
    return failedAs(error, 'unauthorized')
      ? t('Sign in again to delete your account. Nothing was deleted.')
      : t(
          'The server did not answer, so your account may or may not be deleted. The next sync will tell.',
        );
  }
}

export async function deleteAccount() {
  const account = currentAccount();
  const confirmed = await askToConfirm({
    title: t('Delete your account and data?'),
    body: t(
      'Every track, label and pitch is removed from the server and this device. This cannot be undone.',
    ),
    yes: t('Delete everything'),
    destructive: true,
  });
  if (!confirmed) return;
  const problem = await requestDeletion(account);
  // Sync may have heard of the deletion first, and closed the account.
  if (useAccountStore.getState().account !== account) return;
  if (!problem) return closeAccount('remove');
  showNotice(problem);
  void account.sync.syncNow();
}
