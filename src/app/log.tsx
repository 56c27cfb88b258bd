/** Quick log: any tracks to any labels, in one save. */
import { useLocalSearchParams } from 'expo-router';

import type { LogStart } from '@/commands/navigation';
import { LogFooter } from '@/components/log/LogFooter';
import { LogList } from '@/components/log/LogList';
import { CloseBar } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { logPitches } from '@/db/actions/logPitches';
import { useFormExit } from '@/hooks/formExit';
import { useQuickLog } from '@/hooks/quickLog';
import { useSave } from '@/hooks/save';
import { t } from '@/i18n';
import { tickLightly } from '@/lib/haptics';

export default function QuickLogRoute() {
  const log = useQuickLog(useLocalSearchParams<LogStart>());
  const { toLog, count } = log;
  const { save, allowAnother, problem } = useSave();
  const { close, closeSaved } = useFormExit('/', log.unsaved);

  async function saveAll() {
    const done = t('{{count}} pitches logged', { count });
    const receipt = toLog && (await save(logPitches(toLog), done));
    if (receipt) tickLightly();
    return !!receipt;
  }

  async function saveAndClose() {
    if (await saveAll()) closeSaved();
  }

  async function saveAndAdd() {
    if (!(await saveAll())) return;
    log.startAnother();
    allowAnother();
  }

  return (
    <Screen
      header={<CloseBar title={t('Log pitch')} onClose={close} />}
      footer={
        <LogFooter log={log} failure={problem} onSave={saveAndClose} onSaveAndAdd={saveAndAdd} />
      }
    >
      <LogList log={log} />
    </Screen>
  );
}
