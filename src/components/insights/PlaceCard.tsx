import { createRegion, formatCityAndCountry, type Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapView } from '@/components/geo/MapView';
import { Card, Icon, showErrorToast, Text, Touchable } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';

const MINIMAP_DELTA_DEGREES = 0.006;

type PlaceCardProps = Pick<Insight, 'placeName' | 'lat' | 'lng' | 'category' | 'city'>;

export function PlaceCard({ placeName, lat, lng, category, city }: PlaceCardProps): ReactElement {
  const { device } = useDependencies();
  const coordinate = { lat, lng };
  const openInMaps = (): void =>
    void device.sharing.openInMaps({ ...coordinate, name: placeName }).catch(showErrorToast);
  return (
    <Card isPadded={false}>
      <View className="h-32">
        <MapView
          // The map reads `initialRegion` once, so a moved place needs a new map.
          key={`${lat},${lng}`}
          accessibilityLabel={`Map of ${placeName}`}
          initialRegion={createRegion(coordinate, MINIMAP_DELTA_DEGREES)}
          isInteractive={false}
          markers={[
            {
              id: 'place',
              coordinate,
              accessibilityLabel: placeName,
              appearance: { type: 'category', category },
            },
          ]}
        />
      </View>
      <Touchable
        aria-label={`Open in Maps: ${placeName}`}
        className="flex-row items-center gap-3 px-3.5 py-3"
        onPress={openInMaps}
      >
        <View className="flex-1">
          <Text weight="semibold">{placeName}</Text>
          <Text variant="caption" tone="muted">
            {formatCityAndCountry(city)}
          </Text>
        </View>
        <View className="items-center gap-0.5">
          <Icon name="navigate-outline" tone="primary" />
          <Text variant="badge" tone="primary" isCompact>
            Open in Maps
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}
