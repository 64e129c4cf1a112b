import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps extends PropsWithChildren {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  className?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  className = '',
  children,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      className={`min-h-11 flex-row items-center gap-3 ${className}`}
      onPress={() => onChange(!isChecked)}
    >
      <SelectionMark shape="square" isSelected={isChecked} />
      <View className="flex-1">{children ?? <Text tone="body">{label}</Text>}</View>
    </Touchable>
  );
}
