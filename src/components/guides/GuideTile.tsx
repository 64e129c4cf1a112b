import { useNavigation } from '@react-navigation/native';
import { getCountryFlag, getCountryName, type CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork, MediaScrim, Text, Touchable } from '@/components/ui';

export function GuideTile({
  city: { id, name, countryCode },
}: {
  city: CitySummary;
}): ReactElement {
  const navigation = useNavigation();
  const countryName = getCountryName(countryCode);
  return (
    <Touchable
      aria-label={`${name}, ${countryName}`}
      className="min-h-36 grow justify-end overflow-hidden rounded-2xl bg-media-backdrop"
      onPress={() => navigation.navigate('CityGuide', { cityId: id })}
    >
      <Artwork seed={id} countryCode={countryCode} className="absolute inset-0" />
      <MediaScrim />
      <View className="p-3">
        <Text variant="cardTitle" tone="onMedia" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="onMedia" numberOfLines={1}>
          {`${getCountryFlag(countryCode)} ${countryName}`}
        </Text>
      </View>
    </Touchable>
  );
}
