import type { Insight } from '@wayleaf/domain';
import { useMemo } from 'react';

import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';

export function useUnblockedInsights(insights: Insight[] | undefined): Insight[] | undefined {
  const blockedUserIds = useBlockedUserIds();
  return useMemo(
    () => insights?.filter(({ authorId }) => !blockedUserIds.has(authorId)),
    [insights, blockedUserIds],
  );
}
