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
  /** Limits the phone's text size to 130%, for a bar, tab or tile whose width cannot grow. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  color,
  isCompact = false,
  style,
  ...props
}: TextProps): ReactElement {
  const toneColor = useToneColor(tone);
  const textStyle = TEXT_STYLES[variant];
  const fontFamily = weight ? FONT_FAMILIES[weight] : textStyle.fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? 1.3 : 2}
      style={[{ ...textStyle, fontFamily, color: color ?? toneColor }, style]}
      {...props}
    />
  );
}
