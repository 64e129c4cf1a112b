import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlanItem } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';

import { getPlanItemsQueryOptions } from './planQueries';

/** In no particular order. Mirrored. */
export function usePlanItems(planId: string): UseQueryResult<PlanItem[]> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  return useQuery(getPlanItemsQueryOptions(backend, uid, planId));
}
