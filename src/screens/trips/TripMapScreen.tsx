import { createRegion, fitRegion, type CitySummary, type Trip } from '@wayleaf/domain';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/geo/MapView';
import { TripUnavailable } from '@/components/trips/TripStates';
import { Chip, ChipRow, QueryState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import type { MapHandle, MapMarker } from '@/device/map';
import { useTrip } from '@/hooks/trips/useTrip';
import type { ScreenProps } from '@/navigation/types';

const CITY_REGION_DEGREES = 0.4;

function RouteMap({ trip: { title, cities } }: { trip: Trip }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [selectedCityId, setSelectedCityId] = useState<string | null>(null);
  const routeRegion = fitRegion(cities, CITY_REGION_DEGREES);

  function showCity(city: CitySummary | null): void {
    setSelectedCityId(city?.id ?? null);
    mapRef.current?.animateToRegion(city ? createRegion(city, CITY_REGION_DEGREES) : routeRegion);
  }

  // A city that the route returns to keeps the number of its first visit.
  const firstVisits = cities
    .map((city, index) => ({ city, number: index + 1, label: `${index + 1}. ${city.name}` }))
    .filter(({ city }, index) => cities.findIndex(({ id }) => id === city.id) === index);
  const markers = firstVisits.map(({ city, number, label }): MapMarker => ({
    id: city.id,
    coordinate: city,
    accessibilityLabel: label,
    appearance: { type: 'number', number },
    isSelected: city.id === selectedCityId,
    onPress: () => showCity(city),
  }));

  return (
    <>
      <View className="flex-1">
        <MapView
          ref={mapRef}
          accessibilityLabel={`Route of ${title}`}
          initialRegion={routeRegion}
          markers={markers}
          route={cities}
        />
      </View>
      <View className="border-t border-border pt-2" style={{ paddingBottom: bottom + 8 }}>
        <ChipRow>
          <Chip label="Whole route" isSelected={!selectedCityId} onPress={() => showCity(null)} />
          {firstVisits.map(({ city, label }) => (
            <Chip
              key={city.id}
              label={label}
              isSelected={city.id === selectedCityId}
              onPress={() => showCity(city)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

export function TripMapScreen({ route }: ScreenProps<'TripMap'>): ReactElement {
  const query = useTrip(route.params.tripId);
  return (
    <Screen background="surface">
      <ScreenHeader title={query.data?.title ?? 'Route'} />
      <QueryState
        query={query}
        skeleton={<Skeleton shape="square" className="flex-1" />}
        empty={<TripUnavailable />}
      >
        {(trip) => <RouteMap trip={trip} />}
      </QueryState>
    </Screen>
  );
}
