import { useNavigation } from '@react-navigation/native';
import { getCountryFlag, getCountryName, type CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaScrim, Text, Touchable } from '@/components/ui';

import { CityCover } from './CityCover';

export function GuideTile({ city }: { city: CitySummary }): ReactElement {
  const { id, name, countryCode } = city;
  const navigation = useNavigation();
  const countryName = getCountryName(countryCode);
  return (
    <Touchable
      aria-label={`${name}, ${countryName}`}
      className="min-h-44 grow justify-end overflow-hidden rounded-2xl bg-media-backdrop"
      onPress={() => navigation.navigate('CityGuide', { cityId: id })}
    >
      <CityCover city={city} />

      <View className="p-3">
        <MediaScrim />
        <Text variant="cardTitle" tone="onMedia" isCompact numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="onMedia" isCompact numberOfLines={1}>
          {`${getCountryFlag(countryCode)} ${countryName}`}
        </Text>
      </View>
    </Touchable>
  );
}
