import { toCitySummary, toSightPlace, type CityGuide } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SaveToPlanButton } from '@/components/plans/SaveToPlanButton';
import { Badge, Banner, CATEGORY_ICONS, ListCard, ListRow, Text } from '@/components/ui';

export function SightList({ guide: { city, sights } }: { guide: CityGuide }): ReactElement {
  if (sights.length === 0) {
    return (
      <Banner
        accent="neutral"
        icon="information-circle-outline"
        message={`We haven't written about ${city.name}'s sights, neighborhoods or local transport yet. The sections above cover the country.`}
      />
    );
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="section">
          Sights
        </Text>
        <Badge label="From the Wayleaf guide" icon="book-outline" accent="primary" />
      </View>
      <ListCard>
        {sights.map((sight) => (
          <ListRow
            key={sight.id}
            icon={CATEGORY_ICONS[sight.category]}
            accent={sight.category}
            title={sight.name}
            subtitle={sight.description}
            isPadded={false}
            className="py-1 pl-3.5 pr-1"
            trailing={
              <SaveToPlanButton
                variant="icon"
                place={toSightPlace(sight)}
                city={toCitySummary(city)}
              />
            }
          />
        ))}
      </ListCard>
    </View>
  );
}
