import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CityRow } from '@/components/geo/CityRow';
import { GeoNamesCredit } from '@/components/geo/GeoNamesCredit';
import { EmptyState, QueryState } from '@/components/ui';
import { useCitySearch } from '@/hooks/geo/useCitySearch';

export function CityResults({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  const { cities, isSearching, error, retry } = useCitySearch(query);
  const hasAnswer = cities.length > 0 || (!isSearching && !error);
  return (
    <QueryState
      query={{ data: hasAnswer ? cities : undefined, error, refetch: retry }}
      empty={
        <EmptyState
          icon="location-outline"
          title="No cities found"
          message="Check the spelling, or try the nearest larger town."
        />
      }
    >
      {() => (
        <View className="pt-2">
          {cities.map((city) => (
            <CityRow
              key={city.id}
              city={city}
              onPress={() => navigation.navigate('CityGuide', { cityId: city.id })}
            />
          ))}
          <GeoNamesCredit />
        </View>
      )}
    </QueryState>
  );
}
