import { onlineManager } from '@tanstack/react-query';
import { getMediaKey, type MediaVariant } from '@wayleaf/domain';

import { isUnreachableError } from '@/services/common/errors';

import { getOfflineThumbnailPath, type AccountMedia } from './offlineThumbnails';

export interface MediaImageSource {
  uri: string;
  /** A signed URL differs on every request, so the image cache uses the object's key instead. */
  cacheKey?: string;
  /** True when the thumbnail replaces a display copy that cannot be reached. */
  isFallback?: boolean;
}

async function findLocalImage(
  { mediaDevice, uid }: AccountMedia,
  mediaId: string,
  variant: MediaVariant,
): Promise<string | null> {
  const keptUri =
    variant === 'thumbnail' && (await mediaDevice.findFile(getOfflineThumbnailPath(uid, mediaId)));
  return keptUri || mediaDevice.findCachedImage(getMediaKey(mediaId, variant));
}

async function findFallbackSource(
  accountMedia: AccountMedia,
  mediaId: string,
): Promise<MediaImageSource | null> {
  const uri = await findLocalImage(accountMedia, mediaId, 'thumbnail');
  return uri ? { uri, isFallback: true } : null;
}

/** Prefers a copy on the device, which needs neither a connection nor a signed URL. */
export async function resolveImageSource(
  accountMedia: AccountMedia,
  mediaId: string,
  variant: MediaVariant,
): Promise<MediaImageSource> {
  const localUri = await findLocalImage(accountMedia, mediaId, variant);
  if (localUri) return { uri: localUri };
  const fallbackSource =
    variant === 'display' ? await findFallbackSource(accountMedia, mediaId) : null;
  if (fallbackSource && !onlineManager.isOnline()) return fallbackSource;
  try {
    const uri = await accountMedia.mediaStore.url(mediaId, variant);
    return { uri, cacheKey: getMediaKey(mediaId, variant) };
  } catch (error) {
    if (fallbackSource && isUnreachableError(error)) return fallbackSource;
    throw error;
  }
}
