import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import type { PageCursor } from '@/services/common/documents';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchFollowingFeedPage, type FeedPost } from '@/services/social/followingFeed';

import { useBlockedUserIds } from './useBlockedUserIds';

export function useFollowingFeed(): PagedQuery<FeedPost> {
  const { backend } = useDependencies();
  // The follow trigger writes the live count after the feed, so a new count means a new feed.
  const { id: uid, followingCount = 0 } = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery<FeedPost, PageCursor>({
    queryKey: createQueryKey('insights', { feed: 'following', followingCount }),
    fetchPage: (cursor) => fetchFollowingFeedPage(backend, uid, cursor),
  });
  const data = query.data?.filter(({ followeeId }) => !blockedUserIds.has(followeeId));
  return { ...query, data };
}
