import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  formatValue?: (value: number) => string;
  className?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  formatValue = String,
  className = '',
}: StepperProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        variant="filled"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="headline" aria-live="polite" className="min-w-16 text-center">
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        variant="filled"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
