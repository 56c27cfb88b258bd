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

import { unlessStray } from './strayTaps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Tappable = ({ style, role = 'button', onPress, ...rest }: TappableProps) => (
  <Pressable
    role={role}
    onPress={unlessStray(onPress)}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...(role !== 'button' && spaceKeyPresses(onPress))}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
