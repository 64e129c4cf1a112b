import type { TravelStats } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';

import { BlockedUserNotice } from '@/components/trips/BlockedUserNotice';
import { QueryState } from '@/components/ui';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import { useStats } from '@/hooks/stats/useStats';

interface StatsStateProps {
  userId: string;
  skeleton: ReactNode;
  children: (stats: TravelStats) => ReactNode;
}

/** Renders the stats that the viewer may see, or their loading, error or blocked state. */
export function StatsState({ userId, skeleton, children }: StatsStateProps): ReactElement {
  const query = useStats(userId);
  if (useBlockedUserIds().has(userId)) return <BlockedUserNotice />;
  return (
    <QueryState query={query} skeleton={skeleton}>
      {children}
    </QueryState>
  );
}
