import { skipToken, useQuery } from '@tanstack/react-query';
import { POSTER_ENCODING, type MediaFile, type MediaVariant } from '@wayleaf/domain';

import type { MediaDevice } from '@/device/media';
import { useAccount } from '@/hooks/common/useAccount';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';
import { resolveImageSource, type MediaImageSource } from '@/services/media/imageSource';
import { resolveFileUri } from '@/services/media/keptFiles';
import { toLocalFile } from '@/services/media/photoUpload';

import { MEDIA_URL_STALE_TIME_MS } from './useMediaUrl';

/** Undefined while it is being resolved; null when there is no image to show. */
type ImageSourceState = MediaImageSource | null | undefined;

async function resolvePreview(
  mediaDevice: MediaDevice,
  file: MediaFile,
): Promise<MediaImageSource> {
  const uri = await resolveFileUri(mediaDevice, file);
  if (file.type === 'photo') return { uri };
  return { uri: (await mediaDevice.encodeVideoPoster(uri, POSTER_ENCODING)).uri };
}

export function useLocalImageSource(file: MediaFile | undefined): ImageSourceState {
  const { device } = useDependencies();
  const { data, isError } = useQuery({
    queryKey: createQueryKey('localImage', { uri: file?.uri, keptPath: file?.keptPath }),
    queryFn: file ? () => resolvePreview(device.media, file) : skipToken,
    staleTime: Infinity,
  });
  return isError ? null : data;
}

/** The stored image, or the local file while its upload is in the queue. */
export function useImageSource(mediaId: string | null, variant: MediaVariant): ImageSourceState {
  const { device, mediaStore } = useDependencies();
  const { uid } = useAccount();
  const upload = useAppSelector(({ uploadQueue }) => uploadQueue.entryByMediaId[mediaId ?? '']);
  const localSource = useLocalImageSource(upload && toLocalFile(uid, upload));
  const { data, isError } = useQuery({
    queryKey: createQueryKey('mediaImage', { mediaId, variant }),
    queryFn:
      mediaId && !upload
        ? () => resolveImageSource({ mediaStore, mediaDevice: device.media, uid }, mediaId, variant)
        : skipToken,
    staleTime: ({ state }) => (state.data?.isFallback ? 0 : MEDIA_URL_STALE_TIME_MS),
    refetchOnWindowFocus: ({ state }) => state.status === 'error',
  });
  if (upload) return localSource;
  return data ?? (isError || !mediaId ? null : undefined);
}
