/** The last sync, what is waiting, and what the server refused. */
import { use } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { retryFailedChanges, syncNow } from '@/commands/sync';
import { Hint } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { MenuRow } from '@/components/ui/MenuSheet';
import { dotted, t } from '@/i18n';
import { dateAndTime } from '@/i18n/dates';
import { IsLive } from '@/store/liveScreen';
import { useSyncStatus } from '@/store/syncStatus';

const FAILURES_SHOWN = 20;
const QUIET = useSyncStatus.getInitialState();

/** Settings stays mounted, and each save reports many times, so a hidden one follows only its time. */
function useShownStatus() {
  const live = use(IsLive);
  return useSyncStatus(
    useShallow((status) => (live ? status : { ...QUIET, lastSyncAt: status.lastSyncAt })),
  );
}

export function SyncRows() {
  const { state, lastSyncAt, waiting, failed } = useShownStatus();
  const status = dotted(
    lastSyncAt ? t('Last synced {{time}}', { time: dateAndTime(lastSyncAt) }) : t('Not synced yet'),
    waiting > 0 ? t('{{count}} changes waiting', { count: waiting }) : t('Nothing waiting'),
  );
  return (
    <>
      <MenuRow
        icon="sync-outline"
        tone={state === 'syncing' ? 'accent' : undefined}
        label={t('Sync now')}
        detail={status}
        onPress={syncNow}
      />
      {failed.slice(0, FAILURES_SHOWN).map(({ id, name, reason }) => (
        <Hint
          key={id}
          text={t('{{name}} was not synced: {{reason}}', { name: name ?? t('A change'), reason })}
        />
      ))}
      {failed.length > 0 && (
        <ChipWrap>
          <Chip
            icon="refresh"
            label={t('Retry {{count}} changes', { count: failed.length })}
            onPress={retryFailedChanges}
          />
        </ChipWrap>
      )}
    </>
  );
}
