import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/theme';
import { useToneColor, type Tone } from '@/hooks/ui/useToneColor';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Tone;
  weight?: keyof typeof FONT_FAMILIES;
  /** Overrides `tone`, for accent and poster colours. */
  color?: string;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  color,
  style,
  ...props
}: TextProps): ReactElement {
  const toneColor = useToneColor(tone);
  const textStyle = TEXT_STYLES[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : textStyle.fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[{ ...textStyle, fontFamily, color: color ?? toneColor }, style]}
      {...props}
    />
  );
}
