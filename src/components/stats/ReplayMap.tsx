import { fitRegion, type Trip } from '@wayleaf/domain';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';

import { MapView } from '@/components/geo/MapView';
import type { MapHandle, MapMarker } from '@/device/map';

const MIN_REGION_DEGREES = 1.2;
/** A longer leg would zoom out further than a phone's map can. */
const MAX_REGION_DEGREES = 60;

interface ReplayMapProps {
  trip: Trip;
  stopIndex: number;
  onStopPress: (stopIndex: number) => void;
}

/** Centres the current stop, and draws the route as far as it. */
export function ReplayMap({ trip, stopIndex, onStopPress }: ReplayMapProps): ReactElement {
  const { title, cities } = trip;
  const mapRef = useRef<MapHandle>(null);
  const currentCity = cities[stopIndex];
  const region = useMemo(() => {
    const legStartIndex = Math.max(0, stopIndex - 1);
    const leg = fitRegion(cities.slice(legStartIndex, legStartIndex + 2), MIN_REGION_DEGREES);
    // The stop is the centre, so the leg's other end needs twice the extent.
    return {
      lat: cities[stopIndex].lat,
      lng: cities[stopIndex].lng,
      latDelta: Math.min(2 * leg.latDelta, MAX_REGION_DEGREES / 2),
      lngDelta: Math.min(2 * leg.lngDelta, MAX_REGION_DEGREES),
    };
  }, [cities, stopIndex]);
  useEffect(() => mapRef.current?.animateToRegion(region), [region]);

  // A city that the route returns to has one marker: its current visit, or else its first.
  const markers = cities.flatMap((city, index): MapMarker[] => {
    const markerIndex =
      city.id === currentCity.id ? stopIndex : cities.findIndex(({ id }) => id === city.id);
    if (index !== markerIndex) return [];
    return [
      {
        id: city.id,
        coordinate: city,
        accessibilityLabel: `${index + 1}. ${city.name}`,
        appearance: { type: 'number', number: index + 1 },
        isSelected: index === stopIndex,
        onPress: () => onStopPress(index),
      },
    ];
  });

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={`Route of ${title}`}
      initialRegion={region}
      markers={markers}
      route={cities.slice(0, stopIndex + 1)}
    />
  );
}
