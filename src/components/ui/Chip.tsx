import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  outline: { classes: 'border-border bg-surface', tone: 'body' },
  tinted: { classes: 'border-primary-outline bg-primary-wash', tone: 'onPrimaryTint' },
  selected: { classes: 'border-primary bg-primary', tone: 'onPrimary' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Omit for a chip that runs an action. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  variant?: 'outline' | 'tinted';
  isDisabled?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  variant = 'outline',
  isDisabled = false,
  'aria-label': ariaLabel = label,
  className = '',
}: ChipProps): ReactElement {
  const { classes, tone } = APPEARANCES[isSelected ? 'selected' : variant];
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      className={`min-h-11 min-w-11 max-w-full justify-center py-1 ${isDisabled ? 'opacity-50' : ''} ${className}`}
      onPress={() => onPress()}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${classes}`}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}
