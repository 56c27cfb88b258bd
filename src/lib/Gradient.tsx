/** A view whose background fades from one colour to another. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

export interface GradientProps extends ViewProps {
  colours: [string, string];
  towards: keyof typeof ENDS;
}

const START = { x: 0, y: 0 };
const ENDS = { bottom: { x: 0, y: 1 }, 'bottom right': { x: 1, y: 1 } };

export const Gradient = ({ colours, towards, ...view }: GradientProps) => (
  <LinearGradient colors={colours} start={START} end={ENDS[towards]} {...view} />
);
