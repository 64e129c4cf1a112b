import {
  addSearchHistoryEntry,
  type City,
  type CitySummary,
  type SearchHistoryEntry,
} from '@wayleaf/domain';

import { useStoredValue } from '@/hooks/common/useStoredValue';

interface SearchHistory {
  /** Newest first. */
  recentCities: (City | CitySummary)[];
  recordSearch: (city: City | CitySummary) => void;
}

export function useSearchHistory(): SearchHistory {
  const { value, setValue } = useStoredValue<SearchHistoryEntry[]>('mapSearchHistory');
  const history = value ?? [];
  return {
    recentCities: history.map(({ city }) => city),
    recordSearch: (city) => setValue(addSearchHistoryEntry(history, city, Date.now())),
  };
}
