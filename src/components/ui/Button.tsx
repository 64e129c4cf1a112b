import type { ReactElement } from 'react';

import type { Tone } from '@/hooks/ui/useToneColor';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary px-3', tone: 'onPrimary' },
  tinted: { classes: 'bg-primary-tint px-3', tone: 'onPrimaryTint' },
  neutral: { classes: 'bg-fill px-3', tone: 'default' },
  outline: { classes: 'border border-border-strong bg-surface px-3', tone: 'default' },
  text: { classes: 'px-1', tone: 'primary' },
  danger: { classes: 'bg-danger-tint px-3', tone: 'danger' },
} satisfies Record<string, { classes: string; tone: Tone }>;

/** The action of a banner, a toast, a section header or an empty state. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends LabeledAction {
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { classes, tone } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl py-2 ${isLarge ? 'min-h-[50px]' : 'min-h-11'} ${isDisabled ? 'opacity-50' : ''} ${classes} ${className}`}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={isLarge ? 'headline' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
