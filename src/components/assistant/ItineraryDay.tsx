import { useNavigation } from '@react-navigation/native';
import {
  fitRegion,
  formatDistance,
  formatPlanDay,
  formatQuantity,
  getRouteLengthKm,
  type ProposedStop,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapView } from '@/components/geo/MapView';
import { toNumberedMarker } from '@/components/plans/planMarkers';
import { ListCard, ListRow, NumberDisc, SectionHeader } from '@/components/ui';
import { useDistanceUnit } from '@/hooks/accounts/useDistanceUnit';

interface ItineraryDayProps {
  day: number;
  stops: ProposedStop[];
}

function StopRow({ stop, number }: { stop: ProposedStop; number: number }): ReactElement {
  const navigation = useNavigation();
  const { insightId, placeName, summary } = stop;
  return (
    <ListRow
      title={placeName}
      subtitle={`${insightId ? "Traveler's insight" : 'From the Wayleaf guide'} · ${summary}`}
      leading={<NumberDisc value={number} />}
      className="py-1"
      onPress={insightId ? () => navigation.navigate('InsightDetail', { insightId }) : undefined}
    />
  );
}

/** `stops` must not be empty. */
export function ItineraryDay({ day, stops }: ItineraryDayProps): ReactElement {
  const { distanceUnit } = useDistanceUnit();
  const distance =
    stops.length > 1 ? ` · ${formatDistance(getRouteLengthKm(stops), distanceUnit)}` : '';
  return (
    <View className="gap-2">
      <View className="h-52 overflow-hidden rounded-2xl border border-border">
        <MapView
          key={stops.map(({ id }) => id).join()}
          accessibilityLabel={`Map of day ${day}`}
          initialRegion={fitRegion(stops)}
          markers={stops.map(toNumberedMarker)}
          route={stops}
          isInteractive={false}
        />
      </View>
      <SectionHeader
        title={formatPlanDay(day)}
        detail={`${formatQuantity(stops.length, 'stop')}${distance}`}
      />
      <ListCard>
        {stops.map((stop, index) => (
          <StopRow key={stop.id} stop={stop} number={index + 1} />
        ))}
      </ListCard>
    </View>
  );
}
