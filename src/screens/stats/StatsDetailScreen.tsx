import { listStatsYears, selectStatsPeriod } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PeriodChips } from '@/components/stats/PeriodChips';
import { PeriodSummary } from '@/components/stats/PeriodSummary';
import { CityList, CountryList } from '@/components/stats/PlaceLists';
import { StatsState } from '@/components/stats/StatsState';
import { AlbumList, TripList } from '@/components/stats/TripLists';
import {
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
  Skeleton,
  UnderlinedTabs,
} from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useTravelerTitle } from '@/hooks/stats/useTravelerTitle';
import type { ScreenProps } from '@/navigation/types';

const TABS = [
  { value: 'countries', label: 'Countries' },
  { value: 'cities', label: 'Cities' },
  { value: 'trips', label: 'Trips' },
  { value: 'photos', label: 'Photos' },
] as const;

const LISTS = {
  countries: { List: CountryList, metric: 'countryCount' },
  cities: { List: CityList, metric: 'cityCount' },
  trips: { List: TripList, metric: 'tripCount' },
  photos: { List: AlbumList, metric: 'photoCount' },
} as const;

function StatsSkeleton(): ReactElement {
  return (
    <>
      <View className="gap-3 p-4">
        <Skeleton className="h-8 w-44" />
        <Skeleton shape="card" className="h-[60px]" />
      </View>
      <ListSkeleton />
    </>
  );
}

export function StatsDetailScreen({ navigation, route }: ScreenProps<'StatsDetail'>): ReactElement {
  const { userId, list } = route.params;
  const isOwner = useAccount().uid === userId;
  const [year, setYear] = useState<string | null>(null);
  const { List, metric } = LISTS[list];

  return (
    <Screen background="surface">
      <ScreenHeader
        title={useTravelerTitle(userId, 'stats')}
        actions={
          isOwner && (
            <IconButton
              icon="share-outline"
              label="Share stats"
              onPress={() => navigation.navigate('ShareStats')}
            />
          )
        }
      >
        <UnderlinedTabs
          options={TABS}
          className="px-1"
          value={list}
          onChange={(nextList) => navigation.setParams({ list: nextList })}
        />
      </ScreenHeader>
      <StatsState userId={userId} skeleton={<StatsSkeleton />}>
        {(allStats) => {
          const stats = selectStatsPeriod(allStats, year);
          const hasMap = list === 'countries' && stats.countries.length > 0;
          return (
            <>
              <PeriodChips
                years={listStatsYears(allStats)}
                year={year}
                onChange={setYear}
                className="pt-1.5"
              />
              <List
                key={year}
                userId={userId}
                year={year}
                stats={stats}
                header={<PeriodSummary stats={stats} year={year} metric={metric} hasMap={hasMap} />}
              />
            </>
          );
        }}
      </StatsState>
    </Screen>
  );
}
