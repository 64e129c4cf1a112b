import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';
import type { Tone } from '@/hooks/ui/useToneColor';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { classes: '', iconSize: 24 },
  filled: { classes: 'h-11 w-11 rounded-xl bg-fill', iconSize: 20 },
  overlay: { classes: 'h-10 w-10 rounded-full bg-surface', iconSize: 20 },
  primary: { classes: 'h-11 w-11 rounded-full bg-primary', iconSize: 22 },
};

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'primary' ? 'onPrimary' : 'default',
  isDisabled = false,
  isLoading = false,
  className = '',
}: IconButtonProps): ReactElement {
  const { classes, iconSize } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View
        className={`items-center justify-center ${classes}`}
        style={variant === 'overlay' ? FLOATING_SHADOW : undefined}
      >
        {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} size={iconSize} tone={tone} />}
      </View>
    </Touchable>
  );
}
