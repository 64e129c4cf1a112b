import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { RouteSketch } from '@/components/geo/RouteSketch';
import { Touchable } from '@/components/ui';

import { ExpandMark } from './ExpandMark';

export function TripRouteCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const stops = trip.cities.map(({ lat, lng, name }) => ({ lat, lng, label: name }));
  return (
    <Touchable
      aria-label={`Open the route map: ${stops.map((stop) => stop.label).join(', ')}`}
      onPress={() => navigation.navigate('TripMap', { tripId: trip.id })}
    >
      <RouteSketch stops={stops} height={170} />
      <ExpandMark />
    </Touchable>
  );
}
