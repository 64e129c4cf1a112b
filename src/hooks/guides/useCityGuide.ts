import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { CityGuide } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import type { Backend } from '@/services/common/backend';
import { createQueryKey, MIRRORED, STALE_TIME_MS } from '@/services/common/queryKeys';
import { fetchCityGuide } from '@/services/guides/cityGuides';

/** Prefetching these options puts the guide into the offline mirror. */
export function getCityGuideQueryOptions(
  backend: Backend,
  cityId: string,
): UseQueryOptions<CityGuide> & { queryFn: () => Promise<CityGuide> } {
  return {
    queryKey: createQueryKey('cityGuide', { cityId }),
    queryFn: () => fetchCityGuide(backend, cityId),
    staleTime: STALE_TIME_MS.long,
    meta: MIRRORED,
  };
}

/** Fetches nothing while `cityId` is null. */
export function useCityGuide(cityId: string | null): UseQueryResult<CityGuide> {
  const { backend } = useDependencies();
  return useQuery({
    ...getCityGuideQueryOptions(backend, cityId ?? ''),
    enabled: cityId !== null,
  });
}
