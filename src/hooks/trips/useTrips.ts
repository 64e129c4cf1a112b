// SCAFFOLD (trips)
import type { Trip } from '@wayleaf/domain';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

/** A user's trips that the viewer may see, newest first. Mirrored. Query resource: 'trips'. */
export function useTrips(_ownerId: string): PagedQuery<Trip> {
  return {
    data: [],
    error: null,
    hasNextPage: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    loadNextPage() {},
    refetch: async () => null,
  };
}
