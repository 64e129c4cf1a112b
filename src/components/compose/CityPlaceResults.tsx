import { CATEGORY_LABELS, type CitySummary, type PickedPlace } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { CATEGORY_ICONS, ListRow, ListSkeleton, Text } from '@/components/ui';
import { usePlaceSearch } from '@/hooks/compose/usePlaceSearch';

import { ResultSection } from './ResultSection';
import { SearchErrorBanner } from './SearchErrorBanner';

/** Keeps the sections below within reach. Typing finds the other places. */
const SECTION_MAX_ROW_COUNT = 8;

interface CityPlaceResultsProps {
  city: CitySummary;
  text: string;
  onSelect: (place: PickedPlace) => void;
}

export function CityPlaceResults({ city, text, onSelect }: CityPlaceResultsProps): ReactElement {
  const { postedPlaces, sights, isLoading, error, retry } = usePlaceSearch(city, text);
  const hasNoResults = !isLoading && !error && postedPlaces.length + sights.length === 0;

  function renderRow(place: PickedPlace): ReactElement {
    const category = place.category ?? 'other';
    return (
      <ListRow
        key={place.placeName}
        aria-label={`${place.placeName}, ${CATEGORY_LABELS[category]}`}
        title={place.placeName}
        subtitle={CATEGORY_LABELS[category]}
        icon={CATEGORY_ICONS[category]}
        accent={category}
        hasChevron={false}
        onPress={() => onSelect(place)}
      />
    );
  }

  return (
    <>
      <SearchErrorBanner title="Posted places didn't load" error={error} onRetry={retry} />
      {isLoading && <ListSkeleton rowCount={3} />}
      <ResultSection title="Posted by travelers">
        {postedPlaces.slice(0, SECTION_MAX_ROW_COUNT).map(renderRow)}
      </ResultSection>
      <ResultSection title="From the city guide">
        {sights.slice(0, SECTION_MAX_ROW_COUNT).map(renderRow)}
      </ResultSection>
      {hasNoResults && (
        <Text variant="secondary" tone="muted" className="px-4 pt-4">
          {`No ${text.trim() ? 'matching ' : ''}places in ${city.name} yet. Pin yours on the map.`}
        </Text>
      )}
    </>
  );
}
