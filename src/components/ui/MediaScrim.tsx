import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MEDIA_GRADIENT } from '@/constants/theme';

const { clear, light, medium, dark } = MEDIA_GRADIENT;

const GRADIENTS = {
  top: { colors: [light, clear], locations: [0, 0.35], top: 0 },
  bottom: { colors: [clear, medium, dark], locations: [0, 0.45, 1], top: -44 },
} as const;

/**
 * Darkens one edge of a photo, so that white text is legible there. A `top` scrim is a child of the
 * photo's frame. A `bottom` scrim is the first child of the text block, so that it grows with it.
 */
export function MediaScrim({ edge = 'bottom' }: { edge?: keyof typeof GRADIENTS }): ReactElement {
  const { top, ...gradient } = GRADIENTS[edge];
  return (
    <LinearGradient
      {...gradient}
      style={[StyleSheet.absoluteFill, { top, pointerEvents: 'none' }]}
    />
  );
}
