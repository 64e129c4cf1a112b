import { useQuery } from '@tanstack/react-query';
import type { Insight } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { fetchPublishedInsights } from '@/services/insights/insights';

import { useUnblockedInsights } from './useUnblockedInsights';

const NO_INSIGHTS: Insight[] = [];

/** Those of the insights that are published and not blocked, in the order of the ids. Mirrored. */
export function useInsightsByIds(insightIds: string[]): Insight[] {
  const { backend } = useDependencies();
  const { data } = useQuery({
    queryKey: createQueryKey('insights', { insightIds }),
    queryFn: () => fetchPublishedInsights(backend, insightIds),
    enabled: insightIds.length > 0,
    meta: MIRRORED,
  });
  return useUnblockedInsights(data) ?? NO_INSIGHTS;
}
