/** What the user can do with a copy on this device that is not the open account's. */
import { explain, whyNotSaved } from '@/commands/writes';
import type { LocalCopy } from '@/db/localCopy';
import { moveCopy } from '@/db/moveCopy';
import { countRecords } from '@/db/reads/counts';
import { isStranded, type CopyEntry } from '@/domain/copies';
import { t } from '@/i18n';
import { ownerOf } from '@/i18n/copies';
import { currentAccount, useAccountStore } from '@/store/account';
import { askToConfirm } from '@/store/confirm';
import { showNotice } from '@/store/notices';

import { shareBackup } from './backup';
import { changeCopy, openCopy, removeCopy } from './copies';

async function withStranded<Result>(entry: CopyEntry, work: (copy: LocalCopy) => Promise<Result>) {
  if (!isStranded(entry))
    throw new Error('A copy that was signed out of opens for its account only');
  const copy = await openCopy(entry);
  return work(copy).finally(copy.close);
}

/** Finds out what each stranded copy holds, so that the user can decide. An empty one just goes. */
export async function surveyStranded(openFile: string) {
  for (const entry of useAccountStore.getState().copies) {
    if (entry.file === openFile || !isStranded(entry) || entry.holds) continue;
    const { unsent, ...holds } = await withStranded(entry, ({ db }) => countRecords(db));
    if (unsent + holds.tracks + holds.labels === 0) await removeCopy(entry.file);
    else await changeCopy(entry.file, { holds });
  }
}

export async function moveToThisAccount(entry: CopyEntry) {
  try {
    await withStranded(entry, (from) => moveCopy(from, currentAccount().copy));
  } catch (error) {
    return showNotice(whyNotSaved(error));
  }
  await removeCopy(entry.file);
  showNotice(t('Moved to this account'));
}

export const exportStranded = (entry: CopyEntry) =>
  withStranded(entry, (copy) => shareBackup(() => {}, copy));

export const putAside = ({ file }: CopyEntry) => changeCopy(file, { putAside: true });

export async function confirmRemoval(entry: CopyEntry) {
  const confirmed = await askToConfirm({
    title: t('Remove this copy?'),
    body: t(
      'The copy of {{owner}} is removed from this device. Whatever its server does not have is lost for good.',
      { owner: ownerOf(entry) },
    ),
    yes: t('Remove'),
    destructive: true,
  });
  if (!confirmed) return;
  await removeCopy(entry.file).then(
    () => useAccountStore.setState({ signInProblem: null }),
    (error: unknown) => showNotice(explain(error, t('Could not remove this copy.'))),
  );
}
