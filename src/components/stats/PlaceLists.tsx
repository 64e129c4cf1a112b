import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  formatQuantity,
  getCountryName,
  groupBy,
  groupCountriesByContinent,
  type PeriodStats,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FlagDisc } from '@/components/geo/FlagDisc';
import { ListRow, SectionHeader } from '@/components/ui';
import { useCommonCountryCodes } from '@/hooks/stats/useCommonCountryCodes';

import { NoTravels } from './NoTravels';

export interface StatsListProps {
  userId: string;
  year: string | null;
  /** Already narrowed to `year`. */
  stats: PeriodStats;
  header: ReactElement;
}

export function CountryList({ userId, year, stats, header }: StatsListProps): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const commonCodes = useCommonCountryCodes(userId, stats);
  const citiesByCountry = groupBy(stats.cities, ({ countryCode }) => countryCode);
  const rows = groupCountriesByContinent(stats.countries).flatMap((group) => [
    group,
    ...group.countries,
  ]);

  function renderRow({ item: row }: { item: (typeof rows)[number] }): ReactElement {
    if ('continent' in row) {
      const detail = formatQuantity(row.countries.length, 'country', 'countries');
      return <SectionHeader title={row.continent} detail={detail} className="px-4 pb-1 pt-5" />;
    }
    const { countryCode, tripCount } = row;
    const cityCount = citiesByCountry.get(countryCode)?.length ?? 0;
    const facts = [
      formatQuantity(tripCount, 'trip'),
      cityCount > 0 && formatQuantity(cityCount, 'city', 'cities'),
      commonCodes.includes(countryCode) && "You've been too",
    ];
    return (
      <ListRow
        leading={<FlagDisc countryCode={countryCode} />}
        title={getCountryName(countryCode)}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('TravelMap', { userId, countryCode })}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => ('continent' in row ? row.continent : row.countryCode)}
      getItemType={(row) => ('continent' in row ? 'continent' : 'country')}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom + 16 }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoTravels userId={userId} year={year} subject="countries" icon="flag-outline" />
      }
    />
  );
}

export function CityList({ userId, year, stats, header }: StatsListProps): ReactElement {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={stats.cities}
      keyExtractor={({ id }) => id}
      renderItem={({ item: city }) => (
        <ListRow
          leading={<FlagDisc countryCode={city.countryCode} />}
          title={city.name}
          subtitle={getCountryName(city.countryCode)}
          value={formatQuantity(city.tripCount, 'trip')}
          onPress={() => navigation.navigate('TravelMap', { userId, cityId: city.id })}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom + 16 }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoTravels userId={userId} year={year} subject="cities" icon="business-outline" />
      }
    />
  );
}
