import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

import { usePosterStyle } from './posterStyle';

const LARGE_TEXT_SIZE = 20;

interface PosterTextProps extends TextProps {
  /** In design units. */
  size: number;
  isSecondary?: boolean;
}

/** Scales with the poster and ignores the system font scale, because it is part of an image. */
export function PosterText({ size, isSecondary = false, ...props }: PosterTextProps): ReactElement {
  const { unit, palette } = usePosterStyle();
  const fontSize = size * unit;
  const isLarge = size >= LARGE_TEXT_SIZE;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      weight={isLarge ? 'extrabold' : 'regular'}
      color={isSecondary ? palette.secondaryText : palette.text}
      style={{
        fontSize,
        lineHeight: fontSize * (isLarge ? 1.21 : 1.35),
        letterSpacing: isLarge ? fontSize * -0.02 : 0,
      }}
      {...props}
    />
  );
}
