import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getPlaceKey, type PlanItem, type PlanPlace } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { STALE_TIME_MS } from '@/services/common/queryKeys';
import { getRecoveryInterval } from '@/services/common/refetchInterval';
import { fetchSavedItems } from '@/services/plans/savedItems';

import { getSavedItemsQueryKey, listCachedPlans } from './planQueries';

interface SavedState {
  isSaved: boolean;
  /** The user's items for the place, in any plan. */
  savedItems: PlanItem[];
}

/** One query for each place, so that a save re-renders only that place's bookmarks. */
export function useSavedItems(place: PlanPlace): SavedState {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  const placeKey = getPlaceKey(place);
  const { data } = useQuery({
    queryKey: getSavedItemsQueryKey(placeKey),
    queryFn: () => fetchSavedItems(backend, placeKey),
    staleTime: STALE_TIME_MS.long,
    refetchInterval: getRecoveryInterval,
  });
  if (data) return { isSaved: data.length > 0, savedItems: data };
  // Until a read succeeds, the mirrored plans tell which insights they link.
  const plans = listCachedPlans(queryClient, uid);
  return { isSaved: plans.some((plan) => plan.insightIds?.includes(placeKey)), savedItems: [] };
}
