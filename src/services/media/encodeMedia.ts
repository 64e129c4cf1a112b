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

function getUnreadableReason({ type }: MediaFile, cause: unknown): string {
  if (cause instanceof AppError && cause.details.userMessage) return cause.details.userMessage;
  return type === 'video'
    ? 'Choose an MP4 or MOV video.'
    : 'It may be damaged or no longer on this device.';
}

/** Checks the limits and produces the two files to upload. Its errors name the file. */
export async function encodeMedia(
  mediaDevice: MediaDevice,
  file: MediaFile,
): Promise<EncodedMedia> {
  function throwUnreadableError(cause: unknown): never {
    throw new AppError('media/unreadable', `Reading name=${file.name} failed: ${cause}`, {
      userMessage: `${file.name} couldn't be read. ${getUnreadableReason(file, cause)}`,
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
