import { onlineManager } from '@tanstack/react-query';
import { getMediaKey, type MediaVariant } from '@wayleaf/domain';

import { getOfflineThumbnailPath, type AccountMedia } from './offlineThumbnails';

export interface MediaImageSource {
  uri: string;
  /** A signed URL differs on every request, so the image cache uses the object's key instead. */
  cacheKey?: string;
  /** True when the thumbnail stands in for a display copy that is unavailable offline. */
  isSubstitute?: boolean;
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

/** Prefers a copy on the device, which needs neither a connection nor a signed URL. */
export async function resolveImageSource(
  accountMedia: AccountMedia,
  mediaId: string,
  variant: MediaVariant,
): Promise<MediaImageSource> {
  const localUri = await findLocalImage(accountMedia, mediaId, variant);
  if (localUri) return { uri: localUri };
  if (variant === 'display' && !onlineManager.isOnline()) {
    const thumbnailUri = await findLocalImage(accountMedia, mediaId, 'thumbnail');
    if (thumbnailUri) return { uri: thumbnailUri, isSubstitute: true };
  }
  return {
    uri: await accountMedia.mediaStore.url(mediaId, variant),
    cacheKey: getMediaKey(mediaId, variant),
  };
}
