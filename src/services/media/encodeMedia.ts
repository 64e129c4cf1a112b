import {
  getMediaLimitMessage,
  IMAGE_ENCODINGS,
  POSTER_ENCODING,
  type MediaFile,
  type MediaVariant,
} from '@wayleaf/domain';

import type { EncodedFile, MediaDevice } from '@/device/media';
import { AppError } from '@/services/common/errors';

import { resolveFileUri } from './keptFiles';

export type EncodedMedia = Record<MediaVariant, EncodedFile>;

async function encodeVariants(
  mediaDevice: MediaDevice,
  { uri, type }: MediaFile,
): Promise<EncodedMedia> {
  if (type === 'video') {
    const thumbnail = await mediaDevice.encodeVideoPoster(uri, POSTER_ENCODING);
    return { thumbnail, display: await mediaDevice.copyVideoWithoutLocation(uri) };
  }
  const encodings = [IMAGE_ENCODINGS.display, IMAGE_ENCODINGS.thumbnail];
  const [display, thumbnail] = await mediaDevice.encodeImage(uri, encodings);
  return { display, thumbnail };
}

/** Checks the limits and produces the two files to upload. Its errors name the file. */
export async function encodeMedia(
  mediaDevice: MediaDevice,
  file: MediaFile,
): Promise<EncodedMedia> {
  function throwUnreadableError(cause: unknown): never {
    throw new AppError('media/unreadable', `Reading name=${file.name} failed: ${cause}`, {
      userMessage:
        file.type === 'video'
          ? `${file.name} couldn't be read. Choose an MP4 or MOV video.`
          : `${file.name} couldn't be read. It may be damaged or no longer on this device.`,
    });
  }

  const uri = await resolveFileUri(mediaDevice, file);
  const sizeBytes =
    file.sizeBytes ?? (await mediaDevice.getFileSize(uri).catch(throwUnreadableError));
  const limitMessage = getMediaLimitMessage({ ...file, sizeBytes });
  if (limitMessage) {
    throw new AppError('media/over-limit', `name=${file.name} exceeds the upload limits.`, {
      userMessage: limitMessage,
    });
  }
  return encodeVariants(mediaDevice, { ...file, uri }).catch(throwUnreadableError);
}
