import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useUnblockedInsights } from '@/hooks/insights/useUnblockedInsights';
import { createQueryKey, STALE_TIME_MS } from '@/services/common/queryKeys';
import { fetchCityInsightPage } from '@/services/insights/insights';

/** The first media id of the city's best insight, which costs one read. Null when there is none. */
export function useCityCover(cityId: string): string | null {
  const { backend } = useDependencies();
  const { data } = useQuery({
    queryKey: createQueryKey('insights', { coverCityId: cityId }),
    queryFn: async () => (await fetchCityInsightPage(backend, cityId, null, 1)).items,
    staleTime: STALE_TIME_MS.long,
  });
  return useUnblockedInsights(data)?.at(0)?.media.at(0)?.mediaId ?? null;
}
