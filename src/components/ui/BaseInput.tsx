import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { useSheetKeyboard } from '@/hooks/ui/useSheetKeyboard';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. The frame around it shows the focus. */
export function BaseInput({ onFocus, onBlur, style, ...props }: BaseInputProps): ReactElement {
  const colors = useThemeColors();
  const { registerFocus, registerBlur } = useSheetKeyboard();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      style={[
        {
          color: colors.ink,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      onFocus={(event) => {
        registerFocus(event);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        registerBlur(event);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
