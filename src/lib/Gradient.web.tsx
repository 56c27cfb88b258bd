/** Plain CSS, because in a browser Expo's gradient measures itself and is drawn a second time. */
import { View } from 'react-native';

import type { GradientProps } from './Gradient';

export const Gradient = ({ colours, towards, style, ...view }: GradientProps) => (
  <View
    style={[style, { backgroundImage: `linear-gradient(to ${towards}, ${colours.join(', ')})` }]}
    {...view}
  />
);
