/** Exporting and restoring the JSON backup. */
import { explain } from '@/commands/writes';
import { exportBackup, restoreBackup } from '@/db/backup';
import { backupSizeProblem, readBackup } from '@/domain/backup';
import { dayOf } from '@/domain/days';
import { refuseIf } from '@/domain/phrase';
import { t } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { pickBackupFile, shareBackupFile } from '@/lib/backupFile';
import { currentAccount } from '@/store/account';
import { askToConfirm } from '@/store/confirm';
import { showNotice } from '@/store/notices';

export async function shareBackup(onProgress: (progress: number) => void) {
  try {
    const now = new Date();
    const json = await exportBackup(currentAccount().copy, now, onProgress);
    await shareBackupFile(`pitch-tracker-${dayOf(now)}.json`, json);
  } catch (error) {
    showNotice(explain(error, t('Could not export the backup.')));
  }
}

export async function restoreFromFile(onProgress: (progress: number) => void) {
  try {
    const file = await pickBackupFile();
    if (!file) return;
    refuseIf(backupSizeProblem(file.size));
    const backup = readBackup(await file.text());
    const confirmed = await askToConfirm({
      title: t('Restore this backup?'),
      body: t(
        'It holds {{tracks}}, {{versions}}, {{labels}} and {{pitches}}. What is missing here is added, and nothing is overwritten.',
        {
          tracks: t('{{count}} tracks', { count: backup.tracks.length }),
          versions: t('{{count}} versions', { count: backup.versions.length }),
          labels: t('{{count}} labels', { count: backup.labels.length }),
          pitches: pitchCount(backup.submissions.length),
        },
      ),
      yes: t('Restore'),
    });
    if (!confirmed) return;
    const written = await restoreBackup(currentAccount().copy, backup, onProgress);
    showNotice(
      written > 0 ? t('Backup restored') : t('Everything in this backup is already here.'),
    );
  } catch (error) {
    showNotice(explain(error, t('Could not restore the backup. Nothing was changed.')));
  }
}
