import type { UseQueryResult } from '@tanstack/react-query';
import type { Trip } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { watchTrip } from '@/services/trips/trips';

import { getTripQueryOptions } from './tripQueries';

/** The live trip; `data` is null when it is deleted or the viewer may not see it. */
export function useTrip(tripId: string): UseQueryResult<Trip | null> {
  const { backend } = useDependencies();
  return useLiveQuery({
    ...getTripQueryOptions(backend, tripId),
    subscribe: watchTrip(backend, tripId),
  });
}
