import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useToneColor, type Tone } from '@/hooks/ui/useToneColor';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: Tone;
  label?: string;
  className?: string;
}

export function Spinner({
  size = 'small',
  tone = 'primary',
  label = 'Loading',
  className,
}: SpinnerProps): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      aria-busy
      size={size}
      color={useToneColor(tone)}
      className={className}
    />
  );
}
