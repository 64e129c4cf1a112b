import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MEDIA_GRADIENT } from '@/constants/theme';

const { clear, light, dark } = MEDIA_GRADIENT;

const GRADIENTS = {
  top: { colors: [light, clear], locations: [0, 0.35] },
  bottom: { colors: [clear, dark], locations: [0.35, 1] },
} as const;

/** Darkens one edge of the photo behind it, so that white text is legible there. */
export function MediaScrim({ edge = 'bottom' }: { edge?: keyof typeof GRADIENTS }): ReactElement {
  return (
    <LinearGradient
      {...GRADIENTS[edge]}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  );
}
