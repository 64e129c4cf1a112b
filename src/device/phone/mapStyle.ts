import type { MapStyleElement } from 'react-native-maps';

import type { ThemeColors } from '@/constants/theme';

/** A Google Maps style in the app's colours, without the icons that would compete with markers. */
export function createMapStyle(colors: ThemeColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.borderStrong }],
    },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.primaryTint }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.raised }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
