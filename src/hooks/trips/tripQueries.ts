import type { QueryClient, QueryKey, QueryMeta } from '@tanstack/react-query';
import type { Photo, Trip } from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import type { Page, PageCursor } from '@/services/common/documents';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { fetchPhotoPage, type PhotoGroup } from '@/services/trips/photos';
import { fetchTrip, fetchTripPage } from '@/services/trips/trips';

// The screens and the offline sync share these options, so both fill the same mirror entries.

interface MirroredQuery {
  queryKey: QueryKey;
  meta: QueryMeta;
}

interface PagedOptions<Entity> extends MirroredQuery {
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Entity>>;
}

export function getTripsQueryOptions(backend: Backend, ownerId: string): PagedOptions<Trip> {
  return {
    queryKey: createQueryKey('trips', { ownerId }),
    fetchPage: (cursor) => fetchTripPage(backend, ownerId, cursor),
    meta: MIRRORED,
  };
}

export function getTripQueryOptions(
  backend: Backend,
  tripId: string,
): MirroredQuery & { queryFn: () => Promise<Trip | null> } {
  return {
    queryKey: createQueryKey('trip', { tripId }),
    queryFn: () => fetchTrip(backend, tripId),
    meta: MIRRORED,
  };
}

export function getPhotosQueryOptions(
  backend: Backend,
  { ownerId, tripId }: PhotoGroup,
): PagedOptions<Photo> {
  return {
    queryKey: createQueryKey('photos', { ownerId, tripId }),
    fetchPage: (cursor) => fetchPhotoPage(backend, { ownerId, tripId }, cursor),
    meta: MIRRORED,
  };
}

/** Call after a write to trips or photos. Resolves when the mounted queries have refetched. */
export async function invalidateTripQueries(
  queryClient: QueryClient,
  resources = ['trips', 'trip', 'photos'],
): Promise<void> {
  await Promise.all(
    resources.map((resource) =>
      queryClient.invalidateQueries({ queryKey: createQueryKey(resource) }),
    ),
  );
}
