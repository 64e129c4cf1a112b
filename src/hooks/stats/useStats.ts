import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import type { TravelStats } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import type { Backend } from '@/services/common/backend';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { fetchStats, watchStats, type StatsSource } from '@/services/stats/stats';

export function getStatsQueryOptions(
  backend: Backend,
  source: StatsSource,
): { queryKey: QueryKey; queryFn: () => Promise<TravelStats> } {
  return {
    queryKey: createQueryKey('stats', { ...source }),
    queryFn: () => fetchStats(backend, source),
  };
}

/** Live stats. Private trips count only in the signed-in user's own, unless `isPublicOnly`. */
export function useStats(
  userId: string,
  { isPublicOnly = false } = {},
): UseQueryResult<TravelStats> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const source: StatsSource = {
    userId,
    audience: userId === uid && !isPublicOnly ? 'private' : 'public',
  };
  return useLiveQuery({
    ...getStatsQueryOptions(backend, source),
    subscribe: watchStats(backend, source),
    meta: MIRRORED,
  });
}
