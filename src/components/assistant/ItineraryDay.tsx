import { useNavigation } from '@react-navigation/native';
import {
  fitRegion,
  formatDistance,
  formatQuantity,
  getRouteLengthKm,
  type ProposedStop,
} from '@wayleaf/domain';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { MapView } from '@/components/geo/MapView';
import { Card, Divider, ListRow, SectionHeader, Text } from '@/components/ui';
import type { MapMarker } from '@/device/map';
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
      leading={
        <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary">
          <Text variant="label" tone="onPrimary">
            {number}
          </Text>
        </View>
      }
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
  const markers = stops.map(({ id, lat, lng, placeName }, index): MapMarker => ({
    id,
    coordinate: { lat, lng },
    accessibilityLabel: `Stop ${index + 1}: ${placeName}`,
    appearance: { type: 'number', number: index + 1 },
  }));
  return (
    <View className="gap-2">
      <View className="h-52 overflow-hidden rounded-2xl border border-border">
        <MapView
          key={stops.map(({ id }) => id).join()}
          accessibilityLabel={`Map of day ${day}`}
          initialRegion={fitRegion(stops)}
          markers={markers}
          route={markers.map(({ coordinate }) => coordinate)}
          isInteractive={false}
        />
      </View>
      <SectionHeader
        title={`Day ${day}`}
        detail={`${formatQuantity(stops.length, 'stop')}${distance}`}
      />
      <Card isPadded={false}>
        {stops.map((stop, index) => (
          <Fragment key={stop.id}>
            {index > 0 && <Divider />}
            <StopRow stop={stop} number={index + 1} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
