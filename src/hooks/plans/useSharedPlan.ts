import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { SharedPlanResult } from '@wayleaf/domain';
import { useEffect } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';

import { getSharedPlanQueryOptions } from './planQueries';

/** Asks the server on every mount and return to the app, since the link may have been revoked. */
export function useSharedPlan(shareToken: string): UseQueryResult<SharedPlanResult> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const query = useQuery({ ...getSharedPlanQueryOptions(backend, shareToken), staleTime: 0 });
  const status = query.data?.status;

  // A link enters or leaves "Shared with me" with its status.
  useEffect(() => {
    if (status) void queryClient.invalidateQueries({ queryKey: createQueryKey('sharedPlans') });
  }, [queryClient, status]);

  return query;
}
