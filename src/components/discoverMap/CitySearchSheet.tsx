import { POPULAR_GUIDE_CITIES, type City, type CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import { useSearchHistory } from '@/hooks/discoverMap/useSearchHistory';

interface CitySearchSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (city: City | CitySummary) => void;
}

export function CitySearchSheet({ onSelect, ...sheetProps }: CitySearchSheetProps): ReactElement {
  const { recentCities, recordSearch } = useSearchHistory();
  const hasHistory = recentCities.length > 0;
  return (
    <CityPickerSheet
      {...sheetProps}
      title="Explore a city"
      suggestions={hasHistory ? recentCities : POPULAR_GUIDE_CITIES}
      suggestionsTitle={hasHistory ? 'Recent searches' : 'Popular cities'}
      onSelect={(city) => {
        recordSearch(city);
        onSelect(city);
      }}
    />
  );
}
