import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
}

export function UnderlinedTabs<Value extends string>({
  options,
  value,
  onChange,
  className = '',
}: TabsProps<Value>): ReactElement {
  // Equal widths would be too narrow for the longest of three or more labels.
  const widthClass = options.length > 2 ? 'flex-auto' : 'flex-1';
  return (
    <View role="tablist" className={`flex-row border-b border-border bg-surface ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            className={`min-h-11 items-center justify-center px-1 py-2 ${widthClass}`}
            onPress={() => onChange(option.value)}
          >
            <Text
              isCompact
              numberOfLines={1}
              adjustsFontSizeToFit
              weight="semibold"
              tone={isSelected ? 'primary' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
            {isSelected && (
              <View className="absolute bottom-0 h-[3px] w-14 rounded-t-full bg-primary" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
