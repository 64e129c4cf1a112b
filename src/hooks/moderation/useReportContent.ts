import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { reportContentContract, type ReportReason, type ReportTarget } from '@wayleaf/domain';

import { playHaptic, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { invalidateInsightQueries } from '@/hooks/insights/insightQueries';
import { callFunction } from '@/services/common/callFunction';

export function useReportContent(
  target: ReportTarget,
  onReported: () => void,
): UseMutationResult<unknown, Error, ReportReason> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      callFunction(backend, reportContentContract, { ...target, reason }),
    // Not an option of `mutate`: the report that hides an insight also unmounts its sheet.
    onSuccess() {
      if (target.targetType === 'insight') invalidateInsightQueries(queryClient);
      playHaptic('success');
      showToast('Thanks. Your report was sent.');
      onReported();
    },
  });
}
