/** Who is signed in and where, and what can be done with that account. */
import { deleteAccount, signOut } from '@/account/leave';
import { changePassword, renewRecoveryCode } from '@/account/signIn';
import { showPrivacyPage } from '@/commands/privacy';
import { Card, Fact } from '@/components/ui/blocks';
import { MenuRow } from '@/components/ui/MenuSheet';
import { useOpenCopy } from '@/hooks/copies';
import { t } from '@/i18n';

import { TaskRow } from './TaskRow';

export function AccountRows() {
  const { name, server } = useOpenCopy() ?? {};
  return (
    <Card>
      <Fact name={t('Signed in as')} value={name} />
      <Fact name={t('Server')} value={server} />
      <MenuRow
        icon="key-outline"
        label={t('Change password')}
        onPress={() => changePassword(name)}
      />
      <MenuRow
        icon="shield-checkmark-outline"
        label={t('New recovery code')}
        onPress={() => renewRecoveryCode(name)}
      />
      <MenuRow icon="lock-closed-outline" label={t('Privacy')} onPress={showPrivacyPage} />
      <TaskRow icon="log-out-outline" label={t('Sign out')} run={signOut} />
      <TaskRow
        icon="trash-outline"
        tone="error"
        label={t('Delete account and data')}
        run={deleteAccount}
      />
    </Card>
  );
}
