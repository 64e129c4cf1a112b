import type { Photo } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { fetchDocuments, watchDocuments } from '@/services/common/documents';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { createFirstPhotoQuery } from '@/services/trips/photos';

/** Undefined while loading, and when all of the signed-in user's photos are in trips. */
export function useFirstUnassignedPhoto(): Photo | undefined {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const photoQuery = createFirstPhotoQuery(backend, { ownerId: uid, tripId: null });
  return useLiveQuery({
    queryKey: createQueryKey('firstUnassignedPhoto'),
    queryFn: () => fetchDocuments<Photo>(photoQuery),
    subscribe: watchDocuments<Photo>(photoQuery),
    meta: MIRRORED,
  }).data?.[0];
}
