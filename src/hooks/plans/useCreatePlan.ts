import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { playHaptic, showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createPlan, type NewPlan } from '@/services/plans/planWrites';

import { getPlanItemsQueryOptions, invalidatePlanLists, setMirroredData } from './planQueries';

export type { NewPlan };

/** Creates a plan with its items in one batch; safe to repeat with one `planId`. */
export function useCreatePlan(): UseMutationResult<void, Error, NewPlan> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(plan: NewPlan) {
      const items = await createPlan(backend, uid, plan);
      setMirroredData(queryClient, getPlanItemsQueryOptions(backend, uid, plan.planId), items);
    },
    onSuccess: () => playHaptic('success'),
    onError: (error) => showErrorToast(error),
    // A write that timed out may still have been applied.
    onSettled: (_result, _error, { places }) => invalidatePlanLists(queryClient, places),
  });
}
