/** A whole screen that says why the app cannot go on. */
import { ScrollView, StyleSheet } from 'react-native';

import { explain } from '@/commands/writes';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

export const Interruption = (props: EmptyStateProps) => (
  <ScrollView contentContainerStyle={styles.centred}>
    <EmptyState alone {...props} />
  </ScrollView>
);

export const Failure = ({ error, onRetry }: { error: unknown; onRetry: () => void }) => (
  <Interruption
    icon="alert-circle-outline"
    title={t('Something went wrong')}
    body={explain(error, error instanceof Error ? error.message : String(error))}
    action={{ label: t('Try again'), onPress: onRetry }}
  />
);

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
