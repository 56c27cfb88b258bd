/** Text boxes and switches, with no form behind them. */
import { useImperativeHandle, useRef, useState, type ComponentRef, type Ref } from 'react';
import { StyleSheet, TextInput as BareInput, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { t } from '@/i18n';
import { corner, palette, space, TOUCH_SIZE, typeface, typeSize } from '@/theme/tokens';

import { IconButton } from './buttons';
import { Icon } from './Icon';
import { Row } from './Row';

export interface TextBoxProps extends Omit<TextInputProps, 'theme'> {
  name: string;
}

export const TextBox = ({ name, multiline, ...rest }: TextBoxProps) => (
  <TextInput
    mode="outlined"
    dense
    aria-label={name}
    multiline={multiline}
    keyboardAppearance="dark"
    placeholderTextColor={palette.textFaint}
    outlineColor={palette.control}
    outlineStyle={styles.outline}
    style={styles.box}
    contentStyle={[styles.text, multiline && styles.lines]}
    {...rest}
  />
);

export interface SearchBoxHandle {
  clear: () => void;
  isFocused: () => boolean;
}

interface SearchProps {
  name: string;
  placeholder?: string;
  initial?: string;
  maxLength?: number;
  onChange: (query: string) => void;
  onFocus?: () => void;
  ref?: Ref<SearchBoxHandle>;
}

/** Holds its own text, so typing never waits for its list. Paper's box is slower to draw. */
export function SearchBox(props: SearchProps) {
  const { name, placeholder = name, initial = '', maxLength = 200, onChange, onFocus, ref } = props;
  const box = useRef<ComponentRef<typeof BareInput>>(null);
  const [text, setText] = useState(initial);
  const change = (next: string) => {
    setText(next);
    onChange(next);
  };
  useImperativeHandle(ref, () => ({
    clear: () => change(''),
    isFocused: () => !!box.current?.isFocused(),
  }));
  return (
    <View style={styles.search}>
      <BareInput
        ref={box}
        aria-label={name}
        placeholder={placeholder}
        placeholderTextColor={palette.textFaint}
        value={text}
        onChangeText={change}
        onFocus={onFocus}
        maxLength={maxLength}
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        selectionColor={palette.accent}
        style={[styles.searchText, !text && styles.withoutClear]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={20} />
      </View>
      {!!text && (
        <View style={styles.clear}>
          <IconButton icon="close-circle" label={t('Clear search')} onPress={() => change('')} />
        </View>
      )}
    </View>
  );
}

interface SwitchProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is drawn here rather than nesting a second control. */
export const SwitchRow = ({ label, detail, value, onChange }: SwitchProps) => (
  <Row
    role="switch"
    aria-checked={value}
    title={label}
    subtitle={detail}
    onPress={() => onChange(!value)}
    mark={
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    }
  />
);

const styles = StyleSheet.create({
  box: { backgroundColor: palette.control },
  outline: { borderRadius: corner.md },
  text: { minHeight: TOUCH_SIZE },
  lines: {
    minHeight: TOUCH_SIZE * 1.5,
    maxHeight: 160,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
  search: { justifyContent: 'center', marginBottom: space.xs },
  searchText: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: TOUCH_SIZE - space.xs,
    borderRadius: corner.md,
    backgroundColor: palette.control,
    outlineColor: palette.accent,
    color: palette.text,
    fontFamily: typeface.regular,
    fontSize: typeSize.md,
  },
  withoutClear: { paddingRight: 0 },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.textFaint },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.text },
});
