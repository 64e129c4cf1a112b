import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { DESIGN_WIDTH, usePosterStyle } from './posterStyle';

const VIEW_BOX_HEIGHT = 110;
const HILL_PATHS = [
  'M0 62L38 38L62 52L104 18L150 56L182 42L226 66L268 52L304 62L336 44L360 54V111H0Z',
  'M0 82C50 58 96 62 150 76S268 88 360 66V111H0Z',
  'M0 96C70 104 120 84 196 88S312 104 360 92V111H0Z',
];

/** The landscape along a poster's bottom edge. `height` is in design units. */
export function PosterHills({ height }: { height: number }): ReactElement {
  const { unit, palette } = usePosterStyle();
  return (
    <View className="absolute inset-x-0 bottom-0">
      <Svg
        width={DESIGN_WIDTH * unit}
        height={height * unit}
        viewBox={`0 0 ${DESIGN_WIDTH} ${height}`}
      >
        <Circle cx={288} cy={height * 0.45} r={height * 0.3} fill={palette.sun} />
        {HILL_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={palette.hills[index]}
            transform={`scale(1 ${height / VIEW_BOX_HEIGHT})`}
          />
        ))}
      </Svg>
    </View>
  );
}
