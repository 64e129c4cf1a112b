import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
  onClear?: () => void;
}

export function SelectField({
  value,
  placeholder = 'Choose',
  icon,
  leading,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { label, error } = fieldProps;
  const isClearable = !!value && !!onClear;
  return (
    <Field {...fieldProps}>
      <View
        className={`flex-row rounded-xl border bg-surface ${error ? 'border-danger' : 'border-border-strong'}`}
      >
        <Touchable
          aria-label={`${label}, ${value || placeholder}`}
          className={`min-h-12 flex-1 flex-row items-center gap-2.5 py-2 pl-3.5 ${isClearable ? '' : 'pr-3.5'}`}
          onPress={() => onPress()}
        >
          {icon && <Icon name={icon} size={18} tone="muted" />}
          {leading}
          <Text tone={value ? 'default' : 'muted'} numberOfLines={2} className="flex-1">
            {value || placeholder}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={18} tone="muted" />}
        </Touchable>
        {isClearable && (
          <Touchable
            aria-label={`Clear ${label}`}
            className="w-11 items-center justify-center"
            onPress={() => onClear()}
          >
            <Icon name="close-circle" size={18} tone="muted" />
          </Touchable>
        )}
      </View>
    </Field>
  );
}
