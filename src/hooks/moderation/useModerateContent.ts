import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { moderateContentContract, type CallableInput } from '@wayleaf/domain';

import { showErrorToast, showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { invalidateInsightQueries } from '@/hooks/insights/insightQueries';
import { invalidateTripQueries } from '@/hooks/trips/tripQueries';
import { callFunction } from '@/services/common/callFunction';
import { createQueryKey } from '@/services/common/queryKeys';

export type ModerationInput = CallableInput<typeof moderateContentContract> & {
  successText: string;
};

export function useModerateContent(): UseMutationResult<unknown, unknown, ModerationInput> {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ targetType, targetId, action }: ModerationInput) =>
      callFunction(backend, moderateContentContract, { targetType, targetId, action }),
    onSuccess(_, { successText }) {
      invalidateInsightQueries(queryClient);
      void invalidateTripQueries(queryClient, ['trips']);
      void queryClient.invalidateQueries({ queryKey: createQueryKey('restrictions') });
      showToast(successText);
    },
    onError: showErrorToast,
  });
}
