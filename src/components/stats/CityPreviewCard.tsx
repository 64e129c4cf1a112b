import { useNavigation } from '@react-navigation/native';
import { formatQuantity, getCountryName, type VisitedCity } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlagDisc } from '@/components/geo/FlagDisc';
import { Button, Card, IconButton, Text } from '@/components/ui';

interface CityPreviewCardProps {
  city: VisitedCity;
  onClose: () => void;
}

export function CityPreviewCard({ city, onClose }: CityPreviewCardProps): ReactElement {
  const navigation = useNavigation();
  const years = Object.keys(city.tripCountByYear).sort().reverse();
  return (
    <Card variant="floating" className="gap-3">
      <View className="flex-row items-center gap-3">
        <FlagDisc countryCode={city.countryCode} />
        <View className="flex-1" aria-live="polite">
          <Text role="heading" variant="cardTitle" numberOfLines={2}>
            {city.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {[
              getCountryName(city.countryCode),
              formatQuantity(city.tripCount, 'trip'),
              years.join(', '),
            ].join(' · ')}
          </Text>
        </View>
        <IconButton icon="close" label="Close the city preview" tone="muted" onPress={onClose} />
      </View>
      <Button
        size="medium"
        icon="book-outline"
        label="Open the city guide"
        onPress={() => navigation.navigate('CityGuide', { cityId: city.id })}
      />
    </Card>
  );
}
