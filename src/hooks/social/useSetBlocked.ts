import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { listUnique, type UserSummary } from '@wayleaf/domain';

import { showErrorToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';
import { createBlock, deleteBlock } from '@/services/social/blocks';

import { setFollowState } from './followQueries';
import { BLOCKED_USER_IDS_KEY } from './useBlockedUserIds';

/** `mutate(true)` blocks `user` and `mutate(false)` unblocks them. */
export function useSetBlocked(user: UserSummary): UseMutationResult<void, unknown, boolean> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      isBlocked ? createBlock(backend, uid, user.id) : deleteBlock(backend, uid, user.id),
    async onSuccess(_, isBlocked) {
      queryClient.setQueryData<string[]>(BLOCKED_USER_IDS_KEY, (userIds = []) =>
        isBlocked ? listUnique([...userIds, user.id]) : userIds.filter((id) => id !== user.id),
      );
      void queryClient.invalidateQueries({ queryKey: BLOCKED_USER_IDS_KEY });
      void queryClient.invalidateQueries({ queryKey: createQueryKey('blockedUsers') });
      await setFollowState(queryClient, user.id, false);
      showToast(`${isBlocked ? 'Blocked' : 'Unblocked'} ${user.username}`);
    },
    onError: showErrorToast,
  });
}
