/** Quick log: any tracks to any labels, in one save. */
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import type { LogStart } from '@/commands/navigation';
import { AskAboutAbandoned } from '@/components/log/AskAboutAbandoned';
import { confirmLeftovers } from '@/components/log/leftovers';
import { LogFooter } from '@/components/log/LogFooter';
import { LogList } from '@/components/log/LogList';
import { CloseBar } from '@/components/ui/headers';
import type { SearchBoxHandle } from '@/components/ui/inputs';
import { Screen } from '@/components/ui/Screen';
import { logPitches } from '@/db/actions/logPitches';
import { useFormExit } from '@/hooks/formExit';
import { useLabelSearch } from '@/hooks/labelSearch';
import { useQuickLog } from '@/hooks/quickLog';
import { useSave } from '@/hooks/save';
import { t } from '@/i18n';
import { tickLightly } from '@/lib/haptics';

function QuickLogForm() {
  const start = useLocalSearchParams<LogStart>();
  const log = useQuickLog(start);
  const labels = useLabelSearch(log);
  const labelBox = useRef<SearchBoxHandle>(null);
  const [linkUnused, setLinkUnused] = useState(false);
  const { save, allowAnother, problem } = useSave();
  const { close, closeSaved } = useFormExit('/', log.unsaved || !!labels.unticked);

  async function saveAll() {
    if (!(await confirmLeftovers(labels.unticked, linkUnused))) return false;
    const pitches = log.toLogWith(labels.unticked);
    if (!pitches) return false;
    const count = pitches.versionIds.length * pitches.labels.length;
    const receipt = await save(logPitches(pitches), t('{{count}} pitches logged', { count }));
    if (receipt) tickLightly();
    return !!receipt;
  }

  async function saveAndClose() {
    if (await saveAll()) closeSaved();
  }

  async function saveAndAdd() {
    if (!(await saveAll())) return;
    log.startAnother();
    labelBox.current?.clear();
    allowAnother();
  }

  return (
    <Screen
      header={<CloseBar title={t('Log pitch')} onClose={close} />}
      footer={
        <LogFooter log={log} failure={problem} onSave={saveAndClose} onSaveAndAdd={saveAndAdd} />
      }
    >
      <LogList log={log} labels={labels} labelBox={labelBox} onLinkUnused={setLinkUnused} />
    </Screen>
  );
}

export default function QuickLogRoute() {
  return (
    <AskAboutAbandoned>
      <QuickLogForm />
    </AskAboutAbandoned>
  );
}
