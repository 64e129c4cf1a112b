import type { QueryClient } from '@tanstack/react-query';
import type { Photo, Trip } from '@wayleaf/domain';

import type { MirroredOptions, MirroredPageOptions } from '@/hooks/common/mirroredQueries';
import type { Backend } from '@/services/common/backend';
import type { Page, PageCursor } from '@/services/common/documents';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { fetchPhotoPage, type PhotoGroup } from '@/services/trips/photos';
import { fetchTrip, fetchTripPage } from '@/services/trips/trips';

export function getTripsQueryOptions(
  backend: Backend,
  ownerId: string,
): MirroredPageOptions<Page<Trip>, PageCursor> {
  return {
    queryKey: createQueryKey('trips', { ownerId }),
    fetchPage: (cursor) => fetchTripPage(backend, ownerId, cursor),
    meta: MIRRORED,
  };
}

export function getTripQueryOptions(
  backend: Backend,
  tripId: string,
): MirroredOptions<Trip | null> {
  return {
    queryKey: createQueryKey('trip', { tripId }),
    queryFn: () => fetchTrip(backend, tripId),
    meta: MIRRORED,
  };
}

export function getPhotosQueryOptions(
  backend: Backend,
  { ownerId, tripId }: PhotoGroup,
): MirroredPageOptions<Page<Photo>, PageCursor> {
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
