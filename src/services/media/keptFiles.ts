import { MEDIA_ID_RANDOM_BYTES, type MediaFile } from '@wayleaf/domain';

import type { MediaDevice } from '@/device/media';

export function generateRandomHex(mediaDevice: MediaDevice): string {
  const bytes = mediaDevice.getRandomBytes(MEDIA_ID_RANDOM_BYTES);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Copies a picked file out of the cache directory, which the system may purge. */
export async function keepMediaFile<File extends MediaFile>(
  mediaDevice: MediaDevice,
  uid: string,
  file: File,
): Promise<File> {
  // iOS chooses a video's decoder by the file's extension.
  const extension = /\.\w+$/.exec(file.uri)?.[0] ?? '';
  const keptPath = `${uid}/drafts/${generateRandomHex(mediaDevice)}${extension}`;
  await mediaDevice.keepFile(file.uri, keptPath);
  return { ...file, keptPath };
}

export async function discardMediaFile(mediaDevice: MediaDevice, file: MediaFile): Promise<void> {
  if (file.keptPath) await mediaDevice.deletePath(file.keptPath);
}

/** Returns the URI of the file's kept copy if that exists, and otherwise of the original. */
export async function resolveFileUri(
  mediaDevice: MediaDevice,
  { uri, keptPath }: Pick<MediaFile, 'uri' | 'keptPath'>,
): Promise<string> {
  return (keptPath && (await mediaDevice.findFile(keptPath))) || uri;
}

/** Erases the kept files of every account except `signedInUid`, and the images that they saw. */
export async function clearOtherAccountFiles(
  mediaDevice: MediaDevice,
  signedInUid: string | null,
): Promise<void> {
  const otherUids = (await mediaDevice.listDirectory('')).filter((uid) => uid !== signedInUid);
  await Promise.all(otherUids.map((uid) => mediaDevice.deletePath(uid)));
  if (!signedInUid || otherUids.length > 0) await mediaDevice.clearImageCache();
}
