import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TabsProps } from './UnderlinedTabs';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className = '',
}: TabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className={`flex-row rounded-xl bg-track ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            className="min-h-11 flex-1 p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow justify-center rounded-[10px] px-1 ${isSelected ? 'bg-raised' : ''}`}
            >
              <Text
                isCompact
                numberOfLines={1}
                adjustsFontSizeToFit
                variant="label"
                tone={isSelected ? 'default' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
