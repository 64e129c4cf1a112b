import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_CITY_QUERY_LENGTH, type City } from '@wayleaf/domain';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '@/constants/input';
import { createQueryKey, STALE_TIME_MS } from '@/services/common/queryKeys';

import { useGeocoder } from './useGeocoder';

export interface CitySearch {
  /** While `isSearching`, these are the results for the previous text. */
  cities: City[];
  /** Whether the text is long enough to search for. */
  isActive: boolean;
  isSearching: boolean;
  error: Error | null;
  retry: () => void;
}

const MIN_QUERY_LENGTH = 2;
const NO_CITIES: City[] = [];

export function useCitySearch(text: string): CitySearch {
  const geocoder = useGeocoder();
  const query = text.trim().slice(0, MAX_CITY_QUERY_LENGTH);
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: createQueryKey('citySearch', { query: debouncedQuery }),
    queryFn: ({ signal }) =>
      debouncedQuery.length < MIN_QUERY_LENGTH
        ? NO_CITIES
        : geocoder.searchCities(debouncedQuery, signal),
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS.long,
  });
  const isActive = query.length >= MIN_QUERY_LENGTH;
  const isSearching = isActive && (query !== debouncedQuery || isFetching);
  return {
    cities: (isActive && data) || NO_CITIES,
    isActive,
    isSearching,
    error: isActive && !isSearching ? error : null,
    retry: () => void refetch(),
  };
}
