import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { computePlanCounts, planDetailsSchema, type Plan, type PlanItem } from '@wayleaf/domain';

import { playHaptic, showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createPlan, type NewPlan } from '@/services/plans/planWrites';

import { setCachedPlan, updateCachedBookmarks } from './planCache';
import { getPlanItemsQueryOptions, invalidatePlanLists, setMirroredData } from './planQueries';

export type { NewPlan };

/** The timestamps are estimates until the stored plan is read. */
function buildCreatedPlan(ownerId: string, plan: NewPlan, items: PlanItem[]): Plan {
  const now = Date.now();
  return {
    ...planDetailsSchema.parse(plan),
    ...computePlanCounts(items),
    id: plan.planId,
    ownerId,
    cityId: plan.city.id,
    visibility: 'private',
    shareToken: null,
    createdAt: now,
    updatedAt: now,
    placesUpdatedAt: now,
  };
}

/** Creates a plan with its items in one batch; safe to repeat with one `planId`. */
export function useCreatePlan(): UseMutationResult<void, Error, NewPlan> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(plan: NewPlan) {
      const items = await createPlan(backend, uid, plan);
      setMirroredData(queryClient, getPlanItemsQueryOptions(backend, uid, plan.planId), items);
      const key = { ownerId: uid, planId: plan.planId };
      setCachedPlan(backend, queryClient, key, buildCreatedPlan(uid, plan, items));
      updateCachedBookmarks(queryClient, { addedItems: items });
    },
    onSuccess: () => playHaptic('success'),
    onError: (error) => showErrorToast(error),
    // A write that timed out may still have been applied.
    onSettled: (_result, _error, { places }) => invalidatePlanLists(queryClient, places),
  });
}
