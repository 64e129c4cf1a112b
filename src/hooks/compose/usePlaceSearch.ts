import { skipToken, useQuery } from '@tanstack/react-query';
import {
  matchesPlaceName,
  normalizeText,
  toSightPlace,
  type CitySummary,
  type PickedPlace,
} from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useCitySights } from '@/hooks/guides/useCitySights';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchPostedPlaces } from '@/services/compose/postedPlaces';

export interface PlaceSearch {
  postedPlaces: PickedPlace[];
  /** The guide's sights that nobody has posted under the same name. */
  sights: PickedPlace[];
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

/** The places in `city` whose names match `text`. Typing sends no request. */
export function usePlaceSearch(city: CitySummary | null, text: string): PlaceSearch {
  const { backend } = useDependencies();
  const {
    data = [],
    isLoading,
    error,
    refetch,
  } = useQuery({
    queryKey: createQueryKey('insights', { postedPlacesCityId: city?.id }),
    queryFn: city ? () => fetchPostedPlaces(backend, city.id) : skipToken,
  });
  const postedNames = new Set(data.map(({ placeName }) => normalizeText(placeName)));
  const sights = useCitySights(city?.id ?? null).filter(
    ({ name }) => matchesPlaceName(name, text) && !postedNames.has(normalizeText(name)),
  );
  return {
    postedPlaces: data.filter(({ placeName }) => matchesPlaceName(placeName, text)),
    sights: city ? sights.map((sight) => ({ ...toSightPlace(sight), city })) : [],
    isLoading,
    error,
    retry: () => void refetch(),
  };
}
