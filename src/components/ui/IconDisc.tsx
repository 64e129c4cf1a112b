import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccentColors, type Accent } from '@/hooks/ui/useAccentColors';

import { Icon, type IconName } from './Icon';

const DIAMETERS = { small: 32, medium: 40, large: 72 };

interface IconDiscProps {
  icon: IconName;
  accent?: Accent;
  size?: keyof typeof DIAMETERS;
  className?: string;
}

export function IconDisc({
  icon,
  accent = 'primary',
  size = 'medium',
  className = '',
}: IconDiscProps): ReactElement {
  const { color, tint } = useAccentColors(accent);
  const diameter = DIAMETERS[size];
  return (
    <View
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: diameter, height: diameter, backgroundColor: tint }}
    >
      <Icon name={icon} size={diameter / 2} color={color} />
    </View>
  );
}
