import type { ReactElement } from 'react';

import { NoTravels } from '@/components/stats/NoTravels';
import { StatsState } from '@/components/stats/StatsState';
import { TravelMap } from '@/components/stats/TravelMap';
import { IconButton, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useTravelerTitle } from '@/hooks/stats/useTravelerTitle';
import type { ScreenProps } from '@/navigation/types';

export function TravelMapScreen({ navigation, route }: ScreenProps<'TravelMap'>): ReactElement {
  const { userId, cityId, countryCode } = route.params;
  return (
    <Screen background="surface">
      <ScreenHeader
        title={useTravelerTitle(userId, 'map')}
        actions={
          <IconButton
            icon="list"
            label="Show the cities as a list"
            onPress={() => navigation.navigate('StatsDetail', { userId, list: 'cities' })}
          />
        }
      />
      <StatsState userId={userId} skeleton={<Skeleton shape="square" className="flex-1" />}>
        {(stats) =>
          stats.countries.length === 0 ? (
            <NoTravels userId={userId} subject="places on the map" icon="earth-outline" />
          ) : (
            <TravelMap stats={stats} initialCityId={cityId} initialCountryCode={countryCode} />
          )
        }
      </StatsState>
    </Screen>
  );
}
