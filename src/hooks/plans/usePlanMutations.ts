import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Plan, PlanDetails } from '@wayleaf/domain';

import { playHaptic, showErrorToast, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { deletePlan, updatePlanDetails } from '@/services/plans/planWrites';
import { setPlanSharing } from '@/services/plans/sharedPlans';

import { setCachedPlan, updateCachedBookmarks, updateCachedPlan } from './planCache';
import {
  getPlanItemsQueryOptions,
  getPlanQueryOptions,
  invalidatePlanLists,
  setMirroredData,
} from './planQueries';

export function useUpdatePlan(): UseMutationResult<
  void,
  Error,
  { plan: Plan; details: PlanDetails }
> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ plan: { id: planId, ownerId }, details }) {
      const items = await updatePlanDetails(backend, { ownerId, planId }, details);
      setMirroredData(queryClient, getPlanItemsQueryOptions(backend, ownerId, planId), items);
      updateCachedPlan(backend, queryClient, { ownerId, planId }, () => ({
        ...details,
        cityId: details.city.id,
      }));
    },
    onSuccess() {
      playHaptic('success');
      showToast('Plan saved');
    },
    onError: (error) => showErrorToast(error),
    onSettled: () => invalidatePlanLists(queryClient),
  });
}

/** `onDeleted` runs even when the deletion has already unmounted the caller. */
export function useDeletePlan(
  { id: planId, ownerId }: Plan,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePlan(backend, { ownerId, planId }),
    onSuccess(removedItems) {
      showToast('Plan deleted');
      onDeleted();
      setCachedPlan(backend, queryClient, { ownerId, planId }, null);
      updateCachedBookmarks(queryClient, { removedItems });
      setMirroredData(queryClient, getPlanItemsQueryOptions(backend, ownerId, planId), []);
    },
    onError: (error) => showErrorToast(error),
    onSettled: (deletedItems) => invalidatePlanLists(queryClient, deletedItems),
  });
}

/** The mutation's input is `isShared`. */
export function useSetPlanSharing(plan: Plan): UseMutationResult<unknown, Error, boolean> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isShared: boolean) => setPlanSharing(backend, plan.id, isShared),
    onSuccess(shareToken, isShared) {
      const visibility = isShared ? 'shared' : 'private';
      queryClient.setQueryData<Plan | null>(
        getPlanQueryOptions(backend, plan.id).queryKey,
        (currentPlan) => currentPlan && { ...currentPlan, visibility, shareToken },
      );
      if (!isShared) showToast('Link revoked. The plan is private.');
    },
    onError: (error) => showErrorToast(error),
    onSettled: () => invalidatePlanLists(queryClient),
  });
}
