import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps extends BaseInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: 'filled' | 'floating';
}

export function SearchField({
  label,
  variant = 'filled',
  className = '',
  ...inputProps
}: SearchFieldProps): ReactElement {
  const isFloating = variant === 'floating';
  return (
    <View
      className={`flex-row items-center pl-3.5 ${isFloating ? 'rounded-full bg-surface' : 'rounded-xl bg-fill'} ${className}`}
      style={isFloating ? FLOATING_SHADOW : undefined}
    >
      <Icon name="search-outline" size={18} tone="muted" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear search"
          className="h-11 w-11 items-center justify-center"
          onPress={() => inputProps.onChangeText('')}
        >
          <Icon name="close-circle" size={18} tone="muted" />
        </Touchable>
      )}
    </View>
  );
}
