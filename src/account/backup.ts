/** Exporting and restoring the JSON backup. */
import { explain } from '@/commands/writes';
import { exportBackup } from '@/db/backupExport';
import { restoreBackup } from '@/db/backupRestore';
import type { LocalCopy } from '@/db/localCopy';
import type { OnProgress } from '@/domain/backup';
import { checkBackup, type CheckedBackup } from '@/domain/backupCheck';
import { dayOf } from '@/domain/days';
import { t } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { shareBackupFile, withPickedFile } from '@/lib/backupFile';
import { currentAccount } from '@/store/account';
import { askToConfirm } from '@/store/confirm';
import { showNotice } from '@/store/notices';

/** Exports the current account, or `strandedCopy` with as much as it holds. */
export async function shareBackup(onProgress: OnProgress, strandedCopy?: LocalCopy) {
  try {
    const now = new Date();
    const copy = strandedCopy ?? currentAccount().copy;
    await shareBackupFile(`pitch-tracker-${dayOf(now)}.json`, (append) =>
      exportBackup(copy, append, { now, onProgress, evenIfIncomplete: !!strandedCopy }),
    );
  } catch (error) {
    showNotice(explain(error, t('Could not export the backup.')));
  }
}

const confirmRestore = ({ counts }: CheckedBackup) =>
  askToConfirm({
    title: t('Restore this backup?'),
    body: t(
      'It holds {{tracks}}, {{versions}}, {{labels}} and {{pitches}}. What is missing here is added, and nothing is overwritten.',
      {
        tracks: t('{{count}} tracks', { count: counts.tracks }),
        versions: t('{{count}} versions', { count: counts.versions }),
        labels: t('{{count}} labels', { count: counts.labels }),
        pitches: pitchCount(counts.submissions),
      },
    ),
    yes: t('Restore'),
  });

export async function restoreFromFile(onProgress: OnProgress) {
  try {
    await withPickedFile(async (file) => {
      const backup = await checkBackup(file, onProgress);
      onProgress(0);
      if (!(await confirmRestore(backup))) return;
      const written = await restoreBackup(currentAccount().copy, backup, onProgress);
      showNotice(
        written > 0 ? t('Backup restored') : t('Everything in this backup is already here.'),
      );
    });
  } catch (error) {
    showNotice(explain(error, t('Could not restore the backup. Nothing was changed.')));
  }
}
