import { listUnique, splitIntoChunks } from '@wayleaf/domain';

import type { MediaDevice } from '@/device/media';

import type { MediaStore } from './mediaStore';

/** About 50 MB. */
export const OFFLINE_THUMBNAIL_MAX_COUNT = 2000;
const SIGNING_BATCH_SIZE = 48;
const DOWNLOAD_CONCURRENCY = 6;

export interface AccountMedia {
  mediaStore: MediaStore;
  mediaDevice: MediaDevice;
  uid: string;
}

const getDirectoryPath = (uid: string): string => `${uid}/thumbnails`;
const getFileName = (mediaId: string): string => `${mediaId.replaceAll('/', '_')}.jpg`;

export function getOfflineThumbnailPath(uid: string, mediaId: string): string {
  return `${getDirectoryPath(uid)}/${getFileName(mediaId)}`;
}

async function downloadThumbnails(
  { mediaStore, mediaDevice, uid }: AccountMedia,
  mediaIds: string[],
): Promise<void> {
  const urls = await Promise.all(
    mediaIds.map((mediaId) => mediaStore.url(mediaId, 'thumbnail').catch(() => null)),
  );
  const downloads = mediaIds.flatMap((mediaId, index) => {
    const url = urls[index];
    return url ? { url, path: getOfflineThumbnailPath(uid, mediaId) } : [];
  });
  for (const chunk of splitIntoChunks(downloads, DOWNLOAD_CONCURRENCY)) {
    await Promise.allSettled(chunk.map(({ url, path }) => mediaDevice.downloadFile(url, path)));
  }
}

/**
 * Keeps the thumbnails of the first `OFFLINE_THUMBNAIL_MAX_COUNT` of `mediaIds` on the device, and
 * deletes all others. They are kept as files because the image cache expires after a week. A failed
 * download is attempted again by the next call.
 */
export async function syncOfflineThumbnails(
  accountMedia: AccountMedia,
  mediaIds: string[],
): Promise<void> {
  const { mediaDevice, uid } = accountMedia;
  const expectedIds = listUnique(mediaIds).slice(0, OFFLINE_THUMBNAIL_MAX_COUNT);
  const expectedNames = new Set(expectedIds.map(getFileName));
  const keptNames = new Set(await mediaDevice.listDirectory(getDirectoryPath(uid)));
  for (const name of keptNames) {
    if (!expectedNames.has(name)) await mediaDevice.deletePath(`${getDirectoryPath(uid)}/${name}`);
  }
  const missingIds = expectedIds.filter((mediaId) => !keptNames.has(getFileName(mediaId)));
  for (const batch of splitIntoChunks(missingIds, SIGNING_BATCH_SIZE)) {
    await downloadThumbnails(accountMedia, batch);
  }
}
