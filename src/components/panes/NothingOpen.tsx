/** What stands beside a list until one of its rows is chosen. */
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { t } from '@/i18n';
import { HAS_SHORTCUTS } from '@/lib/shortcuts';

import { ShortcutHints } from './ShortcutHints';

const INVITATIONS = {
  'pitch/[id]': {
    icon: 'paper-plane-outline',
    title: t('Choose a pitch'),
    body: t('Its link, its history and what the label said open here.'),
  },
  'track/[id]': {
    icon: 'musical-notes-outline',
    title: t('Choose a track'),
    body: t('Its versions, and who has which, open here.'),
  },
  'label/[id]': {
    icon: 'albums-outline',
    title: t('Choose a label'),
    body: t('How to reach it, and all that you sent it, open here.'),
  },
} satisfies Record<string, EmptyStateProps>;

export const NothingOpen = ({ kind }: { kind: keyof typeof INVITATIONS }) => (
  <ScrollView contentContainerStyle={styles.centred}>
    <EmptyState {...INVITATIONS[kind]} />
    {HAS_SHORTCUTS && <ShortcutHints />}
  </ScrollView>
);

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
