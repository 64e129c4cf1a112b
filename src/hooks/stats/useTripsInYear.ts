import { getTripYear, type Trip } from '@wayleaf/domain';

import type { PagedQuery } from '@/hooks/common/usePagedQuery';
import { useTrips } from '@/hooks/trips/useTrips';

/** The trips that start in `year`, newest first. A null `year` selects all time. */
export function useTripsInYear(ownerId: string, year: string | null): PagedQuery<Trip> {
  const query = useTrips(ownerId);
  if (year === null || !query.data) return query;
  const data = query.data.filter((trip) => getTripYear(trip) === year);
  // After a trip of an earlier year, no later page can contain a match.
  const isYearComplete = query.data.some((trip) => getTripYear(trip) < year);
  return isYearComplete
    ? { ...query, data, hasNextPage: false, loadNextPage: () => undefined }
    : { ...query, data };
}
