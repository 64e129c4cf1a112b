import type { UseQueryResult } from '@tanstack/react-query';
import type { Insight } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { fetchInsight, watchInsight } from '@/services/insights/insights';

import { getInsightQueryKey } from './insightQueries';

/** The live insight; `data` is null when it is missing, deleted, or hidden from this user. */
export function useInsight(insightId: string): UseQueryResult<Insight | null> {
  const { backend } = useDependencies();
  return useLiveQuery({
    queryKey: getInsightQueryKey(insightId),
    queryFn: () => fetchInsight(backend, insightId),
    subscribe: watchInsight(backend, insightId),
  });
}
