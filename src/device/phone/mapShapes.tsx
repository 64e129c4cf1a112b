import type { Coordinate } from '@wayleaf/domain';
import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { getCountryPolygons } from '@/components/geo/countryOutlines';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { toLatLng } from './mapConversions';
import { useMountZIndex } from './useMountZIndex';

/** 40% opacity, as the suffix of a hexadecimal colour. */
const SHADING_ALPHA = '66';

export const ShadedCountry = memo(function ShadedCountry({ countryCode }: { countryCode: string }) {
  const { brand } = useThemeColors();
  const zIndex = useMountZIndex();
  return getCountryPolygons(countryCode).map(([outerRing, ...holes], index) => (
    <Polygon
      key={index}
      coordinates={outerRing.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      fillColor={brand + SHADING_ALPHA}
      strokeColor={brand}
      strokeWidth={1}
      zIndex={zIndex}
    />
  ));
});

export function RouteLine({ route }: { route: readonly Coordinate[] }): ReactElement {
  const { primary } = useThemeColors();
  const zIndex = useMountZIndex();
  return (
    <Polyline
      coordinates={route.map(toLatLng)}
      // A geodesic leg takes the shorter way around the world on every provider.
      geodesic
      strokeColor={primary}
      strokeWidth={3}
      zIndex={zIndex}
    />
  );
}
