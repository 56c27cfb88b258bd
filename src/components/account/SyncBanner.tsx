/** What stands above every screen: why sync is held up, and a copy that waits for a decision. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { signIn } from '@/account/signIn';
import { TextButton } from '@/components/ui/buttons';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import { awaitsDecision } from '@/domain/copies';
import { useOtherCopies } from '@/hooks/copies';
import { t } from '@/i18n';
import { useAnnouncement } from '@/lib/announcement';
import { useAccountStore } from '@/store/account';
import { useSyncStatus } from '@/store/syncStatus';
import type { SyncStatus } from '@/sync/status';
import { COLUMN_WIDTH, palette, space } from '@/theme/tokens';

import { CopyOffer } from './CopyOffer';

const TROUBLES: Partial<Record<SyncStatus['state'], { icon: IconName; text: string }>> = {
  offline: { icon: 'cloud-offline-outline', text: t('Offline — changes will sync') },
  expired: {
    icon: 'key-outline',
    text: t('Your session has ended. Changes stay here until you sign in.'),
  },
  diskFull: {
    icon: 'alert-circle-outline',
    text: t('This device’s storage is full. Free some space, and sync will go on.'),
  },
  deviceFault: {
    icon: 'alert-circle-outline',
    text: t('Sync failed on this device, and will be tried again.'),
  },
};

const NEEDS_UPDATE = {
  icon: 'arrow-up-circle-outline',
  text: t('Update the app to see everything in your account.'),
} as const;

export function SyncBanner({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const signedIn = useAccountStore(({ account }) => account !== null);
  const signInProblem = useAccountStore((state) => state.signInProblem);
  const trouble = useSyncStatus(
    ({ state, needsUpdate }) => TROUBLES[state] ?? (needsUpdate ? NEEDS_UPDATE : null),
  );
  const expired = trouble === TROUBLES.expired;
  const text = signedIn && trouble ? (expired && signInProblem) || trouble.text : null;
  const stranded = useOtherCopies().find((entry) => signedIn && awaitsDecision(entry));
  const shown = !!text || !!stranded;
  useAnnouncement(text);
  return (
    <>
      {shown && (
        <View style={[styles.top, { paddingTop: insets.top }]}>
          {text && trouble && (
            <View aria-live="polite" style={styles.banner}>
              <Icon name={trouble.icon} size={16} tone="warning" />
              <Words kind="tag" role="status" style={styles.text}>
                {text}
              </Words>
              {expired && <TextButton label={t('Sign in')} onPress={signIn} />}
            </View>
          )}
          {stranded && (
            <ScrollView contentContainerStyle={styles.offer}>
              <CopyOffer entry={stranded} />
            </ScrollView>
          )}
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
  top: { maxHeight: '45%', backgroundColor: palette.raised },
  offer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  text: { flexShrink: 1, paddingVertical: space.sm },
});
