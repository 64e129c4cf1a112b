import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import type { PageCursor } from '@/services/common/documents';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchFollowedVisitPage, type FollowedVisit } from '@/services/social/followedVisits';

import { useBlockedUserIds } from './useBlockedUserIds';

export function useFollowedVisits(cityId: string): PagedQuery<FollowedVisit> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery<FollowedVisit, PageCursor>({
    queryKey: createQueryKey('followedVisits', { cityId }),
    fetchPage: (cursor) => fetchFollowedVisitPage(backend, uid, cityId, cursor),
  });
  return { ...query, data: query.data?.filter(({ id }) => !blockedUserIds.has(id)) };
}
