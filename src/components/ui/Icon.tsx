import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useToneColor, type Tone } from '@/hooks/ui/useToneColor';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the control or text next to it carries the label. */
export function Icon({ name, size = 20, tone, color }: IconProps): ReactElement {
  const toneColor = useToneColor(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
