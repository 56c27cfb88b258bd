/** The daily reminder. The switch shows the account's setting together with this device's permission. */
import { useState } from 'react';
import { Linking } from 'react-native';

import { commit } from '@/commands/writes';
import { Column, Hint } from '@/components/ui/blocks';
import { PillButton } from '@/components/ui/buttons';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/inputs';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { editProfile } from '@/db/actions/profile';
import type { Profile } from '@/domain/rows';
import { useNotifyPermission } from '@/hooks/reminders';
import { t } from '@/i18n';
import { clockTime } from '@/i18n/dates';
import { MomentInput } from '@/lib/MomentInput';
import { askToNotify, remindersAvailable } from '@/lib/notifications';

function TimeChooser({ time, onDone }: { time: string; onDone: () => void }) {
  const [value, setValue] = useState(time);
  function choose(reminderTime: string) {
    onDone();
    void commit(editProfile({ reminderTime }));
  }
  return (
    <Column>
      <MomentInput
        mode="time"
        name={t('Reminder time')}
        value={value}
        onChange={setValue}
        onSubmit={choose}
      />
      <PillButton label={t('Done')} onPress={() => choose(value)} />
    </Column>
  );
}

export function ReminderRows({ profile }: { profile: Profile }) {
  const { data: permitted = false, refetch: recheckPermission } = useNotifyPermission();
  const [denied, setDenied] = useState(false);
  const [choosing, setChoosing] = useState(false);
  if (!remindersAvailable)
    return <Hint tone="textSoft" text={t('The daily reminder needs the phone app.')} />;

  async function turn(reminderEnabled: boolean) {
    // A denial writes nothing, so the account's other devices keep their reminder.
    if (reminderEnabled && !(await askToNotify())) return setDenied(true);
    await commit(editProfile({ reminderEnabled }));
    await recheckPermission();
  }

  const on = profile.reminderEnabled && permitted;
  const close = () => setChoosing(false);
  return (
    <>
      <SwitchRow label={t('Daily reminder')} value={on} onChange={turn} />
      {denied && !permitted && (
        <>
          <Hint
            tone="warning"
            text={t(
              'Notifications are off for this app. Allow them in the system settings, then turn the reminder on.',
            )}
          />
          <ChipWrap>
            <Chip label={t('Open system settings')} onPress={() => Linking.openSettings()} />
          </ChipWrap>
        </>
      )}
      {on && (
        <MenuRow
          icon="alarm-outline"
          label={t('Reminder time')}
          detail={clockTime(profile.reminderTime)}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <Sheet title={t('Reminder time')} onClose={close}>
          <TimeChooser time={profile.reminderTime} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
