import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { createQueryKey } from '@/services/common/queryKeys';

const FOLLOWING_FEED_KEY = createQueryKey('insights', { feed: 'following' });

export function getFollowQueryKey(followeeId: string): QueryKey {
  return createQueryKey('follow', { followeeId });
}

/**
 * Records a saved follow or unfollow. Open lists are not refetched, so that an unfollowed
 * traveler's row stays in place and the tap can be undone.
 */
export async function setFollowState(
  queryClient: QueryClient,
  followeeId: string,
  isFollowing: boolean,
): Promise<void> {
  const queryKey = getFollowQueryKey(followeeId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, isFollowing);
  const listKeys = [
    createQueryKey('followList'),
    createQueryKey('followedVisits'),
    FOLLOWING_FEED_KEY,
  ];
  for (const listKey of listKeys) {
    void queryClient.invalidateQueries({ queryKey: listKey, refetchType: 'none' });
  }
}
