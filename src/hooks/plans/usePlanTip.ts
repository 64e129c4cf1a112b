import { useQuery, useQueryClient } from '@tanstack/react-query';
import { listUnique, type Insight, type PlanItem } from '@wayleaf/domain';
import { useEffect } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import { STALE_TIME_MS } from '@/services/common/queryKeys';

import { getPlanTipQueryOptions } from './planQueries';

/** The linked insight; null while loading, and when it is hidden, deleted or by a blocked user. */
export function usePlanTip(insightId: string | null): Insight | null {
  const { backend } = useDependencies();
  const blockedUserIds = useBlockedUserIds();
  const { data } = useQuery({
    ...getPlanTipQueryOptions(backend, insightId ?? ''),
    enabled: insightId !== null,
  });
  return data && !blockedUserIds.has(data.authorId) ? data : null;
}

/** Mirrors the tips of all days, so that a plan that was opened once is complete offline. */
export function usePrefetchPlanTips(items: readonly PlanItem[]): void {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const insightId of listUnique(items.flatMap((item) => item.insightId ?? []))) {
      const options = getPlanTipQueryOptions(backend, insightId);
      void queryClient.prefetchQuery({ ...options, staleTime: STALE_TIME_MS.long });
    }
  }, [backend, items, queryClient]);
}
