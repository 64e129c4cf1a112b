import type { Photo, Trip } from '@wayleaf/domain';

import type { QueryLike } from '@/components/ui/QueryState';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery } from '@/hooks/common/usePagedQuery';
import { getPhotosQueryOptions } from '@/hooks/trips/tripQueries';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchPhotoPage } from '@/services/trips/photos';

/** The first `photoCount` photos of `trip`. Until they load, it uses the trip's mirrored photos. */
export function useAlbumPreview(trip: Trip, photoCount: number): QueryLike<Photo[]> {
  const { backend } = useDependencies();
  const group = { ownerId: trip.ownerId, tripId: trip.id };
  const mirrored = usePagedQuery({ ...getPhotosQueryOptions(backend, group), enabled: false });
  const preview = usePagedQuery({
    queryKey: createQueryKey('photos', { ...group, pageSize: photoCount }),
    fetchPage: () => fetchPhotoPage(backend, group, null, photoCount),
  });
  return { ...preview, data: preview.data ?? mirrored.data?.slice(0, photoCount) };
}
