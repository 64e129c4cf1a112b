import type { Photo, Trip } from '@wayleaf/domain';

import type { PagedQuery } from '@/hooks/common/usePagedQuery';

import { usePhotos } from './usePhotos';

/** A trip's photos, oldest first. */
export function useTripPhotos({ id, ownerId }: Pick<Trip, 'id' | 'ownerId'>): PagedQuery<Photo> {
  return usePhotos({ ownerId, tripId: id });
}
