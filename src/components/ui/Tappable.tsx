/** Anything that can be tapped: a button unless told otherwise, and dimmed while pressed. */
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spaceKeyPresses } from '@/lib/spaceKey';
import { TOUCH_SIZE } from '@/theme/tokens';

import { usePress, type OnPress } from './strayTaps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress?: OnPress;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({ style, role = 'button', onPress, ...rest }: TappableProps) {
  const press = usePress(onPress);
  return (
    <Pressable
      role={role}
      {...press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(role !== 'button' && spaceKeyPresses(press.onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
