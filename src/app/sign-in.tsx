/** Sign-in, before the tabs. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { changeServer } from '@/account/server';
import { signIn } from '@/account/signIn';
import { showPrivacyPage } from '@/commands/privacy';
import { explain } from '@/commands/writes';
import { OtherCopies } from '@/components/account/OtherCopies';
import { ServerField, ServerLine } from '@/components/account/ServerChoice';
import { Hint } from '@/components/ui/blocks';
import { PillButton, TextButton } from '@/components/ui/buttons';
import { Screen } from '@/components/ui/Screen';
import { Words } from '@/components/ui/Words';
import { shownAddress } from '@/domain/serverAddress';
import { t } from '@/i18n';
import { useFocusedFieldInSight } from '@/lib/focusedField';
import { canChooseServer, serverUrl } from '@/lib/serverUrl';
import { useAccountStore } from '@/store/account';
import { useTextIsWaiting } from '@/store/sharedTexts';
import { space } from '@/theme/tokens';

export default function SignInRoute() {
  const { signingIn, signInProblem } = useAccountStore();
  const textIsWaiting = useTextIsWaiting();
  const { bottom } = useSafeAreaInsets();
  const followsFocus = useFocusedFieldInSight();
  const [server, setServer] = useState(serverUrl);
  // Null while the address is not being changed.
  const [typed, setTyped] = useState(server ? null : '');
  const change = useMutation({
    mutationFn: changeServer,
    onSuccess(chosen) {
      setServer(chosen);
      setTyped(null);
      void signIn();
    },
  });

  function proceed() {
    // It would cover a problem, which shows beneath the box.
    Keyboard.dismiss();
    if (typed === null) void signIn();
    else if (!change.isPending && !signingIn) change.mutate(typed);
  }

  return (
    <Screen>
      <ScrollView
        {...followsFocus}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingBottom: bottom + space.lg }]}
      >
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
        {textIsWaiting && (
          <Hint tone="textSoft" text={t('What you shared opens once you sign in.')} />
        )}
        {typed !== null && (
          <ServerField
            value={typed}
            problem={change.error && explain(change.error, t('Could not sign in. Try again.'))}
            autoFocus={!!server}
            onChange={setTyped}
            onSubmit={proceed}
          />
        )}
        <Hint text={change.error ? null : signInProblem} />
        <PillButton label={t('Continue')} busy={signingIn || change.isPending} onPress={proceed} />
        <Words kind="caption" style={styles.centred}>
          {t('Sign in or create an account in your browser.')}
        </Words>
        <View style={styles.links}>
          {canChooseServer && typed === null && (
            <ServerLine server={server} onChange={() => setTyped(shownAddress(server))} />
          )}
          {!!server && <TextButton label={t('Privacy')} onPress={showPrivacyPage} />}
        </View>
        <OtherCopies />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md, padding: space.xl },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  // The picture has the empty margin that launcher icons need.
  mark: { width: 200, height: 200, marginLeft: -48, marginVertical: -48 },
  links: { alignItems: 'center' },
  centred: { textAlign: 'center' },
});
