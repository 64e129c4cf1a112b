import { useNavigation } from '@react-navigation/native';
import { POPULAR_GUIDE_CITIES } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CityRow } from '@/components/geo/CityRow';
import { Chip, ChipRow, SectionHeader } from '@/components/ui';

const TOPICS = ['Coffee', 'Street food', 'Sunset', 'Market', 'Museum', 'Live music'];
const SUGGESTED_CITY_COUNT = 6;

export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Try searching for" />
      <ChipRow isWrapping>
        {TOPICS.map((topic) => (
          <Chip key={topic} label={topic} icon="search-outline" onPress={() => onSelect(topic)} />
        ))}
      </ChipRow>
      <SectionHeader title="Popular cities" className="mt-2" />
      <View>
        {POPULAR_GUIDE_CITIES.slice(0, SUGGESTED_CITY_COUNT).map((city) => (
          <CityRow
            key={city.id}
            city={city}
            isPadded={false}
            onPress={() => navigation.navigate('CityGuide', { cityId: city.id })}
          />
        ))}
      </View>
    </>
  );
}
