/** Sign-in, before the tabs. */
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { signIn } from '@/account/signIn';
import { OtherCopies } from '@/components/account/OtherCopies';
import { Hint } from '@/components/ui/blocks';
import { PillButton } from '@/components/ui/buttons';
import { Screen } from '@/components/ui/Screen';
import { Words } from '@/components/ui/Words';
import { t } from '@/i18n';
import { useAccountStore } from '@/store/account';
import { space } from '@/theme/tokens';

export default function SignInRoute() {
  const { signingIn, signInProblem } = useAccountStore();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.pitch}>
          <Image aria-hidden source={require('../../assets/mark.png')} style={styles.mark} />
          <Words role="heading" kind="display" maxFontSizeMultiplier={1.4}>
            {t('Know who has which version.')}
          </Words>
          <Words kind="option" tone="textSoft">
            {t(
              'Log the demos you send to labels, mark what they say, and see whom to chase today.',
            )}
          </Words>
        </View>
        <Hint text={signInProblem} />
        <PillButton label={t('Continue')} busy={signingIn} onPress={signIn} />
        <Words kind="caption" style={styles.centred}>
          {t('Sign in or create an account in your browser.')}
        </Words>
        <OtherCopies />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md, padding: space.xl, paddingBottom: space.xxl * 2 },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  // The picture has the empty margin that launcher icons need.
  mark: { width: 200, height: 200, marginLeft: -48, marginVertical: -48 },
  centred: { textAlign: 'center' },
});
