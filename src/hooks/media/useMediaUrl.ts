import { skipToken, useQuery } from '@tanstack/react-query';
import { MEDIA_URL_TTL_SECONDS } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';

/** Half of a signed URL's lifetime, so that a reused URL has time left to load. */
export const MEDIA_URL_STALE_TIME_MS = (MEDIA_URL_TTL_SECONDS * 1000) / 2;

export function useMediaUrl(mediaId: string | null): string | undefined {
  const { mediaStore } = useDependencies();
  return useQuery({
    queryKey: createQueryKey('mediaUrl', { mediaId }),
    queryFn: mediaId ? () => mediaStore.url(mediaId) : skipToken,
    staleTime: MEDIA_URL_STALE_TIME_MS,
  }).data;
}
