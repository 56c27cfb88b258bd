/** Shows the question that waits for a yes or a no. */
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { useConfirmStore, withdrawQuestion } from '@/store/confirm';
import { palette, space } from '@/theme/tokens';

import { PillButton } from './buttons';
import { Sheet } from './Sheet';
import { Words } from './Words';

export function ConfirmHost() {
  const question = useConfirmStore(({ open }) => open);
  // A question belongs to the screen that asked it.
  const pathname = usePathname();
  useEffect(() => withdrawQuestion, [pathname]);
  if (!question) return null;
  const { title, body, yes, no = t('Cancel'), destructive, busy, answer } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      header={<View />}
      footer={
        <>
          <PillButton
            look={destructive ? 'danger' : busy ? 'quiet' : 'accent'}
            label={yes}
            onPress={() => answer(true)}
          />
          <PillButton look="quiet" label={no} onPress={() => answer(false)} />
        </>
      }
    >
      <View style={styles.question}>
        {busy && (
          <ActivityIndicator aria-label={title} color={palette.accent} style={styles.busy} />
        )}
        <Words role="heading" kind="heading">
          {title}
        </Words>
        {!!body && <Words tone="textSoft">{body}</Words>}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  busy: { alignSelf: 'flex-start' },
  question: { gap: space.sm, paddingTop: space.lg, paddingBottom: space.sm },
});
