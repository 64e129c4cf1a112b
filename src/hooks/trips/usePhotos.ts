import type { Photo } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import type { PhotoGroup } from '@/services/trips/photos';

import { getPhotosQueryOptions } from './tripQueries';

/** Oldest first. */
export function usePhotos(group: PhotoGroup): PagedQuery<Photo> {
  const { backend } = useDependencies();
  return usePagedQuery(getPhotosQueryOptions(backend, group));
}
