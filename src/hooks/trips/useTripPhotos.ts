// SCAFFOLD (trips)
import type { Photo, Trip } from '@wayleaf/domain';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

/** A trip's photos, oldest first. Mirrored. Query resource: 'photos'. */
export function useTripPhotos(_trip: Pick<Trip, 'id' | 'ownerId'>): PagedQuery<Photo> {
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
