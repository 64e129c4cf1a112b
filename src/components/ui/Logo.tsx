import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

const LEAF_PATH = 'M43 2C44 20 43 29 24 47C14 36 7.5 28 7.5 19C7.5 8 19 2.5 43 2Z';
const DOT_RADIUS = 1.5;
const TRAIL_DOTS = [
  [31.5, 13],
  [28.5, 17.5],
  [29.5, 23],
  [27.2, 28],
  [23.4, 32],
  [23.2, 37.4],
];

// With the even-odd rule each dot is a hole, so the trail takes the colour behind the logo.
const TRAIL_PATH = TRAIL_DOTS.map(
  ([x, y]) =>
    `M${x - DOT_RADIUS} ${y}a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0 ${2 * DOT_RADIUS} 0a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0 ${-2 * DOT_RADIUS} 0Z`,
).join('');

export function Logo({ size = 48, color }: { size?: number; color?: string }): ReactElement {
  const { primary } = useThemeColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={LEAF_PATH + TRAIL_PATH} fill={color ?? primary} fillRule="evenodd" />
    </Svg>
  );
}
