/** The line above every screen while changes cannot reach the server. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { signIn } from '@/account/session';
import { TextButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import { t } from '@/i18n';
import { useAnnouncement } from '@/lib/announcement';
import { useAccountStore } from '@/store/account';
import { useSyncStatus } from '@/store/syncStatus';
import { palette, space } from '@/theme/tokens';

export function SyncBanner({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { account, signInProblem } = useAccountStore();
  const offline = useSyncStatus(({ state }) => state === 'offline');
  const expired = useSyncStatus(({ state }) => state === 'expired');
  const shown = account !== null && (offline || expired);
  const text = expired
    ? (signInProblem ?? t('Your session has ended. Changes stay here until you sign in.'))
    : t('Offline — changes will sync');
  useAnnouncement(shown ? text : null);
  return (
    <>
      {shown && (
        <View aria-live="polite" style={[styles.banner, { paddingTop: insets.top }]}>
          <Icon name={expired ? 'key-outline' : 'cloud-offline-outline'} size={16} tone="warning" />
          <Words kind="tag" role="status" style={styles.text}>
            {text}
          </Words>
          {expired && <TextButton label={t('Sign in')} onPress={signIn} />}
        </View>
      )}
      {/* The banner has taken the status bar's room, so the screens must not leave it again. */}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: palette.control,
  },
  text: { flexShrink: 1, paddingVertical: space.sm },
});
