import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';

import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  outline: 'border border-border bg-surface',
  selected: 'border border-primary bg-primary-wash',
  tinted: 'border border-primary-outline bg-primary-wash',
  filled: 'bg-fill',
  floating: 'bg-surface',
};

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_CLASSES;
  isPadded?: boolean;
  onPress?: () => void;
}

export function Card({
  variant = 'outline',
  isPadded = true,
  onPress,
  className = '',
  style,
  ...props
}: CardProps): ReactElement {
  const frameProps = {
    className: `rounded-xl ${VARIANT_CLASSES[variant]} ${isPadded ? 'p-3.5' : 'overflow-hidden'} ${className}`,
    style: [variant === 'floating' && FLOATING_SHADOW, style],
    ...props,
  };
  return onPress ? (
    <Touchable onPress={() => onPress()} {...frameProps} />
  ) : (
    <View {...frameProps} />
  );
}
