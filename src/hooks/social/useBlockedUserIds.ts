import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey, MIRRORED, STALE_TIME_MS } from '@/services/common/queryKeys';
import { fetchBlockedUserIds } from '@/services/social/blocks';

export const BLOCKED_USER_IDS_KEY = createQueryKey('blockedUserIds');

/** Ids of the users whom the signed-in user has blocked. Hide their content. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const { data: userIds } = useQuery({
    queryKey: BLOCKED_USER_IDS_KEY,
    queryFn: () => fetchBlockedUserIds(backend, uid),
    staleTime: STALE_TIME_MS.long,
    meta: MIRRORED,
  });
  return useMemo(() => new Set(userIds), [userIds]);
}
