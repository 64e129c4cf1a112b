import { createRegion, type Category, type Coordinate } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapView } from '@/components/geo/MapView';

const MINIMAP_DELTA_DEGREES = 0.004;

interface PlaceMinimapProps {
  coordinate: Coordinate;
  category: Category | null;
  className: string;
}

export function PlaceMinimap({ coordinate, category, className }: PlaceMinimapProps): ReactElement {
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <MapView
        // The map reads `initialRegion` once, so a moved place needs a new map.
        key={`${coordinate.lat},${coordinate.lng}`}
        accessibilityLabel="Location preview"
        initialRegion={createRegion(coordinate, MINIMAP_DELTA_DEGREES)}
        isInteractive={false}
        markers={[
          {
            id: 'place',
            coordinate,
            accessibilityLabel: 'Chosen place',
            appearance: category ? { type: 'category', category } : { type: 'pin' },
          },
        ]}
      />
    </View>
  );
}
