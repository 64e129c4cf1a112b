import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { deleteInsight } from '@/services/insights/insights';

import { invalidateInsightQueries } from './insightQueries';

export function useDeleteInsight(
  insightId: string,
  onDeleted?: () => void,
): UseMutationResult<void, unknown, void> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteInsight(backend, insightId),
    // Not an option of `mutate`: the live detail unmounts its menu before the call returns.
    onSuccess: () => {
      invalidateInsightQueries(queryClient);
      showToast('Insight deleted');
      onDeleted?.();
    },
    onError: showErrorToast,
  });
}
