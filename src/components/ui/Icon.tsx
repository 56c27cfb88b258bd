/** An Ionicon. It is decoration: the control around it carries the name. */
import Ionicons from '@expo/vector-icons/Ionicons';

import { palette } from '@/theme/tokens';

import type { Tone } from './Words';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = ({ name, size = 22, tone = 'textSoft' }: Props) => (
  <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />
);
