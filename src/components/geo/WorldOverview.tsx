import { formatQuantity, type Coordinate } from '@wayleaf/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { OUTLINED_COUNTRY_CODES } from './countryOutlines';
import type { Point } from './projection';
import { findSmallCountryPoint, getWorldPath, projectOnWorld, WORLD_SIZE } from './worldProjection';

const WORLD_OVERVIEW_ASPECT_RATIO = WORLD_SIZE.width / WORLD_SIZE.height;

export type WorldOverviewColors = Record<
  'land' | 'border' | 'visited' | 'pin' | 'pinBorder',
  string
>;

interface WorldOverviewProps {
  countryCodes: readonly string[];
  cities: readonly Coordinate[];
  colors?: Partial<WorldOverviewColors>;
}

const SMALL_COUNTRY_RADIUS = 13;
const PIN_BORDER_WIDTH = 2;
/** Above this number of cities the pins shrink, so that the countries stay visible. */
const MAX_LARGE_PIN_COUNT = 30;

/** One path for all discs, because every SVG element is a native view. */
function toDiscsPath(centers: readonly Point[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(({ x, y }) => `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`)
    .join('');
}

function buildPaths(countryCodes: readonly string[], cities: readonly Coordinate[]) {
  const unvisitedCodes = OUTLINED_COUNTRY_CODES.filter((code) => !countryCodes.includes(code));
  const smallCountries = countryCodes.flatMap((code) => findSmallCountryPoint(code) ?? []);
  const pins = cities.map(projectOnWorld);
  const pinRadius = cities.length > MAX_LARGE_PIN_COUNT ? 5 : 6.5;
  return {
    land: unvisitedCodes.map(getWorldPath).join(''),
    visited: [...new Set(countryCodes)].map(getWorldPath).join(''),
    smallCountries: toDiscsPath(smallCountries, SMALL_COUNTRY_RADIUS),
    pinBorders: toDiscsPath(pins, pinRadius + PIN_BORDER_WIDTH),
    pins: toDiscsPath(pins, pinRadius),
  };
}

/** The whole world as SVG, which a map view can neither show nor capture. The sea is transparent. */
export function WorldOverview({ countryCodes, cities, colors }: WorldOverviewProps): ReactElement {
  const theme = useThemeColors();
  const {
    land = theme.mapUnvisited,
    border = theme.mapOverview,
    visited = theme.brand,
    pin = theme.primary,
    pinBorder = theme.surface,
  } = colors ?? {};
  const paths = useMemo(() => buildPaths(countryCodes, cities), [countryCodes, cities]);
  const outline = { stroke: border, strokeWidth: 0.8, fillRule: 'evenodd' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={`World map with ${formatQuantity(countryCodes.length, 'country', 'countries')} shaded`}
      style={{ width: '100%', aspectRatio: WORLD_OVERVIEW_ASPECT_RATIO }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WORLD_SIZE.width} ${WORLD_SIZE.height}`}>
        <Path d={paths.land} fill={land} {...outline} />
        <Path d={paths.visited} fill={visited} {...outline} />
        <Path d={paths.smallCountries} fill={visited} />
        <Path d={paths.pinBorders} fill={pinBorder} />
        <Path d={paths.pins} fill={pin} />
      </Svg>
    </View>
  );
}
