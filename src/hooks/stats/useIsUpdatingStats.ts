import { hasUncountedTrips } from '@wayleaf/domain';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery } from '@/hooks/common/usePagedQuery';
import { getTripsQueryOptions } from '@/hooks/trips/tripQueries';

import { useStats } from './useStats';

/** Ends the state when the trigger has failed, or the cached trips are out of date. */
const UPDATE_TIMEOUT_MS = 60_000;

/** Whether `userId` is the signed-in user, and has cached trips that the stats don't count yet. */
export function useIsUpdatingStats(userId: string): boolean {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const stats = useStats(userId).data;
  const trips = usePagedQuery({ ...getTripsQueryOptions(backend, userId), enabled: false }).data;
  const areStatsStale = userId === uid && !!stats && !!trips && hasUncountedTrips(trips, stats);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!areStatsStale) return;
    const timer = setTimeout(() => setHasTimedOut(true), UPDATE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [areStatsStale]);

  return areStatsStale && !hasTimedOut;
}
