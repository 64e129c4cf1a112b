import { countCharacters, formatCount } from '@wayleaf/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BaseInput, type BaseInputProps } from './BaseInput';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends BaseInputProps, FieldProps {
  icon?: IconName;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; validation refuses it. */
  characterLimit?: number;
  trailing?: ReactNode;
  isPassword?: boolean;
  isValid?: boolean;
  /** `page` is a tall multiline box, for a screen's only field. */
  shape?: 'box' | 'pill' | 'page';
}

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCharacters(text.trim());
  return (
    <Text variant="caption" tone={count > limit ? 'danger' : 'muted'} className="text-right">
      {`${formatCount(count)}/${formatCount(limit)}`}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  className,
  icon,
  characterLimit,
  trailing,
  isPassword = false,
  isValid = false,
  shape = 'box',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorder = isFocused || isValid ? 'border-primary' : 'border-border-strong';
  const isTextArea = inputProps.multiline && shape !== 'pill';
  const textAreaHeight = shape === 'page' ? 'max-h-80 min-h-60' : 'max-h-56 min-h-28';
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
  );

  return (
    <Field {...{ label, isLabelHidden, error, hint, className, counter }}>
      <View
        className={`flex-row items-center gap-2.5 border bg-surface px-3.5 ${shape === 'pill' ? 'rounded-3xl' : 'rounded-xl'} ${error ? 'border-danger' : validBorder}`}
      >
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <BaseInput
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          textAlignVertical={isTextArea ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-0 py-3 ${isTextArea ? textAreaHeight : 'max-h-32 min-h-12'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {isValid && <Icon name="checkmark-circle" tone="primary" />}
        {trailing}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            tone="muted"
            className="-mr-2.5"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
