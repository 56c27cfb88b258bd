/** The server's address on a phone's sign-in screen: a line that names it, or a box to change it. */
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/buttons';
import { FieldFrame } from '@/components/ui/FormField';
import { TextBox } from '@/components/ui/inputs';
import { Words } from '@/components/ui/Words';
import { shownAddress } from '@/domain/serverAddress';
import { t } from '@/i18n';
import { defaultServer } from '@/lib/serverUrl';
import { space } from '@/theme/tokens';

export const ServerLine = ({ server, onChange }: { server: string; onChange: () => void }) => (
  <View style={styles.line}>
    <Words kind="caption" style={styles.address}>
      {shownAddress(server)}
    </Words>
    <TextButton label={t('Change server')} onPress={onChange} />
  </View>
);

interface FieldProps {
  value: string;
  problem: string | null;
  autoFocus: boolean;
  onChange: (typed: string) => void;
  onSubmit: () => void;
}

export const ServerField = ({ value, problem, autoFocus, onChange, onSubmit }: FieldProps) => (
  <FieldFrame label={t('Server address')} problem={problem}>
    <TextBox
      name={t('Server address')}
      placeholder={shownAddress(defaultServer()) || 'pitches.example.com'}
      value={value}
      error={!!problem}
      autoFocus={autoFocus}
      selectTextOnFocus
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  </FieldFrame>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
  address: { flexShrink: 1 },
});
