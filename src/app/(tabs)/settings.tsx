/** Settings: follow-ups, sync, the backup and the account. */
import { ScrollView, StyleSheet } from 'react-native';

import { restoreFromFile, shareBackup } from '@/account/backup';
import { shareSheet } from '@/account/spreadsheets';
import { showFollowUpDaysForm } from '@/commands/sheets';
import { OtherCopies } from '@/components/account/OtherCopies';
import { importAction } from '@/components/import/importAction';
import { AccountRows } from '@/components/settings/AccountRows';
import { InstallSection } from '@/components/settings/InstallSection';
import { ReminderRows } from '@/components/settings/ReminderRows';
import { ShortcutsSection } from '@/components/settings/ShortcutsSection';
import { SyncRows } from '@/components/settings/SyncRows';
import { TaskRow } from '@/components/settings/TaskRow';
import { Card, SectionTitle } from '@/components/ui/blocks';
import { TabTitle } from '@/components/ui/headers';
import { MenuRow } from '@/components/ui/MenuSheet';
import { END_ROOM, Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/profile';
import { t } from '@/i18n';
import { space } from '@/theme/tokens';

export default function SettingsRoute() {
  const profile = useProfile();
  return (
    <Screen inTabs header={<TabTitle title={t('Settings')} />}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <SectionTitle small title={t('Follow-ups')} />
        {profile && (
          <Card>
            <MenuRow
              icon="calendar-outline"
              label={t('Default follow-up days')}
              detail={t('{{count}} days', { count: profile.defaultFollowUpDays })}
              onPress={showFollowUpDaysForm}
            />
            <ReminderRows profile={profile} />
          </Card>
        )}
        <InstallSection />
        <ShortcutsSection />
        <SectionTitle small title={t('Your data')} />
        <Card>
          <SyncRows />
          <MenuRow icon="grid-outline" {...importAction} />
          <TaskRow
            icon="document-text-outline"
            label={t('Export spreadsheet')}
            run={() => shareSheet()}
          />
          <TaskRow icon="share-outline" label={t('Export JSON backup')} run={shareBackup} />
          <TaskRow
            icon="download-outline"
            label={t('Restore from a backup')}
            run={restoreFromFile}
          />
        </Card>
        <SectionTitle small title={t('Account')} />
        <AccountRows />
        <OtherCopies />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, paddingBottom: END_ROOM },
});
