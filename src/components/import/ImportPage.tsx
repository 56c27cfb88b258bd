/** The frame that every step of an import stands in. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CloseBar } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { useFormExit } from '@/hooks/formExit';
import { t } from '@/i18n';
import { dragDismissesKeyboard } from '@/lib/keyboard';
import { space } from '@/theme/tokens';

interface Props {
  unsaved?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportPage({ unsaved = false, footer, children }: Props) {
  const { close } = useFormExit('/pitches', unsaved);
  return (
    <Screen
      header={<CloseBar title={t('Import')} onClose={close} />}
      footer={footer && <View style={styles.footer}>{footer}</View>}
    >
      <ScrollView
        {...dragDismissesKeyboard}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  footer: { gap: space.xs, paddingTop: space.sm },
});
