import { POPULAR_GUIDE_CITIES, type CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { CityRow } from '@/components/geo/CityRow';
import { GeoNamesCredit } from '@/components/geo/GeoNamesCredit';
import { ListSkeleton, Text } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useCitySearch } from '@/hooks/geo/useCitySearch';
import { useStats } from '@/hooks/stats/useStats';

import { ResultSection } from './ResultSection';
import { SearchErrorBanner } from './SearchErrorBanner';

const SUGGESTION_MAX_COUNT = 8;

interface CityMatchesProps {
  text: string;
  /** True when the user is already searching inside a city, so that cities are secondary. */
  hasCity: boolean;
  onSelect: (city: CitySummary) => void;
}

export function CityMatches({ text, hasCity, onSelect }: CityMatchesProps): ReactElement | null {
  const { cities, isActive, isSearching, error, retry } = useCitySearch(text);
  const visitedCities = useStats(useAccount().uid).data?.cities ?? [];
  const renderRow = (city: CitySummary): ReactElement => (
    <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
  );

  if (cities.length > 0) {
    return (
      <>
        <ResultSection title="Cities">{cities.map(renderRow)}</ResultSection>
        <GeoNamesCredit />
      </>
    );
  }
  if (error) return <SearchErrorBanner title="Cities didn't load" error={error} onRetry={retry} />;
  if (hasCity) return null;
  if (isSearching) return <ListSkeleton rowCount={3} />;
  if (isActive) {
    return (
      <Text variant="secondary" tone="muted" className="px-4 pt-4">
        No cities found. Search for the city first, then for the place in it.
      </Text>
    );
  }
  const hasVisits = visitedCities.length > 0;
  return (
    <ResultSection title={hasVisits ? "Cities you've visited" : 'Popular cities'}>
      {(hasVisits ? visitedCities : POPULAR_GUIDE_CITIES)
        .slice(0, SUGGESTION_MAX_COUNT)
        .map(renderRow)}
    </ResultSection>
  );
}
