import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { playHaptic, showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { getRecoveryInterval } from '@/services/common/refetchInterval';
import { createFollow, deleteFollow, fetchIsFollowing } from '@/services/social/follows';

import { getFollowQueryKey, setFollowState } from './followQueries';

interface FollowToggle {
  /** Undefined until a read has succeeded. */
  isFollowing: boolean | undefined;
  /** True during the first read only. */
  isLoading: boolean;
  toggleFollow: () => void;
}

/** Shows the latest tap at once, and writes one at a time, skipping taps that a later one replaced. */
export function useFollow(followeeId: string): FollowToggle {
  const { backend } = useDependencies();
  const pair = { followerId: useAccount().uid, followeeId };
  const queryClient = useQueryClient();
  const queryKey = getFollowQueryKey(followeeId);
  const saved = useQuery({
    queryKey,
    queryFn: () => fetchIsFollowing(backend, pair),
    refetchInterval: getRecoveryInterval,
  });
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: `follow:${followeeId}` },
    async mutationFn(isFollowing: boolean) {
      const isSuperseded = queryClient.isMutating({ mutationKey: queryKey }) > 1;
      if (isSuperseded) return;
      await (isFollowing ? createFollow(backend, pair) : deleteFollow(backend, pair));
      await setFollowState(queryClient, followeeId, isFollowing);
    },
    onError(error) {
      showErrorToast(error);
      // A write that timed out may still have been applied.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
  const pendingStates = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as boolean,
  });

  const isFollowing = pendingStates.at(-1) ?? saved.data;
  return {
    isFollowing,
    isLoading: saved.isPending && !saved.isFetched,
    toggleFollow() {
      playHaptic('selection');
      mutate(!isFollowing);
    },
  };
}
