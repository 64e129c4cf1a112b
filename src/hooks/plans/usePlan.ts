import type { UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { watchDocument } from '@/services/common/documents';
import { getPlanReference } from '@/services/plans/plans';

import { getPlanQueryOptions } from './planQueries';

/** Live, because the server writes the counts after an edit. Null once the plan is deleted. */
export function usePlan(planId: string, listedPlan?: Plan): UseQueryResult<Plan | null> {
  const { backend } = useDependencies();
  return useLiveQuery<Plan | null>({
    ...getPlanQueryOptions(backend, planId),
    subscribe: watchDocument<Plan>(getPlanReference(backend, planId)),
    initialData: listedPlan,
  });
}
