import type { Photo, Trip } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';

import { getPhotosQueryOptions } from './tripQueries';

/** A trip's photos, oldest first. */
export function useTripPhotos({ id, ownerId }: Pick<Trip, 'id' | 'ownerId'>): PagedQuery<Photo> {
  const { backend } = useDependencies();
  return usePagedQuery(getPhotosQueryOptions(backend, { ownerId, tripId: id }));
}
