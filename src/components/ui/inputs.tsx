/** Text boxes and switches, with no form behind them. */
import { useImperativeHandle, useRef, useState, type ComponentRef, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { t } from '@/i18n';
import { corner, palette, space, TOUCH_SIZE, typeface, typeSize } from '@/theme/tokens';

import { IconButton } from './buttons';
import { Icon } from './Icon';
import { Row } from './Row';

export interface TextBoxProps extends TextInputProps {
  name: string;
  error?: boolean;
}

/** Paper's box draws itself three times as it opens, for a floating label that these do not have. */
export function TextBox({ name, error, multiline, onFocus, onBlur, ...rest }: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={name}
      multiline={multiline}
      keyboardAppearance="dark"
      placeholderTextColor={palette.textFaint}
      selectionColor={palette.accent}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.framed,
        multiline && styles.lines,
        focused && styles.focused,
        error && styles.wrong,
      ]}
      {...rest}
    />
  );
}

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

/** Holds its own text, so typing never waits for its list. */
export function SearchBox(props: SearchProps) {
  const { name, placeholder = name, initial = '', maxLength = 200, onChange, onFocus, ref } = props;
  const box = useRef<ComponentRef<typeof TextInput>>(null);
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
      <TextInput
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
        style={[styles.box, styles.searchText, !text && styles.withoutClear]}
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
  box: {
    minHeight: TOUCH_SIZE,
    borderRadius: corner.md,
    backgroundColor: palette.control,
    outlineColor: palette.accent,
    color: palette.text,
    fontFamily: typeface.regular,
    fontSize: typeSize.md,
  },
  framed: {
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: palette.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.error },
  lines: {
    minHeight: TOUCH_SIZE * 1.5,
    maxHeight: 160,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
  search: { justifyContent: 'center', marginBottom: space.xs },
  searchText: { paddingHorizontal: TOUCH_SIZE - space.xs },
  withoutClear: { paddingRight: 0 },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.textFaint },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.text },
});
