import type { Trip } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';

import { getTripsQueryOptions } from './tripQueries';

/** A user's trips that the viewer may see, newest first. */
export function useTrips(ownerId: string): PagedQuery<Trip> {
  const { backend } = useDependencies();
  return usePagedQuery(getTripsQueryOptions(backend, ownerId));
}
