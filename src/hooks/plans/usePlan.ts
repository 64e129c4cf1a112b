import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { applyPendingCounts, type Plan } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { watchDocument } from '@/services/common/documents';
import { getPlanReference } from '@/services/plans/plans';

import { getPlanItemsQueryOptions, getPlanQueryOptions } from './planQueries';

/** Live, because the server writes the counts after an edit. Null once the plan is deleted. */
export function usePlan(planId: string, listedPlan?: Plan): UseQueryResult<Plan | null> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const cachedItems = useQuery({
    ...getPlanItemsQueryOptions(backend, uid, planId),
    enabled: false,
  }).data;
  return useLiveQuery<Plan | null>({
    ...getPlanQueryOptions(backend, planId),
    subscribe: watchDocument<Plan>(getPlanReference(backend, planId)),
    initialData: listedPlan,
    select: (plan) => plan && applyPendingCounts(plan, cachedItems),
  });
}
