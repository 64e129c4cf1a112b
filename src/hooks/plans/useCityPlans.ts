import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Plan } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchCityPlans } from '@/services/plans/plans';

export function useCityPlans(cityId: string): UseQueryResult<Plan[]> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  return useQuery({
    queryKey: createQueryKey('plans', { ownerId: uid, cityId }),
    queryFn: () => fetchCityPlans(backend, uid, cityId),
  });
}
